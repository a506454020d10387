import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AttendeeResponse, EventSummary, InvitationReply } from '@/api/generated';
import { Button, type ButtonProps } from '@/components/Button';
import { Text } from '@/components/Text';
import { FooterBar } from '@/layout/FooterBar';
import type { ShownEvent } from '@/lib/calendar/eventPatches';
import { playHaptic } from '@/lib/haptics';
import { useRespondToEvent } from '@/services/calendar/eventWrites';

type Props = { event: ShownEvent<EventSummary>; response: AttendeeResponse };

export function InvitationBar({ event, response: currentResponse }: Props): ReactNode {
  const { t } = useTranslation('calendar');
  const reply = useRespondToEvent(event);

  function getButtonProps(response: InvitationReply['response']): ButtonProps {
    return {
      label: t(response === 'accepted' ? 'invitation.accept' : 'invitation.decline'),
      isLoading: reply.isPending && reply.variables === response,
      isDisabled: reply.isPending && reply.variables !== response,
      onPress: () => reply.mutate(response, { onSuccess: () => playHaptic('success') }),
    };
  }

  if (currentResponse === 'pending') {
    return (
      <FooterBar>
        <Button variant="destructive" className="flex-1" {...getButtonProps('declined')} />
        <Button className="flex-1" {...getButtonProps('accepted')} />
      </FooterBar>
    );
  }
  const isAccepted = currentResponse === 'accepted';
  return (
    <FooterBar>
      <Text role="status" weight="semibold" color={isAccepted ? 'green' : 'red'} className="flex-1">
        {t(`invitation.${currentResponse}`)}
      </Text>
      <Button variant="secondary" {...getButtonProps(isAccepted ? 'declined' : 'accepted')} />
    </FooterBar>
  );
}
