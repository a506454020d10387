import { ElementType, parseDocument } from 'htmlparser2';

type HtmlNode = ReturnType<typeof parseDocument>['children'][number];
type HtmlElement = Extract<HtmlNode, { attribs: unknown }>;

export type TextFormat = {
  isBold?: boolean;
  isItalic?: boolean;
  isUnderlined?: boolean;
  isStruck?: boolean;
  isCode?: boolean;
  href?: string;
};

export type TextRun = TextFormat & { text: string };
export type TextBlock = { type: 'paragraph' | 'heading' | 'largeHeading'; runs: TextRun[] };
/** An item of a numbered list has `number`, an item of a checklist has `isChecked`, and any other has a bullet. */
export type ListItem = { number?: number; isChecked?: boolean; blocks: Block[] };
export type Block = TextBlock | { type: 'quote'; blocks: Block[] } | { type: 'list'; items: ListItem[] };

// The editor wraps the text of a checklist item in a div, which the server removes.
const BLOCK_TAG_PATTERN = /^(p|h[1-6]|blockquote|ul|ol|li|div)$/;

const FORMATS_BY_TAG = new Map<string, TextFormat>([
  ['strong', { isBold: true }],
  ['b', { isBold: true }],
  ['em', { isItalic: true }],
  ['i', { isItalic: true }],
  ['u', { isUnderlined: true }],
  ['s', { isStruck: true }],
  ['code', { isCode: true }],
]);

function isElement(node: HtmlNode): node is HtmlElement {
  return node.type === ElementType.Tag;
}

function isBlockElement(node: HtmlNode): node is HtmlElement {
  return isElement(node) && (BLOCK_TAG_PATTERN.test(node.name) || node.children.some(isBlockElement));
}

function readRuns(node: HtmlNode, format: TextFormat): TextRun[] {
  if (node.type === ElementType.Text) return [{ ...format, text: node.data.replace(/[ \t\r\n]+/g, ' ') }];
  if (!isElement(node)) return [];
  if (node.name === 'br') return [{ text: '\n' }];
  const addedFormat = node.name === 'a' ? { href: node.attribs.href } : FORMATS_BY_TAG.get(node.name);
  return node.children.flatMap((child) => readRuns(child, { ...format, ...addedFormat }));
}

/** As in HTML, a space is dropped at the start of a line and after another space. */
function appendRun(runs: TextRun[], run: TextRun): void {
  const followsText = /[^ \n]$/.test(runs.at(-1)?.text ?? '');
  const text = followsText ? run.text : run.text.replace(/^ /, '');
  if (text !== '') runs.push({ ...run, text });
}

function readListItems({ name, attribs, children }: HtmlElement): ListItem[] {
  const firstNumber = /^\d+$/.test(attribs.start ?? '') ? Number(attribs.start) : 1;
  return children.filter(isElement).map((item, index) => {
    const blocks = readBlocks([item]);
    if (name === 'ol') return { number: firstNumber + index, blocks };
    if (attribs['data-type'] === 'taskList') return { isChecked: item.attribs['data-checked'] === 'true', blocks };
    return { blocks };
  });
}

function readBlockElement(element: HtmlElement): Block[] {
  const { name, children } = element;
  if (name === 'ul' || name === 'ol') return [{ type: 'list', items: readListItems(element) }];
  if (name === 'blockquote') return [{ type: 'quote', blocks: readBlocks(children) }];
  if (name === 'h1' || name === 'h2') return readBlocks(children, 'largeHeading');
  return readBlocks(children, /^h\d$/.test(name) ? 'heading' : 'paragraph');
}

/** Consecutive inline nodes form one block of `textType`. */
function readBlocks(nodes: HtmlNode[], textType: TextBlock['type'] = 'paragraph'): Block[] {
  let runs: TextRun[] = [];
  const blocks: Block[] = [{ type: textType, runs }];
  for (const node of nodes) {
    if (isBlockElement(node)) {
      runs = [];
      blocks.push(...readBlockElement(node), { type: textType, runs });
    } else {
      for (const run of readRuns(node, {})) appendRun(runs, run);
    }
  }
  return blocks.filter((block) => !('runs' in block) || block.runs.length > 0);
}

/** Parses the tags that the server's sanitizer allows. Of any other tag, only the text is kept. */
export function parseBlocks(html: string): Block[] {
  return readBlocks(parseDocument(html).children);
}
