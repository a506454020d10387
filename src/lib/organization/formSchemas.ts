import { z } from 'zod/v3';

import type { MemberView } from '@/api/generated/types.gen';
import { buildTextSchema } from '@/lib/richText/contentSchemas';

export const MAX_PHONE_COUNT = 5;
export const MAX_NAME_LENGTH = 255;
const MAX_LOGIN_ID_LENGTH = 100;

export const MEMBER_ROLES = ['member', 'admin'] as const;

// The server validates phone numbers and email addresses, and its messages appear beside their fields.
const phonesSchema = z.array(z.string().trim()).transform((phones) => phones.filter(Boolean));

export const phonesFormSchema = z.object({ phones: phonesSchema });

export const memberFormSchema = z.object({
  name: buildTextSchema(MAX_NAME_LENGTH).min(1),
  loginId: buildTextSchema(MAX_LOGIN_ID_LENGTH).min(1),
  deptId: z.string().nullable(),
  title: buildTextSchema(MAX_NAME_LENGTH),
  email: z
    .string()
    .trim()
    .nullable()
    .transform((email) => email || null),
  phones: phonesSchema,
  role: z.enum(MEMBER_ROLES),
});

export const companyFormSchema = z.object({
  name: buildTextSchema(MAX_NAME_LENGTH).min(1),
  timeZone: z.string(),
  phoneRegion: z.string(),
});

export type PhonesFormValues = z.infer<typeof phonesFormSchema>;
export type MemberFormValues = z.infer<typeof memberFormSchema>;
export type CompanyFormValues = z.infer<typeof companyFormSchema>;

export const NEW_MEMBER_VALUES: MemberFormValues = {
  name: '',
  loginId: '',
  deptId: null,
  title: '',
  email: null,
  phones: [],
  role: 'member',
};

export function toMemberFormValues(member: MemberView): MemberFormValues {
  const { name, loginId, deptId, title, email, formattedPhones, role } = member;
  return { name, loginId, deptId, title, email, phones: formattedPhones, role };
}
