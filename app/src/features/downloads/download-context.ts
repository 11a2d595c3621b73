import type { StoreApi } from 'zustand/vanilla';
import type { Adapters } from '../../adapters/adapters';
import type { ServerSession } from '../servers/server-session';
import type { Settings } from '../settings/settings';

/** The dependencies of each step of a download. */
export interface DownloadContext {
  session: ServerSession;
  adapters: Adapters;
  settings: StoreApi<Settings>;
  /** Aborted when the service is disposed. A transfer has its own, which a pause or a deletion also aborts. */
  signal: AbortSignal;
}
