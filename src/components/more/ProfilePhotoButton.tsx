import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Icon } from '@/components/Icon';
import { HEADING_AVATAR_SIZE } from '@/components/organization/MemberHeading';
import { showActionSheet } from '@/modals/showActionSheet';
import { useAttachmentPicker } from '@/modals/useAttachmentPicker';
import { useOwnProfile, useSetProfilePhoto } from '@/services/profile';
import { showUndoToast } from '@/stores/toast';

export function ProfilePhotoButton(): ReactNode {
  const { t } = useTranslation('more');
  const member = useOwnProfile();
  const setPhoto = useSetProfilePhoto();
  const picker = useAttachmentPicker({
    owner: { type: 'member', id: member.id, title: t('profile.photo') },
    onAttach: ([photo]) => photo && setPhoto(photo.id),
  });

  function removePhoto(): void {
    setPhoto(null);
    showUndoToast(t('profile.photoRemoved'), () => setPhoto(member.photoFileId));
  }

  function showPhotoMenu(): void {
    showActionSheet({
      title: t('profile.photo'),
      actions: [
        { label: t('profile.takePhoto'), icon: Camera, onPress: picker.openCamera },
        { label: t('profile.choosePhoto'), icon: Images, onPress: picker.openLibrary },
        member.photoFileId !== null && {
          label: t('profile.removePhoto'),
          icon: Trash,
          isDestructive: true,
          onPress: removePhoto,
        },
      ],
    });
  }

  return (
    <Pressable
      role="button"
      aria-label={t('profile.changePhoto')}
      onPress={showPhotoMenu}
      className="active:opacity-70"
    >
      <Avatar member={member} size={HEADING_AVATAR_SIZE} />
      <View className="absolute bottom-0 end-0 h-8 w-8 items-center justify-center rounded-full border-2 border-background bg-primary">
        <Icon icon={Camera} size={15} color="white" />
      </View>
    </Pressable>
  );
}
