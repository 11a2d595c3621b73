import { sql } from 'kysely';
import type { LinkKind } from '../../../database/schema/library-tables';
import type { ServerConnection } from '../../../database/server-database';
import { toSqlList } from '../../../database/sql-values';
import { selectCompletedFiles } from '../track-queries';

type LinkedRelation = 'artist' | 'genre';

const LINK_KINDS: Record<LinkedRelation, LinkKind[]> = { artist: ['artist', 'albumArtist'], genre: ['genre'] };

interface RelatedTrackQuery {
  /** Items of any type. */
  seedRowIds: number[];
  /** What a track must share with a seed. */
  relation: LinkedRelation | 'none';
  excludedRowIds: number[];
  isDownloadedOnly: boolean;
  limit: number;
}

/** Returns the row ids of a random sample of the matching tracks. */
export async function queryRelatedRowIds(connection: ServerConnection, query: RelatedTrackQuery): Promise<number[]> {
  let tracks = connection.selectFrom('items').where('rowId', 'not in', toSqlList(query.excludedRowIds));
  // A download stays playable after the server has dropped its track.
  tracks = query.isDownloadedOnly
    ? tracks.where('id', 'in', selectCompletedFiles(connection).select('trackId'))
    : tracks.where('removedAtMs', 'is', null);
  tracks =
    query.relation === 'none'
      ? tracks.where('type', '=', 'track')
      : tracks.where('rowId', 'in', selectLinkedTracks(query.seedRowIds, query.relation));
  const rows = await tracks
    .select('rowId')
    .orderBy(sql`random()`)
    .limit(query.limit)
    .execute();
  return rows.map((row) => row.rowId);
}

/** A seed contributes the keys that it links to, and its own key if it is an artist or a genre. */
function selectLinkedTracks(seedRowIds: number[], relation: LinkedRelation) {
  const seeds = toSqlList(seedRowIds);
  const kinds = toSqlList(LINK_KINDS[relation]);
  return sql<number>`(
    select itemRowId from itemLinks
    where itemType = 'track' and kind in ${kinds} and linkKey in (
      select link.value ->> 1 from items as seed, json_each(seed.links) as link
      where seed.rowId in ${seeds} and link.value ->> 0 in ${kinds}
      union
      select seed.linkKey from items as seed where seed.rowId in ${seeds} and seed.type = ${relation}
    )
  )`;
}
