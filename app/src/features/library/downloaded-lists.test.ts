import { sql } from 'kysely';
import { createServerItem } from '../../../../tests/support/create-server-item';
import { createTestDatabase } from '../../../../tests/support/create-test-database';
import { queryItemsByRowId } from '../../database/library-item';
import { replacePlaylistEntries } from '../../database/playlist-entries';
import type { ServerDatabase } from '../../database/server-database';
import type { ItemType } from '../../media-server/server-item';
import { type ListQuery, queryFirstItems } from './list-queries';
import { queryListTrackRowIds } from './playable-tracks';

const ITEMS = [
  createServerItem({ type: 'artist', name: 'Ann' }),
  createServerItem({ type: 'artist', name: 'Bob' }),
  createServerItem({ type: 'genre', name: 'Folk' }),
  createServerItem({ type: 'genre', name: 'Jazz' }),
  createServerItem({ type: 'album', name: 'First' }),
  createServerItem({ type: 'album', name: 'Second' }),
  createServerItem({ type: 'playlist', name: 'Drive' }),
  createServerItem({ name: 'One', albumId: 'First', artistNames: ['Ann'], genreNames: ['Folk'] }),
  createServerItem({ name: 'Two', albumId: 'Second', artistNames: ['Bob'], genreNames: ['Jazz'] }),
];

function getOfflineQuery(type: ItemType): ListQuery {
  return { type, sort: 'name', isDescending: false, isDownloadedOnly: true };
}

async function queryOfflineIds(database: ServerDatabase, type: ItemType): Promise<string[]> {
  return (await queryFirstItems(database.reader, getOfflineQuery(type), ITEMS.length)).map((item) => item.id);
}

/** Stores a download of the playlist "Drive" whose tracks `trackIds` all have `state`. */
function insertDownload(database: ServerDatabase, trackIds: string[], state: 'queued' | 'done'): Promise<void> {
  return database.runTransaction([], async (transaction) => {
    await sql`insert into downloads (itemId, itemType, state, createdAtMs, trackCount)
      values ('Drive', 'playlist', 'queued', 0, ${trackIds.length})`.execute(transaction);
    for (const [trackIndex, trackId] of trackIds.entries()) {
      await transaction.insertInto('downloadTracks').values({ downloadItemId: 'Drive', trackIndex, trackId }).execute();
      await sql`insert into trackFiles (trackId, quality, state, path, sizeBytes)
        values (${trackId}, 'original', 'queued', ${trackId}, 0)`.execute(transaction);
    }
    await transaction.updateTable('trackFiles').set({ state }).execute();
  });
}

async function markRemoved(database: ServerDatabase, itemId: string): Promise<void> {
  await database.runTransaction([], (transaction) =>
    transaction.updateTable('items').set({ removedAtMs: 1 }).where('id', '=', itemId).execute(),
  );
}

it.each([
  ['track', 'One'],
  ['album', 'First'],
  ['artist', 'Ann'],
  ['genre', 'Folk'],
  ['playlist', 'Drive'],
] as const)('lists only the %s of a downloaded track, even after the server has removed it', async (type, itemId) => {
  const database = await createTestDatabase(ITEMS);
  await insertDownload(database, ['One'], 'done');

  await markRemoved(database, itemId);

  expect(await queryOfflineIds(database, type)).toEqual([itemId]);
});

it('lists an artist once after the server has given it a new id', async () => {
  const database = await createTestDatabase([...ITEMS, createServerItem({ type: 'artist', name: 'Ann', id: 'new' })]);
  await insertDownload(database, ['One'], 'done');

  await markRemoved(database, 'Ann');

  expect(await queryOfflineIds(database, 'artist')).toEqual(['new']);
});

it('omits a playlist whose download has no finished track', async () => {
  const database = await createTestDatabase(ITEMS);

  await insertDownload(database, ['One'], 'queued');

  expect(await queryOfflineIds(database, 'playlist')).toEqual([]);
});

it('plays all playlists as they were downloaded, after the server has changed their entries', async () => {
  const database = await createTestDatabase(ITEMS);
  await insertDownload(database, ['Two', 'One'], 'done');
  await database.runTransaction([], (transaction) => replacePlaylistEntries(transaction, 'Drive', ['One']));

  const rowIds = await queryListTrackRowIds(database.reader, getOfflineQuery('playlist'));

  const tracks = await queryItemsByRowId(database.reader, rowIds);
  expect(rowIds.map((rowId) => tracks.get(rowId)?.name)).toEqual(['Two', 'One']);
});
