import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AttendeeResponse, EventView, MemberSummary } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { TitledSection } from '@/components/TitledSection';
import { joinDetails } from '@/lib/formatText';
import { openMemberCard } from '@/navigation/openItem';
import { useCurrentMember } from '@/stores/session';

import { ResponseBadge } from './ResponseBadge';

const PAGE_SIZE = 20;

type RowProps = { member: MemberSummary; subtitle?: string; response?: AttendeeResponse };

function PersonRow({ member, subtitle, response }: RowProps): ReactNode {
  const { t } = useTranslation();
  const isCurrentMember = member.id === useCurrentMember().id;
  return (
    <ListRow
      leading={<Avatar member={member} />}
      title={isCurrentMember ? t('you') : member.name}
      subtitle={subtitle}
      badge={response && <ResponseBadge response={response} />}
      onPress={() => openMemberCard(member.id)}
    />
  );
}

type Props = { event: EventView };

export function EventPeople({ event: { creator, attendees } }: Props): ReactNode {
  const { t } = useTranslation('calendar');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const guests = attendees.filter(({ member }) => member.id !== creator.id);
  const acceptedCount = attendees.filter(({ response }) => response === 'accepted').length;
  const summary = attendees.length > 0 && t('event.acceptedCount', { acceptedCount, total: attendees.length });
  return (
    <TitledSection title={joinDetails(t('event.people'), summary)}>
      <RowGroup>
        <PersonRow
          member={creator}
          subtitle={t('event.organizer')}
          response={attendees.find(({ member }) => member.id === creator.id)?.response}
        />
        {guests.slice(0, visibleCount).map((attendee) => (
          <PersonRow key={attendee.member.id} {...attendee} />
        ))}
        {guests.length > visibleCount && (
          <Button
            variant="text"
            label={t('event.showMore')}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </RowGroup>
    </TitledSection>
  );
}
