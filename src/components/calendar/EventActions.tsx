import { useNavigation } from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import type { ShownEvent } from '@/lib/calendar/eventPatches';
import { formatFullDate } from '@/lib/formatDate';
import { useShareToChat } from '@/modals/chat/useShareToChat';
import { confirmAction } from '@/modals/confirmAction';
import { showActionSheet } from '@/modals/showActionSheet';
import { useCloseScreen } from '@/navigation/useCloseScreen';
import type { EventReference } from '@/services/calendar/events';
import { useCancelUnsentEvent, useDeleteEvent } from '@/services/calendar/eventWrites';
import { showToast } from '@/stores/toast';

/** `reference` is what `event` was loaded with, so the form starts from the same cached copy. */
type Props = { event: ShownEvent; reference: EventReference };

/** The header buttons of an event. */
export function EventActions({ event, reference }: Props): ReactNode {
  const { t } = useTranslation(['calendar', 'common']);
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const shareToChat = useShareToChat();
  const deletion = useDeleteEvent(event);
  const cancelUnsentEvent = useCancelUnsentEvent();
  const { id, seriesId, title, start } = event;
  const isInSeries = event.repeat !== null || seriesId !== null;

  function shareEvent(): Promise<void> {
    const time = event.allDay ? { date: start } : { startsAt: start };
    return shareToChat({ link: { sourceType: 'event', sourceId: id, title, description: event.location, ...time } });
  }

  function editEvent(isWholeSeries: boolean): void {
    if (isWholeSeries) navigation.navigate('EventEdit', seriesId ? { eventId: seriesId } : reference);
    else navigation.navigate('EventEdit', isInSeries ? { ...reference, scope: 'occurrence' } : reference);
  }

  async function deleteEvent(isWholeSeries: boolean): Promise<void> {
    const hasInvitees = event.attendees.length > 0 && !event.isLocalOnly;
    const isConfirmed = await confirmAction({
      title: t(isWholeSeries ? 'event.deleteSeriesTitle' : 'event.deleteTitle'),
      message: t(hasInvitees ? 'event.deleteMessageWithAttendees' : 'event.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (!cancelUnsentEvent(id)) return deletion.mutate({ isWholeSeries }, { onSuccess: closeScreen });
    showToast(t('event.deleted'));
    closeScreen();
  }

  function chooseScope(sheetTitle: string, onChoose: (isWholeSeries: boolean) => void): void {
    if (event.hasUnsentSchedule) return onChoose(true);
    if (!isInSeries) return onChoose(false);
    showActionSheet({
      title: sheetTitle,
      subtitle: title,
      actions: [
        {
          label: t('scope.occurrence'),
          description: formatFullDate(start),
          icon: Calendar,
          onPress: () => onChoose(false),
        },
        { label: t('scope.series'), icon: Repeat, onPress: () => onChoose(true) },
      ],
    });
  }

  if (event.isDeleted) return null;
  return (
    <>
      <IconButton icon={MessageCircle} label={t('event.share')} onPress={shareEvent} />
      {event.canEdit && (
        <>
          <IconButton icon={Pencil} label={t('event.edit')} onPress={() => chooseScope(t('event.edit'), editEvent)} />
          <IconButton
            icon={Trash}
            label={t('event.delete')}
            isDisabled={deletion.isPending}
            onPress={() => chooseScope(t('event.delete'), deleteEvent)}
          />
        </>
      )}
    </>
  );
}
