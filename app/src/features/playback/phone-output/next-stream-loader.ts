import type { CancelTimer } from '../../../adapters/clock';
import type { PlaybackContext } from '../playback-context';
import type { OutputTrack } from '../playback-output';
import type { StreamPlayer } from './stream-player';
import type { PhoneStream, StreamResolver } from './stream-resolver';

const RETRY_DELAY_MS = 20_000;

/** Resolves the engine's next stream again when the network, the settings or the downloads change. */
export interface NextStreamLoader {
  setNextTrack: (track: OutputTrack | null) => void;
  /** Called after each load of the current track, which clears the engine's next track. */
  updateNextStream: () => void;
}

export function createNextStreamLoader(
  { adapters, addDisposer }: PlaybackContext,
  player: StreamPlayer,
  resolver: StreamResolver,
): NextStreamLoader {
  let nextTrack: OutputTrack | null = null;
  let latestRequestId = 0;
  let cancelRetry: CancelTimer | undefined;

  /** Until a retry succeeds, the track loads when it becomes current, and recovery applies to it then. */
  function scheduleRetry(): void {
    cancelRetry?.();
    cancelRetry = adapters.clock.setTimer(updateNextStream, RETRY_DELAY_MS);
  }

  async function loadNextStream(track: OutputTrack, requestId: number): Promise<void> {
    const stream = await resolver.resolveStream(track).catch(() => null);
    if (requestId !== latestRequestId || !player.getActiveStream()) {
      return;
    }
    if (!stream) {
      scheduleRetry();
    } else if (!isSameSource(stream, player.getNextStream())) {
      player.setNextStream(stream);
    }
  }

  function updateNextStream(): void {
    cancelRetry?.();
    latestRequestId++;
    if (nextTrack && player.getActiveStream()) {
      loadNextStream(nextTrack, latestRequestId).catch(adapters.logError);
    }
  }

  addDisposer(resolver.subscribe(updateNextStream));
  addDisposer(
    player.subscribe((event) => {
      if (event.type === 'nextStreamFailure') {
        scheduleRetry();
      }
    }),
  );

  return {
    setNextTrack(track) {
      nextTrack = track;
      player.setNextStream(null);
      updateNextStream();
    },
    updateNextStream,
  };
}

/** Replacing a stream with an equivalent one would only discard its buffer. */
function isSameSource(stream: PhoneStream, otherStream: PhoneStream | null): boolean {
  return (
    stream.type === otherStream?.type &&
    stream.baseUrl === otherStream.baseUrl &&
    stream.info.bitrateKbps === otherStream.info.bitrateKbps
  );
}
