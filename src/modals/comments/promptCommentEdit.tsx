import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { MentionSuggestions } from '@/components/mentions/MentionSuggestions';
import { useMentionInput } from '@/components/mentions/useMentionInput';
import { TextField } from '@/components/TextField';
import { i18n } from '@/i18n';
import type { MentionDraft } from '@/lib/mentions/mentionDraft';
import { findPlainTextError } from '@/lib/richText/contentSchemas';
import { presentFormSheet } from '@/modals/presentFormSheet';
import { Sheet } from '@/modals/Sheet';

type Props = {
  initialDraft: MentionDraft;
  memberIds?: readonly string[];
  onChange: (draft: MentionDraft) => void;
  onSave: (draft: MentionDraft) => void;
};

function CommentForm({ initialDraft, memberIds, onChange, onSave }: Props): ReactNode {
  const [draft, setDraft] = useState(initialDraft);
  const input = useMentionInput({
    draft,
    memberIds,
    onChange(newDraft) {
      setDraft(newDraft);
      onChange(newDraft);
    },
  });
  const error = findPlainTextError(draft.text);
  return (
    <>
      <MentionSuggestions input={input} />
      <View className="gap-3 px-5 pt-2">
        <TextField
          autoFocus
          multiline
          isLabelHidden
          label={i18n.t('comments:editTitle')}
          error={error}
          {...input.inputProps}
        />
        <Button
          label={i18n.t('actions.save')}
          isDisabled={draft.text.trim() === '' || error !== undefined}
          onPress={() => onSave(draft)}
        />
      </View>
    </>
  );
}

/** Resolves with the edited comment, or `undefined` if the user dismisses and discards it. */
export function promptCommentEdit(
  initialDraft: MentionDraft,
  memberIds?: readonly string[],
): Promise<MentionDraft | undefined> {
  let typedDraft = initialDraft;
  const hasChanges = (): boolean => typedDraft.text !== initialDraft.text;
  return presentFormSheet<MentionDraft>(hasChanges, (controls, finish) => (
    <Sheet {...controls} title={i18n.t('comments:editTitle')}>
      <CommentForm
        initialDraft={typedDraft}
        memberIds={memberIds}
        onChange={(draft) => (typedDraft = draft)}
        onSave={finish}
      />
    </Sheet>
  ));
}
