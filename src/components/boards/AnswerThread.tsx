import Check from 'lucide-react-native/icons/check';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PostView } from '@/api/generated/types.gen';
import { Button } from '@/components/Button';
import { CommentThread } from '@/components/comments/CommentThread';
import { useCommentMenu } from '@/components/comments/useCommentMenu';
import { TitledSection } from '@/components/TitledSection';
import { sortAnswers } from '@/lib/boards/boardRules';
import { useAcceptAnswer } from '@/services/boards/posts';
import type { CommentThreadData, ThreadComment } from '@/services/comments';
import { useCurrentMember, useIsAdmin } from '@/stores/session';

import { AnswerCard } from './AnswerCard';

type Props = { post: PostView; thread: CommentThreadData };

export function AnswerThread({ post, thread: { comments, query } }: Props): ReactNode {
  const { t } = useTranslation('boards');
  const isAsker = useCurrentMember().id === post.authorId;
  const showMenu = useCommentMenu({ canModerate: useIsAdmin(), isReadOnly: post.board.isArchived });
  const acceptAnswer = useAcceptAnswer(post);
  const answers = sortAnswers(comments, post.acceptedAnswer, query.hasNextPage || !query.data);
  const answerCount = Math.max(post.commentCount, answers.length);

  function renderAnswer(answer: ThreadComment): ReactNode {
    const isAccepted = answer.id === post.acceptedCommentId;
    const canDecide = isAsker && !post.board.isArchived && !answer.isUnsent;
    const decision = isAccepted
      ? { label: t('answers.reopen'), icon: Undo, onPress: () => acceptAnswer.mutate(null) }
      : { label: t('answers.accept'), icon: Check, onPress: () => acceptAnswer.mutate(answer.id) };
    return (
      <AnswerCard answer={answer} isAccepted={isAccepted} onShowMenu={() => showMenu(answer, [canDecide && decision])}>
        {canDecide && post.acceptedCommentId === null && (
          <Button
            {...decision}
            variant="tinted"
            size="small"
            isLoading={acceptAnswer.isPending && acceptAnswer.variables === answer.id}
            className="self-start"
          />
        )}
      </AnswerCard>
    );
  }

  return (
    <TitledSection title={answerCount > 0 ? t('counts.answers', { count: answerCount }) : t('answers.title')}>
      <CommentThread
        thread={{ comments: answers, query }}
        emptyText={t('answers.empty')}
        renderComment={renderAnswer}
      />
    </TitledSection>
  );
}
