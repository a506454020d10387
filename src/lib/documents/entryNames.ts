import type { AttachmentView } from '@/api/generated/types.gen';

import { getFileExtension, getFileStem } from '../media/fileNames';

export const MAX_ENTRY_NAME_LENGTH = 255;
const LINE_BREAK_OPPORTUNITY = '\u200B';

type NamedEntry = { name: string; file?: AttachmentView | null };

/** A rename edits only `stem`: a phone chooses the app that opens a file by its extension. */
export function splitEntryName({ name, file }: NamedEntry): { stem: string; extension: string } {
  return file ? { stem: getFileStem(name), extension: getFileExtension(name) } : { stem: name, extension: '' };
}

/** Lets a name whose words are joined by underscores wrap between them. */
export function addLineBreakOpportunities(name: string): string {
  return name.replaceAll('_', `_${LINE_BREAK_OPPORTUNITY}`);
}

export function hasExtension(name: string, extension: string): boolean {
  return name.toLowerCase().endsWith(extension.toLowerCase());
}

export function appendExtension(stem: string, extension: string): string {
  return hasExtension(stem, extension) ? stem : stem + extension;
}
