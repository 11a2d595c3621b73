import type { ListedItemType, ListingState } from '../../database/schema/sync-tables';
import type { ItemType } from '../../media-server/server-item';
import type { EnqueueTask } from '../../utilities/task-queue';
import { fetchContent, HOME_CONTENT } from './fetch-content';
import { fetchTotalCount } from './fetch-pages';
import { queryListingStates } from './listing-queries';
import { purgeRemovedItems, removeUnlistedItems } from './remove-items';
import { queryAreCreditsInvalidated } from './store-items';
import type { SyncContext } from './sync-context';
import { fetchAreCreditsStale, syncCredits } from './sync-credits';
import { LISTED_ITEM_TYPES, syncLibraries } from './sync-libraries';
import { BULK_ITEM_COUNT, syncListingChanges, syncListingPass } from './sync-listing';
import { syncPlaylists } from './sync-playlists';
import { syncFavorites, syncPlays } from './sync-user-data';

export interface SyncProgress {
  itemType: ListedItemType;
  syncedCount: number;
  totalCount: number;
}

export interface SyncRun extends SyncContext {
  enqueuePlaylistTask: EnqueueTask;
  /** False on a metered network, unless the user asked for the bulk pass. */
  canFetchBulk: boolean;
  reportProgress: (progress: SyncProgress | null) => void;
  reportComplete: (itemTypes: ItemType[]) => Promise<void>;
  reportIncomplete: (itemTypes: ItemType[]) => Promise<void>;
}

/** Syncs everything but the pass over the tracks, which is the only step that can take minutes. */
export async function syncCatalog(run: SyncRun): Promise<void> {
  const changedSinceMs = await syncLibraries(run);
  const albumListings = await queryListings(run, 'album');
  if (albumListings.some((listing) => listing.completedAtMs === null)) {
    // The library can have been added after the first sync.
    await run.reportIncomplete(['album', 'artist', 'genre', 'track']);
    await fetchContent(run, HOME_CONTENT);
  }
  for (const listing of albumListings) {
    await syncListingChanges(run, listing, changedSinceMs);
  }
  await runPasses(run, await queryListings(run, 'album'));
  await run.reportComplete(['album']);

  const trackListings = await queryListings(run, 'track');
  for (const listing of trackListings) {
    await syncListingChanges(run, listing, changedSinceMs);
  }
  if (await fetchAreCreditsStale(run)) {
    await syncCredits(run);
  }
  await run.reportComplete(['artist', 'genre']);

  await syncPlaylists(run, run.enqueuePlaylistTask);
  await run.reportComplete(['playlist']);

  await syncFavorites(
    run,
    trackListings.map((listing) => listing.libraryId),
  );
  for (const listing of trackListings.filter(({ completedAtMs }) => completedAtMs !== null)) {
    await syncPlays(run, listing.libraryId);
  }
}

/** Runs the track passes that are due. Returns false when one waits for an unmetered network. */
export async function syncTracks(run: SyncRun): Promise<boolean> {
  const trackListings = await queryListings(run, 'track');
  if (!run.canFetchBulk && (await fetchRemainingCount(run, trackListings)) > BULK_ITEM_COUNT) {
    return false;
  }
  await runPasses(run, trackListings);
  // A first pass can span days, during which `syncCatalog` requests no plays.
  for (const listing of trackListings.filter(({ completedAtMs }) => completedAtMs === null)) {
    await syncPlays(run, listing.libraryId);
  }
  for (const itemType of LISTED_ITEM_TYPES) {
    if ((await queryListings(run, itemType)).every((listing) => listing.nextIndex === null)) {
      await removeUnlistedItems(run, itemType);
    }
  }
  if (await queryAreCreditsInvalidated(run.database.reader)) {
    await syncCredits(run);
    await syncFavorites(
      run,
      trackListings.map((listing) => listing.libraryId),
    );
  }
  await run.reportComplete(['track']);
  await purgeRemovedItems(run);
  return true;
}

async function queryListings({ database }: SyncContext, itemType: ListedItemType): Promise<ListingState[]> {
  return (await queryListingStates(database.reader)).filter((listing) => listing.itemType === itemType);
}

async function fetchRemainingCount(context: SyncContext, trackListings: ListingState[]): Promise<number> {
  let remainingCount = 0;
  for (const { libraryId, nextIndex } of trackListings) {
    if (nextIndex !== null) {
      remainingCount += (await fetchTotalCount(context, { listing: 'tracks', libraryId })) - nextIndex;
    }
  }
  return remainingCount;
}

async function runPasses(run: SyncRun, listings: ListingState[]): Promise<void> {
  for (const listing of listings) {
    await syncListingPass(run, listing, ({ itemType, nextIndex, totalCount }) =>
      run.reportProgress({ itemType, syncedCount: nextIndex ?? totalCount, totalCount }),
    );
  }
  run.reportProgress(null);
}
