import { isNetworkError } from '../../adapters/fetch';
import type { ItemQuery } from '../../media-server/item-query';
import { InvalidResponseError } from '../../media-server/media-server-errors';
import type { ServerItem } from '../../media-server/server-item';
import type { SyncContext } from './sync-context';

const PAGE_TIMEOUT_MS = 60_000;
const MIN_PAGE_SIZE = 50;
const INITIAL_PAGE_SIZE = 250;
/** Parsing a larger page as one JSON text would block JavaScript for 50 ms. */
const MAX_PAGE_SIZE = 1000;
const FAST_PAGE_MS = 3000;
const SLOW_PAGE_MS = 15_000;
/** Each page repeats this many items of the previous one, which shows whether deletions opened a gap between them. */
const OVERLAP_COUNT = 10;
const MAX_REWIND_COUNT = 20;

export type ListingQuery = Omit<ItemQuery, 'startIndex' | 'limit'>;

export interface FetchedPage {
  items: ServerItem[];
  /** The number of listed items that `items` lacks because they could not be parsed. */
  malformedCount: number;
  totalCount: number;
  startIndex: number;
  /** Where the following page starts, or `null` after the last page. */
  nextIndex: number | null;
  requestedAtMs: number;
}

interface PageConsumer {
  startIndex: number;
  /** Returns whether an earlier page of this pass contained `itemId`. */
  wasListed: (itemId: string) => boolean | Promise<boolean>;
  handlePage: (page: FetchedPage) => void | Promise<void>;
}

export async function fetchPage(context: SyncContext, query: ItemQuery): Promise<FetchedPage> {
  const { api, clock, signal } = context;
  const startIndex = query.startIndex ?? 0;
  await context.waitForIdleNetwork();
  const requestedAtMs = clock.getNowMs();
  const { items, receivedCount, totalCount } = await api.fetchItemPage(query, { signal, timeoutMs: PAGE_TIMEOUT_MS });
  const endIndex = startIndex + receivedCount;
  // A server can count items that it does not list. Its last page then holds no more than the overlap.
  const isLastPage = endIndex >= totalCount || (receivedCount > 0 && receivedCount <= OVERLAP_COUNT);
  const nextIndex = isLastPage ? null : Math.max(endIndex - OVERLAP_COUNT, startIndex);
  return { items, malformedCount: receivedCount - items.length, totalCount, startIndex, nextIndex, requestedAtMs };
}

export async function fetchTotalCount(context: SyncContext, query: ListingQuery): Promise<number> {
  return (await fetchPage(context, { ...query, limit: 1 })).totalCount;
}

/**
 * Passes each page of `query` to `consumer`, in order and without gaps, while the listing changes on the server.
 * Two requests are in flight, and the page size follows the server's speed.
 */
export async function fetchPages(context: SyncContext, query: ListingQuery, consumer: PageConsumer): Promise<void> {
  let pageSize = INITIAL_PAGE_SIZE;
  let rewindCount = 0;

  async function fetchTimedPage(startIndex: number): Promise<FetchedPage> {
    const limit = pageSize;
    const startedAtMs = context.clock.getMonotonicMs();
    try {
      const page = await fetchPage(context, { ...query, startIndex, limit });
      pageSize = getNextPageSize(limit, context.clock.getMonotonicMs() - startedAtMs);
      return page;
    } catch (error) {
      if (!isNetworkError(error, 'timeout') || limit === MIN_PAGE_SIZE) {
        throw error;
      }
      pageSize = getNextPageSize(limit, PAGE_TIMEOUT_MS);
      return fetchTimedPage(startIndex);
    }
  }

  function startRequest(startIndex: number) {
    const expectedNextIndex = startIndex + pageSize - OVERLAP_COUNT;
    const page = fetchTimedPage(startIndex);
    // A prefetch can be discarded. One that is used rejects where it is awaited.
    page.catch(() => undefined);
    return { startIndex, expectedNextIndex, page };
  }

  let request = startRequest(consumer.startIndex);
  let totalCount = 0;
  for (;;) {
    const hasFollowingPage = request.expectedNextIndex + OVERLAP_COUNT < totalCount;
    const prefetch = hasFollowingPage ? startRequest(request.expectedNextIndex) : null;
    const page = await request.page;
    totalCount = page.totalCount;
    if (page.nextIndex === page.startIndex) {
      throw new InvalidResponseError(`The page at startIndex ${page.startIndex} of ${totalCount} items is incomplete`);
    }
    const firstItem = page.items[0];
    const isContiguous = page.startIndex === 0 || (firstItem !== undefined && (await consumer.wasListed(firstItem.id)));
    if (!isContiguous && rewindCount < MAX_REWIND_COUNT) {
      rewindCount += 1;
      request = startRequest(Math.max(Math.min(page.startIndex, totalCount) - pageSize + OVERLAP_COUNT, 0));
      continue;
    }
    await consumer.handlePage(page);
    if (page.nextIndex === null) {
      return;
    }
    request = prefetch?.startIndex === page.nextIndex ? prefetch : startRequest(page.nextIndex);
  }
}

/** Fetches every page of `query` without storing a resume position. Returns the ids of the listed items. */
export async function fetchListing(
  context: SyncContext,
  query: ListingQuery,
  handlePage: PageConsumer['handlePage'],
): Promise<Set<string>> {
  const listedIds = new Set<string>();
  await fetchPages(context, query, {
    startIndex: 0,
    wasListed: (itemId) => listedIds.has(itemId),
    handlePage(page) {
      page.items.forEach((item) => listedIds.add(item.id));
      return handlePage(page);
    },
  });
  return listedIds;
}

export async function fetchAllItems(context: SyncContext, query: ListingQuery): Promise<ServerItem[]> {
  const itemsById = new Map<string, ServerItem>();
  await fetchListing(context, query, (page) => page.items.forEach((item) => itemsById.set(item.id, item)));
  return [...itemsById.values()];
}

export function getNextPageSize(pageSize: number, durationMs: number): number {
  if (durationMs > SLOW_PAGE_MS) {
    return Math.max(Math.floor(pageSize / 2), MIN_PAGE_SIZE);
  }
  return durationMs < FAST_PAGE_MS ? Math.min(pageSize * 2, MAX_PAGE_SIZE) : pageSize;
}
