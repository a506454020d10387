import { getCalendars } from 'expo-localization';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField, type SelectFieldProps } from '@/components/SelectField';
import { RowsSkeleton } from '@/components/Skeleton';
import { QueryFallback } from '@/layout/QueryFallback';
import { useTimeZones } from '@/services/timeZones';

import { SearchableOptions } from './SearchableOptions';
import { Sheet } from './Sheet';
import { presentSheet } from './sheetStore';

/** "Los Angeles, America" for "America/Los_Angeles" */
function formatTimeZone(name: string): string {
  return name.replaceAll('_', ' ').split('/').reverse().join(', ');
}

type PickerProps = { value: string; onChange: (timeZone: string) => void };

function TimeZonePicker({ value, onChange }: PickerProps): ReactNode {
  const { t } = useTranslation('editor');
  const query = useTimeZones();
  const likelyNames = [value, getCalendars()[0].timeZone];
  const zones = [...(query.data ?? [])].sort(
    (first, second) => Number(likelyNames.includes(second.name)) - Number(likelyNames.includes(first.name)),
  );
  return (
    <SearchableOptions
      placeholder={t('timeZoneSearch')}
      options={zones.map(({ name, utcOffset }) => ({
        value: name,
        label: formatTimeZone(name),
        description: `GMT${utcOffset}`,
      }))}
      value={value}
      onChange={onChange}
      fallback={!query.data && <QueryFallback query={query} skeleton={<RowsSkeleton />} />}
    />
  );
}

/** A form field that holds an IANA time zone name. */
export function TimeZoneField({
  value,
  onChange,
  ...fieldProps
}: Omit<SelectFieldProps, 'value' | 'onPress'> & PickerProps): ReactNode {
  async function openPicker(): Promise<void> {
    const timeZone = await presentSheet<string>((controls, finish) => (
      <Sheet {...controls} size="tall" title={fieldProps.label}>
        <TimeZonePicker value={value} onChange={finish} />
      </Sheet>
    ));
    if (timeZone) onChange(timeZone);
  }

  return <SelectField icon={Globe} value={formatTimeZone(value)} onPress={openPicker} {...fieldProps} />;
}
