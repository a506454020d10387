import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconComponent } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

type Props = { icon: IconComponent; title: string; text: string; cancelLabel: string; onCancel: () => void };

/** Names the message that the composer is replying to or editing. */
export function ComposerNotice({ icon, title, text, cancelLabel, onCancel }: Props): ReactNode {
  return (
    <View className="-mb-1 flex-row items-center gap-3 pe-1.5 ps-4 pt-1.5">
      <Icon icon={icon} color="link" />
      <View className="flex-1">
        <Text variant="label" color="link" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="secondary" color="foreground-muted" numberOfLines={1}>
          {text}
        </Text>
      </View>
      <IconButton icon={X} iconSize={18} color="foreground-muted" label={cancelLabel} onPress={onCancel} />
    </View>
  );
}
