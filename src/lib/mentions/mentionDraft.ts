export type MentionLabel = { memberId: string; label: string };

/** Text being typed, with the members that were picked from the suggestions. */
export type MentionDraft = { text: string; mentions: MentionLabel[] };

/** The "@…" that ends at the cursor. `start` is the index of the "@". */
export type MentionQuery = { start: number; end: number; keyword: string };

export const EMPTY_MENTION_DRAFT: MentionDraft = { text: '', mentions: [] };

// The "@" must start a word, which excludes email addresses. The keyword may contain spaces, as names do.
const MENTION_QUERY_PATTERN = /(?:^|[\s(])@((?:[^\s@][^\n@]{0,60})?)$/;

export function findMentionQuery(draft: MentionDraft, cursorIndex: number): MentionQuery | null {
  const textBeforeCursor = draft.text.slice(0, cursorIndex);
  const keyword = MENTION_QUERY_PATTERN.exec(textBeforeCursor)?.[1];
  if (keyword === undefined) return null;
  const isCompleted = draft.mentions.some(({ label }) => `@${keyword}`.startsWith(`${label} `));
  if (isCompleted) return null;
  return { start: textBeforeCursor.length - keyword.length - 1, end: textBeforeCursor.length, keyword };
}

export function buildMentionLabel(member: { id: string; name: string }): MentionLabel {
  return { memberId: member.id, label: `@${member.name}` };
}

/** Replaces `query` with the member's name and returns the index after it, where typing continues. */
export function insertMention(
  draft: MentionDraft,
  query: MentionQuery,
  member: { id: string; name: string },
): { draft: MentionDraft; cursorIndex: number } {
  const mention = buildMentionLabel(member);
  const head = `${draft.text.slice(0, query.start)}${mention.label} `;
  const tail = draft.text.slice(query.end).replace(/^ /, '');
  const otherMentions = draft.mentions.filter(({ memberId }) => memberId !== member.id);
  return {
    draft: { text: head + tail, mentions: [...otherMentions, mention] },
    cursorIndex: head.length,
  };
}

/** Applies an edit and drops each mention whose label is no longer in `text`. */
export function setMentionDraftText(draft: MentionDraft, text: string): MentionDraft {
  return { text, mentions: draft.mentions.filter(({ label }) => text.includes(label)) };
}

export function getMentionedIds(draft: MentionDraft): string[] {
  return draft.mentions.map(({ memberId }) => memberId);
}
