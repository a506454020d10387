import type { ReactNode } from 'react';

import { CardsSkeleton } from '@/components/Skeleton';

import { QueryFallback } from './QueryFallback';
import type { ScreenQuery } from './queryState';
import { ScreenFrame } from './ScreenFrame';
import { ScreenHeader } from './ScreenHeader';
import { ScrollBody } from './ScrollBody';

type Props = { title: string; query: ScreenQuery };

/** Stands in for a form screen until the record that it starts from has loaded. */
export function FormFallback({ title, query }: Props): ReactNode {
  return (
    <ScreenFrame header={<ScreenHeader variant="modal" title={title} />}>
      <ScrollBody>
        <QueryFallback query={query} skeleton={<CardsSkeleton cardCount={2} />} />
      </ScrollBody>
    </ScreenFrame>
  );
}
