import type { OutputEvent } from '../../playback/playback-output';
import { CastError } from '../cast-error';
import { ignoreRendererError, ignoreUpnpError } from '../upnp/upnp-error';
import type { ControlStep } from './control-loop';
import type { NextStreamSlot } from './next-stream-slot';
import { createPlayingStream, type PlayingStream } from './playing-stream';
import type { RendererContext } from './renderer-context';
import type { RendererStream } from './renderer-streams';
import { createRendererTransport } from './renderer-transport';
import type { RequestedState, TrackRequest } from './requested-state';
import { createStartFailurePolicy } from './start-failure-policy';
import { startTrack } from './start-track';

/** A renderer has played about this much when its start is confirmed, so an earlier position needs no seek. */
const MIN_SEEK_POSITION_MS = 2000;

export interface RendererCommandContext extends RendererContext {
  requested: RequestedState;
  nextSlot: NextStreamSlot;
  emitEvent: (event: OutputEvent) => void;
}

/** Brings the renderer to the requested state. */
export interface RendererCommands {
  getCommandStep: () => ControlStep | null;
  /** Records that the renderer plays `stream` for `request`, and reports it to playback. */
  acceptStream: (request: TrackRequest, stream: RendererStream, positionMs: number) => void;
  /** Releases the renderer without a Stop, which could end another controller's playback. */
  reportLoss: () => void;
}

export function createRendererCommands(context: RendererCommandContext): RendererCommands {
  const { adapters, renderer, requested, nextSlot, emitEvent, onFailure } = context;
  const { clock } = adapters;
  const transport = createRendererTransport(renderer, clock);
  const failurePolicy = createStartFailurePolicy(context, emitEvent);
  let isRendererInUse = false;

  function acceptStream(request: TrackRequest, stream: RendererStream, startPositionMs: number): void {
    const isPositionReported = transport.isPositionReported();
    request.playingStream = createPlayingStream({ stream, startPositionMs, isPositionReported, clock });
    emitEvent({ type: 'stream', listenId: request.listenId, stream: stream.info });
    emitEvent({ type: 'state', listenId: request.listenId, state: 'ready' });
  }

  /** Returns whether the renderer has moved to `positionMs`. */
  async function sendSeek(request: TrackRequest, stream: RendererStream, positionMs: number): Promise<boolean> {
    const hasMoved = await transport.seekInStream(stream, positionMs, request.signal);
    request.signal.throwIfAborted();
    if (request.seekPositionMs === positionMs) {
      request.seekPositionMs = null;
    }
    if (!hasMoved && positionMs >= MIN_SEEK_POSITION_MS) {
      onFailure(new CastError('seekUnsupported', `The renderer did not move to positionMs ${positionMs}`));
    }
    return hasMoved;
  }

  async function loadRequest(request: TrackRequest): Promise<void> {
    isRendererInUse = true;
    const initialSeekPositionMs = request.seekPositionMs;
    const { stream, positionMs } = await startTrack(context, transport, request);
    request.signal.throwIfAborted();
    failurePolicy.recordStart();
    const targetMs = request.seekPositionMs ?? 0;
    if (stream.type !== 'original') {
      // The transcode starts at the initial position. A seek made while it was loading stays pending.
      if (request.seekPositionMs === initialSeekPositionMs) {
        request.seekPositionMs = null;
      }
      acceptStream(request, stream, positionMs);
    } else if (targetMs < MIN_SEEK_POSITION_MS) {
      request.seekPositionMs = null;
      acceptStream(request, stream, positionMs);
    } else {
      const hasMoved = await sendSeek(request, stream, targetMs);
      acceptStream(request, stream, hasMoved ? targetMs : positionMs);
    }
  }

  async function applySeek(request: TrackRequest, playingStream: PlayingStream, positionMs: number): Promise<void> {
    if (playingStream.stream.type !== 'original') {
      // A transcode has no Range support, so another one starts at `positionMs`.
      requested.requestTrack(request, positionMs);
      emitEvent({ type: 'state', listenId: request.listenId, state: 'buffering' });
    } else if (await sendSeek(request, playingStream.stream, positionMs)) {
      playingStream.recordSeek(positionMs);
    } else if (positionMs < MIN_SEEK_POSITION_MS) {
      // A stream that cannot seek can still start again.
      requested.requestTrack(request, null);
    }
  }

  async function applyPlayState(request: TrackRequest, playingStream: PlayingStream): Promise<void> {
    const { playWhenReady } = requested;
    const response = await (playWhenReady ? renderer.sendPlay() : renderer.sendPause()).catch(ignoreUpnpError);
    const isApplied =
      response !== null || (await renderer.fetchStatus()).state === (playWhenReady ? 'playing' : 'paused');
    request.signal.throwIfAborted();
    playingStream.recordPlayState(playWhenReady);
    if (!isApplied) {
      // A renderer that cannot pause is stopped instead, and the track is loaded again to resume.
      requested.requestTrack(request, request.seekPositionMs ?? playingStream.getPositionMs());
    }
  }

  async function stopRenderer(): Promise<void> {
    isRendererInUse = false;
    await renderer.sendStop().catch(ignoreUpnpError);
    await nextSlot.clearStaleStream(requested.nextTrack);
  }

  function getRequestStep(request: TrackRequest): ControlStep | null {
    const { playingStream, seekPositionMs } = request;
    const { nextTrack, playWhenReady } = requested;
    if (!playingStream) {
      return () => loadRequest(request);
    }
    if (playingStream.isTakeoverSuspected()) {
      return null;
    }
    if (playingStream.isPlaying() !== playWhenReady) {
      return () => applyPlayState(request, playingStream);
    }
    if (seekPositionMs !== null) {
      return () => applySeek(request, playingStream, seekPositionMs);
    }
    return nextTrack && nextSlot.shouldQueueTrack(nextTrack) ? () => nextSlot.queueTrack(nextTrack) : null;
  }

  function handleRequestError(request: TrackRequest, error: unknown): void {
    if (request.signal.aborted) {
      return;
    }
    if (!(error instanceof CastError)) {
      throw error;
    }
    requested.clearTracks();
    failurePolicy.handleFailure(request.listenId, error);
  }

  return {
    acceptStream,
    getCommandStep() {
      const request = requested.getRequest();
      if (!request || (!request.playingStream && !requested.playWhenReady)) {
        return isRendererInUse ? () => stopRenderer().catch(ignoreRendererError) : null;
      }
      const step = getRequestStep(request);
      return step && (() => step().catch((error: unknown) => handleRequestError(request, error)));
    },
    reportLoss() {
      isRendererInUse = false;
      requested.clearTracks();
      emitEvent({ type: 'lost' });
    },
  };
}
