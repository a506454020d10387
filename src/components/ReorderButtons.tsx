import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';

type Props = {
  /** The name of the item, for screen readers. */
  name: string;
  index: number;
  itemCount: number;
  isDisabled?: boolean;
  onMove: (newIndex: number) => void;
};

export function ReorderButtons({ name, index, itemCount, isDisabled = false, onMove }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <IconButton
        icon={ArrowUp}
        iconSize={20}
        color="link"
        label={t('actions.moveUp', { name })}
        isDisabled={isDisabled || index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        icon={ArrowDown}
        iconSize={20}
        color="link"
        label={t('actions.moveDown', { name })}
        isDisabled={isDisabled || index === itemCount - 1}
        onPress={() => onMove(index + 1)}
      />
    </>
  );
}
