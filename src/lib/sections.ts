import { toCalendarDate, type DateInput } from './calendarDate';
import { formatDayLabel } from './formatDate';

export type Section<Item> = { key: string; title?: string; items: Item[] };

/** Groups `items` by key. Sections, and the items in each, keep the order in which they first appear. */
export function groupIntoSections<Item, Key extends string>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
  getTitle: (key: Key, items: Item[]) => string,
): Section<Item>[] {
  const itemsByKey = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = itemsByKey.get(key);
    if (group) group.push(item);
    else itemsByKey.set(key, [item]);
  }
  return Array.from(itemsByKey, ([key, group]) => ({ key, title: getTitle(key, group), items: group }));
}

/** Groups `items` by local day, under "Today", "Yesterday" and dates. */
export function groupByDay<Item>(items: readonly Item[], getDate: (item: Item) => DateInput): Section<Item>[] {
  return groupIntoSections(items, (item) => toCalendarDate(getDate(item)), formatDayLabel);
}
