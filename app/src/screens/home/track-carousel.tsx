import { FlatList, useWindowDimensions, View } from 'react-native';
import type { LibraryItem } from '../../database/library-item';
import { splitIntoBatches } from '../../utilities/split-into-batches';
import { usePlayFromTrack } from '../shared/actions/use-play-from-track';
import { ItemRow } from '../shared/items/item-row';

const ROWS_PER_COLUMN = 3;
const MAX_COLUMN_WIDTH = 340;
/** Leaves the next column's artwork in view, which shows that the carousel scrolls. */
const NEXT_COLUMN_WIDTH = 52;

export function TrackCarousel({ tracks }: { tracks: LibraryItem[] }) {
  const width = Math.min(useWindowDimensions().width - NEXT_COLUMN_WIDTH, MAX_COLUMN_WIDTH);
  const getPressHandler = usePlayFromTrack(tracks);
  return (
    <FlatList
      horizontal
      data={splitIntoBatches(tracks, ROWS_PER_COLUMN)}
      initialNumToRender={2}
      snapToInterval={width}
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      renderItem={({ item: column }) => (
        <View style={{ width }}>
          {column.map((track) => (
            <ItemRow key={track.id} item={track} onPress={getPressHandler(track)} />
          ))}
        </View>
      )}
    />
  );
}
