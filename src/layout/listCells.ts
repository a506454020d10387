import type { SectionAction } from '@/components/SectionHeader';
import type { Section } from '@/lib/sections';

/** `grouped` draws one card around a section's rows, `cards` spaces rows that draw their own, `plain` does neither. */
export type RowStyle = 'grouped' | 'cards' | 'plain';

export type ListSection<Item> = Section<Item> & { action?: SectionAction; rowStyle?: RowStyle };

export type ListCell<Item> =
  | { type: 'header'; key: string; title: string; action?: SectionAction }
  | { type: RowStyle; key: string; item: Item; isFirst: boolean; isLast: boolean };

/** Flattens `sections` into the cells of a virtualized list. A section without items has no header. */
export function buildListCells<Item>(
  sections: readonly ListSection<Item>[],
  getKey: (item: Item) => string,
  defaultRowStyle: RowStyle,
): ListCell<Item>[] {
  return sections.flatMap(({ key, title, action, items, rowStyle = defaultRowStyle }): ListCell<Item>[] => {
    const rows = items.map((item, index) => ({
      type: rowStyle,
      key: `${key}/${getKey(item)}`,
      item,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    }));
    return title && rows.length > 0 ? [{ type: 'header', key, title, action }, ...rows] : rows;
  });
}
