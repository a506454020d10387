import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PostView } from '@/api/generated/types.gen';
import { IconButton } from '@/components/IconButton';
import { confirmAction } from '@/modals/confirmAction';
import { showActionSheet } from '@/modals/showActionSheet';
import type { RootNavigation } from '@/navigation/types';
import { usePinPost } from '@/services/boards/posts';
import { useCurrentMember, useIsAdmin } from '@/stores/session';

import { BOARD_APPEARANCES } from './boardAppearances';

type Props = { post: PostView; onDelete: () => void };

export function PostMenuButton({ post, onDelete }: Props): ReactNode {
  const { t } = useTranslation(['boards', 'common']);
  const navigation = useNavigation<RootNavigation>();
  const isAuthor = useCurrentMember().id === post.authorId;
  const isAdmin = useIsAdmin();
  const pinPost = usePinPost(post.id);
  const { board, boardId, pinned } = post;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('post.deleteTitle'),
      message: t('post.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) onDelete();
  }

  function showMenu(): void {
    showActionSheet({
      title: post.title,
      actions: [
        {
          label: t('post.openBoard'),
          icon: BOARD_APPEARANCES[board.type].icon,
          onPress: () => navigation.popTo('Board', { boardId }),
        },
        isAuthor &&
          board.canWrite && {
            label: t('post.edit'),
            icon: Pencil,
            onPress: () => navigation.navigate('PostEditor', { boardId, postId: post.id }),
          },
        isAdmin &&
          !board.isArchived && {
            label: t(pinned ? 'post.unpin' : 'post.pin'),
            icon: pinned ? PinOff : Pin,
            onPress: () => pinPost.mutate(!pinned),
          },
        (isAuthor || isAdmin) && {
          label: t('post.delete'),
          icon: Trash,
          isDestructive: true,
          onPress: confirmDeletion,
        },
      ],
    });
  }

  return <IconButton icon={Ellipsis} label={t('common:actions.more')} onPress={showMenu} />;
}
