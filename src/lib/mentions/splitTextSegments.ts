import { find as findLinks } from 'linkifyjs';

import type { MentionLabel } from './mentionDraft';

export type TextSegment =
  | { kind: 'text'; text: string }
  | { kind: 'mention'; text: string; memberId: string }
  | { kind: 'link'; text: string; url: string };

type Match = { start: number; segment: TextSegment };

function findMentionMatches(text: string, { memberId, label }: MentionLabel): Match[] {
  const matches: Match[] = [];
  for (let start = text.indexOf(label); start >= 0; start = text.indexOf(label, start + label.length)) {
    matches.push({ start, segment: { kind: 'mention', text: label, memberId } });
  }
  return matches;
}

/** Splits `text` into plain runs, mentions and links. Of two overlapping matches, the earlier or longer one is kept. */
export function splitTextSegments(text: string, mentionLabels: readonly MentionLabel[]): TextSegment[] {
  const linkMatches = findLinks(text, { defaultProtocol: 'https' }).map(({ start, value, href }): Match => ({
    start,
    segment: { kind: 'link', text: value, url: href },
  }));
  const matches = [...linkMatches, ...mentionLabels.flatMap((mention) => findMentionMatches(text, mention))];
  matches.sort((first, second) => first.start - second.start || second.segment.text.length - first.segment.text.length);

  const segments: TextSegment[] = [];
  let index = 0;
  for (const { start, segment } of matches) {
    if (start < index) continue;
    if (start > index) segments.push({ kind: 'text', text: text.slice(index, start) });
    segments.push(segment);
    index = start + segment.text.length;
  }
  if (index < text.length) segments.push({ kind: 'text', text: text.slice(index) });
  return segments;
}
