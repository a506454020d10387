import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';

import { getNoResultsState } from '@/components/noResultsState';
import { SearchField } from '@/components/SearchField';
import { StateView } from '@/components/StateView';
import { searchByName } from '@/lib/directory/searchDirectory';
import { joinDetails } from '@/lib/formatText';

import type { OptionValue, PickerOption } from './pickOption';
import { Sheet } from './Sheet';
import { SheetList } from './SheetList';
import { SheetRow } from './SheetRow';
import { presentSheet } from './sheetStore';

type ListOptions<Value> = {
  placeholder: string;
  options: readonly Pick<PickerOption<Value>, 'value' | 'label' | 'description'>[];
  value: Value;
};

type Props<Value> = ListOptions<Value> & {
  onChange: (value: Value) => void;
  /** Shown in place of "No matches" until the options have loaded. */
  fallback?: ReactNode;
};

/** The content of a tall sheet that picks one of many options. */
export function SearchableOptions<Value extends OptionValue>({
  placeholder,
  options,
  value,
  onChange,
  fallback,
}: Props<Value>): ReactNode {
  const [searchText, setSearchText] = useState('');
  const namedOptions = useMemo(
    () => options.map((option) => ({ ...option, name: joinDetails(option.label, option.description) })),
    [options],
  );
  const renderOption = useCallback(
    ({ item: option }: { item: (typeof options)[number] }) => (
      <SheetRow
        role="radio"
        label={option.label}
        description={option.description}
        isChecked={option.value === value}
        onPress={() => onChange(option.value)}
      />
    ),
    [value, onChange],
  );
  return (
    <>
      <SearchField placeholder={placeholder} value={searchText} onChangeText={setSearchText} className="mx-5 mb-2" />
      <SheetList
        data={searchByName(namedOptions, searchText)}
        keyExtractor={(option) => String(option.value)}
        renderItem={renderOption}
        ListEmptyComponent={<View className="px-5">{fallback || <StateView {...getNoResultsState()} />}</View>}
      />
    </>
  );
}

/** Like `pickOption`, for a list that is too long to scan. */
export function pickSearchableOption<Value extends OptionValue>({
  title,
  ...listOptions
}: ListOptions<Value> & { title: string }): Promise<Value | undefined> {
  return presentSheet<Value>((controls, finish) => (
    <Sheet {...controls} size="tall" title={title}>
      <SearchableOptions {...listOptions} onChange={finish} />
    </Sheet>
  ));
}
