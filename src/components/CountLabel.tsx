import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

export function CountLabel({ icon, label }: { icon: IconComponent; label: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon icon={icon} size={14} />
      <Text variant="caption" color="foreground-muted">
        {label}
      </Text>
    </View>
  );
}
