import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Link from 'lucide-react-native/icons/link';
import type { ReactNode } from 'react';

import type { ItemLink } from '@/api/generated';
import { formatDateTime, formatMediumDate } from '@/lib/formatDate';
import { joinDetails } from '@/lib/formatText';
import { openItem } from '@/navigation/openItem';

import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';

type Props = { link: ItemLink; onLongPress: () => void };

export function LinkCard({ link, onLongPress }: Props): ReactNode {
  const { title, description, startsAt, date, sourceType } = link;
  return (
    <RowGroup>
      <ListRow
        title={title}
        titleLines={2}
        subtitle={joinDetails(date ? formatMediumDate(date) : startsAt && formatDateTime(startsAt), description)}
        subtitleLines={2}
        leading={sourceType === 'event' ? <IconTile icon={CalendarDays} tone="violet" /> : <IconTile icon={Link} />}
        hasChevron
        onPress={() => openItem(link)}
        onLongPress={onLongPress}
      />
    </RowGroup>
  );
}
