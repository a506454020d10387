import type { MessagePage, MessageView } from '@/api/generated/types.gen';

import { type ShownMessage, toMessagePreview } from './message';

const RETAINED_MESSAGE_COUNT = 100;

/** Messages with consecutive sequences, oldest first. They reflect every change up to `changeSequence`. */
export type Timeline = { messages: MessageView[]; changeSequence: number; lastSequence: number };

/** Identifies the message that a timeline is opened around. */
export type TimelineAnchor = { messageId: string } | { sequence: number };

export const getFirstSequence = ({ messages }: Timeline): number => messages[0]?.sequence ?? 1;
export const getEndSequence = ({ messages }: Timeline): number => messages.at(-1)?.sequence ?? 0;
export const hasOlderMessages = (timeline: Timeline): boolean => getFirstSequence(timeline) > 1;
export const hasNewerMessages = (timeline: Timeline): boolean => getEndSequence(timeline) < timeline.lastSequence;

export function matchesAnchor(message: ShownMessage, anchor: TimelineAnchor): boolean {
  return 'messageId' in anchor ? message.id === anchor.messageId : message.sequence === anchor.sequence;
}

/** The oldest loaded message has no row while there are older ones. See `buildMessageRows`. */
export function isAnchorShown(timeline: Timeline, anchor: TimelineAnchor): boolean {
  return (
    timeline.messages.findIndex((message) => matchesAnchor(message, anchor)) >= (hasOlderMessages(timeline) ? 1 : 0)
  );
}

/** Drops `readBy`, which is large. The app derives it from the room's read positions. */
function sortMessages(messages: MessageView[]): MessageView[] {
  return messages
    .map((message) => ({ ...message, readBy: [] }))
    .sort((first, second) => first.sequence - second.sequence);
}

export function createTimeline({ items, changeSequence, lastSequence }: MessagePage): Timeline {
  return { messages: sortMessages(items), changeSequence, lastSequence };
}

/** Keeps the newer version of each message, and leaves out those that would not be adjacent to the others. */
function mergeMessages(timeline: Timeline, incomingMessages: MessageView[]): MessageView[] {
  const bySequence = new Map(timeline.messages.map((message) => [message.sequence, message]));
  for (const message of sortMessages(incomingMessages)) {
    const currentChangeSequence = bySequence.get(message.sequence)?.changeSequence ?? 0;
    if (message.changeSequence > currentChangeSequence) bySequence.set(message.sequence, message);
  }
  let sequence = getFirstSequence(timeline);
  while (bySequence.has(sequence - 1)) sequence -= 1;
  const messages: MessageView[] = [];
  for (let message = bySequence.get(sequence); message; message = bySequence.get(message.sequence + 1)) {
    messages.push(message);
  }
  return messages;
}

function updateQuotes(messages: MessageView[], changedMessages: MessageView[]): MessageView[] {
  return messages.map((message) => {
    const quotedMessage = message.replyTo && changedMessages.find(({ id }) => id === message.replyTo?.id);
    return quotedMessage ? { ...message, replyTo: toMessagePreview(quotedMessage) } : message;
  });
}

/** Applies `changes`, which must hold every change that the timeline lacks up to the newest of them. */
export function applyChanges(timeline: Timeline, changes: MessageView[]): Timeline {
  const newChanges = changes.filter(({ changeSequence }) => changeSequence > timeline.changeSequence);
  if (newChanges.length === 0) return timeline;
  return {
    messages: updateQuotes(mergeMessages(timeline, newChanges), newChanges),
    changeSequence: Math.max(...newChanges.map(({ changeSequence }) => changeSequence)),
    lastSequence: Math.max(timeline.lastSequence, ...newChanges.map(({ sequence }) => sequence)),
  };
}

/** Applies one created, edited or deleted message. Returns null when an earlier change is missing. */
export function applyMessageToTimeline(timeline: Timeline, message: MessageView): Timeline | null {
  return message.changeSequence > timeline.changeSequence + 1 ? null : applyChanges(timeline, [message]);
}

/** Adds a page of history. A page that predates the timeline lowers `changeSequence`, so that catch-up corrects it. */
export function addPage(timeline: Timeline, page: MessagePage): Timeline {
  return {
    messages: mergeMessages(timeline, page.items),
    changeSequence: Math.min(timeline.changeSequence, page.changeSequence),
    lastSequence: Math.max(timeline.lastSequence, page.lastSequence),
  };
}

/** Keeps the latest messages, so that a room that is not open takes little storage. */
export function trimTimeline(timeline: Timeline): Timeline {
  if (timeline.messages.length <= RETAINED_MESSAGE_COUNT) return timeline;
  return { ...timeline, messages: timeline.messages.slice(-RETAINED_MESSAGE_COUNT) };
}
