import type { OutputTrack } from '../../playback/playback-output';
import type { ServerSession } from '../../servers/server-session';
import type { PlayingStream } from './playing-stream';
import { releaseStream } from './renderer-streams';

export interface TrackRequest extends OutputTrack {
  /** A position that the renderer has yet to move to. */
  seekPositionMs: number | null;
  /** `null` until the renderer has started the track. */
  playingStream: PlayingStream | null;
  /** Aborted when the request is replaced. */
  signal: AbortSignal;
}

/** The state that playback has asked for. Commands change it at once, and the renderer follows step by step. */
export interface RequestedState {
  playWhenReady: boolean;
  nextTrack: OutputTrack | null;
  getRequest: () => TrackRequest | null;
  requestTrack: (track: OutputTrack, seekPositionMs: number | null) => TrackRequest;
  clearTracks: () => void;
}

export function createRequestedState(session: ServerSession): RequestedState {
  let request: TrackRequest | null = null;
  let controller = new AbortController();

  function abortRequest(): void {
    controller.abort();
    releaseStream(session, request?.playingStream?.stream);
    request = null;
  }

  const state: RequestedState = {
    playWhenReady: false,
    nextTrack: null,
    getRequest: () => request,
    requestTrack({ listenId, track }, seekPositionMs) {
      abortRequest();
      controller = new AbortController();
      request = { listenId, track, seekPositionMs, playingStream: null, signal: controller.signal };
      return request;
    },
    clearTracks() {
      abortRequest();
      state.nextTrack = null;
    },
  };
  return state;
}
