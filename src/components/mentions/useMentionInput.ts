import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import type { MemberView } from '@/api/generated/types.gen';
import type { InputProps } from '@/components/Input';
import { listActiveMembers } from '@/lib/directory/directoryIndex';
import { searchMembersByName } from '@/lib/directory/searchDirectory';
import { findMentionQuery, insertMention, type MentionDraft, setMentionDraftText } from '@/lib/mentions/mentionDraft';
import { useDirectory } from '@/services/directory';
import { useCurrentMember } from '@/stores/session';

const MAX_SUGGESTION_COUNT = 20;

type Options = {
  draft: MentionDraft;
  onChange: (draft: MentionDraft) => void;
  /** The members who can read the text. Without it, everyone can be mentioned. */
  memberIds?: readonly string[];
};

export type MentionInput = {
  inputProps: Pick<InputProps, 'ref' | 'value' | 'selection' | 'onChangeText' | 'onSelectionChange'>;
  suggestions: MemberView[];
  selectSuggestion: (member: MemberView) => void;
  /** Types an "@" at the end, for a button beside the input. */
  startMention: () => void;
  focusInput: () => void;
};

/** Adds "@" suggestions to a text input. The text stays unstyled, because restyling it interrupts Korean input. */
export function useMentionInput({ draft, onChange, memberIds }: Options): MentionInput {
  const directory = useDirectory().data;
  const currentMemberId = useCurrentMember().id;
  const inputRef = useRef<TextInput>(null);
  // The selection is controlled only from an insertion until the input next reports an event.
  const [cursor, setCursor] = useState({ index: Infinity, isForced: false });
  const query = findMentionQuery(draft, cursor.index);

  function findSuggestions(keyword: string): MemberView[] {
    const members = directory ? listActiveMembers(directory, memberIds) : [];
    return searchMembersByName(members, keyword)
      .filter(({ id }) => id !== currentMemberId)
      .slice(0, MAX_SUGGESTION_COUNT);
  }

  function applyInsertion(insertion: { draft: MentionDraft; cursorIndex: number }): void {
    onChange(insertion.draft);
    inputRef.current?.focus();
    setCursor({ index: insertion.cursorIndex, isForced: true });
  }

  return {
    inputProps: {
      ref: inputRef,
      value: draft.text,
      selection:
        cursor.isForced && cursor.index <= draft.text.length ? { start: cursor.index, end: cursor.index } : undefined,
      onChangeText(text) {
        if (cursor.isForced) setCursor({ ...cursor, isForced: false });
        onChange(setMentionDraftText(draft, text));
      },
      onSelectionChange: ({ nativeEvent }) => setCursor({ index: nativeEvent.selection.end, isForced: false }),
    },
    suggestions: query ? findSuggestions(query.keyword) : [],
    selectSuggestion(member) {
      if (query) applyInsertion(insertMention(draft, query, member));
    },
    focusInput: () => inputRef.current?.focus(),
    startMention() {
      const text = /\S$/.test(draft.text) ? `${draft.text} @` : `${draft.text}@`;
      applyInsertion({ draft: { ...draft, text }, cursorIndex: text.length });
    },
  };
}
