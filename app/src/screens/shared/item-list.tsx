import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LibraryItem } from '../../database/library-item';
import { splitIntoRows } from '../../features/library/list-window';
import { ErrorState } from '../../ui/state-view';
import { SPACING } from '../../ui/theme';
import { useLayoutWidth } from '../../ui/use-layout-width';
import { ItemRow } from './item-row';
import { ItemTile } from './item-tile';
import type { PagedItems } from './use-paged-items';
import { useRefresh } from './use-refresh';

const MIN_COLUMN_COUNT = 2;
const MIN_COLUMN_WIDTH = 170;

interface ItemListProps {
  list: PagedItems;
  layout: 'list' | 'grid';
  onPressTrack?: (track: LibraryItem) => void;
  header?: ReactElement;
  footer?: ReactElement;
  emptyState?: ReactElement;
}

/** A list or a grid over a sliding window of pages. */
export function ItemList({ list, layout, onPressTrack, header, footer, emptyState }: ItemListProps) {
  const { width, onLayout } = useLayoutWidth();
  const columnCount = layout === 'grid' ? Math.max(Math.floor(width / MIN_COLUMN_WIDTH), MIN_COLUMN_COUNT) : 1;
  const tileWidth = Math.floor((width - 2 * SPACING.lg - (columnCount - 1) * SPACING.md) / columnCount);
  const rows = useMemo(
    () => splitIntoRows(list.items, list.offset, columnCount),
    [list.items, list.offset, columnCount],
  );
  const placeholders = { pending: null, error: <ErrorState onRetry={list.retry} />, success: emptyState };

  // Keys are indexes, so that FlashList can recycle a row's children.
  function renderItem(item: LibraryItem, index: number) {
    const onPress = item.type === 'track' ? () => onPressTrack?.(item) : undefined;
    return layout === 'grid' ? (
      <ItemTile key={index} item={item} width={tileWidth} onPress={onPress} />
    ) : (
      <ItemRow key={index} item={item} onPress={onPress} />
    );
  }

  return (
    <View style={styles.list} onLayout={onLayout}>
      <FlashList
        data={rows}
        keyExtractor={(row) => String(row.index)}
        renderItem={({ item: row }) => (
          <View style={layout === 'grid' && styles.gridRow}>{row.items.map(renderItem)}</View>
        )}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        ListEmptyComponent={placeholders[list.status]}
        onStartReached={list.loadPrevious}
        onStartReachedThreshold={2}
        onEndReached={list.loadNext}
        onEndReachedThreshold={2}
        contentContainerStyle={styles.content}
        {...useRefresh()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingBottom: SPACING.lg },
  gridRow: { flexDirection: 'row', gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
