import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { useIsLargeText } from '@/theme/useIsLargeText';

type Props = { label: string; onPress: () => void };

/** The `idleAction` of a `CommentComposer` that opens the next record. Large text needs its width for the input. */
export function NextButton({ label, onPress }: Props): ReactNode {
  const isLargeText = useIsLargeText();
  if (isLargeText)
    return <IconButton icon={ArrowRight} variant="filled" color="link" label={label} onPress={onPress} />;
  return <Button label={label} trailingIcon={ArrowRight} isPill onPress={onPress} className="-my-0.5 max-w-[55%]" />;
}
