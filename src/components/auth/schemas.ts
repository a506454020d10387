import type { TFunction } from 'i18next';
import { z } from 'zod/v3';

import { isAllowedServerUrl, normalizeServerUrl } from '@/api/serverUrl';
import type { Credentials } from '@/stores/session';

export const MIN_PASSWORD_LENGTH = 8;

export type PasswordValues = { password: string };
export type PasswordChangeValues = { currentPassword: string; newPassword: string; confirmation: string };

function buildPasswordField(t: TFunction<'auth'>): z.ZodString {
  return z.string().min(1, t('validation.password'));
}

export function buildPasswordSchema(t: TFunction<'auth'>): z.ZodType<PasswordValues> {
  return z.object({ password: buildPasswordField(t) });
}

export function buildSignInSchema(t: TFunction<'auth'>): z.ZodType<Credentials> {
  return z.object({
    serverUrl: z.string().transform(normalizeServerUrl).refine(isAllowedServerUrl, t('validation.serverUrl')),
    companyCode: z.string().trim().min(1, t('validation.companyCode')),
    loginId: z.string().trim().min(1, t('validation.loginId')),
    password: buildPasswordField(t),
  });
}

export function buildPasswordChangeSchema(t: TFunction<'auth'>): z.ZodType<PasswordChangeValues> {
  return z
    .object({
      currentPassword: buildPasswordField(t),
      newPassword: z.string().min(MIN_PASSWORD_LENGTH, t('password.rule', { min: MIN_PASSWORD_LENGTH })),
      confirmation: z.string(),
    })
    .refine((values) => values.newPassword !== values.currentPassword, {
      path: ['newPassword'],
      message: t('validation.samePassword'),
    })
    .refine((values) => values.confirmation === values.newPassword, {
      path: ['confirmation'],
      message: t('validation.confirmation'),
    });
}
