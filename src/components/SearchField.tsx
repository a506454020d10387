import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

type Props = Omit<InputProps, 'style'> & {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessibility label. */
  placeholder: string;
  className?: string;
};

export function SearchField({ className = '', ...inputProps }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View className={`flex-row items-center gap-2 rounded-control bg-fill ps-3 ${className}`}>
      <Icon icon={Search} size={18} />
      <Input
        role="searchbox"
        aria-label={inputProps.placeholder}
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
