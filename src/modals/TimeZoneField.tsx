import { getCalendars } from 'expo-localization';
import Globe from 'lucide-react-native/icons/globe';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SearchField } from '@/components/SearchField';
import { SelectField, type SelectFieldProps } from '@/components/SelectField';
import { RowsSkeleton } from '@/components/Skeleton';
import { StateView } from '@/components/StateView';
import { QueryFallback } from '@/layout/QueryFallback';
import { searchByName } from '@/lib/directory/searchDirectory';
import { useTimeZones } from '@/services/timeZones';

import { Sheet } from './Sheet';
import { SheetList } from './SheetList';
import { SheetRow } from './SheetRow';
import { presentSheet } from './sheetStore';

/** "Los Angeles, America" for "America/Los_Angeles" */
function formatTimeZone(name: string): string {
  return name.replaceAll('_', ' ').split('/').reverse().join(', ');
}

type PickerProps = { value: string; onChange: (timeZone: string) => void };

function TimeZonePicker({ value, onChange }: PickerProps): ReactNode {
  const { t } = useTranslation(['editor', 'common']);
  const query = useTimeZones();
  const [searchText, setSearchText] = useState('');
  const likelyNames = [value, getCalendars()[0].timeZone];
  const zones = searchByName(query.data ?? [], searchText).sort(
    (first, second) => Number(likelyNames.includes(second.name)) - Number(likelyNames.includes(first.name)),
  );
  return (
    <>
      <SearchField
        placeholder={t('timeZoneSearch')}
        value={searchText}
        onChangeText={setSearchText}
        className="mx-5 mb-2"
      />
      <SheetList
        data={zones}
        keyExtractor={({ name }) => name}
        renderItem={({ item: { name, utcOffset } }) => (
          <SheetRow
            role="radio"
            label={formatTimeZone(name)}
            description={`GMT${utcOffset}`}
            isChecked={name === value}
            onPress={() => onChange(name)}
          />
        )}
        ListEmptyComponent={
          <View className="px-5">
            <QueryFallback query={query} skeleton={<RowsSkeleton />} />
            {query.data && (
              <StateView
                icon={SearchX}
                tone="gray"
                title={t('common:states.noResultsTitle')}
                message={t('common:states.noResultsMessage')}
              />
            )}
          </View>
        }
      />
    </>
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
