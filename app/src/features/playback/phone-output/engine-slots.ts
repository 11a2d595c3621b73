import type { PlaybackContext } from '../playback-context';
import type { PhoneStream } from './stream-resolver';

/** Mirrors the engine's current and next track, and stops the transcode of each stream that leaves the engine. */
export interface EngineSlots {
  getCurrentStream: () => PhoneStream | null;
  getNextStream: () => PhoneStream | null;
  loadStream: (stream: PhoneStream, positionMs: number, playWhenReady: boolean) => void;
  setNextStream: (stream: PhoneStream | null) => void;
  unloadStreams: () => void;
  /** The current stream becomes `null` if the engine moved to a next track that has been replaced since. */
  recordTransition: (previousTrackKey: string, trackKey: string) => void;
}

export function createEngineSlots({ adapters, session }: PlaybackContext): EngineSlots {
  const { audioEngine, logError } = adapters;
  let currentStream: PhoneStream | null = null;
  let nextStream: PhoneStream | null = null;

  function stopTranscode(stream: PhoneStream | null): void {
    if (stream?.info.mode === 'hls') {
      // A failure needs no retry: the server ends an idle transcode after 60 s.
      session.api.stopTranscode(stream.info.playSessionId).catch(() => undefined);
    }
  }

  /** Transcodes stop only after `engineCommand`, because one more segment request would restart them. */
  function replaceStreams(current: PhoneStream | null, next: PhoneStream | null, engineCommand: Promise<void>): void {
    const removedStreams = [currentStream, nextStream].filter((stream) => stream !== current && stream !== next);
    currentStream = current;
    nextStream = next;
    engineCommand.finally(() => removedStreams.forEach(stopTranscode)).catch(logError);
  }

  return {
    getCurrentStream: () => currentStream,
    getNextStream: () => nextStream,
    loadStream(stream, positionMs, playWhenReady) {
      replaceStreams(stream, null, audioEngine.loadTrack(stream.engineTrack, positionMs, playWhenReady));
    },
    setNextStream(stream) {
      if (currentStream && stream !== nextStream) {
        const engineCommand = audioEngine.setNextTrack(currentStream.engineTrack.key, stream?.engineTrack ?? null);
        replaceStreams(currentStream, stream, engineCommand);
      }
    },
    unloadStreams: () => replaceStreams(null, null, audioEngine.unloadTracks()),
    recordTransition(previousTrackKey, trackKey) {
      if (previousTrackKey === currentStream?.engineTrack.key) {
        replaceStreams(trackKey === nextStream?.engineTrack.key ? nextStream : null, null, Promise.resolve());
      }
    },
  };
}
