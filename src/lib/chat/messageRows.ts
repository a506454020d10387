import type { RoomMemberView } from '@/api/generated/types.gen';

import { toCalendarDate } from '../calendarDate';
import { hasUnsentChange, type OutgoingMessage, type ShownMessage } from './message';
import { splitRecipients } from './roomUpdates';
import { hasNewerMessages, hasOlderMessages, type Timeline } from './timeline';

const GROUP_INTERVAL_MS = 5 * 60 * 1000;

export type MessageRowData = {
  message: ShownMessage;
  isOwn: boolean;
  startsDay: boolean;
  startsUnread: boolean;
  startsGroup: boolean;
  /** Whether the delivery state and time appear under one's own message. */
  showsStatus: boolean;
  readCount: number;
};

type Options = {
  timeline: Timeline;
  outgoingMessages: OutgoingMessage[];
  members: RoomMemberView[];
  memberId: string;
  firstUnreadSequence: number | null;
};

const getDay = (message: ShownMessage): string => toCalendarDate(new Date(message.createdAt));

function isSameGroup(previous: ShownMessage, message: ShownMessage): boolean {
  return (
    previous.senderId === message.senderId &&
    previous.kind !== 'system' &&
    message.kind !== 'system' &&
    Date.parse(message.createdAt) - Date.parse(previous.createdAt) < GROUP_INTERVAL_MS
  );
}

function selectPendingMessages(timeline: Timeline, outgoingMessages: OutgoingMessage[]): OutgoingMessage[] {
  if (hasNewerMessages(timeline)) return [];
  return outgoingMessages.filter(
    ({ id, sequence = Infinity }) =>
      sequence > timeline.lastSequence && !timeline.messages.some((message) => message.id === id),
  );
}

export function buildMessageRows({
  timeline,
  outgoingMessages,
  members,
  memberId,
  firstUnreadSequence,
}: Options): MessageRowData[] {
  const rows: MessageRowData[] = [];
  let latestDay = '';
  for (const message of [...timeline.messages, ...selectPendingMessages(timeline, outgoingMessages)]) {
    const previousRow = rows.at(-1);
    const isOwn = message.senderId === memberId;
    const day = getDay(message);
    // A failed message stays at the end, so its day can precede the latest one.
    const startsDay = day > latestDay;
    if (startsDay) latestDay = day;
    const startsUnread = message.sequence === firstUnreadSequence;
    const startsGroup = !previousRow || startsDay || startsUnread || !isSameGroup(previousRow.message, message);
    const readCount = isOwn && message.state === 'sent' ? splitRecipients(members, message).readers.length : 0;
    if (!startsGroup && previousRow.readCount === readCount && previousRow.message.state === message.state) {
      previousRow.showsStatus =
        message.state === 'failed' || hasUnsentChange(previousRow.message) || hasUnsentChange(message);
    }
    rows.push({ message, isOwn, startsDay, startsUnread, startsGroup, showsStatus: isOwn, readCount });
  }
  // The oldest row's height depends on a message that is not loaded. Showing it would move the list when that arrives.
  return hasOlderMessages(timeline) ? rows.slice(1) : rows;
}
