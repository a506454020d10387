import { parseBlocks } from './parseBlocks';

const buildParagraph = (text: string) => ({ type: 'paragraph', runs: [{ text }] });

test('text outside a block becomes a paragraph', () => {
  expect(parseBlocks('Before<p>Inside</p>After')).toEqual(['Before', 'Inside', 'After'].map(buildParagraph));
});

test('escaped markup stays text', () => {
  expect(parseBlocks('<p>&lt;b&gt; R&amp;D</p>')).toEqual([buildParagraph('<b> R&D')]);
});

test('whitespace between tags and empty paragraphs produce no blocks', () => {
  expect(parseBlocks('\n<p>\n  Two\n  words</p>\n<p></p>\n')).toEqual([buildParagraph('Two words')]);
});

test('a line break starts a line without a leading space', () => {
  expect(parseBlocks('<p>One<br>\nTwo</p>')).toMatchObject([
    { runs: [{ text: 'One' }, { text: '\n' }, { text: 'Two' }] },
  ]);
});

test('nested formats combine', () => {
  expect(parseBlocks('<p><a href="https://example.com"><strong><em>Plan</em></strong></a> B</p>')).toEqual([
    {
      type: 'paragraph',
      runs: [{ text: 'Plan', href: 'https://example.com', isBold: true, isItalic: true }, { text: ' B' }],
    },
  ]);
});

test('the first two heading levels are large', () => {
  expect(parseBlocks('<h2>A</h2><h3>B</h3>').map(({ type }) => type)).toEqual(['largeHeading', 'heading']);
});

test('a numbered list counts from its start attribute', () => {
  expect(parseBlocks('<ol start="9">\n<li>A</li>\n<li>B</li></ol>')).toMatchObject([
    { items: [{ number: 9 }, { number: 10 }] },
  ]);
});

test('a nested list belongs to its item', () => {
  const nestedList = { type: 'list', items: [{ blocks: [buildParagraph('B')] }] };

  expect(parseBlocks('<ul><li><p>A</p><ul><li><p>B</p></li></ul></li></ul>')).toEqual([
    { type: 'list', items: [{ blocks: [buildParagraph('A'), nestedList] }] },
  ]);
});

test.each([
  ['the server', '<p>Done</p>'],
  ['the editor', '<label><input type="checkbox" checked="checked"><span></span></label><div><p>Done</p></div>'],
])('a checklist item from %s keeps its state and text', (_source, itemHtml) => {
  const html = `<ul data-type="taskList"><li data-type="taskItem" data-checked="true">${itemHtml}</li></ul>`;

  expect(parseBlocks(html)).toEqual([{ type: 'list', items: [{ isChecked: true, blocks: [buildParagraph('Done')] }] }]);
});

test('a quote contains its paragraphs', () => {
  expect(parseBlocks('<blockquote><p>A</p><p>B</p></blockquote>')).toEqual([
    { type: 'quote', blocks: ['A', 'B'].map(buildParagraph) },
  ]);
});
