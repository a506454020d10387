import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import type { StateViewProps } from '@/components/StateView';
import { useDirectory } from '@/services/directory';
import { useIsAdmin } from '@/stores/session';

/** Returns what an admin sees while they are the only member, and `undefined` otherwise. */
export function useFirstMembersPrompt({ enabled = true } = {}): StateViewProps | undefined {
  const { t } = useTranslation('admin');
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const memberCount = useDirectory({ enabled: enabled && isAdmin }).data?.membersById.size;
  if (!isAdmin || memberCount !== 1) return undefined;
  return {
    icon: Users,
    title: t('members.firstTitle'),
    message: t('members.firstMessage'),
    action: { label: t('import.title'), icon: FileUp, onPress: () => navigation.navigate('MemberImport') },
    secondaryAction: { label: t('members.add'), icon: UserPlus, onPress: () => navigation.navigate('MemberNew') },
  };
}
