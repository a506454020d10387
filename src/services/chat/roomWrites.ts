import { useQueryClient } from '@tanstack/react-query';

import { createRoom, type RoomDetail, type RoomView } from '@/api/generated';
import { getRoomQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import type { OperationCall } from '@/api/operations';
import { i18n } from '@/i18n';
import { getRoomTitle } from '@/lib/chat/chatText';
import { buildLocalGroup, buildMemberFields, type NewGroup } from '@/lib/chat/localRoom';
import type { RecordPatch } from '@/lib/recordPatches';
import type { WriteRequest } from '@/sync/writes/write';

import { useAccount } from '../account';
import { useFindMemberSummaries } from '../directory';
import { type Mutation, useOnlineMutation } from '../useOnlineMutation';
import { type QueuedMutation, useQueuedMutation } from '../useQueuedMutation';

type LabelKey = 'createRoom' | 'muteRoom' | 'unmuteRoom' | 'rename' | 'addMembers' | 'leave';

function buildRoomWrite(
  room: RoomView,
  labelKey: LabelKey,
  call: OperationCall,
  patch: RecordPatch<RoomDetail>,
): WriteRequest {
  const label = i18n.t(`sync:labels.${labelKey}`, { name: getRoomTitle(room) });
  return { ...call, recordId: room.id, tags: ['chat'], label, patches: { room: [patch] } };
}

function useRoomCacheWriter(): (room: RoomDetail) => void {
  const queryClient = useQueryClient();
  return (room) => void queryClient.setQueryData(getRoomQueryKey({ path: { id: room.id } }), room);
}

function useRoomMutation<Variables>(buildWrite: (variables: Variables) => WriteRequest): QueuedMutation<Variables> {
  return useQueuedMutation({ buildWrite, onAcknowledged: useRoomCacheWriter() });
}

/** Finds or creates the one direct room with a member. It needs a connection, because the server chooses the id. */
export function useEnsureDirectRoom(): Mutation<string, RoomDetail> {
  return useOnlineMutation({
    mutationFn: async (memberId: string) =>
      (await createRoom({ body: { kind: 'direct', memberIds: [memberId] } })).data,
    invalidates: ['chat'],
    onSuccess: useRoomCacheWriter(),
  });
}

export function useCreateGroup(): QueuedMutation<NewGroup> {
  const { memberId } = useAccount();
  const findMembers = useFindMemberSummaries();
  return useRoomMutation((group) => {
    const record = buildLocalGroup(group, memberId, findMembers(group.memberIds));
    const call: OperationCall = { operation: 'createRoom', input: { body: { ...group, kind: 'group' } } };
    return buildRoomWrite(record, 'createRoom', call, { type: 'create', record });
  });
}

type RoomMute = {
  /** Includes a change that the server has not confirmed yet. */
  isMuted: boolean;
  setMuted: (isMuted: boolean) => void;
};

export function useRoomMute(room: RoomView): RoomMute {
  const { mutate, isPending, variables } = useRoomMutation(({ id, isMuted }: Pick<RoomView, 'id' | 'isMuted'>) =>
    buildRoomWrite(
      room,
      isMuted ? 'muteRoom' : 'unmuteRoom',
      { operation: 'setRoomMuted', input: { path: { id }, body: { isMuted } } },
      { type: 'update', match: { id }, fields: { isMuted } },
    ),
  );
  return {
    // A recycled list row keeps this hook's state when it shows another room.
    isMuted: isPending && variables.id === room.id ? variables.isMuted : room.isMuted,
    setMuted: (isMuted) => mutate({ id: room.id, isMuted }),
  };
}

export function useRenameRoom(room: RoomView): QueuedMutation<string> {
  const { id } = room;
  return useRoomMutation((name) =>
    buildRoomWrite(
      { ...room, name },
      'rename',
      { operation: 'renameRoom', input: { path: { id }, body: { name } } },
      { type: 'update', match: { id }, fields: { name } },
    ),
  );
}

export function useAddRoomMembers(room: RoomDetail): QueuedMutation<string[]> {
  const { id } = room;
  const findMembers = useFindMemberSummaries();
  return useRoomMutation((memberIds) =>
    buildRoomWrite(
      room,
      'addMembers',
      { operation: 'addRoomMembers', input: { path: { id }, body: { memberIds } } },
      { type: 'update', match: { id }, fields: buildMemberFields(room, findMembers(memberIds)) },
    ),
  );
}

export function useLeaveRoom(room: RoomView): QueuedMutation<void> {
  const { id } = room;
  return useQueuedMutation({
    buildWrite: () =>
      buildRoomWrite(
        room,
        'leave',
        { operation: 'leaveRoom', input: { path: { id } } },
        { type: 'remove', match: { id } },
      ),
  });
}
