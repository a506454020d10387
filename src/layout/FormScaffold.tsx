import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useBottomInset } from '@/components/useBottomInset';

import { useDiscardConfirmation } from './formExit';
import { HeaderButton } from './HeaderButton';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { ScreenHeader } from './ScreenHeader';

/** Leaves room for the error line under the focused field. */
const FOCUSED_FIELD_OFFSET = 56;

/** Scrolls the focused field above the keyboard. Its `ScreenFrame` needs `avoidsKeyboard={false}`. */
export function FormBody({ children }: { children: ReactNode }): ReactNode {
  const bottomInset = useBottomInset();
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOCUSED_FIELD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: bottomInset }}
    >
      <View className="gap-4 px-4 pb-4 pt-2">{children}</View>
    </KeyboardAwareScrollView>
  );
}

type Props = Pick<ScreenFrameProps, 'offlineMessage'> & {
  title: string;
  /** Defaults to "Save". */
  submitLabel?: string;
  onSubmit: () => void;
  isSubmitting?: boolean;
  /** While true, leaving asks for confirmation. After saving, leave through `useFormExit`. */
  isDirty: boolean;
  children: ReactNode;
};

/** A form screen. Its submit button is in the header, where the keyboard never covers it. */
export function FormScaffold({
  title,
  submitLabel,
  onSubmit,
  isSubmitting,
  isDirty,
  offlineMessage,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  useDiscardConfirmation(isDirty);
  const submitButton = (
    <HeaderButton label={submitLabel ?? t('actions.save')} isLoading={isSubmitting} onPress={onSubmit} />
  );
  return (
    <ScreenFrame
      header={<ScreenHeader variant="modal" title={title} actions={submitButton} />}
      offlineMessage={offlineMessage === undefined ? t('states.offlineForm') : offlineMessage}
      avoidsKeyboard={false}
    >
      <FormBody>{children}</FormBody>
    </ScreenFrame>
  );
}
