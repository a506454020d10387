import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Field, type FieldProps } from '@/components/Field';
import { Text } from '@/components/Text';
import { ISO_WEEKDAYS } from '@/lib/calendarDate';
import { formatIsoWeekday } from '@/lib/formatDate';
import { COMPACT_FONT_SCALE } from '@/theme/typography';

type Props = FieldProps & { value: number[]; onChange: (workingDays: number[]) => void };

export function WorkingDaysField({ value, onChange, ...fieldProps }: Props): ReactNode {
  return (
    <Field {...fieldProps}>
      <View className="-mx-0.5 flex-row">
        {ISO_WEEKDAYS.map((weekday) => {
          const isChecked = value.includes(weekday);
          return (
            <Pressable
              key={weekday}
              role="checkbox"
              aria-checked={isChecked}
              onPress={() =>
                onChange(ISO_WEEKDAYS.filter((day) => (day === weekday ? !isChecked : value.includes(day))))
              }
              className="flex-1 px-0.5 active:opacity-70"
            >
              <View
                className={`min-h-11 items-center justify-center rounded-control border ${isChecked ? 'border-primary bg-primary' : 'border-border bg-surface'}`}
              >
                <Text
                  variant="label"
                  color={isChecked ? 'white' : 'foreground-muted'}
                  numberOfLines={1}
                  maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                >
                  {formatIsoWeekday(weekday)}
                </Text>
              </View>
            </Pressable>
          );
        })}
      </View>
    </Field>
  );
}
