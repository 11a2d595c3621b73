import type {
  AudioCodec,
  AudioEngine,
  AudioEngineEvent,
  EngineTrack,
  RemoteCommand,
  RemotePlaybackState,
  SessionControls,
} from '../../app/src/adapters/audio-engine';
import { createEventEmitter } from '../../app/src/utilities/event-emitter';
import { readAudioDurationMs } from './read-audio-duration';

const PROGRESS_INTERVAL_MS = 500;
const BUFFER_AHEAD_MS = 30_000;

/** An error kind, or the status of an `http` error. */
export type FakeEngineFailure = 'network' | 'decode' | 'unknown' | number;

/** An `AudioEngine` without audio. A loaded track becomes ready by itself; its position moves only on request. */
export interface FakeAudioEngine extends AudioEngine {
  currentTrack: EngineTrack | null;
  nextTrack: EngineTrack | null;
  state: 'empty' | 'buffering' | 'ready' | 'ended' | 'failed';
  positionMs: number;
  playWhenReady: boolean;
  sessionControls: SessionControls | null;
  remotePlaybackState: RemotePlaybackState | null;
  /** Every `loadTrack` call, oldest first. A gapless transition adds none. */
  loadCalls: { track: EngineTrack; positionMs: number; playWhenReady: boolean }[];
  /** Assign it before playback is created. */
  supportedCodecs: AudioCodec[];
  /** Decides how each load ends. Assign it to fail loads or to keep them buffering. */
  getLoadResult: (track: EngineTrack) => 'ready' | 'buffering' | FakeEngineFailure;
  /** Returns the title of the track that would be audible, or `null` during silence. */
  getPlayingTitle: () => string | null;
  /** Plays `durationMs` of audio, with a progress event every 500 ms. It stops at the end of the track. */
  advancePosition: (durationMs: number) => void;
  /** Plays the rest of the current track, then moves to the next track or ends. */
  finishTrack: () => void;
  /** Ends the current track at its present position, as a truncated response does. */
  truncateTrack: () => void;
  /** Empties the buffer, which refills at once unless `isPersistent`. */
  stallTrack: (options?: { isPersistent: boolean }) => void;
  finishBuffering: () => void;
  failTrack: (failure: FakeEngineFailure) => void;
  failNextTrack: (failure: FakeEngineFailure) => void;
  /** Pauses or resumes as the system does for unplugged headphones or a call. */
  interruptPlayback: (interruption: { playWhenReady: boolean }) => void;
  sendRemoteCommand: (command: RemoteCommand) => void;
  /** Queues events, as a busy JavaScript thread does, until the returned function delivers them. */
  deferEvents: () => () => void;
}

