import type { ReactNode } from 'react';

import { FieldsSkeleton } from '@/components/Skeleton';

import { QueryFallback } from './QueryFallback';
import type { ScreenQuery } from './queryState';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { ScreenHeader } from './ScreenHeader';
import { ScrollBody } from './ScrollBody';

type Props = Pick<ScreenFrameProps, 'background'> & {
  title: string;
  query: ScreenQuery;
  skeleton?: ReactNode;
  /** Shown when `query` has loaded a collection that lacks the record. */
  children?: ReactNode;
};

/** Shown in place of a form until the record that it edits has loaded. */
export function FormFallback({ title, query, background, skeleton = <FieldsSkeleton />, children }: Props): ReactNode {
  return (
    <ScreenFrame background={background} header={<ScreenHeader variant="modal" title={title} />}>
      <ScrollBody>
        <QueryFallback query={query} skeleton={skeleton} />
        {query.data !== undefined && children}
      </ScrollBody>
    </ScreenFrame>
  );
}
