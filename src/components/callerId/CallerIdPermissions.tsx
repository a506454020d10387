import Bell from 'lucide-react-native/icons/bell';
import BookUser from 'lucide-react-native/icons/book-user';
import Layers from 'lucide-react-native/icons/layers';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { TitledSection } from '@/components/TitledSection';
import type { CallerIdControls } from '@/services/callerId';
import { usePermission } from '@/services/permissions';
import { useOpenSettings } from '@/services/useOpenSettings';
import { showToast } from '@/stores/toast';

const TILES = {
  role: { icon: ShieldCheck, tone: 'blue' },
  overlay: { icon: Layers, tone: 'violet' },
  notifications: { icon: Bell, tone: 'pink' },
  contacts: { icon: BookUser, tone: 'teal' },
} as const;

type RowProps = {
  name: keyof typeof TILES;
  /** Undefined until the system has answered. */
  isGranted: boolean | undefined;
  onRequest: () => void;
};

function AccessRow({ name, isGranted, onRequest }: RowProps): ReactNode {
  const { t } = useTranslation('callerId');
  const title = t(`permissions.${name}.title`);
  const status = isGranted ? (
    <Badge tone="green" label={t('permissions.allowed')} />
  ) : (
    <Button
      variant="tinted"
      size="small"
      label={t('permissions.allow')}
      aria-label={t('permissions.allowNamed', { title })}
      onPress={onRequest}
    />
  );
  return (
    <ListRow
      leading={<IconTile {...TILES[name]} size={32} />}
      title={title}
      titleLines={2}
      subtitle={t(`permissions.${name}.description`)}
      subtitleLines={12}
      badge={isGranted !== undefined && status}
    />
  );
}

function RuntimePermissionRow({ name }: { name: 'notifications' | 'contacts' }): ReactNode {
  const { t } = useTranslation(['media', 'common']);
  const openSettings = useOpenSettings();
  const { state, requestAccess } = usePermission(name);

  async function requestPermission(): Promise<void> {
    if (await requestAccess()) return;
    showToast(t(`permissions.${name}.title`), { label: t('common:actions.openSettings'), onPress: openSettings });
  }

  return <AccessRow name={name} isGranted={state && state === 'granted'} onRequest={requestPermission} />;
}

type Props = { controls: CallerIdControls };

export function CallerIdPermissions({ controls }: Props): ReactNode {
  const { t } = useTranslation('callerId');
  const { access, requestScreeningRole, openOverlaySettings } = controls;
  return (
    <TitledSection title={t('permissions.title')} footnote={t('privacy')}>
      <RowGroup>
        <AccessRow name="role" isGranted={access?.hasScreeningRole} onRequest={requestScreeningRole} />
        <AccessRow name="overlay" isGranted={access?.canDrawOverlays} onRequest={openOverlaySettings} />
        <RuntimePermissionRow name="notifications" />
        <RuntimePermissionRow name="contacts" />
      </RowGroup>
    </TitledSection>
  );
}
