import { appendBlocks, buildBulletList, getTextLines, isRichTextEmpty, joinSections, splitSections } from './html';

test('getTextLines gives one decoded line for each block', () => {
  const lines = getTextLines('<h3>Done</h3><ul><li><p>R&amp;D <strong>sync</strong></p></li></ul><p>a<br>b</p>');

  expect(lines).toEqual(['Done', 'R&D sync', 'a', 'b']);
});

test.each(['', '<p></p>', '<ul><li><p>&nbsp;</p></li></ul>'])('%j is empty', (html) => {
  expect(isRichTextEmpty(html)).toBe(true);
});

test('buildBulletList keeps markup in a line as text', () => {
  expect(getTextLines(buildBulletList(['<b>Fix</b> & ship']))).toEqual(['<b>Fix</b> & ship']);
});

test('splitSections groups blocks under their heading', () => {
  expect(splitSections('<p>Intro</p><h3>Plan</h3><p>a</p><p>b</p>')).toEqual([
    { headingHtml: '', headingText: '', contentHtml: '<p>Intro</p>' },
    { headingHtml: '<h3>Plan</h3>', headingText: 'Plan', contentHtml: '<p>a</p><p>b</p>' },
  ]);
});

test('joinSections restores the HTML that was split', () => {
  const html = '<h3>오늘 한 일</h3><p>1 &lt; 2 &amp; 📷</p><h3>내일 계획</h3>';

  expect(joinSections(splitSections(html))).toBe(html);
});

test('appendBlocks replaces blocks that have no text', () => {
  expect(appendBlocks('<ul><li><p></p></li></ul>', '<p>Added</p>')).toBe('<p>Added</p>');
});
