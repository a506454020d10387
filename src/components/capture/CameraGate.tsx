import { useEffect, useState, type ReactNode } from 'react';

import { ScreenFrame } from '@/layout/ScreenFrame';
import { ScreenHeader } from '@/layout/ScreenHeader';
import { ScrollBody } from '@/layout/ScrollBody';
import { usePlatform } from '@/platform/PlatformContext';
import { usePermission } from '@/services/permissions';

import type { ButtonProps } from '../Button';
import { DarkScreen } from '../media/DarkScreen';
import { PermissionRefusal } from '../PermissionRefusal';

type Props = { alternative: ButtonProps; children: ReactNode };

/** Asks for the camera, and renders `children` only while it is granted. */
export function CameraGate({ alternative, children }: Props): ReactNode {
  const { crashReporter } = usePlatform();
  const { state, requestAccess } = usePermission('camera');
  const [hasAnswer, setHasAnswer] = useState(false);

  useEffect(() => {
    requestAccess()
      .catch(crashReporter.recordError)
      .finally(() => setHasAnswer(true));
  }, [crashReporter, requestAccess]);

  if (state === 'granted') return children;
  if (!hasAnswer) return <DarkScreen>{null}</DarkScreen>;
  return (
    <ScreenFrame header={<ScreenHeader variant="modal" />} background="surface" offlineMessage={null}>
      <ScrollBody>
        <PermissionRefusal name="camera" alternative={alternative} />
      </ScrollBody>
    </ScreenFrame>
  );
}
