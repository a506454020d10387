import type {
  MemberSummary,
  MessagePreview,
  RoomChange,
  RoomDetail,
  RoomMemberView,
  RoomView,
} from '@/api/generated/types.gen';
import { i18n } from '@/i18n';

import { formatNames, getShortName } from '../directory/formatNames';
import { formatDuration } from '../formatNumber';
import { joinDetails } from '../formatText';
import type { ContentPreview } from './message';

export const MAX_ROOM_NAME_LENGTH = 255;
const MAX_ADDED_NAME_COUNT = 3;

export function getRoomTitle({ name, kind, titleMembers, memberIds }: RoomView): string {
  if (name) return name;
  if (titleMembers.length === 0) return i18n.t('chat:room.onlyYou');
  const names = titleMembers.map((member) => (kind === 'direct' ? member.name : getShortName(member.name))).join(', ');
  const otherCount = memberIds.length - 1 - titleMembers.length;
  return otherCount > 0 ? `${names} +${otherCount}` : names;
}

/** "Project · 8 members" */
export function describeRoom({ kind, memberIds }: RoomView): string {
  return joinDetails(
    i18n.t(`chat:kinds.${kind}`),
    kind !== 'direct' && i18n.t('chat:room.memberCount', { count: memberIds.length }),
  );
}

/** Returns the other member of a direct room. */
export function findDirectPeer({ kind, members, titleMembers }: RoomDetail): RoomMemberView | undefined {
  return kind === 'direct' ? members.find(({ id }) => id === titleMembers[0]?.id) : undefined;
}

export function findReadOnlyReason(room: RoomDetail): string | undefined {
  if (room.isReadOnly) return i18n.t('chat:room.readOnly');
  const peer = findDirectPeer(room);
  return peer && !peer.isActive ? i18n.t('chat:room.memberInactive', { name: peer.name }) : undefined;
}

export function describeRoomChange(sender: MemberSummary, { action, names }: RoomChange): string {
  const subject = formatNames(
    names.map((name) => ({ name })),
    MAX_ADDED_NAME_COUNT,
  );
  return i18n.t(`chat:changes.${action}`, { name: sender.name, subject });
}

export function describeContent({ kind, text, attachmentCount: count, fileName, durationSec }: ContentPreview): string {
  if (text) return text.replace(/\s+/g, ' ');
  if (kind === 'voice') return i18n.t('chat:preview.voice', { duration: formatDuration(durationSec ?? 0) });
  if (kind === 'image') return i18n.t('chat:preview.photos', { count });
  if (kind === 'video') return i18n.t('chat:preview.videos', { count });
  return count === 1 && fileName ? fileName : i18n.t('chat:preview.files', { count });
}

export function describeMessage(message: MessagePreview): string {
  if (message.deletedAt) return i18n.t('chat:message.deleted');
  return message.roomChange ? describeRoomChange(message.sender, message.roomChange) : describeContent(message);
}

/** "Mina: 3 photos". A direct room does not name the other member. */
export function describeLastMessage({ kind, lastMessage }: RoomView, memberId: string): string {
  if (!lastMessage) return i18n.t('chat:room.emptyTitle');
  const { sender, roomChange, deletedAt } = lastMessage;
  const text = describeMessage(lastMessage);
  if (roomChange || deletedAt) return text;
  if (sender.id === memberId) return `${i18n.t('you')}: ${text}`;
  return kind === 'direct' ? text : `${getShortName(sender.name)}: ${text}`;
}

export function describeTyping(names: string[]): string {
  const [name, secondName] = names.map(getShortName);
  if (name === undefined) return '';
  if (secondName === undefined) return i18n.t('chat:typing.single', { name });
  return names.length === 2 ? i18n.t('chat:typing.pair', { name, secondName }) : i18n.t('chat:typing.several');
}
