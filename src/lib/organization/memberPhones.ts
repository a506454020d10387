import type { MemberView } from '@/api/generated/types.gen';
import { i18n } from '@/i18n';

export type MemberPhone = { label: string; number: string; displayNumber: string };

export function getPhoneLabel(index: number): string {
  return index === 0
    ? i18n.t('organization:fields.phone')
    : i18n.t('organization:fields.nthPhone', { position: index + 1 });
}

export function listMemberPhones({ phones, formattedPhones }: MemberView): MemberPhone[] {
  return phones.map((number, index) => ({
    label: getPhoneLabel(index),
    number,
    displayNumber: formattedPhones[index] ?? number,
  }));
}
