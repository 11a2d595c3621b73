import { Image, type ImageProps } from 'expo-image';
import Disc3 from 'lucide-react-native/icons/disc-3';
import Guitar from 'lucide-react-native/icons/guitar';
import ListMusic from 'lucide-react-native/icons/list-music';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import Music from 'lucide-react-native/icons/music';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { LibraryImage, LibraryItem } from '../../../database/library-item';
import { RADIUS, usePalette } from '../../../ui/theme';
import { useActiveServer } from '../context/services-context';

export const TYPE_ICONS = { artist: MicVocal, album: Disc3, track: Music, genre: Guitar, playlist: ListMusic };

/** Images are requested at a few sizes, so that similar layouts share the server's and the phone's cache. */
const IMAGE_SIZES_PX = [96, 160, 320, 480, 640, 900];
const MAX_IMAGE_SIZE_PX = 1200;
const LARGE_ARTWORK_SIZE = 200;

export function ItemImage({ image, size, ...imageProps }: { image: LibraryImage; size: number } & ImageProps) {
  const { session } = useActiveServer();
  // The resource follows the address in use, while the cache key does not.
  useStore(session.connection.store, (state) => state.address);
  const sizePx = IMAGE_SIZES_PX.find((candidate) => candidate >= size * PixelRatio.get()) ?? MAX_IMAGE_SIZE_PX;
  const { url, headers } = session.getImageResource(image, sizePx);
  const cacheKey = [session.serverId, image.itemId, image.tag, sizePx].join('/');
  return (
    <Image
      source={{ uri: url, cacheKey, headers: Object.keys(headers).length > 0 ? headers : undefined }}
      placeholder={image.blurhash ? { blurhash: image.blurhash } : undefined}
      placeholderContentFit="cover"
      cachePolicy="memory-disk"
      recyclingKey={cacheKey}
      transition={120}
      style={StyleSheet.absoluteFill}
      {...imageProps}
    />
  );
}

export function Artwork({ item, size }: { item: Pick<LibraryItem, 'type' | 'image'>; size: number }) {
  const palette = usePalette();
  const Icon = TYPE_ICONS[item.type];
  const isLarge = size >= LARGE_ARTWORK_SIZE;
  const cornerRadius = isLarge ? RADIUS.md : RADIUS.sm;
  const shape = { width: size, height: size, borderRadius: item.type === 'artist' ? size / 2 : cornerRadius };
  return (
    <View aria-hidden style={[styles.artwork, shape, isLarge && styles.raised, { backgroundColor: palette.surface }]}>
      {!item.image?.blurhash && (
        <Icon size={Math.min(size * 0.45, 72)} strokeWidth={1.5} color={palette.secondaryText} />
      )}
      {item.image && <ItemImage image={item.image} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  raised: { boxShadow: '0 10px 30px #00000038' },
});
