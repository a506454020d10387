import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Field, type FieldProps } from './Field';
import { Icon, type IconComponent } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useLineLimit } from '@/theme/useLineLimit';

export type SelectFieldProps = FieldProps & {
  /** The current choice as display text. */
  value: string | null | undefined;
  placeholder?: string;
  icon?: IconComponent;
  isDisabled?: boolean;
  onPress: () => void;
  /** Makes the field optional: a button clears the current choice. */
  onClear?: () => void;
};

/** A form control that looks like a text field and opens a picker. */
export function SelectField({
  value,
  placeholder,
  icon,
  isDisabled = false,
  onPress,
  onClear,
  ...fieldProps
}: SelectFieldProps): ReactNode {
  const { t } = useTranslation();
  const lineLimit = useLineLimit(2);
  const { label, error } = fieldProps;
  const text = value || (placeholder ?? t('actions.select'));
  const canClear = onClear !== undefined && Boolean(value) && !isDisabled;
  const stateClassName = `${error ? 'border-red' : 'border-border'} ${isDisabled ? 'bg-fill' : 'bg-surface'}`;
  return (
    <Field {...fieldProps}>
      <View className={`flex-row items-center rounded-control border ${stateClassName}`}>
        <Pressable
          role="button"
          aria-label={`${label}, ${text}`}
          disabled={isDisabled}
          onPress={() => onPress()}
          className="min-h-12 flex-1 flex-row items-center gap-2.5 px-3.5 py-1 active:opacity-60"
        >
          {icon && <Icon icon={icon} />}
          <Text
            variant="reading"
            color={value ? 'foreground' : 'foreground-muted'}
            numberOfLines={lineLimit}
            className="flex-1"
          >
            {text}
          </Text>
          {!canClear && !isDisabled && <Icon icon={ChevronDown} size={18} />}
        </Pressable>
        {canClear && (
          <IconButton
            icon={CircleX}
            label={t('actions.clearField', { label })}
            color="foreground-muted"
            iconSize={18}
            onPress={onClear}
          />
        )}
      </View>
    </Field>
  );
}
