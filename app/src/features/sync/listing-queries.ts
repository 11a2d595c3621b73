import type { ListingState } from '../../database/schema/sync-tables';
import type { ServerConnection, ServerDatabase } from '../../database/server-database';
import { toSqlList } from '../../database/sql-values';
import type { ItemReference } from './remove-items';

type ListingKey = Pick<ListingState, 'libraryId' | 'itemType'>;

function selectListing(connection: ServerConnection, { libraryId, itemType }: ListingKey) {
  return connection.selectFrom('libraryItems').where('libraryId', '=', libraryId).where('itemType', '=', itemType);
}

export async function queryLibraryIds(connection: ServerConnection): Promise<string[]> {
  const libraries = await connection.selectFrom('libraries').select('id').execute();
  return libraries.map((library) => library.id);
}

export function queryListingStates(connection: ServerConnection): Promise<ListingState[]> {
  return connection.selectFrom('listingStates').selectAll().execute();
}

export async function queryListedCount(connection: ServerConnection, listing: ListingKey): Promise<number> {
  const { itemCount } = await selectListing(connection, listing)
    .select(({ fn }) => fn.countAll<number>().as('itemCount'))
    .executeTakeFirstOrThrow();
  return itemCount;
}

/** Returns the items of `listing` that were last listed by a pass before `beforePassNumber`. */
export function queryListedItems(
  connection: ServerConnection,
  listing: ListingKey,
  beforePassNumber = Number.MAX_SAFE_INTEGER,
): Promise<ItemReference[]> {
  return selectListing(connection, listing)
    .innerJoin('items', 'items.rowId', 'libraryItems.itemRowId')
    .select(['items.id', 'items.rowId'])
    .where('passNumber', '<', beforePassNumber)
    .execute();
}

export async function queryIsListedInPass(
  connection: ServerConnection,
  state: ListingState,
  itemId: string,
): Promise<boolean> {
  const row = await selectListing(connection, state)
    .select('passNumber')
    .where('itemRowId', '=', connection.selectFrom('items').select('rowId').where('id', '=', itemId))
    .executeTakeFirst();
  return row?.passNumber === state.passNumber;
}

/** Returns the tracks that a deletion most likely took: those of `changedAlbumIds` and of removed albums. */
export function queryDeletionCandidates(
  connection: ServerConnection,
  changedAlbumIds: string[],
): Promise<ItemReference[]> {
  const removedIds = connection.selectFrom('items').select('id').where('removedAtMs', 'is not', null);
  const visibleTracks = connection.selectFrom('items').select(['id', 'rowId']).where('removedAtMs', 'is', null);
  return visibleTracks
    .where('albumId', 'in', toSqlList(changedAlbumIds))
    .union(visibleTracks.where('albumId', 'in', removedIds))
    .execute();
}

/** Stores `changes` and returns the new state. */
export function updateListingState(
  database: ServerDatabase,
  { libraryId, itemType }: ListingKey,
  changes: Partial<ListingState>,
): Promise<ListingState> {
  return database.runTransaction([], (transaction) =>
    transaction
      .updateTable('listingStates')
      .set(changes)
      .where('libraryId', '=', libraryId)
      .where('itemType', '=', itemType)
      .returningAll()
      .executeTakeFirstOrThrow(),
  );
}
