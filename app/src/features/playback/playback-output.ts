import type { LibraryItem } from '../../database/library-item';
import type { EventSource } from '../../utilities/event-emitter';

export type StreamMode = 'direct' | 'hls' | 'offline' | 'cast';

export interface StreamInfo {
  mode: StreamMode;
  /** The bitrate of a lossy transcode, otherwise `null`. */
  bitrateKbps: number | null;
  playSessionId: string;
}

/** `notCastable` is a track that exists only as a download, which a renderer cannot fetch. */
export type SkipReason = 'gone' | 'unplayable' | 'notCastable';

export type OutputState = 'buffering' | 'ready' | 'reconnecting';

export interface OutputTrack {
  /** Events carry it, so that an event of a replaced track can be ignored. */
  listenId: string;
  track: LibraryItem;
}

export type OutputTrackEvent = { listenId: string } & (
  | { type: 'state'; state: OutputState }
  /** Precedes a track's first `ready` state, and follows each change of stream. `null` means no audio is loaded. */
  | { type: 'stream'; stream: StreamInfo | null }
  | { type: 'progress'; positionMs: number; bufferedPositionMs: number; durationMs: number | null }
  /** The track had played up to `positionMs` before its listen began, as on a renderer during a suspension. */
  | { type: 'catchUp'; positionMs: number }
  /** `nextListenId` names the next track if the output has moved on to it. Its `stream` and `state` events follow. */
  | { type: 'ended'; positionMs: number; nextListenId: string | null }
  /** The output has exhausted its own recovery. */
  | { type: 'failed'; reason: SkipReason }
);

export type OutputEvent =
  | OutputTrackEvent
  /** The output paused or resumed without a command. */
  | { type: 'interruption'; playWhenReady: boolean }
  /** A renderer dropped or was taken over. Playback returns to the phone, paused at the last position. */
  | { type: 'lost' };

/**
 * The phone or a renderer. It holds the current and the next track, chooses their format, and recovers from its own
 * errors. Commands return at once and report through events.
 */
export interface PlaybackOutput extends EventSource<OutputEvent> {
  /** Replaces the current track and clears the next track. */
  loadTrack: (track: OutputTrack, positionMs: number, playWhenReady: boolean) => void;
  /** An output that cannot preload ignores it. */
  setNextTrack: (track: OutputTrack | null) => void;
  /** Can be called with `false` while no track is loaded. */
  setPlayWhenReady: (playWhenReady: boolean) => void;
  seekToPosition: (positionMs: number) => void;
  /** Stops audio and releases both tracks. */
  unloadTracks: () => void;
}
