import { appendBlocks, getTextLines, joinSections, removeLines, splitSections } from './html';

/** Adds the lines of `addedHtml` that `html` lacks, each under its own heading. */
export function mergeRichText(html: string, addedHtml: string): string {
  const sections = splitSections(html);
  for (const addedSection of splitSections(addedHtml)) {
    const section = sections.find(({ headingText }) => headingText === addedSection.headingText);
    if (section) {
      const newBlocks = removeLines(addedSection.contentHtml, getTextLines(section.contentHtml));
      section.contentHtml = appendBlocks(section.contentHtml, newBlocks);
    } else if (addedSection.headingHtml) {
      sections.push(addedSection);
    } else {
      // At the end, blocks without a heading would appear to belong to the last one.
      sections.unshift(addedSection);
    }
  }
  return joinSections(sections);
}

/** Keeps the fields of `content`, and adds the text and attachments that only `addedContent` has. */
export function mergeContent<Content extends { body: string; attachments: { id: string }[] }>(
  content: Content,
  addedContent: Content,
): Content {
  const fileIds = new Set(content.attachments.map(({ id }) => id));
  return {
    ...content,
    body: mergeRichText(content.body, addedContent.body),
    attachments: [...content.attachments, ...addedContent.attachments.filter(({ id }) => !fileIds.has(id))],
  };
}
