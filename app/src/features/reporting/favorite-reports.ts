import { type RawBuilder, sql } from 'kysely';
import type { Clock } from '../../adapters/clock';
import { queryItem } from '../../database/library-item';
import type { ServerConnection } from '../../database/server-database';
import { toSqlBoolean } from '../../database/sql-values';
import { LISTING_ITEM_TYPES } from '../../media-server/item-routes';
import type { ServerSession } from '../servers/server-session';
import { fetchAllItems } from '../sync/fetch-pages';
import { queryLibraryIds } from '../sync/listing-queries';
import { CREDIT_LISTINGS, getCreditKey } from '../sync/sync-credits';
import { type FavoriteReport, insertReport } from './pending-reports';

/** Selects `itemId` and, for an artist or a genre, the other stored ids of its name. A sync can show any of them. */
function selectAliasIds(itemId: string): RawBuilder<string> {
  return sql<string>`(
    select ${itemId} union
    select alias.id from items as item
    cross join items as alias indexed by itemsByLinkKey on alias.linkKey = item.linkKey and alias.type = item.type
    where item.id = ${itemId})`;
}

/** Changes the stored favorite, locks it against syncs, and replaces the item's pending report. */
export async function storeFavorite(transaction: ServerConnection, itemId: string, isFavorite: boolean): Promise<void> {
  await transaction
    .updateTable('items')
    .set({ isFavorite: toSqlBoolean(isFavorite), favoriteLockedUntilMs: Number.MAX_SAFE_INTEGER })
    .where('id', 'in', selectAliasIds(itemId))
    .execute();
  await transaction
    .deleteFrom('pendingReports')
    .where('kind', '=', 'favorite')
    .where('itemId', 'in', selectAliasIds(itemId))
    .execute();
  await insertReport<FavoriteReport>(transaction, { kind: 'favorite', itemId, payload: { isFavorite } });
}

/** Lets a response that is requested after `nowMs` overwrite the stored favorite. */
export async function unlockFavorite(transaction: ServerConnection, itemId: string, nowMs: number): Promise<void> {
  await transaction
    .updateTable('items')
    .set({ favoriteLockedUntilMs: nowMs })
    .where('id', 'in', selectAliasIds(itemId))
    .execute();
}

export async function sendFavoriteReport(session: ServerSession, clock: Clock, report: FavoriteReport): Promise<void> {
  const { isFavorite } = report.payload;
  const aliasIds = isFavorite ? [] : await fetchFavoriteAliasIds(session, clock, report.itemId);
  for (const itemId of new Set([...aliasIds, report.itemId])) {
    await session.api.setFavorite(itemId, isFavorite);
  }
}

/** An artist in two libraries has two ids, and is shown as a favorite while either id is one. */
async function fetchFavoriteAliasIds(session: ServerSession, clock: Clock, itemId: string): Promise<string[]> {
  const { api, database, signal } = session;
  const item = await queryItem(database.reader, itemId);
  if (!item) {
    return [];
  }
  const context = { api, clock, database, signal, waitForIdleNetwork: () => Promise.resolve() };
  const libraryIds = await queryLibraryIds(database.reader);
  const listings = CREDIT_LISTINGS.filter((listing) => LISTING_ITEM_TYPES[listing] === item.type);
  const favorites = await Promise.all(
    listings.flatMap((listing) =>
      libraryIds.map((libraryId) => fetchAllItems(context, { listing, libraryId, isFavorite: true })),
    ),
  );
  return favorites
    .flat()
    .filter((favorite) => getCreditKey(favorite) === getCreditKey(item))
    .map((favorite) => favorite.id);
}
