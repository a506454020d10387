import { i18n } from '@/i18n';
import { getRegionCurrency } from '@/lib/approvals/amount';
import { joinDetails } from '@/lib/formatText';
import { pickOption } from '@/modals/pickOption';

/** Offers `currency` and the currency of the phone's region first, then those that the catalog names. */
export function pickCurrency(currency: string): Promise<string | undefined> {
  const namesByCode: Partial<Record<string, string>> = i18n.t('approvals:currencies', { returnObjects: true });
  const codes = new Set([currency, getRegionCurrency(), ...Object.keys(namesByCode)]);
  return pickOption({
    title: i18n.t('approvals:amount.currency'),
    options: [...codes].map((code) => ({ value: code, label: joinDetails(code, namesByCode[code]) })),
    value: currency,
  });
}
