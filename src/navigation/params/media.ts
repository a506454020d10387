export type MediaParams = Record<never, never>;
