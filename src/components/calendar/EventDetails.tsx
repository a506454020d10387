import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { EventSummary, EventView } from '@/api/generated';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import type { IconComponent } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { MentionText } from '@/components/mentions/MentionText';
import { RowGroup } from '@/components/RowGroup';
import { Text } from '@/components/Text';
import { formatEventSchedule, formatReminder, formatRepeat } from '@/lib/calendar/calendarText';
import { toEventEntry } from '@/lib/calendar/entries';
import { formatShortDate } from '@/lib/formatDate';
import { joinDetails } from '@/lib/formatText';
import { useCurrentMember } from '@/stores/session';
import type { Tone } from '@/theme/colors';

type RowProps = { icon: IconComponent; tone?: Tone; title: string; subtitle: string };

function DetailRow({ icon, tone = 'gray', ...text }: RowProps): ReactNode {
  return <ListRow leading={<IconTile icon={icon} tone={tone} />} titleLines={8} subtitleLines={2} {...text} />;
}

/** Until the event has loaded, only the fields of its list row are present. */
type Props = { event: EventSummary & Partial<EventView> };

export function EventDetails({ event }: Props): ReactNode {
  const { t } = useTranslation('calendar');
  const memberId = useCurrentMember().id;
  const { layer, ownerRef, ownerName, location, repeat, repeatUntil, reminderMinutes } = event;
  return (
    <>
      <Card className="gap-2">
        <Badge
          label={joinDetails(t(`layers.${layer}`), ownerRef !== memberId && ownerName)}
          tone={toEventEntry(event, memberId).style.tone}
          className="max-w-full self-start"
        />
        <Text role="heading" variant="title" selectable>
          {event.title}
        </Text>
        {event.description ? <MentionText variant="reading" text={event.description} mentionLabels={[]} /> : null}
      </Card>
      <RowGroup>
        <DetailRow icon={Clock} tone="violet" {...formatEventSchedule(event)} />
        {location ? <DetailRow icon={MapPin} tone="teal" title={location} subtitle={t('form.location')} /> : null}
        {repeat && (
          <DetailRow
            icon={Repeat}
            title={formatRepeat(repeat, event.firstStart ?? event.start)}
            subtitle={repeatUntil ? t('entry.until', { time: formatShortDate(repeatUntil) }) : t('repeat.label')}
          />
        )}
        {event.seriesId ? (
          <DetailRow icon={Repeat} title={t('repeat.override')} subtitle={t('repeat.overrideHint')} />
        ) : null}
        {reminderMinutes !== null && (
          <DetailRow
            icon={Bell}
            tone="amber"
            title={formatReminder(reminderMinutes, event.allDay)}
            subtitle={t('reminder.label')}
          />
        )}
      </RowGroup>
    </>
  );
}
