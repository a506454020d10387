import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import type { RoomView } from '@/api/generated';
import { openRoom, useOpenDirectRoom } from '@/components/chat/useOpenDirectRoom';
import { MAX_ROOM_NAME_LENGTH } from '@/lib/chat/chatText';
import { useCreateGroup } from '@/services/chat/roomWrites';
import { useCurrentMember } from '@/stores/session';

import { pickMember, pickMembers } from '../members/pickMembers';
import { promptText } from '../promptText';
import { Sheet } from '../Sheet';
import { presentSheet } from '../sheetStore';
import { showActionSheet } from '../showActionSheet';
import { RoomPickerList } from './RoomPickerList';

type NewChatMenu = { showNewChatMenu: () => void; isCreating: boolean };

export function useNewChatMenu(): NewChatMenu {
  const { t } = useTranslation(['chat', 'common', 'projects']);
  const navigation = useNavigation();
  const excludedIds = [useCurrentMember().id];
  const { openDirectRoom, isOpening } = useOpenDirectRoom();
  const createGroup = useCreateGroup();

  async function startDirectChat(): Promise<void> {
    const memberId = await pickMember({ title: t('create.chooseColleague'), excludedIds });
    if (memberId) openDirectRoom(memberId);
  }

  async function startGroup(): Promise<void> {
    const memberIds = await pickMembers({
      title: t('create.chooseMembers'),
      confirmLabel: t('common:actions.next'),
      isRequired: true,
      excludedIds,
    });
    if (!memberIds) return;
    const name = await promptText({
      title: t('create.nameTitle'),
      label: t('create.nameLabel'),
      confirmLabel: t('common:actions.create'),
      isOptional: true,
      maxLength: MAX_ROOM_NAME_LENGTH,
    });
    if (name === undefined) return;
    const group = { id: randomUUID(), name, memberIds };
    createGroup.mutate(group, { onSuccess: (outcome) => outcome.type === 'acknowledged' && openRoom(group) });
  }

  async function openProjectChat(): Promise<void> {
    const choice = await presentSheet<RoomView | 'newProject'>((controls, finish) => (
      <Sheet {...controls} size="tall" title={t('create.chooseProject')}>
        <RoomPickerList
          filter="project"
          emptyAction={{ label: t('projects:list.start'), onPress: () => finish('newProject') }}
          onSelect={finish}
        />
      </Sheet>
    ));
    if (choice === 'newProject') navigation.navigate('ProjectNew');
    else if (choice) openRoom(choice);
  }

  function showNewChatMenu(): void {
    showActionSheet({
      title: t('create.title'),
      actions: [
        { label: t('create.direct'), description: t('create.directHint'), icon: User, onPress: startDirectChat },
        { label: t('create.group'), description: t('create.groupHint'), icon: Users, onPress: startGroup },
        {
          label: t('create.project'),
          description: t('create.projectHint'),
          icon: FolderKanban,
          onPress: openProjectChat,
        },
      ],
    });
  }

  return { showNewChatMenu, isCreating: isOpening || createGroup.isPending };
}
