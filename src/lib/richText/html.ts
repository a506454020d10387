import { escapeUTF8 } from 'entities';
import { DomUtils, ElementType, parseDocument } from 'htmlparser2';

/** A heading and the blocks up to the next heading. Blocks before the first heading have an empty heading. */
export type RichTextSection = { headingHtml: string; headingText: string; contentHtml: string };

const HEADING_TAG_PATTERN = /^h[1-6]$/;
const LINE_END_PATTERN = /<\/(p|li|h[1-6])>|<br\s*\/?>/g;
const LIST_START_PATTERN = /^<[ou]l[^>]*>/;
const TEXT_BLOCK_TAGS = ['p', 'li', 'ul', 'ol'];

function serializeNodes(nodes: Parameters<typeof DomUtils.getOuterHTML>[0]): string {
  return DomUtils.getOuterHTML(nodes, { encodeEntities: 'utf8' });
}

export function escapeHtml(text: string): string {
  return escapeUTF8(text);
}

/** Returns the text of `html` with one entry for each paragraph, heading or list item that is not blank. */
export function getTextLines(html: string): string[] {
  return DomUtils.textContent(parseDocument(html.replace(LINE_END_PATTERN, '\n$&')))
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line !== '');
}

export function isRichTextEmpty(html: string): boolean {
  return getTextLines(html).length === 0;
}

export function buildBulletList(lines: readonly string[]): string {
  return `<ul>${lines.map((line) => `<li><p>${escapeHtml(line)}</p></li>`).join('')}</ul>`;
}

export function splitSections(html: string): RichTextSection[] {
  const sections: RichTextSection[] = [];
  for (const node of parseDocument(html).children) {
    const nodeHtml = serializeNodes(node);
    const currentSection = sections.at(-1);
    if (node.type === ElementType.Tag && HEADING_TAG_PATTERN.test(node.name)) {
      sections.push({ headingHtml: nodeHtml, headingText: DomUtils.textContent(node).trim(), contentHtml: '' });
    } else if (currentSection) {
      currentSection.contentHtml += nodeHtml;
    } else {
      sections.push({ headingHtml: '', headingText: '', contentHtml: nodeHtml });
    }
  }
  return sections;
}

export function joinSections(sections: readonly RichTextSection[]): string {
  return sections.map(({ headingHtml, contentHtml }) => headingHtml + contentHtml).join('');
}

/** Concatenates two runs of blocks. A run without text is dropped, and two lists of one kind become one list. */
export function appendBlocks(html: string, addedHtml: string): string {
  if (isRichTextEmpty(addedHtml)) return html;
  if (isRichTextEmpty(html)) return addedHtml;
  const listTag = LIST_START_PATTERN.exec(addedHtml)?.[0];
  const lastBlockHtml = serializeNodes(parseDocument(html).children.slice(-1));
  if (!listTag || !lastBlockHtml.startsWith(listTag)) return html + addedHtml;
  return html.slice(0, html.lastIndexOf('</')) + addedHtml.slice(listTag.length);
}

/** Removes each paragraph, list item and list that has no text other than `lines`. */
export function removeLines(html: string, lines: readonly string[]): string {
  const root = parseDocument(html);
  for (const block of DomUtils.getElementsByTagName((name) => TEXT_BLOCK_TAGS.includes(name), root)) {
    // A list item that stays for its nested list needs its own paragraph.
    const isItemText = block.name === 'p' && block.parent !== root;
    if (!isItemText && getTextLines(serializeNodes(block)).every((line) => lines.includes(line)))
      DomUtils.removeElement(block);
  }
  return serializeNodes(root);
}
