import type { Clock } from '../../adapters/clock';
import type { OutputTrack, StreamInfo } from './playback-output';
import type { ListenEvent } from './playback-service';

/** How far a position can run ahead of the clock and still count as listening. Beyond it, the output has jumped. */
const POSITION_TOLERANCE_MS = 2000;

/** Turns what happens to one playing of a track into `ListenEvent`s. It emits nothing until audio has played. */
export interface Listen extends OutputTrack {
  recordStream: (stream: StreamInfo) => void;
  recordPlaying: () => void;
  recordPause: () => void;
  recordProgress: (positionMs: number) => void;
  /** Counts the audio up to `positionMs` as heard, however little time has passed. */
  recordCatchUp: (positionMs: number) => void;
  recordSeek: (positionMs: number) => void;
  recordStop: () => void;
}

interface ListenOptions extends OutputTrack {
  startPositionMs: number;
  clock: Clock;
  emitEvent: (event: ListenEvent) => void;
}

export function createListen({ listenId, track, startPositionMs, clock, emitEvent }: ListenOptions): Listen {
  let phase: 'pending' | 'playing' | 'paused' = 'pending';
  let stream: StreamInfo | null = null;
  let positionMs = startPositionMs;
  // The wall clock, because a renderer plays on while the phone sleeps and its monotonic clock can stop.
  let positionUpdatedAtMs = clock.getNowMs();
  let listenedMs = 0;

  function emitIfStarted(type: ListenEvent['type']): void {
    if (phase !== 'pending' && stream) {
      emitEvent({ type, listenId, track, stream, positionMs, listenedMs, isPaused: phase === 'paused' });
    }
  }

  function setPosition(newPositionMs: number): void {
    positionMs = newPositionMs;
    positionUpdatedAtMs = clock.getNowMs();
  }

  return {
    listenId,
    track,
    recordStream(newStream) {
      stream = newStream;
    },
    recordPlaying() {
      if (phase !== 'playing') {
        const type = phase === 'pending' ? 'start' : 'resume';
        phase = 'playing';
        emitIfStarted(type);
      }
    },
    recordPause() {
      if (phase === 'playing') {
        phase = 'paused';
        emitIfStarted('pause');
      }
    },
    recordProgress(newPositionMs) {
      const advanceMs = newPositionMs - positionMs;
      const elapsedMs = clock.getNowMs() - positionUpdatedAtMs;
      if (advanceMs > 0 && advanceMs <= elapsedMs + POSITION_TOLERANCE_MS) {
        listenedMs += advanceMs;
      }
      setPosition(newPositionMs);
      emitIfStarted('progress');
    },
    recordCatchUp(newPositionMs) {
      listenedMs += newPositionMs - positionMs;
      setPosition(newPositionMs);
    },
    recordSeek(newPositionMs) {
      setPosition(newPositionMs);
      emitIfStarted('seek');
    },
    recordStop: () => emitIfStarted('stop'),
  };
}
