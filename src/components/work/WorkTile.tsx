import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import type { IconComponent } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { SkeletonBlock } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { TileCell } from '@/components/TileGrid';
import type { Tone } from '@/theme/colors';
import { useIsLargeText } from '@/theme/useIsLargeText';

type Props = {
  icon: IconComponent;
  tone: Tone;
  title: string;
  /** One line on what is waiting there, or `undefined` until it has loaded. */
  summary: string | undefined;
  onPress: () => void;
};

export function WorkTile({ icon, tone, title, summary, onPress }: Props): ReactNode {
  const layoutClassName = useIsLargeText() ? 'flex-row items-center gap-3' : 'gap-2';
  return (
    <TileCell>
      <Card padding="row" onPress={onPress} className={`grow ${layoutClassName}`}>
        <IconTile icon={icon} tone={tone} />
        <View className="shrink">
          <Text weight="semibold">{title}</Text>
          {summary === undefined ? (
            <SkeletonBlock className="my-[3px] h-2.5 w-20 rounded-full" />
          ) : (
            <Text variant="caption" color="foreground-muted" numberOfLines={2}>
              {summary}
            </Text>
          )}
        </View>
      </Card>
    </TileCell>
  );
}
