import Megaphone from 'lucide-react-native/icons/megaphone';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { useDraftForm } from '@/components/editor/useDraftForm';
import { RowGroup } from '@/components/RowGroup';
import { SwitchRow } from '@/components/SwitchRow';
import { ComposeScaffold } from '@/layout/ComposeScaffold';
import { getPostSchema } from '@/lib/boards/schemas';
import type { ScreenProps } from '@/navigation/types';
import { useCloseScreen } from '@/navigation/useCloseScreen';
import { useBoard } from '@/services/boards/boards';
import { useDraft } from '@/services/drafts';
import { useIsOnline } from '@/services/network';
import { useIsAdmin } from '@/stores/session';
import { showToast } from '@/stores/toast';
import { postDraftKind } from '@/sync/drafts/postDraftKind';

export function PostEditorScreen({ route }: ScreenProps<'PostEditor'>): ReactNode {
  const { t } = useTranslation(['boards', 'common', 'sync']);
  const { boardId, postId } = route.params;
  const closeScreen = useCloseScreen();
  const isAdmin = useIsAdmin();
  const isOnline = useIsOnline();
  const board = useBoard(boardId).data;
  const boardType = board?.type ?? 'general';
  const draft = useDraft(postDraftKind, {
    id: postId,
    initialContent: { boardId, title: '', body: '', pinned: null, attachments: [] },
  });
  const form = useDraftForm(draft, getPostSchema(boardType));
  const problemMessage = board?.isArchived ? t('board.archived') : form.getError('attachments');

  function finishSubmission(outcome: 'sent' | 'queued'): void {
    if (outcome === 'queued') showToast(t(isOnline ? 'editor.sending' : 'editor.offline'));
    else showToast(t(draft.isSubmitted ? 'common:saved' : 'editor.posted'));
    closeScreen();
  }

  return (
    <ComposeScaffold
      draft={draft}
      form={form}
      ownerType="post"
      title={draft.isSubmitted ? t('post.edit') : (board?.name ?? t('types.general.write'))}
      submitLabel={t(draft.isSubmitted ? 'common:actions.save' : 'editor.submit')}
      getSummary={({ title }) => title || t('sync:untitled')}
      titleInput={{
        label: t(boardType === 'qa' ? 'editor.question' : 'editor.title'),
        value: draft.content.title,
        onChange: (title) => draft.update({ title }),
        error: form.getError('title'),
      }}
      bodyPlaceholder={t(`types.${boardType}.placeholder`)}
      autoFocus={postId ? undefined : 'title'}
      problem={problemMessage ? { message: problemMessage } : undefined}
      options={
        isAdmin &&
        !draft.isSubmitted && (
          <RowGroup>
            <SwitchRow
              icon={Pin}
              tone="amber"
              label={t('post.pin')}
              value={draft.content.pinned ?? false}
              onChange={(pinned) => draft.update({ pinned })}
            />
          </RowGroup>
        )
      }
      onSubmitted={finishSubmission}
    >
      {boardType === 'notice' && !draft.isSubmitted && (
        <Banner tone="pink" icon={Megaphone} message={t('editor.notifiesEveryone')} />
      )}
    </ComposeScaffold>
  );
}
