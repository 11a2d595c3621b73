import type { ListingState } from '../../database/schema/sync-tables';
import { DAY_MS } from '../../utilities/time-units';
import { type FetchedPage, fetchListing, fetchPages, fetchTotalCount, type ListingQuery } from './fetch-pages';
import {
  queryDeletionCandidates,
  queryIsListedInPass,
  queryListedCount,
  queryListedItems,
  updateListingState,
} from './listing-queries';
import { removeMissingItems } from './remove-items';
import { addToLibrary, invalidateCredits, removeFromLibraries, storeItems } from './store-items';
import type { SyncContext } from './sync-context';

/** More changes than this are left to a pass, which can resume and can wait for an unmetered network. */
export const BULK_ITEM_COUNT = 2000;
/** A periodic pass finds what counts and dates cannot show, such as a play count reset elsewhere. */
const PASS_INTERVAL_MS = 7 * DAY_MS;
const MAX_PASS_COUNT = 3;

function getListingQuery({ libraryId, itemType }: ListingState): ListingQuery {
  return { libraryId, listing: itemType === 'album' ? 'albums' : 'tracks' };
}

function getNextPass(state: ListingState): Partial<ListingState> {
  return { passNumber: state.passNumber + 1, nextIndex: 0 };
}

async function storePage(context: SyncContext, state: ListingState, page: FetchedPage): Promise<void> {
  await storeItems(context.database, page, async (transaction, rowIds) => {
    await addToLibrary(transaction, state, rowIds);
    await removeFromLibraries(transaction, state.itemType, rowIds, state.libraryId);
  });
}

/** Stores the items saved since `state.changedSinceMs`, and returns the ids of their albums. */
async function storeChanges(context: SyncContext, state: ListingState): Promise<string[]> {
  const albumIds = new Set<string | null>();
  await fetchListing(context, { ...getListingQuery(state), changedSinceMs: state.changedSinceMs }, async (page) => {
    if (page.items.length > 0) {
      await context.database.runTransaction([], invalidateCredits);
    }
    page.items.forEach((item) => albumIds.add(item.albumId));
    // Pass number 0 records that no pass has listed these items.
    await storePage(context, { ...state, passNumber: 0 }, page);
  });
  return [...albumIds].filter((albumId) => albumId !== null);
}

/** Applies the additions and edits since the last sync, and schedules a pass when the counts show deletions. */
export async function syncListingChanges(
  context: SyncContext,
  state: ListingState,
  changedSinceMs: number,
): Promise<void> {
  const { clock, database } = context;
  if (state.completedAtMs === null) {
    return;
  }
  const query = getListingQuery(state);
  const [changeCount, totalCount] = await Promise.all([
    fetchTotalCount(context, { ...query, changedSinceMs: state.changedSinceMs }),
    fetchTotalCount(context, query),
  ]);
  if (changeCount > BULK_ITEM_COUNT) {
    await updateListingState(database, state, { changedSinceMs, totalCount, ...getNextPass(state) });
    return;
  }
  const changedAlbumIds = changeCount > 0 ? await storeChanges(context, state) : [];
  const isCountEqual = async () => totalCount - (await queryListedCount(database.reader, state)) === state.countOffset;

  let isConsistent = await isCountEqual();
  if (!isConsistent && state.itemType === 'track') {
    await removeMissingItems(context, 'track', await queryDeletionCandidates(database.reader, changedAlbumIds));
    isConsistent = await isCountEqual();
  }
  const isPassDue = !isConsistent || Math.abs(clock.getNowMs() - state.completedAtMs) > PASS_INTERVAL_MS;
  const nextPass = isPassDue && state.nextIndex === null ? getNextPass(state) : {};
  await updateListingState(database, state, { changedSinceMs, totalCount, ...nextPass });
}

/** Runs or resumes the pass that is due, and repeats it if the listing changed too much meanwhile. */
export async function syncListingPass(
  context: SyncContext,
  initialState: ListingState,
  reportProgress: (state: ListingState) => void,
): Promise<void> {
  let state = initialState;
  for (let passCount = 0; passCount < MAX_PASS_COUNT && state.nextIndex !== null; passCount += 1) {
    reportProgress(state);
    state = await runPass(context, state, reportProgress);
  }
}

async function runPass(context: SyncContext, state: ListingState, reportProgress: (state: ListingState) => void) {
  const { clock, database } = context;
  // No server breaks ties by id, so tied items can fall between two pages. The other direction has other boundaries.
  const query = { ...getListingQuery(state), isDescending: state.passNumber % 2 === 0 };
  const totalCounts = new Set<number>();
  let malformedCount = 0;

  await fetchPages(context, query, {
    startIndex: state.nextIndex ?? 0,
    wasListed: (itemId) => queryIsListedInPass(database.reader, state, itemId),
    async handlePage(page) {
      const { totalCount, nextIndex, startIndex } = page;
      totalCounts.add(totalCount);
      malformedCount += page.malformedCount;
      await storePage(context, state, page);
      reportProgress(await updateListingState(database, state, { totalCount, nextIndex: nextIndex ?? startIndex }));
    },
  });
  const unlistedItems = await queryListedItems(database.reader, state, state.passNumber);
  const retainedItems = await removeMissingItems(context, state.itemType, unlistedItems);
  await storeChanges(context, state);
  if (state.completedAtMs !== null) {
    await database.runTransaction([], invalidateCredits);
  }

  const totalCount = await fetchTotalCount(context, query);
  const countOffset = totalCount - (await queryListedCount(database.reader, state));
  totalCounts.add(totalCount);
  const wasCountConstant = state.nextIndex === 0 && totalCounts.size === 1;
  // Malformed items raise the offset, and items that exist but are not listed lower it.
  const isOffsetExplained = wasCountConstant && countOffset >= -retainedItems.length && countOffset <= malformedCount;
  // When two passes miss the same number of items, the server counts items that it never lists.
  const isOffsetRepeated = countOffset > 0 && countOffset === state.countOffset;
  const outcome = countOffset === 0 || isOffsetExplained || isOffsetRepeated ? { nextIndex: null } : getNextPass(state);
  return updateListingState(database, state, { totalCount, countOffset, completedAtMs: clock.getNowMs(), ...outcome });
}
