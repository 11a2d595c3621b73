import { StyleSheet, View } from 'react-native';
import type { LibraryImage } from '../../database/library-item';
import { ARTWORK_SCRIM } from '../../ui/palette';
import { ItemImage } from '../shared/items/artwork';

const BACKDROP_IMAGE_SIZE = 32;

export function Backdrop({ image }: { image: LibraryImage }) {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <ItemImage
        image={image}
        size={BACKDROP_IMAGE_SIZE}
        blurRadius={60}
        transition={400}
        recyclingKey={null}
        style={styles.backdrop}
      />
      <View style={styles.scrim} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Enlarged, because a blur fades towards the image's edges.
  backdrop: { flex: 1, transform: [{ scale: 1.5 }] },
  scrim: { position: 'absolute', inset: 0, backgroundColor: ARTWORK_SCRIM },
});
