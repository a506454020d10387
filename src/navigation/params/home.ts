export type HomeParams = Record<never, never>;
