import { useNavigation } from '@react-navigation/native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import KeyRound from 'lucide-react-native/icons/key-round';
import Stamp from 'lucide-react-native/icons/stamp';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MemberView } from '@/api/generated/types.gen';
import { Button } from '@/components/Button';
import { generateTemporaryPassword } from '@/lib/admin/temporaryPassword';
import { showSignInDetails } from '@/modals/admin/showSignInDetails';
import { confirmAction } from '@/modals/confirmAction';
import { useResetMemberPassword, useSetMemberStatus } from '@/services/admin/organization';
import { showToast } from '@/stores/toast';

type Props = { member: MemberView };

export function MemberAccessButtons({ member: { id, name, loginId, status } }: Props): ReactNode {
  const { t } = useTranslation(['admin', 'approvals']);
  const navigation = useNavigation();
  const statusChange = useSetMemberStatus(id);
  const passwordReset = useResetMemberPassword(id);

  function confirmAccessChange(change: 'reset' | 'disable'): Promise<boolean> {
    return confirmAction({
      title: t(`${change}.title`, { name }),
      message: t(`${change}.message`),
      confirmLabel: t(`${change}.confirm`),
      isDestructive: true,
    });
  }

  async function confirmPasswordReset(): Promise<void> {
    if (!(await confirmAccessChange('reset'))) return;
    const password = generateTemporaryPassword();
    passwordReset.mutate(password, { onSuccess: () => showSignInDetails({ name, loginId, password }) });
  }

  async function confirmDisabling(): Promise<void> {
    if (!(await confirmAccessChange('disable'))) return;
    statusChange.mutate('disabled', { onSuccess: () => showToast(t('disable.done', { name })) });
  }

  if (status === 'disabled') {
    return (
      <>
        <Button
          variant="secondary"
          icon={ArrowRightLeft}
          label={t('members.reassignProjects')}
          onPress={() => navigation.navigate('ProjectOwners')}
        />
        <Button
          variant="secondary"
          icon={Stamp}
          label={t('approvals:reassignment.title')}
          onPress={() => navigation.navigate('ApprovalReassignment')}
        />
        <Button
          icon={UserCheck}
          label={t('enable.action')}
          isLoading={statusChange.isPending}
          onPress={() => statusChange.mutate('active', { onSuccess: () => showToast(t('enable.done', { name })) })}
        />
      </>
    );
  }
  return (
    <>
      <Button
        variant="secondary"
        icon={KeyRound}
        label={t('reset.action')}
        isLoading={passwordReset.isPending}
        onPress={confirmPasswordReset}
      />
      <Button
        variant="destructive"
        icon={UserX}
        label={t('disable.action')}
        isLoading={statusChange.isPending}
        onPress={confirmDisabling}
      />
    </>
  );
}
