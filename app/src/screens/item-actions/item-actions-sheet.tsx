import Disc3 from 'lucide-react-native/icons/disc-3';
import Heart from 'lucide-react-native/icons/heart';
import HeartOff from 'lucide-react-native/icons/heart-off';
import ListEnd from 'lucide-react-native/icons/list-end';
import ListPlus from 'lucide-react-native/icons/list-plus';
import ListStart from 'lucide-react-native/icons/list-start';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import Radio from 'lucide-react-native/icons/radio';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type LibraryItem, queryItem } from '../../database/library-item';
import { getItemArtist, getItemTitle } from '../../features/library/item-text';
import { joinDetails } from '../../i18n/format-values';
import { AppText } from '../../ui/app-text';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { SPACING } from '../../ui/theme';
import { useShowToast } from '../../ui/toast';
import { type RootScreenProps, useAppNavigation } from '../routes';
import { useDownloadActions } from '../shared/actions/use-download-actions';
import { useFavoriteAction } from '../shared/actions/use-favorite-action';
import { useItemNavigation } from '../shared/actions/use-item-navigation';
import { useRequireOnline } from '../shared/actions/use-require-online';
import { useTrackAction } from '../shared/actions/use-track-action';
import { useActiveServer } from '../shared/context/services-context';
import { Artwork } from '../shared/items/artwork';
import { useCreditedArtists } from '../shared/queries/use-credited-artists';
import { useDatabaseQuery } from '../shared/queries/use-database-query';
import { useDownload } from '../shared/queries/use-download';
import { PlaylistActions } from './playlist-actions';

export function ItemActionsSheet({ route }: RootScreenProps<'ItemActions'>) {
  const { itemId } = route.params;
  const item = useDatabaseQuery(['item', itemId], (connection) => queryItem(connection, itemId)).data;
  return <Sheet header={item && <ItemSummary item={item} />}>{item && <ItemActions item={item} />}</Sheet>;
}

function ItemSummary({ item }: { item: LibraryItem }) {
  const { t } = useTranslation();
  return (
    <View style={styles.summary}>
      <Artwork item={item} size={56} />
      <View style={styles.texts}>
        <AppText role="heading" variant="headline" numberOfLines={3}>
          {getItemTitle(t, item)}
        </AppText>
        <AppText variant="caption" color="secondaryText" numberOfLines={1}>
          {joinDetails([t(`library.${item.type}`), getItemArtist(t, item)])}
        </AppText>
      </View>
    </View>
  );
}

function ItemActions({ item }: { item: LibraryItem }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { library, playback } = useActiveServer();
  const { openItem } = useItemNavigation();
  const artists = useCreditedArtists(item);
  const runTrackAction = useTrackAction();
  const showToast = useShowToast();
  const requireOnline = useRequireOnline();
  const favoriteAction = useFavoriteAction(item);
  const downloadActions = useDownloadActions(item, useDownload(item.id));
  const { albumId } = item;

  function closeAndRun(action: () => void): void {
    navigation.goBack();
    action();
  }

  function closeWithTracks(action: (trackRowIds: number[]) => void, message?: string): void {
    navigation.goBack();
    runTrackAction(library.loadTrackRowIds(item), (trackRowIds) => {
      action(trackRowIds);
      if (message) {
        showToast({ message });
      }
    });
  }

  function openPlaylistPicker(): void {
    runTrackAction(library.loadTrackRowIds(item), (trackRowIds) =>
      navigation.replace('PlaylistPicker', { trackRowIds }),
    );
  }

  return (
    <>
      <ListRow
        icon={ListStart}
        title={t('playback.playNext')}
        onPress={() => closeWithTracks(playback.playNext, t('playback.addedNext'))}
      />
      <ListRow
        icon={ListEnd}
        title={t('playback.addToQueue')}
        onPress={() => closeWithTracks(playback.addToQueue, t('playback.addedToQueue'))}
      />
      <ListRow icon={ListPlus} title={t('playlists.addToPlaylist')} onPress={() => requireOnline(openPlaylistPicker)} />
      <ListRow
        icon={Radio}
        title={t('playback.startRadio')}
        onPress={() => closeWithTracks((trackRowIds) => playback.startRadio(item, trackRowIds))}
      />
      {item.type === 'track' && albumId !== null && (
        <ListRow icon={Disc3} title={t('library.goToAlbum')} onPress={() => openItem({ id: albumId, type: 'album' })} />
      )}
      {artists.map((artist) => (
        <ListRow
          key={artist.id}
          icon={MicVocal}
          title={t('library.goToArtist')}
          subtitle={artists.length > 1 ? artist.name : undefined}
          onPress={() => openItem(artist)}
        />
      ))}
      <ListRow
        icon={item.isFavorite ? HeartOff : Heart}
        title={favoriteAction.label}
        onPress={() => closeAndRun(favoriteAction.onPress)}
      />
      {downloadActions.map(({ icon, label, onPress }) => (
        <ListRow key={label} icon={icon} title={label} onPress={() => closeAndRun(onPress)} />
      ))}
      {item.type === 'playlist' && <PlaylistActions playlist={item} />}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
