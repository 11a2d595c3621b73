import type { ListedItemType } from '../../database/schema/sync-tables';
import { HttpError } from '../../media-server/media-server-errors';
import { fetchTotalCount } from './fetch-pages';
import { queryListedItems } from './listing-queries';
import { removeDeletedItems } from './remove-items';
import type { SyncContext } from './sync-context';

export const LISTED_ITEM_TYPES: ListedItemType[] = ['album', 'track'];

/** Covers a save that the server dated before this sync began and committed afterwards. */
const CHANGE_OVERLAP_MS = 60_000;
/** What the servers answer for a library that is deleted or forbidden. */
const MISSING_LIBRARY_STATUSES = [400, 401, 403, 404, 500];

/** Stores the list of music libraries. Returns the server time from which the next sync must request changes. */
export async function syncLibraries(context: SyncContext): Promise<number> {
  const { api, clock, database, signal } = context;
  const { libraries, serverTimeMs } = await api.fetchMusicLibraries({ signal });
  const changedSinceMs = (serverTimeMs ?? clock.getNowMs()) - CHANGE_OVERLAP_MS;
  const storedLibraries = await database.reader.selectFrom('libraries').selectAll().execute();

  for (const { id, name } of libraries) {
    if (storedLibraries.some((library) => library.id === id && library.name === name)) {
      continue;
    }
    const firstPass = { libraryId: id, passNumber: 1, nextIndex: 0, changedSinceMs, totalCount: 0, countOffset: 0 };
    await database.runTransaction(['library'], async (transaction) => {
      await transaction
        .insertInto('libraries')
        .values({ id, name })
        .onConflict((conflict) => conflict.doUpdateSet({ name }))
        .execute();
      await transaction
        .insertInto('listingStates')
        .orIgnore()
        .values(LISTED_ITEM_TYPES.map((itemType) => ({ ...firstPass, itemType })))
        .execute();
    });
  }

  for (const { id } of storedLibraries) {
    if (!libraries.some((library) => library.id === id) && (await confirmLibraryIsMissing(context, id))) {
      await removeLibrary(context, id);
    }
  }
  return changedSinceMs;
}

async function confirmLibraryIsMissing(context: SyncContext, libraryId: string): Promise<boolean> {
  try {
    return (await fetchTotalCount(context, { listing: 'tracks', libraryId })) === 0;
  } catch (error) {
    if (error instanceof HttpError && MISSING_LIBRARY_STATUSES.includes(error.status)) {
      return true;
    }
    throw error;
  }
}

async function removeLibrary(context: SyncContext, libraryId: string): Promise<void> {
  const { database } = context;
  // If this is interrupted and the library returns, its counts differ from the server's and it is listed again.
  for (const itemType of LISTED_ITEM_TYPES) {
    await removeDeletedItems(context, itemType, await queryListedItems(database.reader, { libraryId, itemType }));
  }
  await database.runTransaction(['library'], (transaction) =>
    transaction.deleteFrom('libraries').where('id', '=', libraryId).execute(),
  );
}
