import { FlatList, StyleSheet } from 'react-native';
import type { LibraryItem } from '../../../database/library-item';
import { SPACING } from '../../../ui/theme';
import { usePlayFromTrack } from '../actions/use-play-from-track';
import { ItemTile } from '../items/item-tile';

const TILE_WIDTH = 148;
const INITIAL_TILE_COUNT = 4;

export function ItemCarousel({ items }: { items: LibraryItem[] }) {
  const getPressHandler = usePlayFromTrack(items);
  return (
    <FlatList
      horizontal
      data={items}
      initialNumToRender={INITIAL_TILE_COUNT}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
      renderItem={({ item }) => <ItemTile item={item} width={TILE_WIDTH} onPress={getPressHandler(item)} />}
    />
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.md, paddingHorizontal: SPACING.lg } });
