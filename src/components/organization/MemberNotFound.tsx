import RotateCw from 'lucide-react-native/icons/rotate-cw';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StateView } from '@/components/StateView';
import type { ScreenQuery } from '@/layout/queryState';

export function MemberNotFound({ directoryQuery }: { directoryQuery: ScreenQuery }): ReactNode {
  const { t } = useTranslation(['organization', 'common']);
  return (
    <StateView
      icon={UserX}
      tone="gray"
      title={t('card.missingTitle')}
      message={t('card.missingMessage')}
      action={{
        label: t('common:actions.tryAgain'),
        icon: RotateCw,
        isLoading: directoryQuery.fetchStatus === 'fetching',
        onPress: directoryQuery.refetch,
      }}
    />
  );
}
