import type { ReactNode } from 'react';
import { View } from 'react-native';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 24;

const VARIANTS = {
  plain: { played: 'bg-link', remaining: 'bg-foreground-muted/40' },
  onPrimary: { played: 'bg-white', remaining: 'bg-white/50' },
};

type Props = {
  /** From 0 to 100. */
  levels: number[];
  /** The played share, from 0 to 1. */
  progress: number;
  variant?: keyof typeof VARIANTS;
};

export function Waveform({ levels, progress, variant = 'plain' }: Props): ReactNode {
  const { played, remaining } = VARIANTS[variant];
  return (
    <View
      aria-hidden
      className="flex-row items-center gap-0.5"
      style={{ height: MAX_BAR_HEIGHT, pointerEvents: 'none' }}
    >
      {levels.map((level, index) => (
        <View
          key={index}
          className={`w-[3px] rounded-full ${index < progress * levels.length ? played : remaining}`}
          style={{ height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * level) / 100) }}
        />
      ))}
    </View>
  );
}
