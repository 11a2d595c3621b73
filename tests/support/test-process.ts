import { setImmediate as waitForImmediate, setTimeout as waitForTimeout } from 'node:timers/promises';

/** An operation that takes longer is treated as hanging, so that a test can advance the clock to its timeout. */
const MAX_IDLE_WAIT_MS = 2000;

/** The I/O of one launch of the app. */
export interface TestProcess {
  /** Runs `operation` with a signal that `signal` or a kill aborts. After a kill, the result never settles. */
  runOperation: <Result>(operation: (signal: AbortSignal) => Promise<Result>, signal?: AbortSignal) => Promise<Result>;
  /** Resolves when no operation is running and none has started in the following task. */
  waitForIdle: () => Promise<void>;
  /** Aborted by `kill`. */
  signal: AbortSignal;
  kill: () => void;
}

export function createTestProcess(): TestProcess {
  const processController = new AbortController();
  const operations = new Map<AbortController, number>();

  function blockAfterKill(): Promise<void> | undefined {
    return processController.signal.aborted ? new Promise(() => undefined) : undefined;
  }

  function isBusy(): boolean {
    return [...operations.values()].some((startedAtMs) => Date.now() - startedAtMs < MAX_IDLE_WAIT_MS);
  }

  return {
    signal: processController.signal,
    async runOperation(operation, signal) {
      if (processController.signal.aborted) {
        await blockAfterKill();
      }
      const controller = new AbortController();
      const abortOperation = () => controller.abort();
      if (signal?.aborted) {
        abortOperation();
      }
      signal?.addEventListener('abort', abortOperation);
      operations.set(controller, Date.now());
      try {
        return await operation(controller.signal);
      } finally {
        operations.delete(controller);
        signal?.removeEventListener('abort', abortOperation);
        await blockAfterKill();
      }
    },
    async waitForIdle() {
      await waitForImmediate();
      while (isBusy()) {
        await waitForTimeout(1);
        await waitForImmediate();
      }
    },
    kill() {
      processController.abort();
      operations.forEach((_startedAtMs, controller) => controller.abort());
    },
  };
}
