import RotateCw from 'lucide-react-native/icons/rotate-cw';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MemberView } from '@/api/generated/types.gen';
import { StateView } from '@/components/StateView';
import { DetailScaffold } from '@/layout/DetailScaffold';
import { useDirectory } from '@/services/directory';

type Props = {
  memberId: string;
  renderActions: (member: MemberView) => ReactNode;
  children: (member: MemberView) => ReactNode;
};

/** A screen about one member of the directory. */
export function MemberScaffold({ memberId, renderActions, children }: Props): ReactNode {
  const { t } = useTranslation(['organization', 'common']);
  const query = useDirectory();
  const member = query.data?.membersById.get(memberId);
  const retryAction = {
    label: t('common:actions.tryAgain'),
    icon: RotateCw,
    isLoading: query.fetchStatus === 'fetching',
    onPress: query.refetch,
  };
  return (
    <DetailScaffold query={query} errorTitle={t('loadError')} renderActions={() => member && renderActions(member)}>
      {() =>
        member ? (
          children(member)
        ) : (
          <StateView
            icon={UserX}
            tone="gray"
            title={t('card.missingTitle')}
            message={t('card.missingMessage')}
            action={retryAction}
          />
        )
      }
    </DetailScaffold>
  );
}
