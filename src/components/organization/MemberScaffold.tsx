import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MemberView } from '@/api/generated/types.gen';
import { DetailScaffold } from '@/layout/DetailScaffold';
import { useDirectory } from '@/services/directory';

import { MemberNotFound } from './MemberNotFound';

type Props = {
  memberId: string;
  renderActions: (member: MemberView) => ReactNode;
  children: (member: MemberView) => ReactNode;
};

/** A screen about one member of the directory. */
export function MemberScaffold({ memberId, renderActions, children }: Props): ReactNode {
  const { t } = useTranslation('organization');
  const query = useDirectory();
  const member = query.data?.membersById.get(memberId);
  return (
    <DetailScaffold query={query} errorTitle={t('loadError')} renderActions={() => member && renderActions(member)}>
      {() => (member ? children(member) : <MemberNotFound directoryQuery={query} />)}
    </DetailScaffold>
  );
}
