import { useNavigation } from '@react-navigation/native';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { confirmCaptureDiscard } from '@/modals/confirmCaptureDiscard';
import { showActionSheet } from '@/modals/showActionSheet';
import { useAccount } from '@/services/account';

/** Returns a function that shows what can be done with the recovered items on a screen that takes no attachments. */
export function useRecoveredCaptureMenu(): () => void {
  const { t } = useTranslation(['media', 'common']);
  const navigation = useNavigation();
  const { captures } = useAccount();

  return function showRecoveredCaptureMenu() {
    const { recoveredItems } = captures.state.getState();
    async function discardItems(): Promise<void> {
      if (await confirmCaptureDiscard(recoveredItems.length, 'recovered')) captures.deleteItems(recoveredItems);
    }
    showActionSheet({
      title: t('sources.recovered'),
      subtitle: t('sources.recoveredHint', { count: recoveredItems.length }),
      actions: [
        {
          label: t('recovered.writeReport'),
          description: t('recovered.writeReportHint'),
          icon: FilePlus,
          onPress: () => navigation.navigate('ReportEditor', { type: 'adhoc' }),
        },
        { label: t('common:actions.discard'), icon: Trash, isDestructive: true, onPress: discardItems },
      ],
    });
  };
}
