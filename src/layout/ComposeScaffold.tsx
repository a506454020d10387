import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import type { AttachmentView } from '@/api/generated/types.gen';
import { RecoveredCapturesBanner } from '@/components/capture/RecoveredCapturesBanner';
import { ComposeError } from '@/components/editor/ComposeError';
import { ComposeHeader } from '@/components/editor/ComposeHeader';
import { ComposeSkeleton } from '@/components/editor/ComposeSkeleton';
import { ComposeSummary } from '@/components/editor/ComposeSummary';
import { ComposeTitleInput, type ComposeTitleProps } from '@/components/editor/ComposeTitleInput';
import { DraftBanner, type DraftProblem } from '@/components/editor/DraftBanner';
import { RichTextToolbar } from '@/components/editor/RichTextToolbar';
import type { ComposeContent, DraftForm } from '@/components/editor/useDraftForm';
import { useRichTextEditor } from '@/components/editor/useRichTextEditor';
import { AttachmentStrip } from '@/components/media/AttachmentStrip';
import { playHaptic } from '@/lib/haptics';
import { DraftConflictSheet } from '@/modals/editor/DraftConflictSheet';
import { useAttachmentPicker } from '@/modals/useAttachmentPicker';
import { usePlatform } from '@/platform/PlatformContext';
import type { DraftEditor } from '@/services/drafts';
import type { UploadOwner } from '@/sync/uploads/upload';

import { FormFallback } from './FormFallback';
import { HeaderButton } from './HeaderButton';
import { ScreenFrame } from './ScreenFrame';

const MIN_BODY_HEIGHT = 96;

type Props<Content extends ComposeContent> = {
  draft: DraftEditor<Content>;
  form: DraftForm;
  ownerType: UploadOwner['type'];
  title: string;
  submitLabel: string;
  /** One line that summarizes the fields while the body has the keyboard, and each version in a conflict. */
  getSummary: (content: Content) => string;
  titleInput: ComposeTitleProps;
  bodyPlaceholder?: string;
  autoFocus?: 'title' | 'body';
  /** The fields above the title. */
  children?: ReactNode;
  /** Directly under the body, such as chips that insert text. */
  renderBodyActions?: (isWriting: boolean) => ReactNode;
  /** At the bottom, under the attachments. */
  options?: ReactNode;
  /** A reason not to submit that the feature explains and resolves itself. */
  problem?: DraftProblem;
  /** The server's refusals that `problem` covers. */
  handledRefusalCodes?: string[];
  /** False leaves the editor at once, instead of staying to show the server's refusal. */
  waitsForServer?: boolean;
  /** The schema or the server has refused Submit. */
  onRefused?: () => void;
  /** Leave the screen here. `queued` means that the record will be sent in the background. */
  onSubmitted: (outcome: 'sent' | 'queued') => void;
};

function ComposeForm<Content extends ComposeContent>({
  draft,
  form,
  ownerType,
  title,
  submitLabel,
  getSummary,
  titleInput,
  bodyPlaceholder,
  autoFocus,
  children,
  renderBodyActions,
  options,
  problem,
  handledRefusalCodes,
  waitsForServer = true,
  onRefused,
  onSubmitted,
}: Props<Content>): ReactNode {
  const { t } = useTranslation('editor');
  const { RichTextView } = usePlatform();
  const scrollRef = useRef<ScrollView>(null);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [isComparing, setIsComparing] = useState(false);
  const { attachments } = draft.content;
  const body = useRichTextEditor({
    value: draft.content.body,
    onChange: (html) => draft.update((content) => ({ ...content, body: html })),
    placeholder: bodyPlaceholder ?? t('compose.bodyPlaceholder'),
    autoFocus: autoFocus === 'body',
  });
  const picker = useAttachmentPicker({
    owner: { type: ownerType, id: draft.id, title: titleInput.value },
    attachments,
    onAttach: (addedFiles) => updateAttachments((files) => [...files, ...addedFiles]),
  });

  function updateAttachments(change: (files: AttachmentView[]) => AttachmentView[]): void {
    draft.update((content) => ({ ...content, attachments: change(content.attachments) }));
  }

  async function submitDraft(): Promise<void> {
    setIsSubmitting(true);
    body.stopWriting();
    const isValid = await form.validateContent(await body.flushChanges());
    const outcome = isValid && !draft.conflict ? await draft.submit({ waitsForServer }) : 'refused';
    playHaptic(outcome === 'refused' ? 'error' : 'success');
    if (outcome !== 'refused') return onSubmitted(outcome);
    setIsSubmitting(false);
    setIsComparing(draft.conflict !== null);
    scrollRef.current?.scrollTo({ y: 0 });
    onRefused?.();
  }

  // The fields stay mounted while they are hidden, so that they keep their state.
  const fieldStyle = { display: body.isWriting ? 'none' : 'flex' } as const;
  return (
    <ScreenFrame
      background="surface"
      offlineMessage={body.isWriting ? null : t('compose.offline')}
      header={
        <ComposeHeader
          title={title}
          draft={draft}
          submitButton={<HeaderButton label={submitLabel} isLoading={isSubmitting} onPress={submitDraft} />}
        />
      }
      footer={<RichTextToolbar controller={body} attachActions={picker} />}
    >
      <DraftBanner
        draft={draft}
        problem={problem}
        handledRefusalCodes={handledRefusalCodes}
        onCompare={() => setIsComparing(true)}
      />
      {!body.isWriting && <RecoveredCapturesBanner onReview={picker.openRecovered} className="mx-4 mb-2" />}
      {body.isWriting && (
        <ComposeSummary
          summary={getSummary(draft.content)}
          attachmentCount={attachments.length}
          onPress={body.stopWriting}
        />
      )}
      {/* While writing, the body fills the space and scrolls by itself, which keeps the cursor above the keyboard. */}
      <ScrollView
        ref={scrollRef}
        scrollEnabled={!body.isWriting}
        keyboardShouldPersistTaps="always"
        keyboardDismissMode="on-drag"
        contentContainerStyle={body.isWriting ? { flex: 1 } : { flexGrow: 1 }}
      >
        <View className="px-4 pt-1" style={fieldStyle}>
          {children}
          <ComposeTitleInput
            {...titleInput}
            autoFocus={autoFocus === 'title'}
            onSubmit={() => body.editor.focus(null)}
          />
          <ComposeError message={form.getError('body')} />
        </View>
        <View style={body.isWriting ? { flex: 1 } : { height: Math.max(body.contentHeight, MIN_BODY_HEIGHT) }}>
          <RichTextView editor={body.editor} accessibilityLabel={t('compose.body')} />
        </View>
        {renderBodyActions?.(body.isWriting)}
        <View className="grow pb-4 pt-2" style={fieldStyle}>
          <AttachmentStrip attachments={attachments} onChange={updateAttachments} onAdd={picker.openSheet} />
          <Pressable aria-hidden tabIndex={-1} onPress={() => body.editor.focus('end')} className="grow" />
          {options ? <View className="px-4">{options}</View> : null}
        </View>
      </ScrollView>
      <DraftConflictSheet
        draft={draft}
        getSummary={getSummary}
        isOpen={isComparing}
        onClose={() => setIsComparing(false)}
      />
    </ScreenFrame>
  );
}

/** The screen that writes a report, an approval document, a mail or a post. */
export function ComposeScaffold<Content extends ComposeContent>(props: Props<Content>): ReactNode {
  if (props.draft.isReady) return <ComposeForm {...props} />;
  return (
    <FormFallback
      title={props.title}
      query={props.draft.recordQuery}
      background="surface"
      skeleton={<ComposeSkeleton />}
    />
  );
}
