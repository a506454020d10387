import { buildBulletList } from './html';
import { mergeContent, mergeRichText } from './mergeContent';

test('adds lines to the list under the same heading without repeating shared ones', () => {
  const merged = mergeRichText(
    `<h3>Done</h3>${buildBulletList(['Shared', 'Phone'])}<h3>Plan</h3><p>Count</p>`,
    `<h3>Done</h3>${buildBulletList(['Shared', 'Tablet'])}<h3>Plan</h3><p></p>`,
  );

  expect(merged).toBe(`<h3>Done</h3>${buildBulletList(['Shared', 'Phone', 'Tablet'])}<h3>Plan</h3><p>Count</p>`);
});

test('appends a section with a new heading', () => {
  expect(mergeRichText('<p>Intro</p>', '<h3>Risks</h3><p>Snow</p>')).toBe('<p>Intro</p><h3>Risks</h3><p>Snow</p>');
});

test('keeps a shared line whose nested list is new', () => {
  const nestedList = `<ul><li><p>Shared</p>${buildBulletList(['Detail'])}</li></ul>`;

  expect(mergeRichText('<p>Shared</p>', nestedList)).toBe(`<p>Shared</p>${nestedList}`);
});

test('keeps each attachment once', () => {
  const merged = mergeContent(
    { body: '', attachments: [{ id: 'a' }] },
    { body: '', attachments: [{ id: 'a' }, { id: 'b' }] },
  );

  expect(merged.attachments).toEqual([{ id: 'a' }, { id: 'b' }]);
});
