import { createEventEmitter } from '../../../utilities/event-emitter';
import type { OutputEvent, PlaybackOutput } from '../../playback/playback-output';
import { createControlLoop } from './control-loop';
import { createNextStreamSlot } from './next-stream-slot';
import { createRendererCommands } from './renderer-commands';
import type { RendererContext } from './renderer-context';
import { createRendererPoller } from './renderer-poller';
import { createRequestedState } from './requested-state';

export interface RendererOutput extends PlaybackOutput {
  /** Resolves when the renderer has been stopped, or has failed to answer. */
  dispose: () => Promise<void>;
}

/**
 * A command only changes the requested state, and a control loop brings the renderer to it. So rapid skips and seeks
 * cost one request sequence, and a lost request is sent again.
 */
export function createRendererOutput(rendererContext: RendererContext): RendererOutput {
  const events = createEventEmitter<OutputEvent>();
  const requested = createRequestedState(rendererContext.session);
  const nextSlot = createNextStreamSlot(rendererContext);
  const context = { ...rendererContext, requested, nextSlot, emitEvent: events.emit };
  const commands = createRendererCommands(context);
  const loop = createControlLoop({
    adapters: context.adapters,
    getCommandStep: commands.getCommandStep,
    getPollStep: createRendererPoller(context, commands).getPollStep,
    onUnreachable: commands.reportLoss,
  });

  function unloadTracks(): void {
    requested.clearTracks();
    loop.scheduleSteps();
  }

  return {
    subscribe: events.subscribe,
    loadTrack(track, positionMs, playWhenReady) {
      requested.clearTracks();
      requested.requestTrack(track, positionMs);
      requested.playWhenReady = playWhenReady;
      loop.scheduleSteps();
    },
    setNextTrack(track) {
      requested.nextTrack = track;
      loop.scheduleSteps();
    },
    setPlayWhenReady(playWhenReady) {
      requested.playWhenReady = playWhenReady;
      loop.scheduleSteps();
    },
    seekToPosition(positionMs) {
      const request = requested.getRequest();
      if (request) {
        request.seekPositionMs = positionMs;
        loop.scheduleSteps();
      }
    },
    unloadTracks,
    dispose() {
      unloadTracks();
      return loop.dispose();
    },
  };
}
