import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { reorderItems } from 'react-native-reorderable-list';
import type { LibraryItem } from '../../database/library-item';
import { queryAvailablePlaylistTracks } from '../../features/library/playlist-tracks';
import { DragList } from '../../ui/drag-list';
import { SPACING } from '../../ui/theme';
import { usePlayFromTrack } from '../shared/actions/use-play-from-track';
import { useRunAction } from '../shared/actions/use-run-action';
import { useActiveServer } from '../shared/context/services-context';
import { EditableTrackRow } from '../shared/items/editable-track-row';
import { getDatabaseQueryKey } from '../shared/queries/query-client';
import { useDatabaseQuery } from '../shared/queries/use-database-query';
import { usePlaylistAccess } from '../shared/queries/use-playlist-access';
import { useIsDownloadedOnly } from '../shared/status/use-is-downloaded-only';
import { describeTracks } from './describe-tracks';
import { DetailHeader } from './detail-header';
import type { DetailProps } from './detail-props';
import { NoTracksState } from './no-tracks-state';

const REFRESH_INTERVAL_MS = 10_000;

/** Returns a key for each of `tracks` that tells the copies of one track apart, and survives a move. */
function getEntryKeys(tracks: LibraryItem[]): string[] {
  const copyCounts = new Map<string, number>();
  return tracks.map(({ id }) => {
    const copyNumber = (copyCounts.get(id) ?? 0) + 1;
    copyCounts.set(id, copyNumber);
    return `${id}/${copyNumber}`;
  });
}

export function PlaylistDetail({ item: playlist, scroll }: DetailProps) {
  const { t } = useTranslation();
  const { playlists } = useActiveServer();
  const queryClient = useQueryClient();
  const runAction = useRunAction();
  const isDownloadedOnly = useIsDownloadedOnly();
  const key = ['playlistTracks', playlist.id, isDownloadedOnly];
  const query = useDatabaseQuery(key, (connection) =>
    queryAvailablePlaylistTracks(connection, playlist.id, isDownloadedOnly),
  );
  const access = usePlaylistAccess(playlist.id);
  // If this refresh fails, the stored entries stay on screen.
  const refresh = useQuery({
    queryKey: ['playlistRefresh', playlist.id],
    queryFn: () => Promise.allSettled([playlists.refreshPlaylist(playlist.id)]),
    enabled: !isDownloadedOnly,
    staleTime: REFRESH_INTERVAL_MS,
  });
  const tracks = query.data ?? [];
  const entryKeys = getEntryKeys(tracks);
  const getTrackIds = () => tracks.map((track) => track.id);
  const getPressHandler = usePlayFromTrack(tracks);

  function moveEntry(fromIndex: number, toIndex: number): void {
    // A dropped row must be in its new position in the next frame, which is sooner than a database write.
    queryClient.setQueryData(getDatabaseQueryKey(key), reorderItems(tracks, fromIndex, toIndex));
    runAction(playlists.moveEntry(playlist.id, getTrackIds(), fromIndex, toIndex).finally(() => void query.refetch()));
  }

  return (
    <DragList
      data={tracks}
      keyExtractor={(track, index) => entryKeys[index] ?? track.id}
      onReorder={({ from, to }) => moveEntry(from, to)}
      renderItem={({ item, index }) => (
        <EditableTrackRow
          isEditable={access.canEdit}
          // Neither a drag handle nor the actions button, until it is known which one belongs there.
          trailing={access.isPending ? false : undefined}
          item={item}
          index={index}
          rowCount={tracks.length}
          onPress={getPressHandler(item)}
          onMove={(targetIndex) => moveEntry(index, targetIndex)}
          onRemove={() => runAction(playlists.removeEntry(playlist.id, getTrackIds(), index))}
        />
      )}
      ListHeaderComponent={<DetailHeader item={playlist} tracks={tracks} details={describeTracks(t, tracks)} />}
      ListEmptyComponent={
        <NoTracksState query={query} isFetching={refresh.isLoading} message={t('playlists.emptyMessage')} />
      }
      {...scroll.restoreProps}
      onScroll={scroll.onScroll}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: SPACING.lg } });
