import type { ReactNode } from 'react';

import { GrowingInput } from '@/components/GrowingInput';
import type { InputProps } from '@/components/Input';

type Props = Omit<InputProps, 'style'> & {
  /** Also the accessibility label. */
  placeholder: string;
};

/** The rounded input of a chat or comment composer. It grows to five lines and then scrolls. */
export function ComposerInput(inputProps: Props): ReactNode {
  return (
    <GrowingInput
      variant="row"
      aria-label={inputProps.placeholder}
      className="max-h-32 flex-1 rounded-[22px] bg-fill"
      style={{ paddingHorizontal: 16, paddingTop: 11, paddingBottom: 12 }}
      {...inputProps}
    />
  );
}
