import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useMemo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GroupedRow } from '@/components/GroupedRow';
import { ListCellContainer } from '@/components/ListCellContainer';
import { SectionHeader } from '@/components/SectionHeader';
import { RowsSkeleton } from '@/components/Skeleton';
import { Spinner } from '@/components/Spinner';
import { StateView, type StateViewProps } from '@/components/StateView';

import { buildListCells, type ListCell, type ListSection, type RowStyle } from './listCells';
import { QueryFallback, type QueryFallbackProps } from './QueryFallback';
import { useQueryState, type ScreenQuery } from './queryState';
import { RetryBanner } from './RetryBanner';
import { useScrollEndPadding } from './scrollEndPadding';
import { useRefreshControl } from './useRefreshControl';
import { useTabReselection } from './useTabReselection';

/** The result of `useQuery` or `useInfiniteQuery`. */
type ListQuery = ScreenQuery & {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: (options: { cancelRefetch: boolean }) => Promise<unknown>;
};

export type QueryListProps<Item> = QueryFallbackProps & {
  query: ListQuery;
  /** What a pull refreshes, when that is more than `query`. */
  onRefresh?: () => Promise<unknown>;
  /** Give either `items` or `sections`. */
  items?: Item[];
  sections?: ListSection<Item>[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  rowStyle?: RowStyle;
  empty: StateViewProps;
  /** Replaces every state without rows, for a `listHeader` that leaves no room for them. */
  fallback?: ReactNode;
  /** Blocks that scroll with the list and stay in every state. */
  listHeader?: ReactNode;
  listFooter?: ReactNode;
};

/** A virtualized list with paging, pull to refresh and the loading, empty, offline and error states. */
export function QueryList<Item>({
  query,
  onRefresh = query.refetch,
  items,
  sections,
  getKey,
  renderItem,
  rowStyle = 'grouped',
  empty,
  fallback,
  listHeader,
  listFooter,
  skeleton = <RowsSkeleton />,
  errorTitle,
  unavailableTitle,
}: QueryListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const state = useQueryState(query);
  const paddingBottom = useScrollEndPadding();
  const refreshControl = useRefreshControl(onRefresh);

  const listRef = useRef<FlashListRef<ListCell<Item>>>(null);
  useTabReselection(() => listRef.current?.scrollToOffset({ offset: 0, animated: true }));

  const cells = useMemo(
    () =>
      state === 'unavailable' ? [] : buildListCells(sections ?? [{ key: 'all', items: items ?? [] }], getKey, rowStyle),
    [state, sections, items, getKey, rowStyle],
  );

  const hasListHeader = Boolean(listHeader);
  const renderCell = useCallback<ListRenderItem<ListCell<Item>>>(
    ({ item: cell, index }) => (
      <View className={`px-4 ${cell.type === 'cards' && !cell.isLast ? 'pb-3' : ''}`}>
        {cell.type === 'header' && (
          <SectionHeader title={cell.title} action={cell.action} isAtTop={index === 0 && !hasListHeader} />
        )}
        {cell.type === 'grouped' && (
          <GroupedRow isFirst={cell.isFirst} isLast={cell.isLast}>
            {renderItem(cell.item)}
          </GroupedRow>
        )}
        {(cell.type === 'cards' || cell.type === 'plain') && renderItem(cell.item)}
      </View>
    ),
    [renderItem, hasListHeader],
  );

  function loadNextPage(): void {
    if (query.hasNextPage) void query.fetchNextPage?.({ cancelRefetch: false });
  }

  const hasContent = state === 'ready' || cells.length > 0;
  const hasRefreshFailed = hasContent && Boolean(query.error) && !query.isFetchNextPageError;
  // A section header brings its own space above it.
  const hasGapBelowHeader = (hasListHeader || hasRefreshFailed) && cells[0]?.type !== 'header';

  return (
    <FlashList
      ref={listRef}
      data={cells}
      renderItem={renderCell}
      CellRendererComponent={ListCellContainer}
      keyExtractor={(cell) => cell.key}
      getItemType={(cell) => cell.type}
      // Newest rows come first; holding the position would insert them out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ flexGrow: 1, paddingBottom }}
      ListHeaderComponent={
        <View className={`gap-3 px-4 pt-1 ${hasGapBelowHeader ? 'pb-3' : ''}`}>
          {hasRefreshFailed && <RetryBanner onRetry={query.refetch} />}
          {listHeader}
        </View>
      }
      ListEmptyComponent={
        <View className="grow px-4">
          {fallback ?? (
            <>
              {state === 'ready' && <StateView {...empty} />}
              <QueryFallback
                query={query}
                skeleton={skeleton}
                errorTitle={errorTitle}
                unavailableTitle={unavailableTitle}
              />
            </>
          )}
        </View>
      }
      ListFooterComponent={
        <View className="gap-3 px-4 pt-3">
          {query.isFetchingNextPage && <Spinner />}
          {query.isFetchNextPageError && !query.isFetchingNextPage && (
            <RetryBanner message={t('states.nextPageError')} onRetry={loadNextPage} />
          )}
          {listFooter}
        </View>
      }
    />
  );
}
