import Bell from 'lucide-react-native/icons/bell';
import BookUser from 'lucide-react-native/icons/book-user';
import Camera from 'lucide-react-native/icons/camera';
import Mic from 'lucide-react-native/icons/mic';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Footnote } from '@/components/Footnote';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { ScreenFrame } from '@/layout/ScreenFrame';
import { ScreenHeader } from '@/layout/ScreenHeader';
import { ScrollBody } from '@/layout/ScrollBody';
import type { PermissionName } from '@/platform/permissions';
import { usePlatform } from '@/platform/PlatformContext';
import { PERMISSION_NAMES, usePermission } from '@/services/permissions';
import { useOpenSettings } from '@/services/useOpenSettings';

const PERMISSION_TILES = {
  notifications: { icon: Bell, tone: 'pink' },
  camera: { icon: Camera, tone: 'blue' },
  microphone: { icon: Mic, tone: 'violet' },
  contacts: { icon: BookUser, tone: 'green' },
} as const;
const STATE_TONES = { granted: 'green', denied: 'amber', undetermined: 'gray' } as const;

type RowProps = { name: PermissionName; onOpenSettings: () => void };

function PermissionStatusRow({ name, onOpenSettings }: RowProps): ReactNode {
  const { t } = useTranslation('more');
  const { crashReporter } = usePlatform();
  const { state, requestAccess } = usePermission(name);
  return (
    <ListRow
      leading={<IconTile {...PERMISSION_TILES[name]} />}
      title={t(`permissions.${name}.name`)}
      subtitle={t(`permissions.${name}.purpose`)}
      subtitleLines={3}
      badge={state && <Badge tone={STATE_TONES[state]} label={t(`permissions.states.${state}`)} />}
      // iOS lists a permission in Settings only after the app has asked for it.
      onPress={state === 'undetermined' ? () => requestAccess().catch(crashReporter.recordError) : onOpenSettings}
    />
  );
}

export function PermissionStatusScreen(): ReactNode {
  const { t } = useTranslation(['more', 'common']);
  const openSettings = useOpenSettings();
  return (
    <ScreenFrame header={<ScreenHeader title={t('permissions.title')} />} offlineMessage={null}>
      <ScrollBody>
        <RowGroup>
          {PERMISSION_NAMES.map((name) => (
            <PermissionStatusRow key={name} name={name} onOpenSettings={openSettings} />
          ))}
        </RowGroup>
        <Footnote text={t('permissions.footnote')} />
        <Button variant="secondary" icon={Settings} label={t('common:actions.openSettings')} onPress={openSettings} />
      </ScrollBody>
    </ScreenFrame>
  );
}
