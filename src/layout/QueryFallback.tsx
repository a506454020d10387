import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileX from 'lucide-react-native/icons/file-x';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';
import { StateView } from '@/components/StateView';

import { useQueryState, type ScreenQuery } from './queryState';

export type QueryFallbackProps = {
  /** Shown while loading, in the shape of the content. */
  skeleton?: ReactNode;
  /** For example "Couldn't load approvals". */
  errorTitle?: string;
  /** For example "This report is no longer available". */
  unavailableTitle?: string;
};

type Props = QueryFallbackProps & { query: ScreenQuery };

/** Shows why `query` has no content. Renders nothing once it is ready. */
export function QueryFallback({ query, skeleton, errorTitle, unavailableTitle }: Props): ReactNode {
  const { t } = useTranslation();
  switch (useQueryState(query)) {
    case 'ready':
      return null;
    case 'loading':
      return skeleton;
    case 'offline':
      return (
        <StateView icon={WifiOff} tone="amber" title={t('states.offlineTitle')} message={t('states.offlineMessage')} />
      );
    case 'unavailable':
      return (
        <StateView
          icon={FileX}
          tone="gray"
          title={unavailableTitle ?? t('states.unavailableTitle')}
          message={t('states.unavailableMessage')}
        />
      );
    case 'error':
      return (
        <StateView
          icon={CloudOff}
          tone="red"
          title={errorTitle ?? t('states.errorTitle')}
          message={getErrorMessage(query.error)}
          action={{ label: t('actions.tryAgain'), icon: RotateCw, onPress: query.refetch }}
        />
      );
  }
}
