import type { OutputTrack } from '../../playback/playback-output';
import { CastError } from '../cast-error';
import { ignoreUpnpError, UpnpError } from '../upnp/upnp-error';
import type { RendererContext } from './renderer-context';
import { releaseStream, type RendererStream, resolveRendererStreams } from './renderer-streams';

export interface QueuedStream extends RendererStream {
  listenId: string;
}

/** The renderer's next URI, which survives Stop and SetAVTransportURI. Where it is unset, the phone advances. */
export interface NextStreamSlot {
  /** True until `queueTrack` has been tried for `nextTrack`. */
  shouldQueueTrack: (nextTrack: OutputTrack) => boolean;
  queueTrack: (nextTrack: OutputTrack) => Promise<void>;
  /** Clears a next URI that is not that of `nextTrack`. */
  clearStaleStream: (nextTrack: OutputTrack | null) => Promise<void>;
  /** Returns the queued stream, then the one that it replaced, which the renderer can have started just before. */
  listSentStreams: () => QueuedStream[];
  /** Call it once the renderer can no longer have started the replaced stream. */
  discardReplacedStream: () => void;
  /** Records that the renderer has moved on to `stream`. */
  recordHandover: (stream: QueuedStream) => void;
}

export function createNextStreamSlot({ session, adapters, renderer }: RendererContext): NextStreamSlot {
  let queuedStream: QueuedStream | undefined;
  let replacedStream: QueuedStream | undefined;
  let attemptedListenId: string | null = null;

  function replaceQueuedStream(stream: QueuedStream | undefined): void {
    releaseStream(session, queuedStream);
    replacedStream = queuedStream ?? replacedStream;
    queuedStream = stream;
  }

  async function resolveBestStream({ listenId, track }: OutputTrack): Promise<QueuedStream | undefined> {
    try {
      const [stream] = await resolveRendererStreams(session, renderer, track, adapters.generateId);
      return stream && { ...stream, listenId };
    } catch (error) {
      // The failure is reported when the track becomes current.
      if (error instanceof CastError) {
        return undefined;
      }
      throw error;
    }
  }

  return {
    shouldQueueTrack: ({ listenId }) => renderer.canSetNextMedia && listenId !== attemptedListenId,
    async queueTrack(nextTrack) {
      attemptedListenId = nextTrack.listenId;
      const stream = await resolveBestStream(nextTrack);
      if (!stream) {
        return;
      }
      // A request whose response is lost can have taken effect, so only a fault counts as a refusal.
      const isRefused = await renderer.setNextMedia(stream).then(
        () => false,
        (error: unknown) => error instanceof UpnpError,
      );
      if (!isRefused) {
        replaceQueuedStream(stream);
      }
    },
    async clearStaleStream(nextTrack) {
      // HiFi Rose fails on an empty NextURI, so it is sent only to remove one.
      if (queuedStream && queuedStream.listenId !== nextTrack?.listenId) {
        await renderer.setNextMedia(null).catch(ignoreUpnpError);
        replaceQueuedStream(undefined);
      }
    },
    listSentStreams: () => [queuedStream, replacedStream].filter((stream) => stream !== undefined),
    discardReplacedStream() {
      replacedStream = undefined;
    },
    recordHandover(stream) {
      replacedStream = undefined;
      if (stream === queuedStream) {
        queuedStream = undefined;
      }
    },
  };
}
