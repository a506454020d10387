import BellOff from 'lucide-react-native/icons/bell-off';
import BookUser from 'lucide-react-native/icons/book-user';
import CameraOff from 'lucide-react-native/icons/camera-off';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PermissionName } from '@/platform/permissions';
import { useOpenSettings } from '@/services/useOpenSettings';

import type { ButtonProps } from './Button';
import { StateView } from './StateView';

const REFUSAL_ICONS = { camera: CameraOff, microphone: MicOff, contacts: BookUser, notifications: BellOff };

type Props = {
  name: PermissionName;
  /** What the member can do without the permission. */
  alternative?: ButtonProps;
};

export function PermissionRefusal({ name, alternative }: Props): ReactNode {
  const { t } = useTranslation(['media', 'common']);
  const openSettings = useOpenSettings();
  return (
    <StateView
      icon={REFUSAL_ICONS[name]}
      tone="amber"
      title={t(`permissions.${name}.title`)}
      message={t(`permissions.${name}.message`)}
      action={{ label: t('common:actions.openSettings'), onPress: openSettings }}
      secondaryAction={alternative}
    />
  );
}
