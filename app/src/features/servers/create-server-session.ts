import type { Adapters } from '../../adapters/adapters';
import type { SavedServer } from '../../database/schema/server-tables';
import { openServerDatabase } from '../../database/server-database';
import type { AuthenticationApi, ProbedServer } from '../../media-server/authentication-api';
import { createMediaServerApi } from '../../media-server/create-media-server-api';
import { getImageResource } from '../../media-server/image-resource';
import { createConnectionMonitor } from '../connectivity/create-connection-monitor';
import { scheduleConnectionChecks } from '../connectivity/schedule-connection-checks';
import type { ServerSession } from './server-session';

interface ServerSessionOptions {
  adapters: Adapters;
  authenticationApi: AuthenticationApi;
  getServer: () => SavedServer;
  initialProbe?: ProbedServer;
}

export async function createServerSession(options: ServerSessionOptions): Promise<ServerSession> {
  const { adapters, getServer } = options;
  const controller = new AbortController();
  const { signal } = controller;
  const database = await openServerDatabase(adapters.openDatabase, getServer().id);
  const connection = createConnectionMonitor({ ...options, signal });
  scheduleConnectionChecks(connection, adapters, signal);

  return {
    serverId: getServer().id,
    getServer,
    database,
    connection,
    signal,
    api: createMediaServerApi({ fetch: adapters.fetch, clock: adapters.clock, endpointProvider: connection, signal }),
    getImageResource(image, sizePx) {
      if (image.filePath !== null) {
        return { url: adapters.fileStore.getFileUrl(image.filePath), headers: {} };
      }
      // Images need no token, so one can be requested, or found in the cache, before an address is verified.
      const address = connection.store.getState().address ?? { baseUrl: getServer().baseUrl, customHeaders: {} };
      return getImageResource(address, image, sizePx);
    },
    async dispose() {
      controller.abort();
      await database.close();
    },
  };
}
