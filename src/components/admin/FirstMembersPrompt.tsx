import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StateView } from '@/components/StateView';

/** What an admin sees while they are the only member. */
export function FirstMembersPrompt(): ReactNode {
  const { t } = useTranslation('admin');
  const navigation = useNavigation();
  return (
    <StateView
      icon={Users}
      title={t('members.firstTitle')}
      message={t('members.firstMessage')}
      action={{ label: t('import.title'), icon: FileUp, onPress: () => navigation.navigate('MemberImport') }}
      secondaryAction={{ label: t('members.add'), icon: UserPlus, onPress: () => navigation.navigate('MemberNew') }}
    />
  );
}
