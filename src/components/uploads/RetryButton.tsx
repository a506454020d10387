import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { IconButton } from '@/components/IconButton';

import { Button } from '../Button';

/** In a narrower window the label would truncate the name beside it. */
const MIN_LABELED_WINDOW_WIDTH = 340;

type Props = { name: string; onPress: () => void };

export function RetryButton({ name, onPress }: Props): ReactNode {
  const { t } = useTranslation('uploads');
  const { width, fontScale } = useWindowDimensions();
  const accessibleName = t('actions.retryItem', { name });
  if (width < MIN_LABELED_WINDOW_WIDTH * fontScale)
    return <IconButton icon={RotateCw} color="link" label={accessibleName} onPress={onPress} />;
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
