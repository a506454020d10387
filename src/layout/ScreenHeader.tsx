import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconComponent } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { COMPACT_FONT_SCALE } from '@/theme/typography';

type Props = {
  /** `tab` has a large title, `stack` a back arrow and `modal` a close button. */
  variant?: 'tab' | 'stack' | 'modal';
  title?: string;
  subtitle?: string;
  subtitleIcon?: IconComponent;
  /** `IconButton`s, and last a `HeaderButton`. */
  actions?: ReactNode;
  /** Defaults to going back. */
  onBack?: () => void;
  /** Replaces the title, for example with a search field. */
  children?: ReactNode;
};

export function ScreenHeader({
  variant = 'stack',
  title,
  subtitle,
  subtitleIcon,
  actions,
  onBack,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = onBack ?? navigation.goBack;
  return (
    <View className={`min-h-[52px] flex-row items-center pe-1.5 ${variant === 'tab' ? 'ps-4' : 'ps-1.5'}`}>
      {variant === 'stack' && (
        <IconButton icon={ArrowLeft} label={t('actions.back')} onPress={goBack} className="me-1" />
      )}
      {variant === 'modal' && <IconButton icon={X} label={t('actions.close')} onPress={goBack} className="me-1" />}
      <View className="flex-1 py-1 pe-2.5">
        {children}
        {title && !children ? (
          <Text
            role="heading"
            variant={variant === 'tab' ? 'display' : 'header'}
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <View className="flex-row items-center gap-1">
            {subtitleIcon && <Icon icon={subtitleIcon} size={12} />}
            <Text
              variant="caption"
              color="foreground-muted"
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              className="shrink"
            >
              {subtitle}
            </Text>
          </View>
        ) : null}
      </View>
      {actions}
    </View>
  );
}
