import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import type { LibraryItem } from '../../database/library-item';
import { queryAvailablePlaylistTracks } from '../../features/library/playlist-tracks';
import { ItemRow } from '../shared/item-row';
import { useIsDownloadedOnly } from '../shared/services-context';
import { useDatabaseQuery } from '../shared/use-database-query';
import { usePlayFromTrack } from '../shared/use-play-from-track';
import { describeTracks, DetailHeader } from './detail-header';
import { NoTracksState } from './no-tracks-state';

export function PlaylistDetail({ playlist }: { playlist: LibraryItem }) {
  const { t } = useTranslation();
  const isDownloadedOnly = useIsDownloadedOnly();
  const query = useDatabaseQuery(['playlistTracks', playlist.id, isDownloadedOnly], (connection) =>
    queryAvailablePlaylistTracks(connection, playlist.id, isDownloadedOnly),
  );
  const tracks = query.data ?? [];
  const getPressHandler = usePlayFromTrack(tracks);
  return (
    <FlatList
      data={tracks}
      keyExtractor={(_track, index) => String(index)}
      renderItem={({ item }) => <ItemRow item={item} onPress={getPressHandler(item)} />}
      ListHeaderComponent={<DetailHeader item={playlist} tracks={tracks} details={describeTracks(t, tracks)} />}
      ListEmptyComponent={<NoTracksState query={query} />}
    />
  );
}
