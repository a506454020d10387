import type { MemberSummary, RoomDetail } from '@/api/generated/types.gen';

const TITLE_MEMBER_COUNT = 3;

export type NewGroup = { id: string; name: string; memberIds: string[] };

/** Builds the group that the list shows until the server has it. */
export function buildLocalGroup(
  { id, name, memberIds }: NewGroup,
  creatorId: string,
  otherMembers: MemberSummary[],
): RoomDetail {
  return {
    id,
    kind: 'group',
    name,
    creatorId,
    projectId: null,
    memberIds: [creatorId, ...memberIds],
    members: [],
    titleMembers: otherMembers.slice(0, TITLE_MEMBER_COUNT),
    lastMessage: null,
    lastMessageAt: new Date().toISOString(),
    lastSequence: 0,
    changeSequence: 0,
    readSequence: 0,
    unreadCount: 0,
    isMuted: false,
    isReadOnly: false,
  };
}

export function buildMemberFields(
  room: RoomDetail,
  addedMembers: (MemberSummary & { title: string })[],
): Partial<RoomDetail> {
  const membership = { isActive: true, joinedSequence: room.lastSequence, readSequence: room.lastSequence };
  const memberIds = [...room.memberIds, ...addedMembers.map(({ id }) => id)];
  // A room that comes from the list has no `members` to add to.
  if (room.members.length === 0) return { memberIds };
  return { memberIds, members: [...room.members, ...addedMembers.map((member) => ({ ...member, ...membership }))] };
}
