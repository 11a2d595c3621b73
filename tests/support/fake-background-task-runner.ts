import type { BackgroundTaskRunner, ProgressNotification } from '../../app/src/adapters/background-task-runner';

export interface FakeBackgroundTaskRunner extends BackgroundTaskRunner {
  progressNotification: ProgressNotification | null;
  getRunningTaskCount: () => number;
  /** Ends every running task, as iOS does when the background time is used up. */
  expireTasks: () => void;
}

export function createFakeBackgroundTaskRunner(): FakeBackgroundTaskRunner {
  const runningTasks = new Set<{ onExpire: () => void }>();
  const runner: FakeBackgroundTaskRunner = {
    canRunIndefinitely: true,
    progressNotification: null,
    getRunningTaskCount: () => runningTasks.size,
    beginTask(_name, onExpire) {
      const task = { onExpire };
      runningTasks.add(task);
      return {
        end() {
          runningTasks.delete(task);
        },
      };
    },
    expireTasks() {
      for (const task of [...runningTasks]) {
        task.onExpire();
        runningTasks.delete(task);
      }
    },
    setProgressNotification(notification) {
      runner.progressNotification = notification;
      return Promise.resolve();
    },
  };
  return runner;
}
