import type { AudioEngine, AudioEngineEvent, EngineTrack } from '../../../app/src/adapters/audio-engine';
import { createEventEmitter } from '../../../app/src/utilities/event-emitter';
import { type MpvEvent, startMpv } from './mpv-client';

const PROGRESS_INTERVAL_MS = 500;

/** An `AudioEngine` that decodes with mpv. It has no media session. */
export async function startMpvAudioEngine(env: NodeJS.ProcessEnv): Promise<AudioEngine> {
  const mpv = await startMpv(env);
  const events = createEventEmitter<AudioEngineEvent>();
  let currentTrack: EngineTrack | null = null;
  let nextTrack: EngineTrack | null = null;
  /** From `loadTrack` until `start-file`, mpv's events belong to the replaced track. */
  let phase: 'replacing' | 'buffering' | 'ready' = 'replacing';
  let positionMs = 0;
  let reportedPositionMs = 0;

  async function sendCommands(commands: Parameters<typeof mpv.sendCommand>[0][]): Promise<void> {
    await Promise.all(commands.map(mpv.sendCommand));
  }

  function getHeaderCommand({ source }: EngineTrack): unknown[] {
    const headerLines = Object.entries(source.headers).map(([name, value]) => `${name}: ${value}`);
    return ['set_property', 'http-header-fields', headerLines];
  }

  function setPhase(trackKey: string, state: 'buffering' | 'ready'): void {
    phase = state;
    events.emit({ type: 'state', trackKey, state, positionMs });
  }

  function handleEndOfFile(trackKey: string): void {
    if (!nextTrack) {
      events.emit({ type: 'state', trackKey, state: 'ended', positionMs });
      return;
    }
    const previousPositionMs = positionMs;
    currentTrack = nextTrack;
    nextTrack = null;
    positionMs = 0;
    events.emit({ type: 'transition', trackKey: currentTrack.key, previousTrackKey: trackKey, previousPositionMs });
  }

  function handlePropertyChange(trackKey: string, name: string, value: unknown): void {
    if (name === 'time-pos' && typeof value === 'number') {
      positionMs = Math.max(Math.round(value * 1000), 0);
      if (Math.abs(positionMs - reportedPositionMs) >= PROGRESS_INTERVAL_MS) {
        reportedPositionMs = positionMs;
        events.emit({ type: 'progress', trackKey, positionMs, bufferedPositionMs: positionMs, durationMs: null });
      }
    } else if (name === 'paused-for-cache' && typeof value === 'boolean') {
      events.emit({ type: 'state', trackKey, state: value ? 'buffering' : 'ready', positionMs });
      if (value) {
        events.emit({ type: 'stall', trackKey, positionMs });
      }
    }
  }

  function handleMpvEvent(trackKey: string, event: MpvEvent): void {
    if (phase === 'replacing') {
      if (event.event === 'start-file') {
        setPhase(trackKey, 'buffering');
      }
    } else if (event.event === 'playback-restart') {
      setPhase(trackKey, 'ready');
    } else if (event.event === 'property-change' && phase === 'ready') {
      handlePropertyChange(trackKey, event.name, event.data);
    } else if (event.event === 'end-file' && event.reason === 'eof') {
      handleEndOfFile(trackKey);
    } else if (event.event === 'end-file' && event.reason === 'error') {
      events.emit({ type: 'error', trackKey, kind: 'unknown', httpStatus: null, positionMs });
    }
  }

  mpv.subscribe((event) => currentTrack && handleMpvEvent(currentTrack.key, event));
  await sendCommands(['time-pos', 'paused-for-cache'].map((name, index) => ['observe_property', index + 1, name]));

  return {
    subscribe: events.subscribe,
    loadTrack(track, startPositionMs, playWhenReady) {
      currentTrack = track;
      nextTrack = null;
      phase = 'replacing';
      positionMs = startPositionMs;
      const start = startPositionMs > 0 ? startPositionMs / 1000 : 'none';
      return sendCommands([
        getHeaderCommand(track),
        { name: 'loadfile', url: track.source.url, flags: 'replace', options: `start=${start}` },
        ['set_property', 'pause', !playWhenReady],
      ]);
    },
    setNextTrack(currentTrackKey, track) {
      if (currentTrack?.key !== currentTrackKey) {
        return Promise.resolve();
      }
      nextTrack = track;
      const appendCommands = track ? [getHeaderCommand(track), ['loadfile', track.source.url, 'append']] : [];
      return sendCommands([['playlist-clear'], ...appendCommands]);
    },
    setPlayWhenReady: (playWhenReady) => mpv.sendCommand(['set_property', 'pause', !playWhenReady]),
    seekToPosition(targetPositionMs) {
      phase = 'buffering';
      positionMs = targetPositionMs;
      return mpv.sendCommand(['seek', targetPositionMs / 1000, 'absolute+exact']);
    },
    unloadTracks() {
      currentTrack = null;
      nextTrack = null;
      return mpv.sendCommand(['stop']);
    },
    setSessionControls: () => Promise.resolve(),
    setRemotePlaybackState: () => Promise.resolve(),
    getSupportedCodecs: () => Promise.resolve(['flac', 'alac', 'mp3', 'aac', 'opus', 'vorbis']),
    getFileDurationMs: () => Promise.reject(new Error('getFileDurationMs is not supported by the mpv engine')),
  };
}
