import type { Clock } from '../../adapters/clock';
import type { ServerDatabase } from '../../database/server-database';
import type { MediaServerApi } from '../../media-server/media-server-api';

/** The dependencies of each step of a sync. */
export interface SyncContext {
  api: MediaServerApi;
  database: ServerDatabase;
  clock: Clock;
  signal: AbortSignal;
  /** Resolves when no request of the user's is waiting for the network. */
  waitForIdleNetwork: () => Promise<void>;
}
