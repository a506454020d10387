/** One queued write as its effect on a record. `before` is null for a create, and `after` for a delete. */
export type RecordChange<Item> = { id: string; before: Item | null; after: Item | null };

/** The result also has changed records that were not in `items`, so the caller filters it again. */
export function applyRecordChanges<Item extends { id: string }>(
  items: readonly Item[],
  changes: readonly RecordChange<Item>[],
): Item[] {
  const itemsById = new Map(items.map((item) => [item.id, item]));
  for (const { id, after } of changes) {
    if (after) itemsById.set(id, after);
    else itemsById.delete(id);
  }
  return [...itemsById.values()];
}
