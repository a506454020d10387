import { getLocales } from 'expo-localization';

import { getLanguage } from '@/i18n';

export const MAX_INTEGER_DIGITS = 12;
const MAX_FRACTION_DIGITS = 3;
const FALLBACK_CURRENCY = 'USD';

export type DecimalSeparator = '.' | ',';

type AmountError = 'empty' | 'notPositive' | 'notNumeric' | 'separators' | 'tooPrecise' | 'tooLarge';

/** `amount` is a decimal string such as "1250.50", so it is never rounded. */
type ParsedAmount = { amount: string; error: null } | { amount: null; error: AmountError };

// The integer part and the fraction. Inner groups can have two digits, as in the Indian 1,25,000.
const AMOUNT_PATTERNS = {
  '.': /^([1-9]\d{0,2}(?:[, ]\d{2,3})*[, ]\d{3}|\d*)(?:\.(\d*))?$/,
  ',': /^([1-9]\d{0,2}(?:[. ]\d{3})+|\d*)(?:,(\d*))?$/,
};

/** The separator on the phone's decimal keypad. */
function getDecimalSeparator(): DecimalSeparator {
  return getLocales()[0].decimalSeparator === ',' ? ',' : '.';
}

export function getRegionCurrency(): string {
  return getLocales()[0].currencyCode ?? FALLBACK_CURRENCY;
}

/** 2 for USD, 0 for KRW. */
export function getFractionDigitCount(currency: string): number {
  const { maximumFractionDigits } = new Intl.NumberFormat('en', { style: 'currency', currency }).resolvedOptions();
  return maximumFractionDigits ?? MAX_FRACTION_DIGITS;
}

/** Reads typed text such as "1,250.50". A misplaced separator is an error, because a guess could be off by 1000x. */
export function parseAmount(text: string, currency: string, decimalSeparator = getDecimalSeparator()): ParsedAmount {
  const normalizedText = text.normalize('NFKC').trim();
  if (normalizedText === '') return { amount: null, error: 'empty' };
  if (normalizedText.startsWith('-')) return { amount: null, error: 'notPositive' };
  if (/[^\d., ]/.test(normalizedText)) return { amount: null, error: 'notNumeric' };

  const match = AMOUNT_PATTERNS[decimalSeparator].exec(normalizedText);
  if (!match) return { amount: null, error: 'separators' };
  const [, groupedInteger = '', fraction = ''] = match;
  const integer = groupedInteger.replace(/\D/g, '').replace(/^0+/, '') || '0';
  if (!/[1-9]/.test(integer + fraction)) return { amount: null, error: 'notPositive' };
  if (integer.length > MAX_INTEGER_DIGITS) return { amount: null, error: 'tooLarge' };
  if (fraction.length > getFractionDigitCount(currency)) return { amount: null, error: 'tooPrecise' };
  return { amount: fraction ? `${integer}.${fraction}` : integer, error: null };
}

/** The inverse of `parseAmount`: "1250.50" becomes "1,250.50". */
export function formatAmountInput(amount: string, decimalSeparator = getDecimalSeparator()): string {
  const [integer = '', fraction] = amount.split('.');
  const groupedInteger = integer.replace(/\B(?=(\d{3})+$)/g, decimalSeparator === '.' ? ',' : '.');
  return fraction ? `${groupedInteger}${decimalSeparator}${fraction}` : groupedInteger;
}

/** "$1,250.50". An amount has at most 15 digits, all of which survive the conversion to a number. */
export function formatAmount(amount: string, currency: string): string {
  const options = { style: 'currency', currency, maximumFractionDigits: MAX_FRACTION_DIGITS } as const;
  return new Intl.NumberFormat(getLanguage(), options).format(Number(amount));
}
