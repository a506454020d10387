import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { useIsLargeText } from '@/theme/useIsLargeText';
import { IconButton } from '@/components/IconButton';

type Props = { name: string; onPress: () => void };

export function RetryButton({ name, onPress }: Props): ReactNode {
  const { t } = useTranslation('uploads');
  const isLargeText = useIsLargeText();
  const accessibleName = t('actions.retryItem', { name });
  if (isLargeText) return <IconButton icon={RotateCw} color="link" label={accessibleName} onPress={onPress} />;
  return (
    <Button
      variant="secondary"
      size="small"
      icon={RotateCw}
      label={t('actions.retry')}
      aria-label={accessibleName}
      onPress={onPress}
      className="me-2.5 ms-1"
    />
  );
}
