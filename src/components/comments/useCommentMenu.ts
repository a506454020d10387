import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { useCopyText } from '@/components/useCopyText';
import { promptCommentEdit } from '@/modals/comments/promptCommentEdit';
import { confirmAction } from '@/modals/confirmAction';
import { type SheetAction, showActionSheet } from '@/modals/showActionSheet';
import { type ThreadComment, useCommentWrites } from '@/services/comments';
import { useCurrentMember } from '@/stores/session';

export type CommentMenuOptions = {
  /** The members who can be mentioned in an edit. */
  memberIds?: readonly string[];
  /** Lets the member delete other members' comments. */
  canModerate?: boolean;
  /** Removes Edit and Delete, for a closed project or an archived board. */
  isReadOnly?: boolean;
};

/** Returns a function that shows a comment's Copy, Edit and Delete after any `extraActions`. */
export function useCommentMenu({
  memberIds,
  canModerate = false,
  isReadOnly = false,
}: CommentMenuOptions): (comment: ThreadComment, extraActions?: (SheetAction | false)[]) => void {
  const { t } = useTranslation(['comments', 'common']);
  const currentMemberId = useCurrentMember().id;
  const { editComment, removeComment } = useCommentWrites();
  const copyText = useCopyText();

  async function startEditing(comment: ThreadComment): Promise<void> {
    const draft = await promptCommentEdit({ text: comment.text, mentions: comment.mentionLabels }, memberIds);
    if (draft && draft.text !== comment.text) await editComment(comment, draft);
  }

  async function confirmRemoval(comment: ThreadComment): Promise<void> {
    const confirmLabel = t('common:actions.delete');
    if (await confirmAction({ title: t('deleteTitle'), confirmLabel, isDestructive: true }))
      await removeComment(comment);
  }

  return (comment, extraActions = []) => {
    const canEdit = !isReadOnly && comment.author.id === currentMemberId;
    const canDelete = canEdit || (!isReadOnly && canModerate);
    showActionSheet({
      title: comment.author.name,
      subtitle: comment.text,
      actions: [
        ...extraActions,
        { label: t('common:actions.copy'), icon: Copy, onPress: () => copyText(comment.text) },
        canEdit && { label: t('common:actions.edit'), icon: Pencil, onPress: () => startEditing(comment) },
        canDelete && {
          label: t('common:actions.delete'),
          icon: Trash,
          isDestructive: true,
          onPress: () => confirmRemoval(comment),
        },
      ],
    });
  };
}
