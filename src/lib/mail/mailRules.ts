import type { ZodType } from 'zod/v3';

import type { AttachmentView } from '@/api/generated/types.gen';
import { i18n } from '@/i18n';
import type { DirectoryIndex } from '@/lib/directory/directoryIndex';
import { bodySchema, buildRuleSchema, findTextError, titleSchema } from '@/lib/richText/contentSchemas';

import { findMemberByAddress, isEmailAddress } from './addresses';
import { listAddresses, type MailContent } from './mailContent';
import { isSendTimeTooSoon, MIN_SCHEDULE_MINUTES } from './sendTime';

const MAX_RECIPIENT_COUNT = 500;
const MAX_OUTSIDE_MEGABYTES = 25;

/** A rule whose input has not loaded is left to the server. */
export type MailRuleInputs = { directory: DirectoryIndex | undefined; canSendOutside: boolean | undefined };

function isOutsideAddress(directory: DirectoryIndex | undefined, address: string): boolean {
  return directory !== undefined && isEmailAddress(address) && !findMemberByAddress(directory, address);
}

export function hasOutsideAddress({ to, cc }: MailContent, directory: DirectoryIndex | undefined): boolean {
  return listAddresses(to, cc).some((address) => isOutsideAddress(directory, address));
}

export function findAddressError(
  addresses: readonly string[],
  { secure }: Pick<MailContent, 'secure'>,
  { directory, canSendOutside }: MailRuleInputs,
): string | undefined {
  for (const address of addresses) {
    const member = findMemberByAddress(directory, address);
    if (member?.status === 'disabled') return i18n.t('mail:errors.recipientDisabled', { name: member.name });
    if (!isEmailAddress(address)) return i18n.t('mail:errors.addressInvalid', { address });
    if (!isOutsideAddress(directory, address)) continue;
    if (secure) return i18n.t('mail:errors.secureOutside', { address });
    if (canSendOutside === false) return i18n.t('mail:errors.outsideUnavailable', { address });
  }
  return undefined;
}

export function findSendTimeError({ sendAt }: MailContent): string | undefined {
  if (!sendAt || !isSendTimeTooSoon(sendAt)) return undefined;
  return i18n.t('mail:errors.sendTimeTooSoon', { minutes: MIN_SCHEDULE_MINUTES });
}

function hasSecurePages({ kind, mime }: AttachmentView): boolean {
  return kind === 'image' || mime === 'application/pdf';
}

export function findAttachmentError(content: MailContent, { directory }: MailRuleInputs): string | undefined {
  if (content.secure) {
    const unsupportedFile = content.attachments.find((attachment) => !hasSecurePages(attachment));
    return unsupportedFile && i18n.t('mail:errors.secureFile', { name: unsupportedFile.name });
  }
  const totalBytes = content.attachments.reduce((sum, { size }) => sum + size, 0);
  if (totalBytes <= MAX_OUTSIDE_MEGABYTES * 1024 * 1024 || !hasOutsideAddress(content, directory)) return undefined;
  return i18n.t('mail:errors.outsideTooLarge', { limit: MAX_OUTSIDE_MEGABYTES });
}

function findRecipientCountError({ to, cc }: MailContent): string | undefined {
  if (listAddresses(to).length === 0) return i18n.t('mail:errors.recipientRequired');
  if (listAddresses(to, cc).length <= MAX_RECIPIENT_COUNT) return undefined;
  return i18n.t('mail:errors.tooManyRecipients', { max: MAX_RECIPIENT_COUNT });
}

export function buildMailSchema(inputs: MailRuleInputs): ZodType<MailContent> {
  return buildRuleSchema((content: MailContent) => ({
    to: findRecipientCountError(content) ?? findAddressError(listAddresses(content.to), content, inputs),
    cc: findAddressError(listAddresses(content.cc), content, inputs),
    subject: findTextError(titleSchema, content.subject),
    body: findTextError(bodySchema, content.body),
    sendAt: findSendTimeError(content),
    attachments: findAttachmentError(content, inputs),
  }));
}
