import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { type CallerIdControls, useCallerDirectoryStatus } from '@/services/callerId';

type Props = { isEnabled: boolean; controls: CallerIdControls };

/** Shows the first unmet precondition of the pop-up, or confirms that all are met. */
export function CallerIdStatus({ isEnabled, controls }: Props): ReactNode {
  const { t } = useTranslation(['callerId', 'common']);
  const { access, requestScreeningRole, openRoleSettings, openOverlaySettings } = controls;
  const { summary, isFetching, refresh } = useCallerDirectoryStatus();
  if (!access) return null;

  if (!isEnabled) {
    const action = { label: t('status.changeApp'), onPress: openRoleSettings };
    return access.hasScreeningRole && <Banner tone="blue" message={t('status.roleUnused')} action={action} />;
  }
  if (!access.hasScreeningRole) {
    const action = { label: t('permissions.allow'), onPress: requestScreeningRole };
    return <Banner icon={TriangleAlert} message={t('roleMissing')} action={action} />;
  }
  if (!access.canDrawOverlays) {
    const action = { label: t('permissions.allow'), onPress: openOverlaySettings };
    return <Banner icon={TriangleAlert} message={t('status.overlayMissing')} action={action} />;
  }
  if (!summary) {
    if (isFetching) return <Banner tone="gray" message={t('status.downloading')} />;
    const action = { label: t('common:actions.retry'), onPress: refresh };
    return <Banner icon={TriangleAlert} message={t('status.directoryMissing')} action={action} />;
  }
  if (summary.callerCount === 0) return <Banner tone="gray" message={t('status.noNumbers')} />;
  return <Banner tone="green" icon={CircleCheck} message={t('status.ready', { count: summary.callerCount })} />;
}
