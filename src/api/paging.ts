import type { InfiniteData } from '@tanstack/react-query';

/** Completes the generated options of an infinite query whose pages are `{items, nextCursor}`. */
export const CURSOR_PAGING = {
  // The generated query function merges an object into the request, so the first page has no cursor. Its type
  // would require the operation's other parameters again.
  initialPageParam: {} as never,
  getNextPageParam: (page: { nextCursor?: string | null }): string | null | undefined => page.nextCursor,
};

export function flattenPages<Item>(data: InfiniteData<{ items: Item[] }, unknown>): Item[] {
  return data.pages.flatMap((page) => page.items);
}
