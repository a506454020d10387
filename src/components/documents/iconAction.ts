import type { IconComponent } from '@/components/Icon';

/** Fits an action sheet, a `Button` and an `IconButton`. */
export type IconAction = { label: string; icon: IconComponent; onPress: () => void };
