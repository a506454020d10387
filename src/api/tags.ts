import type { Query, QueryClient } from '@tanstack/react-query';

import type { Resource } from './generated';

/** The OpenAPI tags. Every generated query key carries the tag of its operation. */
export type ApiTag = Resource;

function hasAnyTag(query: Query, tags: readonly string[]): boolean {
  const [key] = query.queryKey as readonly { tags?: readonly string[] }[];
  return key?.tags?.some((tag) => tags.includes(tag)) ?? false;
}

/** Marks the queries of `tags` stale, and resolves when those on screen have refetched. */
export function invalidateTags(queryClient: QueryClient, tags: readonly ApiTag[]): Promise<void> {
  const predicate = (query: Query): boolean => hasAnyTag(query, tags);
  // invalidateQueries would keep a first load that is in flight, although its response may predate the change.
  void queryClient.cancelQueries({
    type: 'active',
    predicate: (query) => predicate(query) && query.state.data === undefined,
  });
  return queryClient.invalidateQueries({ predicate });
}
