export type SearchParams = Record<never, never>;
