import { createFakeSsdpClient } from '../../dev/fake-renderer/fake-ssdp-client';
import { createTestAdapters, type TestAdapters } from '../support/create-test-adapters';
import { failDatabaseWrites } from '../support/fail-database-writes';
import { launchTestApp, type TestApp } from '../support/launch-test-app';
import type { PrivacyAudit } from './privacy-audit';
import type { SoakNetwork } from './soak-network';

const FREE_SPACE_BYTES = 50e9;

/** One phone over many launches of the app. */
export interface SoakPhone {
  getApp: () => TestApp;
  isKilled: () => boolean;
  killApp: () => void;
  relaunchApp: () => Promise<void>;
  setDiskFull: (isDiskFull: boolean) => void;
  /** Calls `callback` within the app's work: at the SQL statement that follows `statementCount` others. */
  interruptAfterStatements: (statementCount: number, callback: () => void) => void;
  hasPendingInterruption: () => boolean;
}

export async function launchSoakPhone(
  network: SoakNetwork,
  privacyAudit: PrivacyAudit,
  getNowMs: () => number,
): Promise<SoakPhone> {
  let interruption: { statementCount: number; callback: () => void } | null = null;
  let isDiskFull = false;
  let isKilled = false;

  function countStatement(): void {
    if (interruption?.statementCount === 0) {
      const { callback } = interruption;
      interruption = null;
      callback();
    } else if (interruption) {
      interruption.statementCount -= 1;
    }
  }

  function createAdapters(previousAdapters?: TestAdapters): TestAdapters {
    const adapters = createTestAdapters({
      isClockFrozen: true,
      storage: previousAdapters?.storage,
      networkState: previousAdapters?.networkMonitor.getState(),
      ssdpClient: createFakeSsdpClient([network.renderer, network.otherRenderer]),
    });
    const { clock, fileStore, sqlite } = adapters;
    clock.shiftWallClock(getNowMs() - clock.getNowMs());

    failDatabaseWrites(sqlite, () => isDiskFull);
    const failWrite = sqlite.onStatement;
    sqlite.onStatement = (sql, parameters) => {
      countStatement();
      failWrite(sql, parameters);
    };

    const { downloadFile } = fileStore;
    fileStore.freeSpaceBytes = isDiskFull ? 0 : FREE_SPACE_BYTES;
    fileStore.downloadFile = (request) => {
      privacyAudit.checkRequest(request);
      return downloadFile(request);
    };
    return adapters;
  }

  let app = await launchTestApp({ adapters: createAdapters(), accounts: network.accounts });

  return {
    getApp: () => app,
    isKilled: () => isKilled,
    killApp() {
      isKilled = true;
      void app.adapters.killProcess();
    },
    async relaunchApp() {
      app = await launchTestApp({ adapters: createAdapters(app.adapters) });
      isKilled = false;
    },
    setDiskFull(newIsDiskFull) {
      isDiskFull = newIsDiskFull;
      app.adapters.fileStore.freeSpaceBytes = isDiskFull ? 0 : FREE_SPACE_BYTES;
    },
    interruptAfterStatements(statementCount, callback) {
      interruption = { statementCount, callback };
    },
    hasPendingInterruption: () => interruption !== null,
  };
}
