import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

const PADDING_CLASSES = { none: '', compact: 'p-3', row: 'p-3.5', regular: 'p-4' };

type Props = {
  children: ReactNode;
  padding?: keyof typeof PADDING_CLASSES;
  /** Makes the whole card one button, which must then contain no other control. */
  onPress?: () => void;
  'aria-label'?: string;
  className?: string;
};

export function Card({ padding = 'regular', onPress, className = '', ...viewProps }: Props): ReactNode {
  const cardClassName = `overflow-hidden rounded-card border border-border bg-surface ${PADDING_CLASSES[padding]} ${className}`;
  if (!onPress) return <View className={cardClassName} {...viewProps} />;
  return (
    <Pressable role="button" onPress={() => onPress()} className={`active:bg-fill ${cardClassName}`} {...viewProps} />
  );
}
