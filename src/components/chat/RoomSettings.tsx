import { useNavigation } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import Images from 'lucide-react-native/icons/images';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Pencil from 'lucide-react-native/icons/pencil';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RoomDetail, SharedFileFilter } from '@/api/generated';
import { describeRoom, getRoomTitle, MAX_ROOM_NAME_LENGTH } from '@/lib/chat/chatText';
import type { Patched } from '@/lib/recordPatches';
import { pickMembers } from '@/modals/members/pickMembers';
import { promptText } from '@/modals/promptText';
import { openItem } from '@/navigation/openItem';
import { useAddRoomMembers, useRenameRoom, useRoomMute } from '@/services/chat/roomWrites';

import { RowGroup } from '../RowGroup';
import { SelectRow } from '../SelectRow';
import { SwitchRow } from '../SwitchRow';
import { Text } from '../Text';
import { UnsentChangeBanner } from '../uploads/UnsentChangeBanner';
import { RoomAvatar } from './RoomAvatar';

type Props = { room: Patched<RoomDetail> };

/** The part of a room's details above its members. */
export function RoomSettings({ room }: Props): ReactNode {
  const { t } = useTranslation(['chat', 'common']);
  const navigation = useNavigation();
  const { isMuted, setMuted } = useRoomMute(room);
  const renameRoom = useRenameRoom(room);
  const addMembers = useAddRoomMembers(room);
  const isGroup = room.kind === 'group';
  const openFiles = (filter: SharedFileFilter): void => navigation.navigate('RoomFiles', { roomId: room.id, filter });

  async function promptName(): Promise<void> {
    const name = await promptText({
      title: t('details.rename'),
      label: t('details.name'),
      initialValue: room.name,
      maxLength: MAX_ROOM_NAME_LENGTH,
    });
    if (name) renameRoom.mutate(name);
  }

  async function pickNewMembers(): Promise<void> {
    const memberIds = await pickMembers({
      title: t('details.addMembers'),
      excludedIds: room.memberIds,
      confirmLabel: t('common:actions.add'),
      isRequired: true,
    });
    if (memberIds) addMembers.mutate(memberIds);
  }

  return (
    <>
      <View className="items-center gap-0.5 pb-2">
        <RoomAvatar room={room} size={72} />
        <Text role="heading" variant="title" className="mt-2.5 text-center">
          {getRoomTitle(room)}
        </Text>
        <Text variant="secondary" color="foreground-muted">
          {describeRoom(room)}
        </Text>
      </View>
      {room.isUnsent && <UnsentChangeBanner />}
      <RowGroup>
        <SelectRow icon={Images} tone="teal" label={t('files.media')} onPress={() => openFiles('media')} />
        <SelectRow icon={Paperclip} tone="gray" label={t('files.documents')} onPress={() => openFiles('documents')} />
      </RowGroup>
      <RowGroup>
        <SwitchRow
          icon={BellOff}
          tone="amber"
          label={t('details.mute')}
          description={t('details.muteHint')}
          value={isMuted}
          onChange={setMuted}
        />
        {isGroup && <SelectRow icon={Pencil} tone="violet" label={t('details.rename')} onPress={promptName} />}
        {isGroup && <SelectRow icon={UserPlus} tone="blue" label={t('details.addMembers')} onPress={pickNewMembers} />}
        {room.kind === 'project' && (
          <SelectRow
            icon={FolderKanban}
            tone="green"
            label={t('details.openProject')}
            description={t('details.projectMembersHint')}
            onPress={() => openItem({ sourceType: 'project', sourceId: room.id })}
          />
        )}
      </RowGroup>
    </>
  );
}
