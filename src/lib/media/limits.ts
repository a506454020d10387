export const MAX_FILE_SIZE_BYTES = 100 * 1024 * 1024;
export const MAX_ATTACHMENT_COUNT = 50;

export class FileTooLargeError extends Error {
  override readonly name = 'FileTooLargeError';

  constructor(
    readonly fileName: string,
    readonly size: number,
  ) {
    super(`size=${size} exceeds MAX_FILE_SIZE_BYTES=${MAX_FILE_SIZE_BYTES}`);
  }
}
