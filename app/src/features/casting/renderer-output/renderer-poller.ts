import { MINUTE_MS } from '../../../utilities/time-units';
import type { OutputTrack } from '../../playback/playback-output';
import type { ControlStep } from './control-loop';
import type { QueuedStream } from './next-stream-slot';
import type { PlayingStream } from './playing-stream';
import type { RendererCommandContext, RendererCommands } from './renderer-commands';
import type { TrackRequest } from './requested-state';

/** After a suspension with this much silence, music that resumed by itself would be unexpected. */
const MAX_SILENCE_MS = 5 * MINUTE_MS;

/** Reads the renderer's state and reports it to playback. */
export interface RendererPoller {
  getPollStep: () => ControlStep | null;
}

export function createRendererPoller(context: RendererCommandContext, commands: RendererCommands): RendererPoller {
  const { renderer, requested, nextSlot, emitEvent } = context;
  let reloadedListenId: string | null = null;

  function emitProgress(request: TrackRequest, estimatedPositionMs: number): void {
    const { listenId, track, seekPositionMs } = request;
    // A position from before a pending seek would move the seek bar back.
    if (seekPositionMs === null) {
      const positionMs = clampPosition(estimatedPositionMs, request);
      emitEvent({ type: 'progress', listenId, positionMs, bufferedPositionMs: 0, durationMs: track.durationMs });
    }
  }

  function emitInterruption({ playWhenReady }: { playWhenReady: boolean }): void {
    requested.playWhenReady = playWhenReady;
    emitEvent({ type: 'interruption', playWhenReady });
  }

  function emitEnd({ listenId, track, playingStream }: TrackRequest, nextListenId: string | null): void {
    const positionMs = track.durationMs ?? playingStream?.getPositionMs() ?? 0;
    emitEvent({ type: 'ended', listenId, positionMs, nextListenId });
  }

  function applyHandover(request: TrackRequest, stream: QueuedStream, positionMs: number): void {
    const { nextTrack } = requested;
    nextSlot.recordHandover(stream);
    requested.clearTracks();
    if (nextTrack?.listenId !== stream.listenId) {
      // The queue changed too late for the renderer, so playback loads the right track.
      emitEnd(request, null);
      return;
    }
    const nextRequest = requested.requestTrack(nextTrack, null);
    emitEnd(request, nextTrack.listenId);
    commands.acceptStream(nextRequest, stream, positionMs);
    emitEvent({ type: 'catchUp', listenId: nextTrack.listenId, positionMs: clampPosition(positionMs, nextTrack) });
    emitProgress(nextRequest, positionMs);
  }

  /** Loading the track again either resumes it or finds the cause. A second stall means a corrupt file. */
  function recoverFromStall(request: TrackRequest, playingStream: PlayingStream): void {
    const { listenId, seekPositionMs } = request;
    if (listenId === reloadedListenId) {
      requested.clearTracks();
      emitEvent({ type: 'failed', listenId, reason: 'unplayable' });
    } else {
      reloadedListenId = listenId;
      requested.requestTrack(request, seekPositionMs ?? playingStream.getPositionMs());
      emitEvent({ type: 'state', listenId, state: 'buffering' });
    }
  }

  async function pollRenderer(request: TrackRequest, playingStream: PlayingStream): Promise<void> {
    const status = await renderer.fetchStatus();
    if (request.signal.aborted) {
      return;
    }
    const result = playingStream.recordStatus(status, nextSlot.listSentStreams());
    switch (result.type) {
      case 'progress':
        emitProgress(request, result.positionMs);
        // A renderer opens its next URI only near the end. After a skip, the replaced URI is the current track's own.
        if (!playingStream.isNearEnd()) {
          nextSlot.discardReplacedStream();
        }
        // A queue edit unsets the next track and then sets another, so clearing waits for a poll.
        return nextSlot.clearStaleStream(requested.nextTrack);
      case 'interruption':
        emitProgress(request, result.positionMs);
        return emitInterruption({ playWhenReady: result.isPlaying });
      case 'handover':
        applyHandover(request, result.nextStream, result.positionMs);
        if (status.state !== 'playing') {
          // During a suspension, the next track was also paused or has also ended.
          await getPollStep()?.();
        }
        return;
      case 'ended':
        if (result.silenceMs > MAX_SILENCE_MS) {
          emitInterruption({ playWhenReady: false });
        }
        requested.clearTracks();
        return emitEnd(request, null);
      case 'stalled':
        return recoverFromStall(request, playingStream);
      case 'takeover':
        return commands.reportLoss();
      case 'inconclusive':
        return;
    }
  }

  function getPollStep(): ControlStep | null {
    const request = requested.getRequest();
    const playingStream = request?.playingStream;
    return playingStream ? () => pollRenderer(request, playingStream) : null;
  }

  return { getPollStep };
}

function clampPosition(positionMs: number, { track }: OutputTrack): number {
  return Math.min(Math.round(positionMs), track.durationMs ?? Infinity);
}
