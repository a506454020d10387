import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field, type FieldProps } from './Field';
import { Icon, type IconComponent } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

const SINGLE_LINE_STYLE = { flex: 1, minHeight: 48, paddingTop: 8, paddingBottom: 8 };
const MULTILINE_STYLE = { flex: 1, minHeight: 104, maxHeight: 200, paddingTop: 13, paddingBottom: 13 };

export type TextFieldProps = FieldProps &
  Omit<InputProps, 'style' | 'secureTextEntry'> & {
    icon?: IconComponent;
    /** Masks the text and adds a button that reveals it. */
    isPassword?: boolean;
  };

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  icon,
  isPassword = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const focusClassName = isFocused ? 'border-link' : 'border-border';
  const stateClassName = `${error ? 'border-red' : focusClassName} ${inputProps.readOnly ? 'bg-fill' : 'bg-surface'}`;
  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <View className={`flex-row items-center gap-2.5 rounded-control border px-3.5 ${stateClassName}`}>
        {icon && <Icon icon={icon} />}
        <Input
          aria-label={label}
          style={inputProps.multiline ? MULTILINE_STYLE : SINGLE_LINE_STYLE}
          {...(isPassword && { secureTextEntry: !isRevealed, autoCapitalize: 'none', autoCorrect: false })}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={t(isRevealed ? 'actions.hidePassword' : 'actions.showPassword')}
            color="foreground-muted"
            iconSize={20}
            onPress={() => setIsRevealed(!isRevealed)}
            className="-me-3"
          />
        )}
      </View>
    </Field>
  );
}
