import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Text } from '@/components/Text';
import { useBottomInset } from '@/components/useBottomInset';
import { ScreenFrame } from '@/layout/ScreenFrame';

/** Keeps the submit button under the last field above the keyboard. */
const FOCUSED_FIELD_OFFSET = 112;

type Props = { picture: ReactNode; title: string; message: string; children: ReactNode };

export function AuthFormFrame({ picture, title, message, children }: Props): ReactNode {
  const bottomInset = useBottomInset();
  return (
    <ScreenFrame background="surface" offlineMessage={null} avoidsKeyboard={false}>
      <KeyboardAwareScrollView
        bottomOffset={FOCUSED_FIELD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, paddingBottom: bottomInset }}
      >
        <View className="w-full max-w-[420px] grow self-center px-6 pb-6">
          <View className="max-h-[72px] min-h-6 grow" />
          <View className="mb-8 items-center">
            {picture}
            <Text role="heading" variant="display" className="mt-5 text-center">
              {title}
            </Text>
            <Text color="foreground-secondary" lineBreakStrategyIOS="hangul-word" className="mt-2 text-center">
              {message}
            </Text>
          </View>
          <View className="gap-4">{children}</View>
        </View>
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}
