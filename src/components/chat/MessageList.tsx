import { FlashList, type FlashListRef, type ListRenderItem, type ViewToken } from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { type ReactNode, useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type NativeScrollEvent, type NativeSyntheticEvent, View } from 'react-native';

import { RetryBanner } from '@/layout/RetryBanner';
import type { MessageRowData } from '@/lib/chat/messageRows';
import { matchesAnchor, type Timeline } from '@/lib/chat/timeline';
import { type TimelineNavigation, type TimelinePaging, useTimelinePaging } from '@/services/chat/timeline';
import { useIsOnline } from '@/services/network';

import { Button } from '../Button';
import { ListCellContainer } from '../ListCellContainer';
import { Spinner } from '../Spinner';
import { MessageRow } from './MessageRow';
import type { MessageActions } from './useMessageActions';
import type { SequenceRange } from './useReadTracking';

/** Within this share of the list's height from the end, a new message scrolls into view. */
const AUTOSCROLL_THRESHOLD = 0.2;
const JUMP_BUTTON_THRESHOLD = 0.6;
const VIEWABILITY_CONFIG = { minimumViewTime: 200, itemVisiblePercentThreshold: 1 };

const getRowKey = ({ message }: MessageRowData): string => message.id;
const getRowType = ({ message, isOwn }: MessageRowData): string => `${message.kind}:${isOwn}`;

function PagingIndicator({ paging }: { paging: TimelinePaging }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <View className="min-h-11 justify-center px-4">
      {paging.hasFailed ? (
        <RetryBanner message={t('states.nextPageError')} onRetry={paging.loadPage} />
      ) : (
        paging.hasMore && isOnline && <Spinner />
      )}
    </View>
  );
}

type Props = {
  timeline: Timeline;
  rows: MessageRowData[];
  navigation: TimelineNavigation;
  isDirect: boolean;
  actions: MessageActions;
  onVisibleRangeChange: (range: SequenceRange) => void;
};

export function MessageList({ timeline, rows, navigation, isDirect, actions, onVisibleRangeChange }: Props): ReactNode {
  const { t } = useTranslation('chat');
  const { location, scrollRequest, jumpTo } = navigation;
  const { target } = scrollRequest;
  const listRef = useRef<FlashListRef<MessageRowData>>(null);
  const olderPaging = useTimelinePaging(location, timeline, 'older');
  const newerPaging = useTimelinePaging(location, timeline, 'newer');
  const [isFarFromEnd, setIsFarFromEnd] = useState(false);
  const isAtEndRef = useRef(false);

  function findTargetIndex(): number | undefined {
    const index = target ? rows.findIndex(({ message }) => matchesAnchor(message, target)) : -1;
    return index === -1 ? undefined : index;
  }

  const [initialScroll] = useState(() => ({ scrollRequest, index: findTargetIndex() }));
  const scrollToTarget = useEffectEvent(() => {
    const index = findTargetIndex();
    if (index === undefined) listRef.current?.scrollToEnd({ animated: false });
    else void listRef.current?.scrollToIndex({ index, viewPosition: 0.2, animated: false });
  });
  useEffect(() => {
    if (scrollRequest !== initialScroll.scrollRequest) scrollToTarget();
  }, [scrollRequest, initialScroll]);

  // FlashList reports by index, so it would miss messages that replace others at the same indexes.
  useEffect(() => listRef.current?.recomputeViewableItems(), [timeline.lastSequence]);

  const highlightedId = target && 'messageId' in target ? target.messageId : null;
  const renderRow = useCallback<ListRenderItem<MessageRowData>>(
    ({ item }) => (
      <MessageRow {...item} isDirect={isDirect} isHighlighted={item.message.id === highlightedId} actions={actions} />
    ),
    [isDirect, highlightedId, actions],
  );

  const reportVisibleRows = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<MessageRowData | undefined>[] }) => {
      // The report is delayed, so its last row may have been removed.
      const sequences = viewableItems.flatMap(({ item }) => item?.message.sequence ?? []);
      if (sequences.length > 0) onVisibleRangeChange({ first: Math.min(...sequences), last: Math.max(...sequences) });
    },
    [onVisibleRangeChange],
  );

  function trackScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentSize, contentOffset, layoutMeasurement } = nativeEvent;
    const distanceToEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
    setIsFarFromEnd(distanceToEnd > layoutMeasurement.height * JUMP_BUTTON_THRESHOLD);
    isAtEndRef.current = distanceToEnd <= layoutMeasurement.height * AUTOSCROLL_THRESHOLD;
  }

  // FlashList checks its own threshold after a resize, when the keyboard has already covered the last messages.
  function keepEndInView(): void {
    if (isAtEndRef.current && !newerPaging.hasMore)
      listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  return (
    <>
      <FlashList
        ref={listRef}
        testID="message-list"
        data={rows}
        renderItem={renderRow}
        CellRendererComponent={ListCellContainer}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        initialScrollIndex={initialScroll.index}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          autoscrollToBottomThreshold: newerPaging.hasMore ? undefined : AUTOSCROLL_THRESHOLD,
          animateAutoScrollToBottom: false,
        }}
        onStartReached={olderPaging.loadPage}
        onStartReachedThreshold={1}
        onEndReached={newerPaging.loadPage}
        onScroll={trackScroll}
        onLayout={keepEndInView}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={reportVisibleRows}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={<PagingIndicator paging={olderPaging} />}
        ListFooterComponent={newerPaging.hasMore ? <PagingIndicator paging={newerPaging} /> : null}
      />
      {(isFarFromEnd || newerPaging.hasMore) && (
        <Button
          isPill
          size="small"
          variant="secondary"
          icon={ArrowDown}
          label={t('room.jumpToLatest')}
          onPress={() => jumpTo(null)}
          className="absolute bottom-1 self-center"
        />
      )}
    </>
  );
}
