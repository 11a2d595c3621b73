import type { Adapters } from '../../adapters/adapters';
import type { CancelTimer } from '../../adapters/clock';
import type { PlaybackReport } from '../../media-server/media-server-api';
import { isAbortError } from '../../utilities/abort-error';
import { createTaskQueue, type EnqueueTask } from '../../utilities/task-queue';
import { logUnexpectedError } from '../connectivity/log-unexpected-error';
import { isOnline } from '../connectivity/online-status';
import type { ServerSession } from '../servers/server-session';
import { insertListen, storeCountedPlay } from './local-plays';
import { type ListenPayload, queryIsFirstOfItem, queryListenPayload, updateListenPayload } from './pending-reports';
import { isOwnIncrement } from './play-count-rules';
import type { ReportSender } from './report-sender';

const STORAGE_RETRY_DELAY_MS = 30_000;

/**
 * The session reports of a listen in progress. A failed one is not retried: the listen's stored report corrects the
 * play count after the listen has ended, or after a kill.
 */
export interface LiveListen {
  /** Sends the start report if the server has not had it, and otherwise a progress report. */
  reportState: (report: PlaybackReport) => void;
  /** Records that the listen has reached the played threshold. Resolves once that is stored. */
  countPlay: () => Promise<void>;
  reportStop: (report: PlaybackReport) => void;
}

interface LiveListenOptions {
  session: ServerSession;
  adapters: Pick<Adapters, 'clock' | 'logError'>;
  sender: ReportSender;
  trackId: string;
  enqueueRequest: EnqueueTask;
  onEnded: () => void;
}

export function createLiveListen(options: LiveListenOptions): LiveListen {
  const { sender, trackId } = options;
  const { api, connection, database } = options.session;
  const { clock, logError } = options.adapters;
  const startedAtMs = clock.getNowMs();
  const enqueueWrite = createTaskQueue();
  let latestReport: PlaybackReport | null = null;
  let isStarted = false;
  let isCounted = false;
  let isSkipped = false;
  let storedReportId: number | undefined;
  let isPlayStored = false;
  let unsentStopReport: PlaybackReport | null = null;
  let cancelRetry: CancelTimer | undefined;

  /** Stores the report and the counted play unless they are stored, and retries after a failure. Returns the id. */
  function storeListen(): Promise<number> {
    return enqueueWrite(async () => {
      storedReportId ??= await insertLiveReport();
      const reportId = storedReportId;
      if (isCounted && !isPlayStored) {
        await database.runTransaction(['userData'], (transaction) => storeCountedPlay(transaction, reportId, trackId));
        isPlayStored = true;
      }
      return reportId;
    }).catch((error: unknown) => {
      if (!isAbortError(error)) {
        cancelRetry?.();
        cancelRetry = clock.setTimer(retryStorage, STORAGE_RETRY_DELAY_MS);
      }
      throw error;
    });
  }

  function retryStorage(): void {
    enqueueStep(unsentStopReport ? endListen : storeListen);
  }

  /** The report is live before its commit, so that the sender never sees it as due. */
  async function insertLiveReport(): Promise<number> {
    let reportId = 0;
    try {
      await database.runTransaction([], async (transaction) => {
        reportId = await insertListen(transaction, trackId, startedAtMs);
        sender.liveReportIds.add(reportId);
      });
      return reportId;
    } catch (error) {
      // After a rollback, the next report gets the same id.
      sender.liveReportIds.delete(reportId);
      throw error;
    }
  }

  function enqueueStep(runStep: () => Promise<unknown>): void {
    options.enqueueRequest(runStep).catch((error: unknown) => logUnexpectedError(options.adapters, error));
  }

  function storeChanges(reportId: number, changes: Partial<ListenPayload>): Promise<void> {
    return database.runTransaction([], (transaction) => updateListenPayload(transaction, reportId, changes));
  }

  /** Returns false if an earlier listen of the track remains, which would make this one's baseline wrong. */
  async function sendEarlierListens(reportId: number): Promise<boolean> {
    while (!(await queryIsFirstOfItem(database.reader, reportId))) {
      if (!(await sender.sendNextReport(trackId))) {
        return false;
      }
    }
    return true;
  }

  async function sendStart(reportId: number, report: PlaybackReport): Promise<void> {
    if (isSkipped || !(await sendEarlierListens(reportId))) {
      return;
    }
    const { increment: unansweredStart } = await queryListenPayload(database.reader, reportId);
    const current = await api.fetchUserData(trackId);
    if (unansweredStart && current.playCount > unansweredStart.baseline.playCount) {
      isStarted = true;
      await storeChanges(reportId, { isStartConfirmed: isOwnIncrement(unansweredStart, current, clock.getNowMs()) });
      return;
    }
    const increment = { baseline: current, sentAtMs: clock.getNowMs() };
    await storeChanges(reportId, { increment, openPlaySessionId: report.playSessionId });
    await api.reportPlaybackStart(report);
    isStarted = true;
    await storeChanges(reportId, { isStartConfirmed: true });
  }

  async function sendState(report: PlaybackReport): Promise<void> {
    const reportId = await storeListen();
    if (!isOnline(connection)) {
      return;
    }
    if (!isStarted) {
      await sendStart(reportId, report);
    } else if (report === latestReport) {
      await api.reportPlaybackProgress(report);
    }
  }

  async function endListen(): Promise<void> {
    // The report stays live until its play is stored, because the sender would undo it as a skip.
    const reportId = await storeListen();
    const report = unsentStopReport;
    unsentStopReport = null;
    try {
      if (report && isStarted && isOnline(connection)) {
        await api.reportPlaybackStop(report);
        await storeChanges(reportId, { openPlaySessionId: null });
      }
    } finally {
      sender.liveReportIds.delete(reportId);
      options.onEnded();
    }
  }

  storeListen().catch(logError);

  return {
    reportState(report) {
      latestReport = report;
      enqueueStep(() => sendState(report));
    },
    async countPlay() {
      isCounted = true;
      await storeListen();
    },
    reportStop(report) {
      isSkipped = !isCounted;
      unsentStopReport = report;
      enqueueStep(endListen);
    },
  };
}
