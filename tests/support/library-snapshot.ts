import type { ServerDatabase } from '../../app/src/database/server-database';
import type { FakeServerState } from '../../dev/fake-media-server/state/fake-server-state';

/** The content that a synced database and its server must agree on. */
export interface LibrarySnapshot {
  items: Record<string, { name: string; isFavorite: boolean; playCount: number }>;
  artistNames: string[];
  genreNames: string[];
  playlistTrackIds: Record<string, string[]>;
}

export function getServerSnapshot(state: FakeServerState): LibrarySnapshot {
  const playlists = state.getPlaylists().filter((playlist) => playlist.mediaType === 'Audio');
  const music = [...state.getItems('album'), ...state.getItems('track')];
  return {
    items: Object.fromEntries(
      [...music, ...playlists].map(({ id, name }) => {
        const { isFavorite, playCount } = state.getUserData(id);
        return [id, { name, isFavorite, playCount }];
      }),
    ),
    artistNames: [...new Set(music.flatMap((item) => [...item.artistNames, ...item.albumArtistNames]))].sort(),
    genreNames: [...new Set(music.flatMap((item) => item.genreNames))].sort(),
    playlistTrackIds: Object.fromEntries(playlists.map((playlist) => [playlist.id, playlist.itemIds])),
  };
}

export async function queryDatabaseSnapshot({ reader }: ServerDatabase): Promise<LibrarySnapshot> {
  const rows = await reader
    .selectFrom('items')
    .select(['id', 'type', 'name', 'isFavorite', 'playCount'])
    .where('removedAtMs', 'is', null)
    .execute();
  const entries = await reader.selectFrom('playlistEntries').selectAll().orderBy('entryIndex').execute();
  const getRows = (...types: string[]) => rows.filter((row) => types.includes(row.type));
  const getNames = (type: string) =>
    getRows(type)
      .map((row) => row.name)
      .sort();
  const getTrackIds = (playlistId: string) =>
    entries.filter((entry) => entry.playlistId === playlistId).map((entry) => entry.trackId);
  return {
    items: Object.fromEntries(
      getRows('album', 'track', 'playlist').map(({ id, name, isFavorite, playCount }) => [
        id,
        { name, isFavorite: isFavorite === 1, playCount },
      ]),
    ),
    artistNames: getNames('artist'),
    genreNames: getNames('genre'),
    playlistTrackIds: Object.fromEntries(getRows('playlist').map(({ id }) => [id, getTrackIds(id)])),
  };
}
