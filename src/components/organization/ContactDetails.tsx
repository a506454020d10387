import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MemberView } from '@/api/generated/types.gen';
import { RowGroup } from '@/components/RowGroup';
import { listMemberPhones } from '@/lib/organization/memberPhones';

import { CopyableRow } from './CopyableRow';

type Props = { member: MemberView; showsLoginId?: boolean };

export function ContactDetails({ member, showsLoginId = false }: Props): ReactNode {
  const { t } = useTranslation('organization');
  if (!showsLoginId && !member.email && member.phones.length === 0) return null;
  return (
    <RowGroup>
      {showsLoginId && <CopyableRow label={t('fields.loginId')} value={member.loginId} />}
      {listMemberPhones(member).map(({ label, number, displayNumber }) => (
        <CopyableRow key={number} label={label} value={displayNumber} />
      ))}
      {member.email ? <CopyableRow label={t('fields.email')} value={member.email} /> : null}
    </RowGroup>
  );
}
