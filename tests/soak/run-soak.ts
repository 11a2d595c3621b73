import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { inspect } from 'node:util';
import { getHeapStatistics, setFlagsFromString } from 'node:v8';
import { runInNewContext, runInThisContext } from 'node:vm';
import { pickInteger, pickSample, type Random } from '../../dev/fake-media-server/random-values';
import { registerCleanup } from '../support/cleanup';
import { auditActiveServer, auditDownloads } from './final-audit';
import { FAULT_NAMES, type FaultName } from './soak-faults';
import { type Simulation, startSimulation } from './start-simulation';
import { reconnectWifi, resumePlayback, signInAgain, USER_ACTIONS, type UserAction } from './user-actions';

const MAX_ACTION_INTERVAL_MS = 60_000;
const RESUME_INTERVAL_MS = 10_000;
const ACTIONS_PER_INTERRUPTION = 3;
const MAX_INTERRUPTION_STATEMENT_COUNT = 120;
/** Longer than any fault, and than the retry of a write that it failed. */
const SETTLE_DURATION_MS = 200_000;

type ActionName = keyof typeof USER_ACTIONS;

interface Phase {
  durationFraction: number;
  actionNames: ActionName[];
  interruptionNames: (FaultName | 'killApp')[];
}

const ACTION_NAMES = Object.keys(USER_ACTIONS) as ActionName[];

/** A kill frees the whole heap and a switch frees the active server's share, so the later phases go without them. */
const PHASES: Phase[] = [
  { durationFraction: 0.5, actionNames: ACTION_NAMES, interruptionNames: [...FAULT_NAMES, 'killApp', 'killApp'] },
  { durationFraction: 0.25, actionNames: ACTION_NAMES, interruptionNames: FAULT_NAMES },
  {
    durationFraction: 0.25,
    actionNames: ACTION_NAMES.filter((name) => name !== 'switchServer'),
    interruptionNames: FAULT_NAMES,
  },
];

/** Yields every value once before it repeats one, so that a short run has them all. */
function* generateShuffledValues<Value>(getRandom: Random, values: Value[]): Generator<Value, never> {
  for (;;) {
    yield* pickSample(getRandom, values, values.length);
  }
}

async function runPhase(simulation: Simulation, phase: Phase, durationMs: number): Promise<void> {
  const { context, faults } = simulation;
  const { getElapsedMs, phone, getRandom, recordEvent } = context;
  const actionNames = generateShuffledValues(getRandom, phase.actionNames);
  const interruptionNames = generateShuffledValues(getRandom, phase.interruptionNames);
  const endsAtMs = getElapsedMs() + durationMs;
  let nextActionAtMs = 0;
  let actionCount = 0;

  function interruptApp(): void {
    const name = interruptionNames.next().value;
    if (name === 'killApp') {
      recordEvent(name);
      phone.killApp();
    } else {
      faults.startFault(name);
    }
  }

  function startDueAction(): void {
    if (getElapsedMs() >= nextActionAtMs) {
      const name = actionNames.next().value;
      nextActionAtMs = getElapsedMs() + pickInteger(getRandom, 0, MAX_ACTION_INTERVAL_MS);
      actionCount += 1;
      if (actionCount % ACTIONS_PER_INTERRUPTION === 0) {
        phone.interruptAfterStatements(pickInteger(getRandom, 0, MAX_INTERRUPTION_STATEMENT_COUNT), interruptApp);
      }
      recordEvent(name);
      simulation.startAction(() => USER_ACTIONS[name](context));
    } else if (getElapsedMs() % RESUME_INTERVAL_MS === 0) {
      const canSignIn = !faults.hasRecentFault(['revokeTokens']);
      simulation.startAction(
        canSignIn ? () => signInAgain(context).then(() => resumePlayback(context)) : resumePlayback,
      );
    }
  }

  while (getElapsedMs() < endsAtMs || phone.hasPendingInterruption()) {
    if (!simulation.isActionRunning()) {
      startDueAction();
    }
    await simulation.advanceOneStep();
  }
}

async function runActionAndSettle(simulation: Simulation, action: UserAction): Promise<void> {
  const endsAtMs = simulation.context.getElapsedMs() + SETTLE_DURATION_MS;
  simulation.startAction(action);
  while (simulation.context.getElapsedMs() < endsAtMs) {
    await simulation.advanceOneStep();
  }
}

/** Lets the faults end and the pending work finish, then audits each server. */
async function auditServers(simulation: Simulation): Promise<void> {
  for (const action of [USER_ACTIONS.pausePlayback, reconnectWifi, signInAgain, USER_ACTIONS.retryDownloads]) {
    await runActionAndSettle(simulation, action);
  }
  // A launch deletes stray files, and ends the backoff of a report that has failed four times.
  await auditDownloads(simulation.context);
  await runActionAndSettle(simulation, simulation.context.phone.killApp);
  for (let serverIndex = 0; serverIndex < simulation.context.network.accounts.length; serverIndex += 1) {
    for (const name of ['switchServer', 'retryDownloads', 'refreshChangedLibrary'] as const) {
      await runActionAndSettle(simulation, (context) => USER_ACTIONS[name](context));
    }
    await auditActiveServer(simulation.context);
  }
}

/** Node's `fetch` frees a request in finalizers, which run after a collection and leave more to collect. */
async function measureHeapBytes(): Promise<number> {
  setFlagsFromString('--expose-gc');
  const collectGarbage = runInNewContext('gc') as (options: object) => void;
  for (let collectionCount = 0; collectionCount < 3; collectionCount += 1) {
    collectGarbage({ type: 'major', execution: 'sync', flavor: 'last-resort' });
    await waitForTimeout(20);
  }
  return getHeapStatistics().used_heap_size;
}

/** Jest gives tests a copy of `process`, which receives no events. */
function reportUnhandledRejections({ context }: Simulation): void {
  const nodeProcess = runInThisContext('process') as typeof process;
  const reportRejection = (reason: unknown) => context.reportViolation('unhandledRejection', inspect(reason));
  nodeProcess.on('unhandledRejection', reportRejection);
  registerCleanup(() => nodeProcess.off('unhandledRejection', reportRejection));
}

export type SoakResult = Awaited<ReturnType<typeof runSoak>>;

/** Simulates `durationMs` of use. `heapSizesBytes` has the size after each phase. */
export async function runSoak(seed: number, durationMs: number) {
  const simulation = await startSimulation(seed);
  const heapSizesBytes: number[] = [];
  reportUnhandledRejections(simulation);
  for (const phase of PHASES) {
    await runPhase(simulation, phase, durationMs * phase.durationFraction);
    heapSizesBytes.push(await measureHeapBytes());
  }
  await auditServers(simulation);
  const { audibleSecondsByMode, context, eventCounts, violations } = simulation;
  return { violations, figures: { ...context.listens.getCounts(), audibleSecondsByMode, eventCounts, heapSizesBytes } };
}
