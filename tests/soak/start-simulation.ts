import { inspect } from 'node:util';
import { systemClock } from '../../app/src/adapters/clock';
import { CastError } from '../../app/src/features/casting/cast-error';
import { isServerFailure } from '../../app/src/features/connectivity/is-server-failure';
import { DownloadError } from '../../app/src/features/downloads/download-error';
import { createSeededRandom } from '../../dev/seeded-random';
import { DISK_FULL_MESSAGE } from '../support/fail-database-writes';
import { createAudioSimulator } from './audio-simulator';
import { createListenModel } from './listen-model';
import { createPlaybackObserver } from './playback-observer';
import { createPrivacyAudit } from './privacy-audit';
import type { SoakContext } from './soak-context';
import { createFaultSchedule } from './soak-faults';
import { startSoakNetwork } from './soak-network';
import { launchSoakPhone } from './soak-phone';
import type { UserAction } from './user-actions';
import type { ReportViolation, Violation } from './violations';

const STEP_MS = 1000;
const RECENT_EVENT_COUNT = 12;
/** A truncated response hangs in the proxy, and a sync waits 60 s for each such page. */
const ACTION_TIMEOUT_MS = 5 * 60_000;

export type Simulation = Awaited<ReturnType<typeof startSimulation>>;

const isDiskFullError = (error: unknown) => String(error).includes(DISK_FULL_MESSAGE);

/** Screens show these as a message. */
const isRefusal = (error: unknown) =>
  error instanceof CastError || error instanceof DownloadError || isServerFailure(error);

/** Starts the servers, the renderers and the app on one simulated clock. */
export async function startSimulation(seed: number) {
  const startedAtMs = Date.now();
  const violations: Violation[] = [];
  const eventCounts: Record<string, number> = {};
  let recentEvents: string[] = [];
  let elapsedMs = 0;
  /** `null` while no action is running. */
  let actionStartedAtMs: number | null = null;

  const getNowMs = () => startedAtMs + elapsedMs;
  const reportViolation: ReportViolation = (type, message) =>
    violations.push({ type, message, elapsedMs, recentEvents: recentEvents.join(', ') });

  function recordEvent(name: string): void {
    eventCounts[name] = (eventCounts[name] ?? 0) + 1;
    recentEvents = [...recentEvents, `${elapsedMs}: ${name}`].slice(-RECENT_EVENT_COUNT);
  }

  const network = await startSoakNetwork({ ...systemClock, getNowMs });
  const privacyAudit = createPrivacyAudit(network, reportViolation);
  const phone = await launchSoakPhone(network, privacyAudit, getNowMs);
  const context: SoakContext = {
    network,
    phone,
    getRandom: createSeededRandom(seed),
    listens: createListenModel(reportViolation),
    expectedFavorites: new Map(),
    getElapsedMs: () => elapsedMs,
    recordEvent,
    reportViolation,
  };
  const faults = createFaultSchedule(context);
  const audio = createAudioSimulator(context, faults, privacyAudit);
  const observer = createPlaybackObserver(context, faults);
  audio.attachEngine();

  function checkError(error: unknown, isExpected: boolean): void {
    privacyAudit.checkError(error);
    if (!isExpected) {
      reportViolation('unexpectedError', inspect(error));
    }
  }

  /** Also empties the recordings of the fakes, which would otherwise count as heap growth. */
  function checkRecordings(): void {
    const { audioEngine, loggedErrors, requests } = phone.getApp().adapters;
    requests.splice(0).forEach(privacyAudit.checkRequest);
    loggedErrors.splice(0).forEach((error) => checkError(error, isDiskFullError(error)));
    audioEngine.loadCalls.length = 0;
    network.renderer.requests.length = 0;
    for (const server of Object.values(network.servers)) {
      server.requests.length = 0;
      server.state.sessionReports.length = 0;
    }
  }

  /** Waits for the app's work, and launches the app again if that work was killed. */
  async function waitForApp(): Promise<void> {
    await phone.getApp().adapters.waitForIdle();
    checkRecordings();
    if (phone.isKilled()) {
      actionStartedAtMs = null;
      privacyAudit.checkFiles(phone.getApp().adapters.storage.directory);
      await observer.checkRelaunch(phone.relaunchApp);
      audio.attachEngine();
      await waitForApp();
    }
  }

  return {
    context,
    faults,
    violations,
    eventCounts,
    audibleSecondsByMode: observer.audibleSecondsByMode,
    isActionRunning: () => actionStartedAtMs !== null,

    /** Does not wait for `action`, which can need simulated time, and never settles after a kill. */
    startAction(action: UserAction) {
      actionStartedAtMs = elapsedMs;
      void Promise.resolve(action(context))
        .catch((error: unknown) => checkError(error, isRefusal(error) || isDiskFullError(error)))
        .finally(() => (actionStartedAtMs = null));
    },

    async advanceOneStep() {
      await waitForApp();
      observer.recordQueue();
      elapsedMs += STEP_MS;
      audio.playAudio(STEP_MS);
      await phone.getApp().adapters.clock.advanceTime(STEP_MS);
      await waitForApp();
      observer.recordAudio(audio.getAudibleTrack());
      faults.endDueFaults();
      if (actionStartedAtMs !== null && elapsedMs - actionStartedAtMs > ACTION_TIMEOUT_MS) {
        reportViolation('stuckWork', `An action exceeded ${ACTION_TIMEOUT_MS} ms`);
        actionStartedAtMs = null;
      }
    },
  };
}
