import type { SearchScope } from '@/api/generated';

export type SearchParams = { Search: { scope?: SearchScope; roomId?: string } | undefined };
