const MAX_COLUMN_COUNT = 3;

/** Arranges the first items in at most two rows, none of which has an empty cell. */
export function splitIntoGridRows<Item>(items: readonly Item[]): Item[][] {
  const visibleItems = items.slice(0, 2 * MAX_COLUMN_COUNT);
  const splitIndex = visibleItems.length > MAX_COLUMN_COUNT ? Math.floor(visibleItems.length / 2) : 0;
  return [visibleItems.slice(0, splitIndex), visibleItems.slice(splitIndex)].filter((row) => row.length > 0);
}
