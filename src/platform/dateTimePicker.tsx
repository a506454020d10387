import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ComponentType, ReactNode } from 'react';
import { Platform } from 'react-native';

export type DateTimeRequest = { mode: 'date' | 'time'; value: Date; minimumDate?: Date; maximumDate?: Date };

export type InlinePickerProps = DateTimeRequest & {
  locale: string;
  themeVariant: 'light' | 'dark';
  accentColor: string;
  onChange: (value: Date) => void;
};

/** Android has a system dialog. iOS has a view, which the app puts in a sheet. */
export type DateTimePickerAdapter =
  | { openDialog: (request: DateTimeRequest) => Promise<Date | undefined> }
  | { InlinePicker: ComponentType<InlinePickerProps> };

function openAndroidDialog(request: DateTimeRequest): Promise<Date | undefined> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      ...request,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(undefined),
      onError: reject,
    });
  });
}

function IosPicker({ onChange, ...pickerProps }: InlinePickerProps): ReactNode {
  return (
    <DateTimePicker
      display={pickerProps.mode === 'date' ? 'inline' : 'spinner'}
      onValueChange={(_event, date) => onChange(date)}
      style={{ alignSelf: 'center' }}
      {...pickerProps}
    />
  );
}

export function createDateTimePickerAdapter(): DateTimePickerAdapter {
  return Platform.OS === 'android' ? { openDialog: openAndroidDialog } : { InlinePicker: IosPicker };
}
