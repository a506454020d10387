import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { TextField, type TextFieldProps } from '@/components/TextField';

import { presentFormSheet } from './presentFormSheet';
import { Sheet } from './Sheet';

type Options = Pick<TextFieldProps, 'label' | 'placeholder' | 'multiline' | 'keyboardType' | 'autoCapitalize'> & {
  title: string;
  message?: string;
  initialValue?: string;
  /** Defaults to "Save". */
  confirmLabel?: string;
  /** Defaults to true. */
  autoFocus?: boolean;
  isDestructive?: boolean;
  isOptional?: boolean;
  maxLength?: number;
  /** Returns an error message for the trimmed text. It takes precedence over the checks for empty and long text. */
  validate?: (text: string) => string | undefined;
};

type Props = Omit<Options, 'title'> & { onChange: (text: string) => void; onConfirm: (text: string) => void };

function PromptForm({
  message,
  initialValue = '',
  confirmLabel,
  isDestructive,
  isOptional,
  maxLength = Infinity,
  validate,
  onChange,
  onConfirm,
  ...fieldProps
}: Props): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState(initialValue);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const trimmedText = text.trim();

  function findLengthError(): string | undefined {
    if (trimmedText === '' && !isOptional) return t('validation.required');
    return trimmedText.length > maxLength ? t('validation.tooLong', { max: maxLength }) : undefined;
  }
  const error = validate?.(trimmedText) ?? findLengthError();

  function submitText(): void {
    setHasSubmitted(true);
    if (!error) onConfirm(trimmedText);
  }

  return (
    <View className="gap-4 px-5">
      {message ? <Text color="foreground-secondary">{message}</Text> : null}
      <TextField
        autoFocus
        value={text}
        onChangeText={(newText) => {
          setText(newText);
          onChange(newText);
        }}
        error={hasSubmitted ? error : undefined}
        returnKeyType={fieldProps.multiline ? 'default' : 'done'}
        onSubmitEditing={submitText}
        {...fieldProps}
      />
      <Button
        label={confirmLabel ?? t('actions.save')}
        variant={isDestructive ? 'destructive' : 'primary'}
        onPress={submitText}
      />
    </View>
  );
}

/** Asks for one piece of text. Resolves with it trimmed, or `undefined` if the user dismisses and discards it. */
export function promptText({ title, initialValue = '', ...formProps }: Options): Promise<string | undefined> {
  let typedText = initialValue;
  const hasChanges = (): boolean => typedText !== initialValue;
  return presentFormSheet<string>(hasChanges, (controls, finish) => (
    <Sheet {...controls} title={title}>
      <PromptForm {...formProps} initialValue={typedText} onChange={(text) => (typedText = text)} onConfirm={finish} />
    </Sheet>
  ));
}
