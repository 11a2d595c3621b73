import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LibraryItem } from '../../../database/library-item';
import { SPACING } from '../../../ui/theme';
import { useLayoutWidth } from '../../../ui/use-layout-width';
import { ItemRow } from '../items/item-row';
import { ItemTile } from '../items/item-tile';
import { PagedList } from './paged-list';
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
  onScroll?: (offset: number) => void;
}

/** Library items as a list or a grid. */
export function ItemList({ list, layout, onPressTrack, header, footer, emptyState, onScroll }: ItemListProps) {
  const { width, onLayout } = useLayoutWidth();
  const columnCount = layout === 'grid' ? Math.max(Math.floor(width / MIN_COLUMN_WIDTH), MIN_COLUMN_COUNT) : 1;
  const tileWidth = Math.floor((width - 2 * SPACING.lg - (columnCount - 1) * SPACING.md) / columnCount);

  function renderItem(item: LibraryItem) {
    const onPress = item.type === 'track' ? () => onPressTrack?.(item) : undefined;
    return layout === 'grid' ? (
      <ItemTile item={item} width={tileWidth} onPress={onPress} />
    ) : (
      <ItemRow item={item} onPress={onPress} />
    );
  }

  return (
    <View style={styles.list} onLayout={onLayout}>
      <PagedList
        list={list}
        columnCount={columnCount}
        emptyState={emptyState}
        renderItem={renderItem}
        rowStyle={layout === 'grid' ? styles.gridRow : undefined}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        onScroll={(event) => onScroll?.(event.nativeEvent.contentOffset.y)}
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
