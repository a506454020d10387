import { findFirstEmptyPosition } from './findFirstEmptyPosition';

const heading = { type: 'heading', content: [{ type: 'text', text: 'Done' }] };

test('finds the empty list item under a heading', () => {
  const list = { type: 'bulletList', content: [{ type: 'listItem', content: [{ type: 'paragraph' }] }] };

  expect(findFirstEmptyPosition({ type: 'doc', content: [heading, list] })).toBe(9);
});

test('finds nothing when every block has text', () => {
  expect(findFirstEmptyPosition({ type: 'doc', content: [heading] })).toBeUndefined();
});
