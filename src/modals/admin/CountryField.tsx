import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField, type SelectFieldProps } from '@/components/SelectField';
import englishNames from '@/locales/en/countries.json';
import { pickSearchableOption } from '@/modals/SearchableOptions';

const COUNTRY_CODES = Object.keys(englishNames) as (keyof typeof englishNames)[];

type Props = Omit<SelectFieldProps, 'value' | 'onPress'> & { value: string; onChange: (countryCode: string) => void };

/** A form field that holds an ISO 3166-1 alpha-2 code. */
export function CountryField({ value, onChange, ...fieldProps }: Props): ReactNode {
  const { t, i18n } = useTranslation(['countries', 'admin']);
  const selectedCode = COUNTRY_CODES.find((code) => code === value);

  async function openPicker(): Promise<void> {
    const collator = new Intl.Collator(i18n.language);
    const options = COUNTRY_CODES.map((code) => ({ value: code, label: t(code) })).sort(
      (first, second) =>
        Number(second.value === value) - Number(first.value === value) || collator.compare(first.label, second.label),
    );
    const placeholder = t('admin:company.countrySearch');
    const countryCode = await pickSearchableOption({ title: fieldProps.label, placeholder, options, value });
    if (countryCode) onChange(countryCode);
  }

  return (
    <SelectField icon={Phone} value={selectedCode ? t(selectedCode) : value} onPress={openPicker} {...fieldProps} />
  );
}
