import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PermissionRefusal } from '@/components/PermissionRefusal';
import type { PermissionName } from '@/platform/permissions';
import { usePlatform } from '@/platform/PlatformContext';
import { usePermission } from '@/services/permissions';

import { Sheet } from './Sheet';
import { presentSheet, type SheetControls } from './sheetStore';

type Props = SheetControls & { name: PermissionName };

function PermissionSheet({ name, isOpen, onClose }: Props): ReactNode {
  const { t } = useTranslation('media');
  const { state } = usePermission(name);

  useEffect(() => {
    if (isOpen && state === 'granted') onClose();
  }, [isOpen, onClose, state]);

  return (
    <Sheet isOpen={isOpen} onClose={onClose} aria-label={t(`permissions.${name}.title`)}>
      <View className="-mb-10 -mt-6">
        <PermissionRefusal name={name} alternative={{ label: t('permissions.notNow'), onPress: onClose }} />
      </View>
    </Sheet>
  );
}

/** Returns a function that asks for the permission, explains a refusal in a sheet, and tells whether it is granted. */
export function useEnsurePermission(name: PermissionName): () => Promise<boolean> {
  const { permissions } = usePlatform();
  return async () => {
    const isGranted = (await permissions.requestAccess(name)) === 'granted';
    if (!isGranted) void presentSheet((controls) => <PermissionSheet {...controls} name={name} />);
    return isGranted;
  };
}
