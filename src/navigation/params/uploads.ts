export type UploadsParams = Record<never, never>;
