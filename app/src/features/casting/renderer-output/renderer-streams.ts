import type { LibraryItem } from '../../../database/library-item';
import { ConnectionError } from '../../../media-server/media-server-errors';
import { PROGRESSIVE_MP3_BITRATE_KBPS } from '../../../media-server/transcode-parameters';
import { clampNumber } from '../../../utilities/clamp-number';
import type { StreamInfo } from '../../playback/playback-output';
import { getTrackMetadata } from '../../playback/track-metadata';
import { queryTrackFilePath } from '../../playback/track-queries';
import type { ServerSession } from '../../servers/server-session';
import { CastError } from '../cast-error';
import { buildDidlLite } from '../upnp/didl-lite';
import type { RendererCapabilities } from '../upnp/renderer-capabilities';
import type { RendererMedia } from '../upnp/renderer-client';
import { listRendererFormats, type RendererFormat } from './renderer-formats';

/** Jellyfin moves a later start back to this long before the end. */
const MIN_TRANSCODE_DURATION_MS = 5000;
/** The last group of a UUID. A whole one would leave the URL no room for `offsetMs`. */
const PLAY_SESSION_ID_LENGTH = 12;

/** One way to play a track on a renderer. */
export interface RendererStream extends RendererMedia {
  type: RendererFormat['type'];
  /** Holds the track's id. It identifies the stream in a `trackUri`, whose query some renderers change. */
  urlPath: string;
  /** The position in the track at which the stream starts. A renderer's times are relative to it. */
  offsetMs: number;
  /** From `offsetMs` to the end. It is the library's, because a renderer can report the previous track's duration. */
  durationMs: number | null;
  info: StreamInfo;
}

/**
 * Returns at least one stream of `track`, best first, or rejects with `CastError`. It sends the renderer nothing.
 * A transcode has no Range support, so it starts at `positionMs`. An original starts at zero, and needs a seek.
 */
export async function resolveRendererStreams(
  session: ServerSession,
  { mimeTypes }: RendererCapabilities,
  track: LibraryItem,
  generateId: () => string,
  positionMs = 0,
): Promise<RendererStream[]> {
  await assertTrackIsCastable(session, track);
  const canTranscode = session.connection.store.getState().policy?.canTranscode ?? false;
  const formats = listRendererFormats(track, mimeTypes, canTranscode);
  if (formats.length === 0) {
    throw new CastError('unsupportedFormat', `The renderer lists no format for container ${track.container}`);
  }
  const streams: RendererStream[] = [];
  for (const format of formats) {
    try {
      const playSessionId = generateId().slice(-PLAY_SESSION_ID_LENGTH);
      streams.push(await createStream(session, track, format, playSessionId, positionMs));
    } catch (error) {
      if (error instanceof ConnectionError) {
        throw await createUnavailableError(session, track, 'serverOffline');
      }
      // `RangeError` is a URL over the length limit. Another format's URL can be shorter.
      if (!(error instanceof RangeError)) {
        throw error;
      }
    }
  }
  if (streams.length === 0) {
    throw new CastError('urlTooLong', `Every URL of track ${track.id} exceeds the length that renderers accept`);
  }
  return streams;
}

/** Returns the error for a track that the server cannot serve: `offlineOnly` if it is downloaded, else `cause`. */
export async function createUnavailableError(
  session: ServerSession,
  track: LibraryItem,
  cause: 'serverOffline' | 'trackGone',
): Promise<CastError> {
  const isDownloaded = (await queryTrackFilePath(session.database.reader, track.id)) !== null;
  return new CastError(isDownloaded ? 'offlineOnly' : cause, `The server cannot serve track ${track.id}: ${cause}`);
}

async function assertTrackIsCastable(session: ServerSession, track: LibraryItem): Promise<void> {
  const { connection, database } = session;
  const { address, policy } = connection.store.getState();
  if ((!address || !policy) && (await connection.checkConnection()) !== 'online') {
    throw await createUnavailableError(session, track, 'serverOffline');
  }
  if (Object.keys(connection.store.getState().address?.customHeaders ?? {}).length > 0) {
    throw new CastError('customHeaders', `The address of serverId ${session.serverId} needs custom headers`);
  }
  const row = await database.reader
    .selectFrom('items')
    .select('removedAtMs')
    .where('rowId', '=', track.rowId)
    .executeTakeFirst();
  if (!row || row.removedAtMs !== null) {
    throw await createUnavailableError(session, track, 'trackGone');
  }
}

function getTranscodeOffsetMs({ durationMs }: LibraryItem, positionMs: number): number {
  return clampNumber(positionMs, 0, (durationMs ?? Infinity) - MIN_TRANSCODE_DURATION_MS);
}

async function createStream(
  session: ServerSession,
  track: LibraryItem,
  { type, mimeType }: RendererFormat,
  playSessionId: string,
  positionMs: number,
): Promise<RendererStream> {
  const isTranscoded = type !== 'original';
  const offsetMs = isTranscoded ? getTranscodeOffsetMs(track, positionMs) : 0;
  const durationMs = track.durationMs === null ? null : track.durationMs - offsetMs;
  const url = await session.api.getRendererUrl({ track, format: { type }, playSessionId, offsetMs });
  // A renderer cannot read the downloaded copy of the artwork.
  const metadata = getTrackMetadata(session, { ...track, image: track.image && { ...track.image, filePath: null } });
  return {
    type,
    url,
    urlPath: new URL(url).pathname,
    didlLite: buildDidlLite({ ...metadata, durationMs }, { url, mimeType, isTranscoded }),
    offsetMs,
    durationMs,
    info: { mode: 'cast', bitrateKbps: type === 'progressiveMp3' ? PROGRESSIVE_MP3_BITRATE_KBPS : null, playSessionId },
  };
}

/** Stops the transcode of a stream that the renderer no longer needs. */
export function releaseStream(session: ServerSession, stream: RendererStream | undefined): void {
  if (stream && stream.type !== 'original') {
    // The server also ends an unread transcode by itself, so a failure needs no handling.
    session.api.stopTranscode(stream.info.playSessionId).catch(() => undefined);
  }
}
