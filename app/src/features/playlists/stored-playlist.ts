import type { Transaction } from 'kysely';
import { createUntaggedItem } from '../../database/create-untagged-item';
import { toItemRow } from '../../database/item-row';
import { replacePlaylistEntries } from '../../database/playlist-entries';
import type { ServerConnection, ServerSchema } from '../../database/server-database';
import { toSqlList } from '../../database/sql-values';
import { upsertItems } from '../../database/upsert-items';
import type { ServerItem } from '../../media-server/server-item';
import type { PlaylistContent } from './playlist-edit';
import { PlaylistEditError } from './playlist-edit-error';

/** Rejects unless `playlistId` is a stored playlist, so that no edit can name another type of item. */
export async function queryPlaylistContent(
  connection: ServerConnection,
  playlistId: string,
): Promise<PlaylistContent | null> {
  const playlist = await connection
    .selectFrom('items')
    .select(['name', 'removedAtMs'])
    .where('id', '=', playlistId)
    .where('type', '=', 'playlist')
    .executeTakeFirst();
  if (!playlist) {
    throw new PlaylistEditError('notFound', `No stored playlist has playlistId ${playlistId}`);
  }
  const entries = await connection
    .selectFrom('playlistEntries')
    .select('trackId')
    .where('playlistId', '=', playlistId)
    .orderBy('entryIndex')
    .execute();
  return playlist.removedAtMs === null
    ? { name: playlist.name, trackIds: entries.map((entry) => entry.trackId) }
    : null;
}

/** Returns the ids of the tracks among `rowIds`, in the same order and with the same repeats. */
export async function queryTrackIds(connection: ServerConnection, rowIds: readonly number[]): Promise<string[]> {
  const items = await connection
    .selectFrom('items')
    .select(['rowId', 'id', 'type'])
    .where('rowId', 'in', toSqlList(rowIds))
    .execute();
  const idsByRowId = new Map(items.filter((item) => item.type === 'track').map((track) => [track.rowId, track.id]));
  return rowIds.flatMap((rowId) => idsByRowId.get(rowId) ?? []);
}

export async function insertEmptyPlaylist(
  transaction: Transaction<ServerSchema>,
  playlistId: string,
  name: string,
  nowMs: number,
): Promise<void> {
  await upsertItems(transaction, [{ ...createPlaylistItem(playlistId, name), dateAddedMs: nowMs }], nowMs);
  // Jellyfin reuses the id of a deleted playlist of the same name.
  await replacePlaylistEntries(transaction, playlistId, []);
}

/** The playlist must be unlocked. */
export async function storePlaylistContent(
  transaction: ServerConnection,
  playlistId: string,
  content: PlaylistContent | null,
  nowMs: number,
): Promise<void> {
  const columns = content ? { ...getNameColumns(playlistId, content.name), removedAtMs: null } : { removedAtMs: nowMs };
  await transaction.updateTable('items').set(columns).where('id', '=', playlistId).execute();
  await replacePlaylistEntries(transaction, playlistId, content?.trackIds ?? []);
}

export async function lockPlaylist(transaction: ServerConnection, playlistId: string): Promise<void> {
  await transaction.insertInto('playlistLocks').values({ playlistId }).execute();
}

/** Also makes the next sync refresh the playlist, because the lock can have discarded a refresh. */
export async function unlockPlaylist(transaction: ServerConnection, playlistId: string): Promise<void> {
  await transaction.deleteFrom('playlistLocks').where('playlistId', '=', playlistId).execute();
  await transaction.deleteFrom('playlistVersions').where('playlistId', '=', playlistId).execute();
}

function getNameColumns(playlistId: string, name: string) {
  const { nameSortKey, artistSortKey, yearSortKey, nameTerms } = toItemRow(createPlaylistItem(playlistId, name));
  return { name, nameSortKey, artistSortKey, yearSortKey, nameTerms };
}

function createPlaylistItem(id: string, name: string): ServerItem {
  return createUntaggedItem({ id, type: 'playlist', name });
}
