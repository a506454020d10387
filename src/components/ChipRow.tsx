import { type ReactNode, type Ref, useEffect, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Chip } from './Chip';
import type { IconComponent } from './Icon';

type ScrollerProps = { scrollRef?: Ref<ScrollView>; children: ReactNode };

/** Scrolls chips from screen edge to screen edge. Its parent must have the 16-point page margin. */
export function ChipScroller({ scrollRef, children }: ScrollerProps): ReactNode {
  return (
    // The vertical margin cancels the part of each 44-point touch target that is outside the visible chip.
    <View className="-mx-4 -my-[5px]">
      <ScrollView
        ref={scrollRef}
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

/** A row of exclusive filters. It scrolls the selected one toward the center, which reveals its neighbors. */
export function ChipRow<Value extends string>({ options, value, onChange, children }: Props<Value>): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const windowWidth = useWindowDimensions().width;
  const [centersByValue, setCentersByValue] = useState<Record<string, number>>({});
  const selectedCenter = value === null ? undefined : centersByValue[value];

  useEffect(() => {
    if (selectedCenter !== undefined) scrollRef.current?.scrollTo({ x: Math.max(0, selectedCenter - windowWidth / 2) });
  }, [selectedCenter, windowWidth]);

  return (
    <ChipScroller scrollRef={scrollRef}>
      <View role="tablist" className="flex-row gap-2">
        {options.map((option) => (
          <View
            key={option.value}
            onLayout={({ nativeEvent: { layout } }) =>
              setCentersByValue((centers) => ({ ...centers, [option.value]: layout.x + layout.width / 2 }))
            }
          >
            <Chip
              role="tab"
              label={option.label}
              icon={option.icon}
              count={option.count}
              isSelected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          </View>
        ))}
      </View>
      {children}
    </ChipScroller>
  );
}
