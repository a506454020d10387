import type { ReactNode } from 'react';

import type { Tone } from '@/theme/colors';

import { CountBadge } from './CountBadge';
import type { IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { Text } from './Text';

type Props = {
  label: string;
  description?: string;
  icon?: IconComponent;
  tone?: Tone;
  /** The current choice as display text. */
  value?: string;
  badgeCount?: number;
  onPress: () => void;
};

/** A settings or menu row that opens a picker or another screen. */
export function SelectRow({ label, description, icon, tone, value, badgeCount = 0, onPress }: Props): ReactNode {
  return (
    <ListRow
      title={label}
      titleLines={2}
      subtitle={description}
      subtitleLines={3}
      leading={icon && <IconTile icon={icon} tone={tone} size={32} />}
      badge={
        value ? (
          <Text variant="secondary" color="foreground-muted" numberOfLines={1}>
            {value}
          </Text>
        ) : null
      }
      trailing={<CountBadge count={badgeCount} />}
      hasChevron
      onPress={onPress}
    />
  );
}
