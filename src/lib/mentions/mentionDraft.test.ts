import { findMentionQuery, getMentionedIds, insertMention, setMentionDraftText } from './mentionDraft';

function findKeywordAtEnd(text: string) {
  return findMentionQuery({ text, mentions: [] }, text.length)?.keyword;
}

describe('findMentionQuery', () => {
  test.each([
    ['@', ''],
    ['Thanks @Mi', 'Mi'],
    ['first line\n@김', '김'],
    ['(@Omar', 'Omar'],
  ])('finds the keyword of %j', (text, expectedKeyword) => {
    expect(findKeywordAtEnd(text)).toBe(expectedKeyword);
  });

  test('continues after a space in a name', () => {
    expect(findKeywordAtEnd('@Mina K')).toBe('Mina K');
  });

  test('ignores an email address', () => {
    expect(findKeywordAtEnd('Write to mina@harbor')).toBeUndefined();
  });

  test('ignores an "@" that is followed by a space', () => {
    expect(findKeywordAtEnd('Meet @ dock')).toBeUndefined();
  });

  test('reads up to the cursor only', () => {
    expect(findMentionQuery({ text: 'Hi @Mi please', mentions: [] }, 6)).toEqual({ start: 3, end: 6, keyword: 'Mi' });
  });

  test('ends once a member is picked', () => {
    const draft = { text: '@Mina Kim ', mentions: [{ memberId: 'mina', label: '@Mina Kim' }] };

    expect(findMentionQuery(draft, draft.text.length)).toBeNull();
  });
});

test('insertMention replaces the keyword in the middle of the text', () => {
  const result = insertMention(
    { text: 'Hi @Mi please', mentions: [] },
    { start: 3, end: 6, keyword: 'Mi' },
    { id: 'mina', name: 'Mina Kim' },
  );

  expect(result).toEqual({
    draft: { text: 'Hi @Mina Kim please', mentions: [{ memberId: 'mina', label: '@Mina Kim' }] },
    cursorIndex: 13,
  });
});

test('editing the name of a picked member removes the mention', () => {
  const draft = { text: '@Mina Kim ', mentions: [{ memberId: 'mina', label: '@Mina Kim' }] };

  expect(getMentionedIds(setMentionDraftText(draft, '@Mina Ki'))).toEqual([]);
});
