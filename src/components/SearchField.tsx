import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';
import { useIsLargeText } from '@/theme/useIsLargeText';

type Props = Omit<InputProps, 'style'> & {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessibility label. With large text the field shows "Search" instead, which fits. */
  placeholder: string;
  className?: string;
};

export function SearchField({ placeholder, className = '', ...inputProps }: Props): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <View className={`flex-row items-center gap-2 rounded-control bg-fill ps-3 ${className}`}>
      <Icon icon={Search} size={18} />
      <Input
        role="searchbox"
        aria-label={placeholder}
        placeholder={isLargeText ? t('actions.search') : placeholder}
        variant="row"
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        style={{ flex: 1, minHeight: 44 }}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={CircleX}
          label={t('actions.clear')}
          color="foreground-muted"
          iconSize={18}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}
