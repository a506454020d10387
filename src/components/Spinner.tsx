import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useColors } from '@/theme/useColors';

type Props = { color?: ColorName; size?: 'small' | 'large' };

export function Spinner({ color = 'link', size = 'small' }: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return <ActivityIndicator aria-label={t('loading')} color={colors[color]} size={size} />;
}
