import type { ReactNode } from 'react';

import { Button, type ButtonProps } from '@/components/Button';
import { COMPACT_FONT_SCALE } from '@/theme/typography';

/** The main action at the end of a `ScreenHeader`, aligned with the page margin. */
export function HeaderButton(props: Omit<ButtonProps, 'size' | 'className'>): ReactNode {
  return (
    <Button size="small" maxFontSizeMultiplier={COMPACT_FONT_SCALE} className="me-2.5 ms-1 max-w-[55%]" {...props} />
  );
}
