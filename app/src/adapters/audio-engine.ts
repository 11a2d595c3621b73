import type { EventSource } from '../utilities/event-emitter';
import type { HttpResource } from './fetch';

export type AudioCodec = 'flac' | 'alac' | 'mp3' | 'aac' | 'opus' | 'vorbis';
export type RepeatMode = 'off' | 'all' | 'one';

export interface AudioSource extends HttpResource {
  /** A `file` source has a `file://` URL. */
  kind: 'direct' | 'hls' | 'file';
}

export interface TrackMetadata {
  title: string;
  artist: string | null;
  album: string | null;
  durationMs: number | null;
  /** An HTTP or `file://` image. */
  artwork: HttpResource | null;
}

export interface EngineTrack {
  /** Unique for each load. Events carry it, so that an event of a replaced track can be ignored. */
  key: string;
  source: AudioSource;
  metadata: TrackMetadata;
}

/** The buttons of the notification, the lock screen and the car. Labels are translated. */
export interface SessionControls {
  isFavorite: boolean;
  isShuffleEnabled: boolean;
  repeatMode: RepeatMode;
  hasNext: boolean;
  labels: { favorite: string; shuffle: string; repeat: string };
}

/** What the media session shows while the phone's player is empty: a renderer's state, or a restored queue. */
export interface RemotePlaybackState {
  metadata: TrackMetadata;
  positionMs: number;
  isPlaying: boolean;
}

export type RemoteCommand =
  | { type: 'play' | 'pause' | 'next' | 'previous' | 'toggleFavorite' | 'toggleShuffle' | 'cycleRepeatMode' }
  | { type: 'seek'; positionMs: number };

export type AudioEngineEvent =
  /** `ended` is sent only when no next track is set. */
  | { type: 'state'; trackKey: string; state: 'buffering' | 'ready' | 'ended'; positionMs: number }
  /** Sent every 500 ms while audio plays. */
  | { type: 'progress'; trackKey: string; positionMs: number; bufferedPositionMs: number; durationMs: number | null }
  /** The next track became current without a gap. `previousPositionMs` is where the previous one ended. */
  | { type: 'transition'; trackKey: string; previousTrackKey: string; previousPositionMs: number }
  /** The buffer ran empty during playback. Initial buffering and seeks are not stalls. */
  | { type: 'stall'; trackKey: string; positionMs: number }
  /** `trackKey` names the current or the next track. The engine stays on the current track and does not retry. */
  | {
      type: 'error';
      trackKey: string;
      kind: 'network' | 'http' | 'decode' | 'unknown';
      httpStatus: number | null;
      positionMs: number;
    }
  /** The system paused or resumed the player: unplugged headphones, lost audio focus, or the end of a call. */
  | { type: 'interruption'; playWhenReady: boolean }
  /** A press in the notification, on the lock screen, on a headset or in the car. The engine does not act on it. */
  | { type: 'remoteCommand'; command: RemoteCommand };

/** The phone's player and media session. It holds the current and the next track. Commands apply in call order. */
export interface AudioEngine extends EventSource<AudioEngineEvent> {
  /** Replaces the current track and clears the next track. */
  loadTrack: (track: EngineTrack, positionMs: number, playWhenReady: boolean) => Promise<void>;
  /** Ignored unless `currentTrackKey` is current, because a transition can precede the call's arrival. */
  setNextTrack: (currentTrackKey: string, track: EngineTrack | null) => Promise<void>;
  setPlayWhenReady: (playWhenReady: boolean) => Promise<void>;
  seekToPosition: (positionMs: number) => Promise<void>;
  /** Empties the player. The notification is removed unless a remote playback state is set. */
  unloadTracks: () => Promise<void>;
  setSessionControls: (controls: SessionControls) => Promise<void>;
  /** `null` returns the media session to the phone's player. */
  setRemotePlaybackState: (state: RemotePlaybackState | null) => Promise<void>;
  getSupportedCodecs: () => Promise<AudioCodec[]>;
  /** Returns `null` when the file at `fileUrl` is not audio. */
  getFileDurationMs: (fileUrl: string) => Promise<number | null>;
}
