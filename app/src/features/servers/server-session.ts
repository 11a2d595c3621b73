import type { HttpResource } from '../../adapters/fetch';
import type { LibraryImage } from '../../database/library-item';
import type { SavedServer } from '../../database/schema/server-tables';
import type { ServerDatabase } from '../../database/server-database';
import type { MediaServerApi } from '../../media-server/media-server-api';
import type { ConnectionMonitor } from '../connectivity/connection-state';

/** One saved server's database, client and status. It exists for inactive servers too. */
export interface ServerSession {
  serverId: string;
  getServer: () => SavedServer;
  database: ServerDatabase;
  api: MediaServerApi;
  connection: ConnectionMonitor;
  /** Returns the downloaded copy of `image` if there is one, else its address at `sizePx`. */
  getImageResource: (image: LibraryImage, sizePx: number) => HttpResource;
  /** Aborted by `dispose`. */
  signal: AbortSignal;
  dispose: () => Promise<void>;
}
