import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Link from 'lucide-react-native/icons/link';
import type { ReactNode } from 'react';

import type { ItemLink } from '@/api/generated';
import { formatDateTime, formatMediumDate } from '@/lib/formatDate';
import { openItem } from '@/navigation/openItem';

import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';

type Props = { link: ItemLink; onLongPress: () => void };

export function LinkCard({ link, onLongPress }: Props): ReactNode {
  const { title, description, startsAt, date, sourceType } = link;
  const time = date ? formatMediumDate(date) : startsAt && formatDateTime(startsAt);
  return (
    <RowGroup>
      <ListRow
        title={title}
        titleLines={2}
        subtitle={[time, description].filter(Boolean).join('\n')}
        subtitleLines={3}
        leading={sourceType === 'event' ? <IconTile icon={CalendarDays} tone="violet" /> : <IconTile icon={Link} />}
        hasChevron
        onPress={() => openItem(link)}
        onLongPress={onLongPress}
      />
    </RowGroup>
  );
}
