import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import type { Adapters } from '../adapters';
import type { BackgroundTaskRunner, ProgressNotification } from '../background-task-runner';
import { requireLocalModule } from './require-local-module';

interface BackgroundTaskModule {
  beginTask: (taskId: string, name: string) => Promise<void>;
  /** Does nothing when `taskId` has ended or expired. */
  endTask: (taskId: string) => Promise<void>;
  setProgressNotification: (notification: ProgressNotification | null) => Promise<void>;
}

type BackgroundTaskEvent = { type: 'expiration'; taskId: string };

export function createBackgroundTaskRunner(logError: Adapters['logError']): BackgroundTaskRunner {
  const { nativeModule, subscribe } = requireLocalModule<BackgroundTaskModule, BackgroundTaskEvent>('BackgroundTask');
  return {
    canRunIndefinitely: Platform.OS === 'android',
    beginTask(name, onExpire) {
      const taskId = randomUUID();
      const unsubscribe = subscribe((event) => {
        if (event.taskId === taskId) {
          onExpire();
          endTask();
        }
      });
      function endTask(): void {
        unsubscribe();
        nativeModule.endTask(taskId).catch(logError);
      }
      nativeModule.beginTask(taskId, name).catch(logError);
      return { end: endTask };
    },
    setProgressNotification: (notification) => nativeModule.setProgressNotification(notification),
  };
}
