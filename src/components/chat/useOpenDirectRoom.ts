import { openItem } from '@/navigation/openItem';
import { useAccount } from '@/services/account';
import { useEnsureDirectRoom } from '@/services/chat/roomWrites';

type DirectRoomOpener = { openDirectRoom: (memberId: string) => void; isOpening: boolean };

export const openRoom = ({ id }: { id: string }): void => openItem({ sourceType: 'room', sourceId: id });

/** Opens the one direct room with a member, and creates it on first use. A listed room opens offline too. */
export function useOpenDirectRoom(): DirectRoomOpener {
  const { cache } = useAccount().chat;
  const { mutate, isPending } = useEnsureDirectRoom();
  return {
    isOpening: isPending,
    openDirectRoom(memberId) {
      const listedRoom = cache
        .getListedRooms()
        .find(({ kind, memberIds }) => kind === 'direct' && memberIds.includes(memberId));
      if (listedRoom) openRoom(listedRoom);
      else mutate(memberId, { onSuccess: openRoom });
    },
  };
}
