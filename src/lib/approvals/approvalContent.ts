import type { ApprovalFormType, ApprovalView } from '@/api/generated/types.gen';
import { i18n } from '@/i18n';
import type { CalendarDate } from '@/lib/calendarDate';
import { formatShortDate } from '@/lib/formatDate';
import { bodySchema, buildRuleSchema, findTextError, titleSchema } from '@/lib/richText/contentSchemas';

import {
  formatAmount,
  formatAmountInput,
  getFractionDigitCount,
  getRegionCurrency,
  MAX_INTEGER_DIGITS,
  parseAmount,
} from './amount';

export type LeaveDates = Pick<ApprovalView, 'startDate' | 'endDate'>;

/** The values that depend on the form type. Those of other form types are null. */
export type FormDetails = LeaveDates & Pick<ApprovalView, 'amount' | 'currency'>;

export type ApprovalContent = LeaveDates &
  Pick<ApprovalView, 'formType' | 'title' | 'body' | 'approverIds' | 'attachments'> & {
    /** As it was typed. */
    amount: string;
    currency: string;
  };

export function hasAmount(formType: ApprovalFormType): boolean {
  return formType === 'expense' || formType === 'purchase';
}

export function buildBlankContent(formType: ApprovalFormType, currency?: string | null): ApprovalContent {
  return {
    formType,
    title: '',
    body: '',
    startDate: null,
    endDate: null,
    amount: '',
    currency: currency ?? getRegionCurrency(),
    approverIds: [],
    attachments: [],
  };
}

export function toApprovalContent(approval: ApprovalView): ApprovalContent {
  const { formType, title, body, startDate, endDate, approverIds, attachments } = approval;
  const amount = formatAmountInput(approval.amount ?? '');
  const currency = approval.currency ?? getRegionCurrency();
  return { formType, title, body, startDate, endDate, amount, currency, approverIds, attachments };
}

export function toFormDetails({ formType, startDate, endDate, amount, currency }: ApprovalContent): FormDetails {
  const noDetails = { startDate: null, endDate: null, amount: null, currency: null };
  if (formType === 'leave') return { ...noDetails, startDate, endDate };
  return hasAmount(formType) ? { ...noDetails, amount: parseAmount(amount, currency).amount, currency } : noDetails;
}

/** "$1,250.50" or "Jan 18 – Jan 20" */
export function formatFormDetails(details: FormDetails, formatDate = formatShortDate): string | undefined {
  const { startDate, endDate, amount, currency } = details;
  if (amount && currency) return formatAmount(amount, currency);
  if (!startDate || !endDate) return undefined;
  return startDate === endDate ? formatDate(startDate) : `${formatDate(startDate)} – ${formatDate(endDate)}`;
}

/** The end date follows when it is unset or would precede `startDate`. */
export function changeStartDate({ endDate }: LeaveDates, startDate: CalendarDate): LeaveDates {
  return { startDate, endDate: endDate && endDate >= startDate ? endDate : startDate };
}

function findAmountError({ amount, currency }: ApprovalContent): string | undefined {
  const { error } = parseAmount(amount, currency);
  if (!error) return undefined;
  const fractionDigitCount = getFractionDigitCount(currency);
  if (error === 'tooPrecise' && fractionDigitCount === 0) return i18n.t('approvals:amount.noFraction', { currency });
  const example = formatAmountInput(fractionDigitCount === 0 ? '125000' : '1250.50');
  return i18n.t(`approvals:amount.${error}`, { currency, example, fractionDigitCount, max: MAX_INTEGER_DIGITS });
}

function findFieldErrors(content: ApprovalContent): Partial<Record<keyof ApprovalContent, string>> {
  const { formType, startDate, endDate, approverIds } = content;
  const dateError = formType === 'leave' ? i18n.t('approvals:editor.dateRequired') : undefined;
  return {
    title: findTextError(titleSchema, content.title),
    body: findTextError(bodySchema, content.body),
    startDate: startDate ? undefined : dateError,
    endDate: endDate ? undefined : dateError,
    amount: hasAmount(formType) ? findAmountError(content) : undefined,
    approverIds: approverIds.length > 0 ? undefined : i18n.t('approvals:line.required'),
  };
}

export const approvalSchema = buildRuleSchema(findFieldErrors);
