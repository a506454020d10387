import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

export function UnreadDot(): ReactNode {
  const { t } = useTranslation();
  return <View role="img" aria-label={t('unread')} className="h-2 w-2 rounded-full bg-primary" />;
}
