import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { CountBadge } from './CountBadge';
import { Text } from './Text';
import { useIsLargeText } from '@/theme/useIsLargeText';

type Props<Value extends string> = {
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>({ options, value, onChange }: Props<Value>): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View role="tablist" className={`flex-row rounded-control bg-fill ${isLargeText ? 'flex-wrap' : ''}`}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const stateClassName = isSelected ? 'border-border bg-surface' : 'border-transparent';
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className={`min-h-11 p-[3px] active:opacity-70 ${isLargeText ? 'max-w-full grow' : 'flex-1'}`}
          >
            <View
              className={`grow flex-row items-center justify-center gap-1.5 rounded-[10px] border p-1 ${stateClassName}`}
            >
              <Text
                variant="secondary"
                weight="semibold"
                color={isSelected ? 'link' : 'foreground-muted'}
                className="shrink text-center"
              >
                {option.label}
              </Text>
              <CountBadge count={option.count ?? 0} />
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
