import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Play from 'lucide-react-native/icons/play';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { LibraryItem } from '../../database/library-item';
import { getItemArtist, getItemTitle } from '../../features/library/item-text';
import type { PlayOptions } from '../../features/playback/playback-service';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { MAX_CONTENT_WIDTH, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useWindowLayout } from '../../ui/use-window-layout';
import { useItemNavigation } from '../shared/actions/use-item-navigation';
import { useTrackAction } from '../shared/actions/use-track-action';
import { useActiveServer } from '../shared/context/services-context';
import { Artwork } from '../shared/items/artwork';
import { DownloadButton } from '../shared/items/download-button';
import { FavoriteButton } from '../shared/items/favorite-button';
import { useCreditedArtists } from '../shared/queries/use-credited-artists';

const MAX_ARTWORK_SIZE = 224;
const LANDSCAPE_ARTWORK_SIZE = 164;
const ARTWORK_HEIGHT_FRACTION = 0.3;
const TITLE_HEIGHT = 52;
const LONG_TITLE_LENGTH = 70;

function useArtworkSize(): number {
  const { height } = useWindowDimensions();
  return useWindowLayout().isCompactLandscape
    ? LANDSCAPE_ARTWORK_SIZE
    : Math.min(height * ARTWORK_HEIGHT_FRACTION, MAX_ARTWORK_SIZE);
}

/** Returns the scroll offset at which the first line of the header's title leaves the viewport. */
export function useTitleBottom(): number {
  const artworkSize = useArtworkSize();
  return TITLE_HEIGHT + (useWindowLayout().isCompactLandscape ? 0 : artworkSize);
}

interface DetailHeaderProps {
  item: LibraryItem;
  details: string;
  /** The tracks on screen, which play without another query. */
  tracks?: LibraryItem[];
}

export function DetailHeader({ item, details, tracks }: DetailHeaderProps) {
  const { t } = useTranslation();
  const { library, playback } = useActiveServer();
  const { showItemActions } = useItemNavigation();
  const runTrackAction = useTrackAction();
  const { isCompactLandscape } = useWindowLayout();
  const title = getItemTitle(t, item);

  function playItem(options: PlayOptions): void {
    const rowIds = tracks?.length ? Promise.resolve(tracks.map((track) => track.rowId)) : library.loadTrackRowIds(item);
    runTrackAction(rowIds, (trackRowIds) => playback.playTracks(trackRowIds, options));
  }

  return (
    <View style={[styles.header, isCompactLandscape && styles.landscape]}>
      <Artwork item={item} size={useArtworkSize()} />
      <View style={isCompactLandscape ? styles.besideArtwork : styles.belowArtwork}>
        <AppText
          role="heading"
          variant={title.length > LONG_TITLE_LENGTH ? 'headline' : 'title'}
          isCentered={!isCompactLandscape}
        >
          {title}
        </AppText>
        {item.type === 'album' && <ArtistLink album={item} />}
        <View style={styles.row}>
          <AppText variant="caption" color="secondaryText" style={styles.details}>
            {details}
          </AppText>
          <FavoriteButton item={item} />
          <DownloadButton item={item} />
          <IconButton
            icon={Ellipsis}
            color="accent"
            label={t('common.moreActionsFor', { name: title })}
            onPress={() => showItemActions(item)}
          />
        </View>
        <View style={[styles.row, styles.buttons]}>
          <Button
            icon={Play}
            isIconFilled
            label={t('playback.play')}
            onPress={() => playItem({ isShuffleEnabled: false })}
            style={styles.button}
          />
          <Button
            icon={Shuffle}
            variant="tonal"
            label={t('playback.shuffle')}
            onPress={() => playItem({ isShuffleEnabled: true })}
            style={styles.button}
          />
        </View>
      </View>
    </View>
  );
}

/** With several artists, the action sheet lists each of them. */
function ArtistLink({ album }: { album: LibraryItem }) {
  const { t } = useTranslation();
  const { openItem, showItemActions } = useItemNavigation();
  const [artist, secondArtist] = useCreditedArtists(album);

  function openArtist(): void {
    if (artist && !secondArtist) {
      openItem(artist);
    } else {
      showItemActions(album);
    }
  }

  return (
    <Touchable role="link" onPress={openArtist} style={styles.artist}>
      <AppText variant="headline" color="accent" isCentered numberOfLines={2}>
        {getItemArtist(t, album)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    alignSelf: 'center',
    gap: SPACING.lg + SPACING.xs,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    padding: SPACING.lg,
    paddingTop: SPACING.sm,
  },
  landscape: { flexDirection: 'row', maxWidth: '100%' },
  besideArtwork: { flex: 1, alignItems: 'flex-start' },
  belowArtwork: { alignSelf: 'stretch', alignItems: 'center' },
  artist: { justifyContent: 'center', marginVertical: -SPACING.sm, paddingVertical: SPACING.sm + 2 },
  row: { flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch', marginTop: SPACING.sm },
  details: { flex: 1 },
  buttons: { flexWrap: 'wrap', gap: SPACING.md },
  button: { flexGrow: 1, minWidth: '45%' },
});
