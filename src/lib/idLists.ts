export function moveId(ids: readonly string[], movedId: string, newIndex: number): string[] {
  const otherIds = ids.filter((id) => id !== movedId);
  return [...otherIds.slice(0, newIndex), movedId, ...otherIds.slice(newIndex)];
}

/** Removes `toggledIds` when all of them are in `ids`, and otherwise appends the missing ones. */
export function toggleIds<Id extends string>(ids: readonly Id[], toggledIds: readonly Id[]): Id[] {
  const unionIds = [...new Set([...ids, ...toggledIds])];
  return unionIds.length > ids.length ? unionIds : ids.filter((id) => !toggledIds.includes(id));
}
