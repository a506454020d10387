import type { ReactNode, Ref } from 'react';
import type { ScrollView } from 'react-native';

import { CardsSkeleton } from '@/components/Skeleton';

import { QueryFallback, type QueryFallbackProps } from './QueryFallback';
import { getAvailableData, type ScreenQuery } from './queryState';
import { RetryBanner } from './RetryBanner';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { ScreenHeader } from './ScreenHeader';
import { ScrollBody } from './ScrollBody';

type Props<Data> = QueryFallbackProps &
  Pick<ScreenFrameProps, 'background' | 'offlineMessage'> & {
    title?: string;
    query: ScreenQuery<Data>;
    scrollRef?: Ref<ScrollView>;
    /** Like `children`, these are called only while the record is available. */
    renderActions?: (data: Data) => ReactNode;
    renderFooter?: (data: Data) => ReactNode;
    children: (data: Data) => ReactNode;
  };

/** A screen that shows one record, with its loading, offline, error and deleted states. */
export function DetailScaffold<Data>({
  title,
  query,
  scrollRef,
  renderActions,
  renderFooter,
  children,
  background,
  offlineMessage,
  skeleton = <CardsSkeleton cardCount={2} />,
  ...fallbackProps
}: Props<Data>): ReactNode {
  const data = getAvailableData(query);
  const isReady = data !== undefined;
  return (
    <ScreenFrame
      header={<ScreenHeader title={title} actions={isReady && renderActions?.(data)} />}
      footer={isReady && renderFooter?.(data)}
      background={background}
      offlineMessage={offlineMessage}
    >
      <ScrollBody scrollRef={scrollRef} onRefresh={query.refetch}>
        {isReady && Boolean(query.error) && <RetryBanner onRetry={query.refetch} />}
        {isReady ? children(data) : <QueryFallback query={query} skeleton={skeleton} {...fallbackProps} />}
      </ScrollBody>
    </ScreenFrame>
  );
}
