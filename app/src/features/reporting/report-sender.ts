import type { Adapters } from '../../adapters/adapters';
import type { CancelTimer } from '../../adapters/clock';
import { HttpError } from '../../media-server/media-server-errors';
import type { UserData } from '../../media-server/server-item';
import { MINUTE_MS } from '../../utilities/time-units';
import { logUnexpectedError } from '../connectivity/log-unexpected-error';
import { isOnline } from '../connectivity/online-status';
import type { ServerSession } from '../servers/server-session';
import { sendFavoriteReport, unlockFavorite } from './favorite-reports';
import { storeServerPlays, unlockPlays } from './local-plays';
import { deleteReport, type PendingReport, queryNextReport } from './pending-reports';
import { sendListenReport } from './send-listen-report';

/** After these, a report waits for the next launch or for the server to return from an outage. */
const RETRY_DELAYS_MS = [30_000, 2 * MINUTE_MS, 10 * MINUTE_MS];
const MAX_ATTEMPT_COUNT = 10;
/** The user lacks the permission, or the item is gone. */
const PERMANENT_FAILURE_STATUSES = [403, 404];

/** Sends one stored report at a time, and keeps the backoff of those that fail. */
export interface ReportSender {
  /** The reports of listens that have not ended. They are not due. */
  liveReportIds: Set<number>;
  /** Makes one attempt at the next due report, of `itemId` if given. Returns false if there is none to make. */
  sendNextReport: (itemId?: string) => Promise<boolean>;
  clearBackoffs: () => void;
}

interface ReportSenderOptions {
  session: ServerSession;
  adapters: Pick<Adapters, 'clock' | 'logError'>;
  onRetryDue: () => void;
}

export function createReportSender({ session, adapters, onRetryDue }: ReportSenderOptions): ReportSender {
  const { connection, database, signal } = session;
  const { clock } = adapters;
  const liveReportIds = new Set<number>();
  /** Keyed by report id. A report that is past the last delay has no timer. */
  const backoffs = new Map<number, CancelTimer | null>();

  function removeReport(report: PendingReport, userData: UserData | null): Promise<void> {
    return database.runTransaction(userData ? ['userData'] : [], async (transaction) => {
      const wasPending = await deleteReport(transaction, report.id);
      if (wasPending) {
        const unlockUserData = report.kind === 'favorite' ? unlockFavorite : unlockPlays;
        await unlockUserData(transaction, report.itemId, clock.getNowMs());
      }
      if (userData) {
        await storeServerPlays(transaction, report.itemId, userData);
      }
    });
  }

  async function sendReport(report: PendingReport): Promise<void> {
    if (report.kind === 'favorite') {
      await sendFavoriteReport(session, clock, report);
      await removeReport(report, null);
    } else {
      await removeReport(report, await sendListenReport(session, clock, report));
    }
  }

  function startBackoff(reportId: number, attemptCount: number): void {
    function endBackoff(): void {
      backoffs.delete(reportId);
      onRetryDue();
    }
    const delayMs = RETRY_DELAYS_MS[attemptCount - 1];
    backoffs.set(reportId, delayMs === undefined ? null : clock.setTimer(endBackoff, delayMs));
  }

  async function recordFailure(report: PendingReport, error: unknown): Promise<void> {
    signal.throwIfAborted();
    logUnexpectedError(adapters, error);
    if ((await connection.checkConnection()) !== 'online' || signal.aborted) {
      return;
    }
    const attemptCount = report.attemptCount + 1;
    const isPermanent = error instanceof HttpError && PERMANENT_FAILURE_STATUSES.includes(error.status);
    // A reverse proxy can answer with these statuses while the server restarts, so one such answer is not trusted.
    if ((isPermanent && attemptCount > 1) || attemptCount >= MAX_ATTEMPT_COUNT) {
      await removeReport(report, null);
      return;
    }
    startBackoff(report.id, attemptCount);
    await database.runTransaction([], (transaction) =>
      transaction.updateTable('pendingReports').set({ attemptCount }).where('id', '=', report.id).execute(),
    );
  }

  return {
    liveReportIds,
    async sendNextReport(itemId) {
      if (signal.aborted || !isOnline(connection)) {
        return false;
      }
      const excludedIds = [...liveReportIds, ...backoffs.keys()];
      const report = await queryNextReport(database.reader, { excludedIds, itemId });
      // A listen can begin during the query.
      if (report && !liveReportIds.has(report.id)) {
        await sendReport(report).catch((error: unknown) => recordFailure(report, error));
      }
      return report !== null;
    },
    clearBackoffs() {
      backoffs.forEach((cancelTimer) => cancelTimer?.());
      backoffs.clear();
    },
  };
}
