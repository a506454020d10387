import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MailDeliveryView, MailView, MemberSummary } from '@/api/generated/types.gen';
import { ListRow } from '@/components/ListRow';
import { RecipientAvatar } from '@/components/mail/RecipientAvatar';
import { Text } from '@/components/Text';
import { i18n } from '@/i18n';
import { joinDetails } from '@/lib/formatText';
import { Sheet } from '@/modals/Sheet';
import { SheetList } from '@/modals/SheetList';
import { presentSheet } from '@/modals/sheetStore';
import { openMemberCard } from '@/navigation/openItem';

const DELIVERY_COLORS = { pending: 'amber', delivered: 'green', refused: 'red', expired: 'red' } as const;

type Participant = {
  field: 'from' | 'to' | 'cc';
  address: string;
  member: MemberSummary | null;
  delivery?: MailDeliveryView;
};

function listParticipants({ sender, fromAddress, recipients, deliveries }: MailView): Participant[] {
  return [
    { field: 'from', address: fromAddress, member: sender },
    ...recipients.map(({ isCc, address, member }): Participant => {
      const delivery = deliveries.find((candidate) => candidate.address === address);
      return { field: isCc ? 'cc' : 'to', address, member, delivery };
    }),
  ];
}

type RowProps = Participant & { onOpenMember: (memberId: string) => void };

function ParticipantRow({ field, address, member, delivery, onOpenMember }: RowProps): ReactNode {
  const { t } = useTranslation('mail');
  return (
    <ListRow
      leading={<RecipientAvatar member={member} />}
      title={member?.name ?? address}
      titleLines={2}
      meta={t(`fields.${field}`)}
      subtitle={member ? address : t('details.outside')}
      onPress={member ? () => onOpenMember(member.id) : undefined}
    >
      {delivery && (
        <Text variant="label" weight="regular" color={DELIVERY_COLORS[delivery.state]}>
          {joinDetails(t(`deliveries.${delivery.state}`), delivery.serverReply)}
        </Text>
      )}
    </ListRow>
  );
}

/** Lists everyone on `mail`, with the state of each delivery to an outside address. */
export async function showRecipients(mail: MailView): Promise<void> {
  const memberId = await presentSheet<string>((controls, finish) => (
    <Sheet {...controls} size="tall" title={i18n.t('mail:details.title')}>
      <SheetList
        data={listParticipants(mail)}
        keyExtractor={({ field, address }) => `${field}:${address}`}
        renderItem={({ item }) => <ParticipantRow {...item} onOpenMember={finish} />}
        contentContainerStyle={{ paddingHorizontal: 6 }}
      />
    </Sheet>
  ));
  if (memberId) openMemberCard(memberId);
}
