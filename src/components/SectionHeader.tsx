import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from './Text';
import { useIsLargeText } from '@/theme/useIsLargeText';

export type SectionAction = { label: string; onPress: () => void };

type Props = {
  title: string;
  action?: SectionAction;
  /** Leaves out the space above, directly under a screen header or toolbar. */
  isAtTop?: boolean;
};

/** Includes the space above and below it, so it needs no margin or gap. */
export function SectionHeader({ title, action, isAtTop = false }: Props): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View
      className={`flex-row items-end gap-x-3 px-0.5 ${isLargeText ? 'flex-wrap' : ''} ${isAtTop ? '' : 'min-h-11'}`}
    >
      <Text role="heading" variant="label" color="foreground-muted" className="shrink grow py-2">
        {title}
      </Text>
      {action && (
        <Pressable
          role="button"
          onPress={() => action.onPress()}
          className="min-h-11 min-w-11 items-end justify-end py-2 active:opacity-60"
        >
          <Text variant="label" color="link">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
