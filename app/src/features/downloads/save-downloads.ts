import { sql } from 'kysely';
import type { DownloadQuality } from '../../database/schema/download-tables';
import type { ServerConnection } from '../../database/server-database';
import { toSqlList } from '../../database/sql-values';
import { splitIntoBatches } from '../../utilities/split-into-batches';
import { CURRENT_TRACK_IDS } from './download-sql';
import { deleteUnreferencedFileRows, queryOwnedTrackIds, type ReleasedFiles } from './remove-downloads';
import { TRACK_BATCH_SIZE } from './track-files';

/** The tracks of one track, album or playlist. */
export interface TrackList {
  itemId: string;
  trackIds: string[];
}

/** Returns the current tracks of each of `itemIds` that has any, in the order of `itemIds`. */
export async function queryTrackLists(connection: ServerConnection, itemIds: string[]): Promise<TrackList[]> {
  const { rows } = await sql<{ itemId: string; trackIdsJson: string }>`
    select owner.id as itemId, ${CURRENT_TRACK_IDS} as trackIdsJson
    from json_each(${JSON.stringify(itemIds)}) as requested cross join items as owner on owner.id = requested.value
    order by requested.key`.execute(connection);
  return rows
    .map(({ itemId, trackIdsJson }) => ({ itemId, trackIds: JSON.parse(trackIdsJson) as string[] }))
    .filter(({ trackIds }) => trackIds.length > 0);
}

/** Creates a download for each of `trackLists`, or replaces its tracks, and queues the tracks that have no file. */
export async function saveDownloads(
  transaction: ServerConnection,
  trackLists: TrackList[],
  { quality, createdAtMs }: { quality: DownloadQuality; createdAtMs: number },
): Promise<ReleasedFiles> {
  const itemIds = trackLists.map(({ itemId }) => itemId);
  const previousTrackIds = await queryOwnedTrackIds(transaction, itemIds);
  await transaction.deleteFrom('downloadTracks').where('downloadItemId', 'in', toSqlList(itemIds)).execute();
  await transaction.deleteFrom('downloadImages').where('downloadItemId', 'in', toSqlList(itemIds)).execute();
  await sql`
    insert or ignore into downloads (itemId, itemType, state, createdAtMs)
    select items.id, items.type, 'queued', ${createdAtMs}
    from ${toSqlList(itemIds)} cross join items on items.id = value`.execute(transaction);

  const entries = trackLists.flatMap(({ itemId, trackIds }) =>
    trackIds.map((trackId, trackIndex): Entry => [itemId, trackIndex, trackId]),
  );
  for (const batch of splitIntoBatches(entries, TRACK_BATCH_SIZE)) {
    await insertEntries(transaction, batch, quality);
  }
  await recountDownloads(transaction, itemIds);
  return deleteUnreferencedFileRows(transaction, previousTrackIds);
}

type Entry = [itemId: string, trackIndex: number, trackId: string];

async function insertEntries(transaction: ServerConnection, entries: Entry[], quality: DownloadQuality): Promise<void> {
  const withEntries = sql`with entries (itemId, trackIndex, trackId) as (
    select value ->> 0, value ->> 1, value ->> 2 from json_each(${JSON.stringify(entries)}))`;
  await sql`${withEntries}
    insert into downloadTracks (downloadItemId, trackIndex, trackId) select * from entries`.execute(transaction);
  await sql`${withEntries}
    insert or ignore into trackFiles (trackId, quality, state, path, sizeBytes)
    select trackId, ${quality}, 'queued', '', 0 from entries`.execute(transaction);
  // Offline lists show the download itself, and each track with its album and its album artists.
  await sql`${withEntries},
    tracks as (select itemId, id, albumId, links from entries cross join items on items.id = entries.trackId),
    shownItems (itemId, shownId) as (
      select itemId, value from tracks, json_each(json_array(itemId, tracks.albumId, tracks.id))
      union all
      select itemId, artist.id from tracks cross join json_each(tracks.links) as link
        cross join items as artist indexed by itemsByLinkKey
          on artist.linkKey = link.value ->> 1 and artist.type = 'artist'
      where link.value ->> 0 = 'albumArtist' and artist.removedAtMs is null)
    insert or ignore into downloadImages (downloadItemId, imageItemId, imageTag)
    select distinct itemId, imageItemId, imageTag from shownItems cross join items on items.id = shownId
    where imageTag is not null`.execute(transaction);
}

async function recountDownloads(transaction: ServerConnection, itemIds: string[]): Promise<void> {
  await sql`
    update downloads set (trackCount, readyTrackCount, failedTrackCount, runningTrackCount, sizeBytes) = (
      select count(*), sum(state = 'done'), sum(state = 'failed'), sum(state = 'downloading'), sum(sizeBytes)
      from trackFiles where trackId in (select trackId from downloadTracks where downloadItemId = downloads.itemId))
    where itemId in ${toSqlList(itemIds)}`.execute(transaction);
}
