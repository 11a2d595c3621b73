import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { Fragment, type ReactElement, useCallback, useMemo, useRef, useState } from 'react';
import { View, type ViewStyle } from 'react-native';
import { splitIntoRows } from '../../../features/library/list-window';
import { ErrorState } from '../../../ui/state-view';
import { ensureRowCountChange, type Row } from './ensure-row-count-change';
import type { PagedItems } from './use-paged-items';

/** The distance from an edge of the window, in viewport heights, at which the adjacent page is loaded. */
const PREFETCH_VIEWPORT_COUNT = 2;
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 25 };

interface PagedListProps<Item> extends Omit<FlashListProps<Row<Item>>, 'data' | 'renderItem'> {
  list: PagedItems<Item>;
  renderItem: (item: Item) => ReactElement;
  columnCount?: number;
  rowStyle?: ViewStyle;
  emptyState?: ReactElement;
}

/** Renders a sliding window of pages. The visible items stay in view when the window or `columnCount` changes. */
export function PagedList<Item>({
  list,
  renderItem,
  columnCount = 1,
  rowStyle,
  emptyState,
  ...listProps
}: PagedListProps<Item>) {
  const { items, offset } = list;
  const listRef = useRef<FlashListRef<Row<Item>>>(null);
  const [firstVisibleItemIndex, setFirstVisibleItemIndex] = useState(0);
  const rows = useMemo(() => splitIntoRows(items, offset, columnCount), [items, offset, columnCount]);
  const [rendered, setRendered] = useState({ sourceRows: rows, rows });
  if (rendered.sourceRows !== rows) {
    setRendered({ sourceRows: rows, rows: ensureRowCountChange(rendered.rows, rows) });
  }
  const initialRowIndex = rendered.rows.findIndex(
    (row) => row.index === Math.floor(firstVisibleItemIndex / columnCount),
  );
  const placeholders = { pending: null, error: <ErrorState onRetry={list.retry} />, success: emptyState };
  useScrollToTop(listRef);

  // Memoized, so that a change of `firstVisibleItemIndex` renders no row. Index keys let FlashList recycle the cells.
  const renderRow = useCallback(
    ({ item: row }: { item: Row<Item> }) => (
      <View style={rowStyle}>
        {row.items.map((item, index) => (
          <Fragment key={index}>{renderItem(item)}</Fragment>
        ))}
      </View>
    ),
    [renderItem, rowStyle],
  );

  return (
    <FlashList
      key={columnCount}
      ref={listRef}
      data={rendered.rows}
      renderItem={renderRow}
      keyExtractor={(row) => String(row.index)}
      initialScrollIndex={initialRowIndex > 0 ? initialRowIndex : undefined}
      onViewableItemsChanged={({ viewableItems: [firstRow] }) => {
        if (firstRow) {
          setFirstVisibleItemIndex(firstRow.item.index * columnCount);
        }
      }}
      viewabilityConfig={VIEWABILITY_CONFIG}
      ListEmptyComponent={placeholders[list.status]}
      onStartReached={list.loadPrevious}
      onStartReachedThreshold={PREFETCH_VIEWPORT_COUNT}
      onEndReached={list.loadNext}
      onEndReachedThreshold={PREFETCH_VIEWPORT_COUNT}
      {...listProps}
    />
  );
}
