import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Input, type InputProps } from '@/components/Input';
import { Text } from '@/components/Text';
import { TYPE_SCALE } from '@/theme/typography';

const TEXT_STYLE = { paddingHorizontal: 16, paddingTop: 11, paddingBottom: 12, lineHeight: TYPE_SCALE.row.lineHeight };

type Props = Omit<InputProps, 'style'> & {
  /** Also the accessibility label. */
  placeholder: string;
};

/** The rounded input of a chat or comment composer. It grows to five lines and then scrolls. */
export function ComposerInput(inputProps: Props): ReactNode {
  return (
    <View className="max-h-32 flex-1 overflow-hidden rounded-[22px] bg-fill">
      {/* This invisible copy sets the height, so that it also follows text that is restored or cleared in code. */}
      <Text aria-hidden className="opacity-0" style={TEXT_STYLE}>
        {`${inputProps.value ?? ''}\u200b`}
      </Text>
      <Input
        multiline
        variant="row"
        aria-label={inputProps.placeholder}
        style={[StyleSheet.absoluteFill, TEXT_STYLE]}
        {...inputProps}
      />
    </View>
  );
}
