import { onlineManager } from '@tanstack/react-query';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AttachmentView, ItemLink, ItemLinkInput, RoomView } from '@/api/generated';
import { Button } from '@/components/Button';
import { openRoom } from '@/components/chat/useOpenDirectRoom';
import { IconTile } from '@/components/IconTile';
import { getRoomTitle } from '@/lib/chat/chatText';
import { useSendMessage } from '@/services/chat/messages';
import { useEnsureDirectRoom } from '@/services/chat/roomWrites';
import { useCurrentMember } from '@/stores/session';
import { showToast } from '@/stores/toast';
import { COMPACT_FONT_SCALE } from '@/theme/typography';

import { pickMember } from '../members/pickMembers';
import { Sheet } from '../Sheet';
import { SheetRow } from '../SheetRow';
import { presentSheet, type SheetControls } from '../sheetStore';
import { RoomPickerList } from './RoomPickerList';

/** `attachments` are stored files that the member can download. */
export type SharedContent = { attachments?: AttachmentView[]; link?: ItemLinkInput };

type Destination = RoomView | 'otherColleague';
type Props = { controls: SheetControls; onChoose: (destination: Destination) => void };

function DestinationSheet({ controls, onChoose }: Props): ReactNode {
  const { t } = useTranslation(['chat', 'common']);
  const [room, setRoom] = useState<RoomView>();
  return (
    <Sheet
      {...controls}
      size="tall"
      title={t('share.title')}
      action={
        <Button
          size="small"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          label={t('common:actions.send')}
          isDisabled={!room}
          onPress={() => room && onChoose(room)}
        />
      }
    >
      <SheetRow
        label={t('share.otherColleague')}
        leading={<IconTile icon={UserPlus} />}
        onPress={() => onChoose('otherColleague')}
      />
      <RoomPickerList filter="all" selectedId={room?.id} onSelect={setRoom} />
    </Sheet>
  );
}

function toItemLink({
  parentId = null,
  description = '',
  startsAt = null,
  date = null,
  ...fields
}: ItemLinkInput): ItemLink {
  return { ...fields, parentId, description, startsAt, date };
}

/** Returns a function that asks for a room and sends `content` to it. */
export function useShareToChat(): (content: SharedContent) => Promise<void> {
  const { t } = useTranslation('chat');
  const currentMemberId = useCurrentMember().id;
  const sendMessage = useSendMessage();
  const ensureDirectRoom = useEnsureDirectRoom();

  return async ({ attachments, link }) => {
    function sendToRoom(room: RoomView): void {
      sendMessage(room.id, { attachments, link: link ? toItemLink(link) : null });
      const message = onlineManager.isOnline() ? t('share.sent', { title: getRoomTitle(room) }) : t('share.offline');
      showToast(message, { label: t('share.open'), onPress: () => openRoom(room) });
    }

    const destination = await presentSheet<Destination>((controls, finish) => (
      <DestinationSheet controls={controls} onChoose={finish} />
    ));
    if (destination === 'otherColleague') {
      const memberId = await pickMember({ title: t('share.title'), excludedIds: [currentMemberId] });
      if (memberId) ensureDirectRoom.mutate(memberId, { onSuccess: sendToRoom });
    } else if (destination) {
      sendToRoom(destination);
    }
  };
}
