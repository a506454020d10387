import ArrowUp from 'lucide-react-native/icons/arrow-up';
import AtSign from 'lucide-react-native/icons/at-sign';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ComposeError } from '@/components/editor/ComposeError';
import { IconButton } from '@/components/IconButton';
import { ComposerInput } from '@/components/mentions/ComposerInput';
import { MentionSuggestions } from '@/components/mentions/MentionSuggestions';
import { useMentionInput } from '@/components/mentions/useMentionInput';
import { EMPTY_MENTION_DRAFT } from '@/lib/mentions/mentionDraft';
import { findPlainTextError } from '@/lib/richText/contentSchemas';
import { type CommentTarget, useCommentWrites } from '@/services/comments';
import { useMemberValue } from '@/services/useMemberValue';

type Props = {
  target: CommentTarget;
  /** The members who can read the target. Without it, everyone can be mentioned. */
  memberIds?: readonly string[];
  placeholder?: string;
  autoFocus?: boolean;
  /** Shown in place of the Send button while the input is empty. */
  idleAction?: ReactNode;
  onSent?: () => void;
};

/** The footer of a screen with comments. Its text is kept for each target until it is sent. */
export function CommentComposer({ target, memberIds, placeholder, autoFocus, idleAction, onSent }: Props): ReactNode {
  const { t } = useTranslation(['comments', 'common']);
  const { addComment } = useCommentWrites();
  const [draft, setDraft] = useMemberValue(`commentDraft.${target.targetId}`, EMPTY_MENTION_DRAFT);
  const input = useMentionInput({ draft, onChange: setDraft, memberIds });
  const error = findPlainTextError(draft.text);
  const isEmpty = draft.text.trim() === '';

  async function sendComment(): Promise<void> {
    setDraft(EMPTY_MENTION_DRAFT);
    if (await addComment(target, draft)) onSent?.();
    else setDraft(draft);
  }

  return (
    <>
      <MentionSuggestions input={input} />
      <View className="flex-row items-end gap-2 px-4 py-2.5">
        {!(isEmpty && idleAction) && (
          <IconButton
            icon={AtSign}
            label={t('mention.start')}
            color="foreground-secondary"
            onPress={input.startMention}
            className="-me-1.5 -ms-2.5"
          />
        )}
        <ComposerInput placeholder={placeholder ?? t('placeholder')} autoFocus={autoFocus} {...input.inputProps} />
        {isEmpty ? (
          idleAction
        ) : (
          <IconButton
            icon={ArrowUp}
            variant="primary"
            label={t('common:actions.send')}
            isDisabled={error !== undefined}
            onPress={sendComment}
          />
        )}
      </View>
      <ComposeError message={error} className="px-4" />
    </>
  );
}
