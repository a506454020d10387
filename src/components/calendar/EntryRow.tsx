import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { Span } from '@/components/Text';
import { UnsentBadge } from '@/components/uploads/UnsentBadge';
import { describeEntry, formatEntryTime } from '@/lib/calendar/calendarText';
import type { CalendarEntry } from '@/lib/calendar/entries';
import type { CalendarDate } from '@/lib/calendarDate';
import { useCurrentMember } from '@/stores/session';
import { useColors } from '@/theme/useColors';

import { ResponseBadge } from './ResponseBadge';
import { useOpenEntry } from './useOpenEntry';

/** An entry on one of its days. */
export type DatedEntry = { entry: CalendarEntry; date: CalendarDate };

export const EntryRow = memo(function EntryRow({ entry, date }: DatedEntry): ReactNode {
  // Renders the formatted text again when the language changes.
  useTranslation('calendar');
  const colors = useColors();
  const memberId = useCurrentMember().id;
  const response = entry.kind === 'event' ? entry.event.response : null;
  const isUnsent = entry.kind === 'event' && entry.event.isUnsent;
  return (
    <ListRow
      leading={
        <View
          className="my-[3px] w-1 self-stretch rounded-full"
          style={{ backgroundColor: colors[entry.style.color] }}
        />
      }
      title={
        entry.isInactive ? (
          <Span color="foreground-muted" className="line-through">
            {entry.title}
          </Span>
        ) : (
          entry.title
        )
      }
      titleLines={2}
      meta={formatEntryTime(entry, date)}
      subtitle={describeEntry(entry, memberId)}
      status={isUnsent ? <UnsentBadge /> : response && response !== 'accepted' && <ResponseBadge response={response} />}
      onPress={useOpenEntry(entry)}
    />
  );
});
