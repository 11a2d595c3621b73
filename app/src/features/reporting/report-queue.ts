import type { Adapters } from '../../adapters/adapters';
import { createTaskQueue, type EnqueueTask } from '../../utilities/task-queue';
import { isOnline, subscribeToOnlineTransition } from '../connectivity/online-status';
import type { ServerSession } from '../servers/server-session';
import { createLiveListen, type LiveListen } from './live-listen';
import { createReportSender } from './report-sender';

/** One server's unsent favorite and listen reports. Each is stored before it is sent. */
export interface ReportQueue {
  /** Sends the due reports in the background. Call it after storing one. */
  sendPendingReports: () => void;
  beginListen: (trackId: string) => LiveListen;
}

interface ReportQueueOptions {
  session: ServerSession;
  adapters: Pick<Adapters, 'backgroundTaskRunner' | 'clock' | 'logError'>;
}

/** Sends the stored reports now and whenever the server returns, until `session.signal` is aborted. */
export function createReportQueue({ session, adapters }: ReportQueueOptions): ReportQueue {
  const { connection, signal } = session;
  const sender = createReportSender({ session, adapters, onRetryDue: sendPendingReports });
  const enqueueTask = createTaskQueue();
  let isSendQueued = false;

  /** Requests run one at a time, because an undo reads and then writes all user data, the favorite included. */
  const enqueueRequest: EnqueueTask = (sendRequest) => {
    // iOS suspends the app soon after a pause or the end of the queue.
    const backgroundTask = adapters.backgroundTaskRunner.beginTask('reporting', () => undefined);
    return enqueueTask(sendRequest).finally(backgroundTask.end);
  };

  function sendPendingReports(): void {
    if (isSendQueued || !isOnline(connection)) {
      return;
    }
    isSendQueued = true;
    // Each report is its own task, so that a long backlog does not delay the current listen's reports.
    enqueueRequest(async () => {
      isSendQueued = false;
      if (await sender.sendNextReport()) {
        sendPendingReports();
      }
    }).catch(adapters.logError);
  }

  const unsubscribe = subscribeToOnlineTransition(connection, () => {
    sender.clearBackoffs();
    sendPendingReports();
  });
  signal.addEventListener('abort', () => {
    unsubscribe();
    sender.clearBackoffs();
  });
  sendPendingReports();

  return {
    sendPendingReports,
    beginListen: (trackId) =>
      createLiveListen({ session, adapters, sender, trackId, enqueueRequest, onEnded: sendPendingReports }),
  };
}
