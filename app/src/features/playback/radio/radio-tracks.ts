import type { Adapters } from '../../../adapters/adapters';
import type { LibraryItem } from '../../../database/library-item';
import { upsertItems } from '../../../database/upsert-items';
import { isOnline } from '../../connectivity/online-status';
import type { ServerSession } from '../../servers/server-session';
import { queryRelatedRowIds } from './related-tracks';

const RADIO_TRACK_COUNT = 20;
/** A mix contains its seed and repeats recent tracks, so it is requested with a surplus. */
const MIX_LIMIT = 3 * RADIO_TRACK_COUNT;

interface RadioRequest {
  session: ServerSession;
  adapters: Pick<Adapters, 'clock'>;
  /** `null` when the seed's row no longer exists. */
  seed: LibraryItem | null;
  /** The tracks to avoid, oldest first. */
  recentRowIds: number[];
  signal: AbortSignal;
}

/**
 * Returns the row ids of up to 20 distinct tracks: the server's mix, then tracks of the seed's artists, of its genres,
 * and random ones. Offline, it returns only downloaded tracks.
 */
export async function fetchRadioTracks(request: RadioRequest): Promise<number[]> {
  const { session, seed, recentRowIds, signal } = request;
  const mixRowIds = await fetchMixRowIds(request);
  let rowIds = [...new Set(mixRowIds)].filter((rowId) => !recentRowIds.includes(rowId)).slice(0, RADIO_TRACK_COUNT);

  const filter = {
    // A playlist has no artist or genre, so the latest track is a seed too.
    seedRowIds: [...(seed ? [seed.rowId] : []), ...recentRowIds.slice(-1)],
    isDownloadedOnly: !isOnline(session.connection),
  };
  for (const relation of ['artist', 'genre', 'none'] as const) {
    const limit = RADIO_TRACK_COUNT - rowIds.length;
    if (limit === 0 || signal.aborted) {
      return rowIds;
    }
    const query = { ...filter, relation, limit, excludedRowIds: [...recentRowIds, ...rowIds] };
    rowIds = [...rowIds, ...(await queryRelatedRowIds(session.database.reader, query))];
  }
  if (rowIds.length > 0) {
    return rowIds;
  }
  // Every track is recent in a small library, where a repeat is better than the end of playback.
  return queryRelatedRowIds(session.database.reader, {
    ...filter,
    relation: 'none',
    limit: RADIO_TRACK_COUNT,
    excludedRowIds: recentRowIds.slice(-1),
  });
}

async function fetchMixRowIds({ session, adapters, seed, signal }: RadioRequest): Promise<number[]> {
  if (!seed || !isOnline(session.connection)) {
    return [];
  }
  const requestedAtMs = adapters.clock.getNowMs();
  // The local library replaces a mix that fails for any reason.
  const mix = await session.api.fetchInstantMix(seed.id, MIX_LIMIT, { signal }).catch(() => []);
  const tracks = mix.filter((item) => item.type === 'track').slice(0, MIX_LIMIT);
  if (tracks.length === 0) {
    return [];
  }
  const rowIdsByItemId = await session.database.runTransaction(['library'], (transaction) =>
    upsertItems(transaction, tracks, requestedAtMs),
  );
  return tracks.flatMap((track) => rowIdsByItemId.get(track.id) ?? []);
}
