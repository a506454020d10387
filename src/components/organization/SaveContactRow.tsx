import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MemberView } from '@/api/generated/types.gen';
import { SelectRow } from '@/components/SelectRow';
import { findDepartmentName } from '@/lib/directory/directoryIndex';
import { useEnsurePermission } from '@/modals/useEnsurePermission';
import { usePlatform } from '@/platform/PlatformContext';
import { useDirectory } from '@/services/directory';
import { useCurrentOrganization } from '@/stores/session';
import { showErrorToast, showToast } from '@/stores/toast';

type Props = { member: MemberView };

export function SaveContactRow({ member }: Props): ReactNode {
  const { t } = useTranslation('organization');
  const { contacts, crashReporter } = usePlatform();
  const ensureContactsAccess = useEnsurePermission('contacts');
  const company = useCurrentOrganization().name;
  const department = findDepartmentName(useDirectory().data, member.id);

  async function saveContact(): Promise<void> {
    const { name, title, phones, email } = member;
    try {
      if (!(await ensureContactsAccess())) return;
      const isSaved = await contacts.saveContact({ name, title, phones, email, company, department });
      if (isSaved) showToast(t('card.contactSaved'));
    } catch (error) {
      crashReporter.recordError(error);
      showErrorToast(t('card.contactFailed'));
    }
  }

  return <SelectRow icon={UserPlus} tone="green" label={t('card.saveContact')} onPress={saveContact} />;
}
