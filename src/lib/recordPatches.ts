/** The effect that a queued write will have on cached records. `match` selects the records that have its values. */
export type RecordPatch<Item> =
  /** `create` is a record that the server does not have. `add` is one that enters a list, for example by a move. */
  | { type: 'create' | 'add'; record: Item }
  | { type: 'update'; match: Partial<Item>; fields: Partial<Item> }
  | { type: 'remove'; match: Partial<Item> };

/** `isUnsent` is false between the write's acknowledgement and the refetch. */
export type QueuedPatch<Item> = RecordPatch<Item> & { isUnsent: boolean };

export type Patched<Item> = Item & {
  /** The record shows a change that the server does not have yet. */
  isUnsent?: boolean;
  /** The server does not have the record at all yet. */
  isLocalOnly?: boolean;
};

function matchesRecord<Item>(record: Item, match: Partial<Item>): boolean {
  return (Object.keys(match) as (keyof Item)[]).every((name) => record[name] === match[name]);
}

/** Patches the record of a detail screen. A removed record stays, marked as unsent. */
export function patchRecord<Item>(record: Patched<Item>, patches: readonly QueuedPatch<Item>[]): Patched<Item> {
  return patches.reduce((current, patch) => {
    if (!('match' in patch) || !matchesRecord<Item>(current, patch.match)) return current;
    return { ...current, ...(patch.type === 'update' && patch.fields), isUnsent: current.isUnsent || patch.isUnsent };
  }, record);
}

function applyListPatch<Item extends { id: string }>(
  items: Patched<Item>[],
  patch: QueuedPatch<Item>,
): Patched<Item>[] {
  switch (patch.type) {
    case 'update':
      return items.map((item) => patchRecord(item, [patch]));
    case 'remove':
      return items.filter((item) => !matchesRecord<Item>(item, patch.match));
    case 'create':
    case 'add': {
      const { record, isUnsent } = patch;
      if (items.some(({ id }) => id === record.id)) return items;
      // A record can be moved before the write that creates it is sent.
      const isNew = patch.type === 'create' || (record as Patched<Item>).isLocalOnly === true;
      return [{ ...record, isUnsent, isLocalOnly: isUnsent && isNew }, ...items];
    }
  }
}

/** Every created and added record is put first, so the caller filters and sorts the result again. */
export function patchList<Item extends { id: string }>(
  items: Patched<Item>[],
  patches: readonly QueuedPatch<Item>[],
): Patched<Item>[] {
  return patches.reduce(applyListPatch<Item>, items);
}
