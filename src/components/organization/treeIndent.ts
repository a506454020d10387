const INDENT_STEP = 22;
/** Deeper levels share one indent, which leaves room for their names on a narrow phone. */
const MAX_INDENT_DEPTH = 5;

export function getTreeIndent(depth: number): number {
  return Math.min(depth, MAX_INDENT_DEPTH) * INDENT_STEP;
}
