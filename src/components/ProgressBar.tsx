import type { ReactNode } from 'react';
import { View } from 'react-native';

type Props = {
  /** From 0 to 1. */
  progress: number;
  /** What a screen reader announces. */
  label: string;
  className?: string;
};

export function ProgressBar({ progress, label, className = '' }: Props): ReactNode {
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={`h-1.5 overflow-hidden rounded-full bg-fill ${className}`}
    >
      <View className="h-full rounded-full bg-primary" style={{ width: `${percent}%` }} />
    </View>
  );
}
