import { getPostSchema } from './schemas';

test.each([
  ['gallery', 'other', false],
  ['gallery', 'image', true],
  ['gallery', 'video', true],
  ['general', 'other', true],
] as const)('a %s post with one %s attachment is valid: %s', (boardType, kind, isValid) => {
  const content = { title: 'Team day', body: '', attachments: [{ kind }] };

  expect(getPostSchema(boardType).safeParse(content).success).toBe(isValid);
});
