import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';

type Props = { name: string; onPress: () => void };

export function RetryButton({ name, onPress }: Props): ReactNode {
  const { t } = useTranslation('uploads');
  return (
    <Button
      variant="secondary"
      size="small"
      icon={RotateCw}
      label={t('actions.retry')}
      aria-label={t('actions.retryItem', { name })}
      onPress={onPress}
      className="me-2.5 ms-1"
    />
  );
}
