import type { AttachmentView, MailState } from '@/api/generated/types.gen';

import { parseAddresses, removeDuplicateAddresses } from './addresses';

/** `typedText` is part of the draft, so that an address counts even if Send is pressed before it becomes a chip. */
export type AddressEntry = { addresses: string[]; typedText: string };

export type MailContent = {
  to: AddressEntry;
  cc: AddressEntry;
  subject: string;
  body: string;
  attachments: AttachmentView[];
  secure: boolean;
  sendAt: string | null;
  approverId: string | null;
  forwardedMailId: string | null;
};

export function buildAddressEntry(addresses: readonly string[]): AddressEntry {
  return { addresses: removeDuplicateAddresses(addresses), typedText: '' };
}

export const EMPTY_MAIL_CONTENT: MailContent = {
  to: buildAddressEntry([]),
  cc: buildAddressEntry([]),
  subject: '',
  body: '',
  attachments: [],
  secure: false,
  sendAt: null,
  approverId: null,
  forwardedMailId: null,
};

export function listAddresses(...entries: AddressEntry[]): string[] {
  return removeDuplicateAddresses(
    entries.flatMap(({ addresses, typedText }) => [...addresses, ...parseAddresses(typedText)]),
  );
}

export type SubmittedState = Extract<MailState, 'awaitingApproval' | 'scheduled' | 'sent'>;

export function getSubmittedState({ approverId, sendAt }: MailContent): SubmittedState {
  if (approverId) return 'awaitingApproval';
  return sendAt ? 'scheduled' : 'sent';
}

export function isEditableState(state: MailState): boolean {
  return state === 'draft' || state === 'rejected';
}
