import { View } from 'react-native';

import type { IconComponent } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import type { Tone } from '@/theme/colors';

import { Sheet } from './Sheet';
import { SheetRow } from './SheetRow';
import { presentSheet } from './sheetStore';

export type OptionValue = string | number | null;

export type PickerOption<Value> = {
  value: Value;
  label: string;
  description?: string;
  icon?: IconComponent;
  /** Puts `icon` on a tinted tile. */
  tone?: Tone;
  isDisabled?: boolean;
};

type Options<Value> = { title: string; options: readonly PickerOption<Value>[]; value?: Value };

/** Resolves with the chosen value, or `undefined` if the sheet is dismissed. */
export function pickOption<Value extends OptionValue>({
  title,
  options,
  value: currentValue,
}: Options<Value>): Promise<Value | undefined> {
  return presentSheet<Value>((controls, finish) => (
    <Sheet {...controls} title={title}>
      <View role="radiogroup">
        {options.map(({ value, tone, ...rowProps }) => (
          <SheetRow
            key={String(value)}
            role="radio"
            leading={tone && rowProps.icon && <IconTile icon={rowProps.icon} tone={tone} size={32} />}
            isChecked={value === currentValue}
            onPress={() => finish(value)}
            {...rowProps}
          />
        ))}
      </View>
    </Sheet>
  ));
}
