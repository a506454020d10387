/** A node of the editor's JSON document. */
export type EditorNode = { type?: string; text?: string; content?: EditorNode[] };

// ProseMirror counts one position for a character or a leaf node, and one for entering or leaving any other node.
function getNodeSize(node: EditorNode): number {
  if (node.text !== undefined) return node.text.length;
  if (node.type === 'hardBreak') return 1;
  return (node.content ?? []).reduce((size, child) => size + getNodeSize(child), 2);
}

/** Returns the cursor position inside the first empty paragraph, which is where typing starts in a template. */
export function findFirstEmptyPosition(parent: EditorNode, contentStart = 0): number | undefined {
  if (parent.type === 'paragraph' && !parent.content) return contentStart;
  let position = contentStart;
  for (const child of parent.content ?? []) {
    const emptyPosition = findFirstEmptyPosition(child, position + 1);
    if (emptyPosition !== undefined) return emptyPosition;
    position += getNodeSize(child);
  }
  return undefined;
}
