import type { ReactNode } from 'react';

import { QueryList, type QueryListProps } from './QueryList';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';

type Props<Item> = ScreenFrameProps & QueryListProps<Item>;

/** A screen whose content is one list. */
export function ListScaffold<Item>({
  header,
  toolbar,
  footer,
  floatingButton,
  background,
  offlineMessage,
  ...listProps
}: Props<Item>): ReactNode {
  return (
    <ScreenFrame {...{ header, toolbar, footer, floatingButton, background, offlineMessage }}>
      <QueryList {...listProps} />
    </ScreenFrame>
  );
}
