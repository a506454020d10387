import type { ReactNode } from 'react';

import { SelectField, type SelectFieldProps } from '@/components/SelectField';

import { pickOption, type OptionValue, type PickerOption } from './pickOption';

type Props<Value> = Omit<SelectFieldProps, 'value' | 'onPress'> & {
  options: readonly PickerOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
};

/** A form field that picks one of `options` in a sheet. */
export function OptionField<Value extends OptionValue>({
  options,
  value,
  onChange,
  ...fieldProps
}: Props<Value>): ReactNode {
  async function openPicker(): Promise<void> {
    const pickedValue = await pickOption({ title: fieldProps.label, options, value });
    if (pickedValue !== undefined) onChange(pickedValue);
  }
  return (
    <SelectField value={options.find((option) => option.value === value)?.label} onPress={openPicker} {...fieldProps} />
  );
}
