import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Chip } from './Chip';
import type { IconComponent } from './Icon';

type ScrollerProps = { children: ReactNode };

/** Scrolls chips from screen edge to screen edge. Its parent must have the 16-point page margin. */
export function ChipScroller({ children }: ScrollerProps): ReactNode {
  return (
    // The vertical margin cancels the part of each 44-point touch target that is outside the visible chip.
    <View className="-mx-4 -my-[5px]">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
      >
        {children}
      </ScrollView>
    </View>
  );
}

type Props<Value extends string> = {
  options: readonly { value: Value; label: string; icon?: IconComponent; count?: number }[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** Further chips after the options. */
  children?: ReactNode;
};

/** A row of exclusive filters. */
export function ChipRow<Value extends string>({ options, value, onChange, children }: Props<Value>): ReactNode {
  return (
    <ChipScroller>
      <View role="tablist" className="flex-row gap-2">
        {options.map((option) => (
          <Chip
            key={option.value}
            role="tab"
            label={option.label}
            icon={option.icon}
            count={option.count}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
      {children}
    </ChipScroller>
  );
}
