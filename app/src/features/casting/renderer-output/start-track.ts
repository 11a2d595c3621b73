import type { LibraryItem } from '../../../database/library-item';
import { CastError } from '../cast-error';
import type { RendererContext } from './renderer-context';
import { createUnavailableError, releaseStream, type RendererStream, resolveRendererStreams } from './renderer-streams';
import type { RendererTransport } from './renderer-transport';
import type { TrackRequest } from './requested-state';

const SERVER_TIMEOUT_MS = 10_000;

/** Plays `track` in the best format that the renderer accepts. Rejects with a `CastError` that tells why none does. */
export async function startTrack(
  context: RendererContext,
  transport: RendererTransport,
  { track, seekPositionMs, signal }: TrackRequest,
): Promise<{ stream: RendererStream; positionMs: number }> {
  const { session, adapters, renderer } = context;
  const streams = await resolveRendererStreams(session, renderer, track, adapters.generateId, seekPositionMs ?? 0);
  let failedStream: RendererStream | undefined;
  for (const stream of streams) {
    // Another spelling of the same format helps only where the MIME type was refused.
    if (stream.type === failedStream?.type) {
      continue;
    }
    const startStream = () =>
      transport.startStream(stream, signal).catch((error: unknown) => {
        releaseStream(session, stream);
        throw error;
      });
    let result = await startStream();
    if (result.type === 'notPlaying' && stream.type === 'original') {
      await assertServerHasTrack(context, track);
      // The server can have been down only while the renderer requested the stream.
      result = await startStream();
    }
    if (result.type === 'playing') {
      return { stream, positionMs: result.positionMs };
    }
    if (result.type === 'notPlaying') {
      failedStream = stream;
      releaseStream(session, stream);
      await assertServerHasTrack(context, track);
    }
  }
  if (!failedStream) {
    throw new CastError('unsupportedFormat', `The renderer refused every MIME type of track ${track.id}`);
  }
  const { origin, protocol } = new URL(failedStream.url);
  const reason = protocol === 'https:' ? 'httpsOnly' : 'serverUnreachableFromRenderer';
  throw new CastError(reason, `The renderer played no stream of track ${track.id} from ${origin}`);
}

/** A renderer does not tell a missing file from an unreachable server, so the phone asks the server itself. */
async function assertServerHasTrack({ session, adapters }: RendererContext, track: LibraryItem): Promise<void> {
  if ((await session.connection.checkConnection()) !== 'online') {
    throw await createUnavailableError(session, track, 'serverOffline');
  }
  const response = await session.api
    .getAudioResource({ track, format: { type: 'original' }, playSessionId: adapters.generateId() })
    .then((resource) => adapters.fetch({ ...resource, method: 'HEAD', timeoutMs: SERVER_TIMEOUT_MS }))
    .catch(() => null);
  if (!response || response.status === 404) {
    throw await createUnavailableError(session, track, response ? 'trackGone' : 'serverOffline');
  }
}
