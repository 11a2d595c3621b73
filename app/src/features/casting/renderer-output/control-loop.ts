import { waitForDelay } from '../../../adapters/clock';
import { isAbortError } from '../../../utilities/abort-error';
import { isRendererError } from '../upnp/upnp-error';
import type { RendererContext } from './renderer-context';

const POLL_INTERVAL_MS = 1000;
const MAX_CONSECUTIVE_FAILURES = 3;

export type ControlStep = () => Promise<unknown>;

/** Runs one step at a time, so that a renderer receives its requests in order. A failed step is tried again. */
export interface ControlLoop {
  /** Call it when `getCommandStep` can have a new step. */
  scheduleSteps: () => void;
  /** Resolves when the remaining steps have run. */
  dispose: () => Promise<void>;
}

interface ControlLoopOptions {
  adapters: RendererContext['adapters'];
  /** Returns the next step towards the requested state, or `null` when the renderer is in it. */
  getCommandStep: () => ControlStep | null;
  /** Returns `null` while there is nothing to poll. */
  getPollStep: () => ControlStep | null;
  onUnreachable: () => void;
}

export function createControlLoop(options: ControlLoopOptions): ControlLoop {
  const { getCommandStep, getPollStep, onUnreachable } = options;
  const { appStateMonitor, clock, logError } = options.adapters;
  let runningSteps: Promise<void> | null = null;
  let cancelPollTimer: (() => void) | null = null;
  let polledAtMs = clock.getNowMs();
  // Counted apart, so that successful polls do not keep a failing command in retry forever.
  let failureCounts = { poll: 0, command: 0 };

  /** Uses the wall clock, so that a poll is due after the phone has slept. */
  function getPollDelayMs(): number {
    return POLL_INTERVAL_MS - Math.abs(clock.getNowMs() - polledAtMs);
  }

  async function runStep(kind: keyof typeof failureCounts, step: ControlStep): Promise<void> {
    try {
      await step();
      failureCounts[kind] = 0;
    } catch (error) {
      if (!isRendererError(error) && !isAbortError(error)) {
        logError(error);
      }
      failureCounts[kind] += 1;
      if (failureCounts[kind] >= MAX_CONSECUTIVE_FAILURES) {
        onUnreachable();
      } else {
        await waitForDelay(clock, POLL_INTERVAL_MS);
      }
    }
  }

  async function runSteps(): Promise<void> {
    do {
      // A due poll comes first: after a suspension, a command could reach another track or another controller's.
      const pollStep = getPollDelayMs() <= 0 ? getPollStep() : null;
      if (pollStep) {
        polledAtMs = clock.getNowMs();
        await runStep('poll', pollStep);
      }
      const commandStep = getCommandStep();
      if (commandStep) {
        await runStep('command', commandStep);
      }
    } while (getCommandStep());
    runningSteps = null;
    if (getPollStep()) {
      cancelPollTimer = clock.setTimer(scheduleSteps, Math.max(getPollDelayMs(), 0));
    }
  }

  function scheduleSteps(): void {
    cancelPollTimer?.();
    // The steps start asynchronously, so that the commands of one JavaScript task are coalesced.
    runningSteps ??= Promise.resolve().then(runSteps).catch(logError);
  }

  const unsubscribeFromAppState = appStateMonitor.subscribe((appState) => {
    if (appState === 'foreground') {
      // A request that was in flight during a suspension says nothing about the renderer.
      failureCounts = { poll: 0, command: 0 };
      scheduleSteps();
    }
  });

  return {
    scheduleSteps,
    async dispose() {
      unsubscribeFromAppState();
      await runningSteps;
    },
  };
}
