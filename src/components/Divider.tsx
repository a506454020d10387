import type { ReactNode } from 'react';
import { View } from 'react-native';

type Props = { className?: string };

export function Divider({ className = '' }: Props): ReactNode {
  return <View className={`h-px bg-border ${className}`} />;
}