export function createFakeAudioEngine(): FakeAudioEngine {
  const events = createEventEmitter<AudioEngineEvent>();
  let deferredEvents: AudioEngineEvent[] | null = null;

  function emitEvent(event: AudioEngineEvent): void {
    if (deferredEvents) {
      deferredEvents.push(event);
    } else {
      events.emit(event);
    }
  }

  function requireTrack(name: 'currentTrack' | 'nextTrack' = 'currentTrack'): EngineTrack {
    const track = engine[name];
    if (!track) {
      throw new Error(`The fake audio engine has no ${name}`);
    }
    return track;
  }

  function setState(state: 'buffering' | 'ready' | 'ended'): void {
    engine.state = state;
    emitEvent({ type: 'state', trackKey: requireTrack().key, state, positionMs: engine.positionMs });
  }

  function emitError(track: EngineTrack, failure: FakeEngineFailure, positionMs: number): void {
    const cause =
      typeof failure === 'number'
        ? { kind: 'http' as const, httpStatus: failure }
        : { kind: failure, httpStatus: null };
    emitEvent({ type: 'error', trackKey: track.key, positionMs, ...cause });
  }

  function completeLoad(track: EngineTrack): void {
    if (engine.currentTrack !== track || engine.state !== 'buffering') {
      return;
    }
    setState('buffering');
    const result = engine.getLoadResult(track);
    if (result === 'ready') {
      setState('ready');
    } else if (result !== 'buffering') {
      engine.failTrack(result);
    }
  }

  function applyChanges(changes: Partial<FakeAudioEngine>): Promise<void> {
    Object.assign(engine, changes);
    return Promise.resolve();
  }

  const engine: FakeAudioEngine = {
    currentTrack: null,
    nextTrack: null,
    state: 'empty',
    positionMs: 0,
    playWhenReady: false,
    sessionControls: null,
    remotePlaybackState: null,
    loadCalls: [],
    supportedCodecs: ['flac', 'alac', 'mp3', 'aac', 'opus', 'vorbis'],
    getLoadResult: () => 'ready',

    subscribe: events.subscribe,
    loadTrack(track, positionMs, playWhenReady) {
      engine.loadCalls.push({ track, positionMs, playWhenReady });
      const changes = { currentTrack: track, nextTrack: null, positionMs, playWhenReady };
      return applyChanges({ ...changes, state: 'buffering' }).then(() => completeLoad(track));
    },
    setNextTrack: (currentTrackKey, nextTrack) =>
      applyChanges(engine.currentTrack?.key === currentTrackKey ? { nextTrack } : {}),
    setPlayWhenReady: (playWhenReady) => applyChanges({ playWhenReady }),
    seekToPosition: (positionMs) => applyChanges({ positionMs }),
    unloadTracks: () => applyChanges({ currentTrack: null, nextTrack: null, state: 'empty', playWhenReady: false }),
    setSessionControls: (sessionControls) => applyChanges({ sessionControls }),
    setRemotePlaybackState: (remotePlaybackState) => applyChanges({ remotePlaybackState }),
    getSupportedCodecs: () => Promise.resolve(engine.supportedCodecs),
    getFileDurationMs: (fileUrl) => Promise.resolve(readAudioDurationMs(fileUrl)),

    getPlayingTitle: () => (engine.state === 'ready' && engine.playWhenReady ? requireTrack().metadata.title : null),
    advancePosition(durationMs) {
      const track = requireTrack();
      const trackEndMs = track.metadata.durationMs ?? Infinity;
      const targetMs = Math.min(engine.positionMs + durationMs, trackEndMs);
      while (engine.currentTrack === track && engine.positionMs < targetMs) {
        engine.positionMs = Math.min(engine.positionMs + PROGRESS_INTERVAL_MS, targetMs);
        emitEvent({
          type: 'progress',
          trackKey: track.key,
          positionMs: engine.positionMs,
          bufferedPositionMs: Math.min(engine.positionMs + BUFFER_AHEAD_MS, trackEndMs),
          durationMs: track.metadata.durationMs,
        });
      }
    },
    finishTrack() {
      engine.advancePosition(requireTrack().metadata.durationMs ?? 0);
      engine.truncateTrack();
    },
    truncateTrack() {
      const { nextTrack, positionMs: previousPositionMs } = engine;
      if (!nextTrack) {
        setState('ended');
        return;
      }
      const previousTrackKey = requireTrack().key;
      Object.assign(engine, { currentTrack: nextTrack, nextTrack: null, positionMs: 0 });
      emitEvent({ type: 'transition', trackKey: nextTrack.key, previousTrackKey, previousPositionMs });
    },
    stallTrack(options) {
      setState('buffering');
      emitEvent({ type: 'stall', trackKey: requireTrack().key, positionMs: engine.positionMs });
      if (!options?.isPersistent) {
        setState('ready');
      }
    },
    finishBuffering: () => setState('ready'),
    failTrack(failure) {
      engine.state = 'failed';
      emitError(requireTrack(), failure, engine.positionMs);
    },
    failNextTrack(failure) {
      const failedTrack = requireTrack('nextTrack');
      engine.nextTrack = null;
      emitError(failedTrack, failure, 0);
    },
    interruptPlayback({ playWhenReady }) {
      engine.playWhenReady = playWhenReady;
      emitEvent({ type: 'interruption', playWhenReady });
    },
    sendRemoteCommand: (command) => emitEvent({ type: 'remoteCommand', command }),
    deferEvents() {
      const queuedEvents: AudioEngineEvent[] = [];
      deferredEvents = queuedEvents;
      return () => {
        deferredEvents = null;
        queuedEvents.forEach(events.emit);
      };
    },
  };
  return engine;
}
