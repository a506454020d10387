import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CallerIdPermissions } from '@/components/callerId/CallerIdPermissions';
import { CallerIdStatus } from '@/components/callerId/CallerIdStatus';
import { PopupPreview } from '@/components/callerId/PopupPreview';
import { RowGroup } from '@/components/RowGroup';
import { StateView } from '@/components/StateView';
import { SwitchRow } from '@/components/SwitchRow';
import { ScreenFrame } from '@/layout/ScreenFrame';
import { ScreenHeader } from '@/layout/ScreenHeader';
import { ScrollBody } from '@/layout/ScrollBody';
import type { CallerIdAdapter } from '@/platform/callerId';
import { usePlatform } from '@/platform/PlatformContext';
import { useCallerIdControls, usePopupPreference } from '@/services/callerId';

function CallerIdSetup({ callerId }: { callerId: CallerIdAdapter }): ReactNode {
  const { t } = useTranslation('callerId');
  const [isEnabled, setIsEnabled, isLoaded] = usePopupPreference();
  const controls = useCallerIdControls(callerId);

  async function changePreference(shouldEnable: boolean): Promise<void> {
    setIsEnabled(shouldEnable && (await controls.requestScreeningRole()));
  }

  return (
    <ScrollBody>
      <PopupPreview />
      <RowGroup>
        <SwitchRow
          icon={PhoneIncoming}
          tone="green"
          label={t('switch.label')}
          description={t('switch.description')}
          value={isEnabled}
          onChange={changePreference}
          isDisabled={!isLoaded}
        />
      </RowGroup>
      {isLoaded && <CallerIdStatus isEnabled={isEnabled} controls={controls} />}
      <CallerIdPermissions controls={controls} />
    </ScrollBody>
  );
}

export function CallerIdScreen(): ReactNode {
  const { t } = useTranslation('callerId');
  const { callerId } = usePlatform();
  return (
    <ScreenFrame header={<ScreenHeader title={t('title')} />}>
      {callerId ? (
        <CallerIdSetup callerId={callerId} />
      ) : (
        <StateView icon={PhoneIncoming} title={t('unsupported.title')} message={t('unsupported.message')} />
      )}
    </ScreenFrame>
  );
}
