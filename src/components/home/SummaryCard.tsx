import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/Card';
import type { IconComponent } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { SkeletonBlock } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { TileCell } from '@/components/TileGrid';
import type { Tone } from '@/theme/colors';
import { useIsLargeText } from '@/theme/useIsLargeText';

/** Below this window width, a smaller icon leaves room for a time such as "3:00 PM". */
const NARROW_WINDOW_WIDTH = 360;

type Props = {
  icon: IconComponent;
  tone: Tone;
  label: string;
  /** `undefined` until it has loaded. */
  value: string | number | undefined;
  onPress: () => void;
};

export function SummaryCard({ icon, tone, label, value, onPress }: Props): ReactNode {
  // One line for each card leaves room for the notifications under a single column.
  const layoutClassName = useIsLargeText() ? 'flex-row flex-wrap items-baseline gap-x-2.5' : '';
  const iconSize = useWindowDimensions().width < NARROW_WINDOW_WIDTH ? 32 : 40;
  return (
    <TileCell>
      <Card
        padding="compact"
        aria-label={value === undefined ? label : `${label}, ${value}`}
        onPress={onPress}
        className="grow flex-row items-center gap-2.5"
      >
        <IconTile icon={icon} tone={tone} size={iconSize} />
        <View className={`-me-1.5 flex-1 ${layoutClassName}`}>
          {value === undefined ? (
            <SkeletonBlock className="my-[5px] h-3 w-10 rounded-full" />
          ) : (
            <Text variant="header" numberOfLines={2}>
              {value}
            </Text>
          )}
          <Text variant="caption" color="foreground-muted" numberOfLines={2}>
            {label}
          </Text>
        </View>
      </Card>
    </TileCell>
  );
}
