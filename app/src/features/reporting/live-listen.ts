import type { Adapters } from '../../adapters/adapters';
import type { PlaybackReport } from '../../media-server/media-server-api';
import type { EnqueueTask } from '../../utilities/task-queue';
import { isServerFailure } from '../connectivity/is-server-failure';
import type { ServerSession } from '../servers/server-session';
import { storeCountedPlay } from './local-plays';
import {
  insertReport,
  type ListenPayload,
  type ListenReport,
  queryIsFirstOfItem,
  queryListenPayload,
  updateListenPayload,
} from './pending-reports';
import { isOwnIncrement } from './play-count-rules';
import type { ReportSender } from './report-sender';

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
  let latestReport: PlaybackReport | null = null;
  let isStarted = false;
  let isCounted = false;
  let isSkipped = false;

  const storedReportId = database.runTransaction([], async (transaction) => {
    const payload = { startedAtMs };
    const reportId = await insertReport<ListenReport>(transaction, { kind: 'listen', itemId: trackId, payload });
    sender.liveReportIds.add(reportId);
    return reportId;
  });
  storedReportId.catch(logError);

  function isOnline(): boolean {
    return connection.store.getState().status === 'online';
  }

  function enqueueStep(runStep: (reportId: number) => Promise<void>): void {
    options
      .enqueueRequest(async () => runStep(await storedReportId))
      .catch((error: unknown) => {
        if (!isServerFailure(error)) {
          logError(error);
        }
      });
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

  return {
    reportState(report) {
      latestReport = report;
      enqueueStep(async (reportId) => {
        if (!isOnline()) {
          return;
        }
        if (!isStarted) {
          await sendStart(reportId, report);
        } else if (report === latestReport) {
          await api.reportPlaybackProgress(report);
        }
      });
    },
    async countPlay() {
      isCounted = true;
      const reportId = await storedReportId;
      await database.runTransaction(['userData'], (transaction) => storeCountedPlay(transaction, reportId, trackId));
    },
    reportStop(report) {
      isSkipped = !isCounted;
      enqueueStep(async (reportId) => {
        try {
          // Transactions run in order, so the report does not become due before `countPlay` has committed.
          await storeChanges(reportId, { isCounted });
          if (isStarted && isOnline()) {
            await api.reportPlaybackStop(report);
            await storeChanges(reportId, { openPlaySessionId: null });
          }
        } finally {
          sender.liveReportIds.delete(reportId);
          options.onEnded();
        }
      });
    },
  };
}
