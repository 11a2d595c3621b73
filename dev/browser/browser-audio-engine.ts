import type { AudioEngine, AudioEngineEvent, EngineTrack } from '../../app/src/adapters/audio-engine';
import { HttpError } from '../../app/src/media-server/media-server-errors';
import { createEventEmitter } from '../../app/src/utilities/event-emitter';
import { fetchAudioBytes } from './fetch-audio-bytes';

const PROGRESS_INTERVAL_MS = 500;

interface LoadedTrack {
  key: string;
  buffer?: AudioBuffer;
  node?: AudioBufferSourceNode;
  /** The context time that corresponds to position 0. */
  startTimeSeconds: number;
}

/** Decodes each track whole, and schedules the next one for the sample after the current one's last. */
export function createBrowserAudioEngine(): AudioEngine {
  const events = createEventEmitter<AudioEngineEvent>();
  const context = new AudioContext({ sampleRate: 44_100 });
  let current: LoadedTrack | null = null;
  let next: LoadedTrack | null = null;
  let requestedPositionMs = 0;

  function getPositionMs(): number {
    return current?.node ? Math.round((context.currentTime - current.startTimeSeconds) * 1000) : requestedPositionMs;
  }

  function stopTrack(track: LoadedTrack | null): void {
    if (track?.node) {
      track.node.onended = null;
      track.node.stop();
      track.node = undefined;
    }
  }

  function scheduleTrack(track: LoadedTrack, startTimeSeconds: number): void {
    stopTrack(track);
    track.startTimeSeconds = startTimeSeconds;
    track.node = new AudioBufferSourceNode(context, { buffer: track.buffer });
    track.node.onended = () => finishTrack(track);
    track.node.connect(context.destination);
    track.node.start(
      Math.max(startTimeSeconds, context.currentTime),
      Math.max(context.currentTime - startTimeSeconds, 0),
    );
  }

  function scheduleNextTrack(): void {
    if (current?.node && current.buffer && next?.buffer) {
      scheduleTrack(next, current.startTimeSeconds + current.buffer.duration);
    }
  }

  function startCurrentTrack(): void {
    if (current?.buffer) {
      scheduleTrack(current, context.currentTime - requestedPositionMs / 1000);
      scheduleNextTrack();
    }
    emitState();
  }

  function emitState(): void {
    if (current) {
      events.emit({
        type: 'state',
        trackKey: current.key,
        state: current.node ? 'ready' : 'buffering',
        positionMs: getPositionMs(),
      });
    }
  }

  function finishTrack(track: LoadedTrack): void {
    const positionMs = Math.round((track.buffer?.duration ?? 0) * 1000);
    track.node = undefined;
    requestedPositionMs = next ? 0 : positionMs;
    if (!next) {
      events.emit({ type: 'state', trackKey: track.key, state: 'ended', positionMs });
      return;
    }
    [current, next] = [next, null];
    events.emit({
      type: 'transition',
      trackKey: current.key,
      previousTrackKey: track.key,
      previousPositionMs: positionMs,
    });
    emitState();
  }

  async function decodeTrack(track: LoadedTrack, { source }: EngineTrack): Promise<void> {
    try {
      track.buffer = await context.decodeAudioData(await fetchAudioBytes(source));
    } catch (error) {
      next = next === track ? null : next;
      const httpStatus = error instanceof HttpError ? error.status : null;
      const transferKind = httpStatus === null ? 'network' : 'http';
      const kind = error instanceof DOMException ? 'decode' : transferKind;
      events.emit({ type: 'error', trackKey: track.key, kind, httpStatus, positionMs: getPositionMs() });
      return;
    }
    if (track === current) {
      startCurrentTrack();
    } else if (track === next) {
      scheduleNextTrack();
    }
  }

  function setPlayWhenReady(playWhenReady: boolean): Promise<void> {
    return playWhenReady ? context.resume() : context.suspend();
  }

  function unloadTracks(): Promise<void> {
    [current, next].forEach(stopTrack);
    current = next = null;
    return Promise.resolve();
  }

  setInterval(() => {
    if (current?.node && current.buffer && context.state === 'running') {
      const durationMs = Math.round(current.buffer.duration * 1000);
      events.emit({
        type: 'progress',
        trackKey: current.key,
        positionMs: getPositionMs(),
        bufferedPositionMs: durationMs,
        durationMs,
      });
    }
  }, PROGRESS_INTERVAL_MS);

  return {
    subscribe: events.subscribe,
    setPlayWhenReady,
    unloadTracks,
    loadTrack(track, positionMs, playWhenReady) {
      void unloadTracks();
      current = { key: track.key, startTimeSeconds: 0 };
      requestedPositionMs = positionMs;
      void decodeTrack(current, track);
      return setPlayWhenReady(playWhenReady);
    },
    async setNextTrack(currentTrackKey, track) {
      if (current?.key === currentTrackKey) {
        stopTrack(next);
        next = null;
        if (track) {
          next = { key: track.key, startTimeSeconds: 0 };
          await decodeTrack(next, track);
        }
      }
    },
    seekToPosition(positionMs) {
      requestedPositionMs = positionMs;
      return Promise.resolve().then(startCurrentTrack);
    },
    // The preview has no notification or lock screen.
    setSessionControls: () => Promise.resolve(),
    setRemotePlaybackState: () => Promise.resolve(),
    getSupportedCodecs: () => Promise.resolve(['flac', 'mp3', 'aac', 'opus', 'vorbis']),
    async getFileDurationMs(fileUrl) {
      const bytes = await fetchAudioBytes({ kind: 'file', url: fileUrl, headers: {} });
      return context.decodeAudioData(bytes).then(
        (buffer) => Math.round(buffer.duration * 1000),
        () => null,
      );
    },
  };
}
