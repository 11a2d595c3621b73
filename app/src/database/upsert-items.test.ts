import { createServerItem } from '../../../tests/support/create-server-item';
import { createTestDatabase } from '../../../tests/support/create-test-database';
import type { ServerItem } from '../media-server/server-item';
import { queryItem } from './library-item';
import type { ServerDatabase } from './server-database';
import { upsertItems } from './upsert-items';

const FAVORITE = { isFavorite: true, isPlayed: false, playCount: 0, lastPlayedAtMs: null };

function upsertItem(database: ServerDatabase, item: ServerItem, requestedAtMs = Date.now()) {
  return database.runTransaction([], (transaction) => upsertItems(transaction, [item], requestedAtMs));
}

it('keeps the row id of an updated item', async () => {
  const database = await createTestDatabase([createServerItem({ id: 'a', name: 'Old' })]);

  await upsertItem(database, createServerItem({ id: 'a', name: 'New' }));

  expect(await queryItem(database.reader, 'a')).toMatchObject({ rowId: 1, name: 'New' });
});

it('replaces the links of a retagged item', async () => {
  const database = await createTestDatabase([createServerItem({ name: 'a', genreNames: ['Rock'] })]);

  await upsertItem(database, createServerItem({ name: 'a', genreNames: ['Jazz', 'JAZZ '] }));

  expect(await database.reader.selectFrom('itemLinks').select('linkKey').execute()).toEqual([{ linkKey: 'jazz' }]);
});

it('keeps a favorite when the response has no user data', async () => {
  const database = await createTestDatabase([createServerItem({ name: 'Rock', type: 'genre', userData: FAVORITE })]);

  await upsertItem(database, createServerItem({ name: 'Rock', type: 'genre', userData: null }));

  expect(await queryItem(database.reader, 'Rock')).toMatchObject({ isFavorite: true });
});

it('keeps a favorite that changed after the request was sent', async () => {
  const database = await createTestDatabase([createServerItem({ name: 'a' })]);
  await database.runTransaction([], (transaction) =>
    transaction.updateTable('items').set({ isFavorite: 1, favoriteLockedUntilMs: 2000 }).execute(),
  );

  await upsertItem(database, createServerItem({ name: 'a' }), 1000);

  expect(await queryItem(database.reader, 'a')).toMatchObject({ isFavorite: true });
});

it('returns the image as a nested object', async () => {
  const image = { itemId: 'album', tag: 'tag', blurhash: null };

  const database = await createTestDatabase([createServerItem({ name: 'a', image })]);

  expect((await queryItem(database.reader, 'a'))?.image).toEqual({ ...image, filePath: null });
});
