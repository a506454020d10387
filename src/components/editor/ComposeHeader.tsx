import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Save from 'lucide-react-native/icons/save';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { ScreenHeader } from '@/layout/ScreenHeader';
import { confirmDiscard } from '@/modals/confirmAction';
import { type SheetAction, showActionSheet } from '@/modals/showActionSheet';
import type { DraftEditor } from '@/services/drafts';
import { showToast } from '@/stores/toast';

import type { ComposeContent } from './useDraftForm';

const STATUS_ICONS = { savedOnPhone: Smartphone, saved: CloudCheck, saveFailed: CircleAlert, waiting: Clock };

type Props = {
  title: string;
  draft: Pick<DraftEditor<ComposeContent>, 'status' | 'isSubmitted' | 'recordQuery' | 'deleteWithUndo'>;
  submitButton: ReactNode;
};

/** Closing never asks a question, because every edit is already saved. */
export function ComposeHeader({ title, draft, submitButton }: Props): ReactNode {
  const { t } = useTranslation(['editor', 'common']);
  const navigation = useNavigation();
  const isUntouchedDraft = draft.status === 'unchanged' && draft.recordQuery.data !== undefined && !draft.isSubmitted;
  const status = isUntouchedDraft ? 'saved' : draft.status;
  const hasDraft = status !== 'unchanged' && status !== 'sent';

  function closeScreen(): void {
    if (draft.status === 'saved' || draft.status === 'savedOnPhone') showToast(t(`status.${draft.status}`));
    navigation.goBack();
  }

  async function deleteDraft(): Promise<void> {
    if (draft.isSubmitted && !(await confirmDiscard())) return;
    navigation.goBack();
    draft.deleteWithUndo();
  }

  function showMenu(): void {
    const actions: SheetAction[] = draft.isSubmitted
      ? [{ label: t('compose.discardChanges'), icon: Undo2, isDestructive: true, onPress: deleteDraft }]
      : [
          { label: t('compose.saveDraft'), icon: Save, onPress: closeScreen },
          { label: t('compose.deleteDraft'), icon: Trash, isDestructive: true, onPress: deleteDraft },
        ];
    showActionSheet({ actions });
  }

  return (
    <ScreenHeader
      variant="modal"
      title={title}
      subtitle={hasDraft ? t(`status.${status}`) : undefined}
      subtitleIcon={hasDraft ? STATUS_ICONS[status] : undefined}
      onBack={closeScreen}
      actions={
        <>
          {hasDraft && <IconButton icon={Ellipsis} label={t('common:actions.more')} onPress={showMenu} />}
          {submitButton}
        </>
      }
    />
  );
}
