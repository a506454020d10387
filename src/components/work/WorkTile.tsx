import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import type { IconComponent } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { SkeletonBlock } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { TileCell } from '@/components/TileGrid';
import type { Tone } from '@/theme/colors';

type Props = {
  icon: IconComponent;
  tone: Tone;
  title: string;
  /** One line on what is waiting there, or `undefined` until it has loaded. */
  summary: string | undefined;
  onPress: () => void;
};

export function WorkTile({ icon, tone, title, summary, onPress }: Props): ReactNode {
  return (
    <TileCell>
      <Card padding="row" onPress={onPress} className="grow">
        <IconTile icon={icon} tone={tone} />
        <Text weight="semibold" className="mt-2">
          {title}
        </Text>
        {summary === undefined ? (
          <SkeletonBlock className="my-[3px] h-2.5 w-20 rounded-full" />
        ) : (
          <Text variant="caption" color="foreground-muted" numberOfLines={2}>
            {summary}
          </Text>
        )}
      </Card>
    </TileCell>
  );
}
