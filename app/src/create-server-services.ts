import { createLibraryService, type LibraryService } from './features/library/library-service';
import { createPlaybackService, type PlaybackServiceOptions } from './features/playback/create-playback-service';
import type { PlaybackService } from './features/playback/playback-service';
import type { ServerSession } from './features/servers/server-session';
import { createSyncService, type SyncService } from './features/sync/sync-service';

/** What runs for every saved server, until its session is disposed. */
export interface SessionServices {
  session: ServerSession;
}

/** What runs only for the active server. */
export interface ActiveServer extends SessionServices {
  library: LibraryService;
  playback: PlaybackService;
  sync: SyncService;
  dispose: () => Promise<void>;
}

type AppDependencies = Omit<PlaybackServiceOptions, 'session'>;

export function createSessionServices(session: ServerSession): SessionServices {
  return { session };
}

export async function createActiveServer(
  sessionServices: SessionServices,
  app: AppDependencies,
): Promise<ActiveServer> {
  const { session } = sessionServices;
  const { adapters } = app;
  const playback = await createPlaybackService({ ...app, session });
  const isPlaybackBuffering = () => playback.store.getState().status === 'buffering';
  const sync = await createSyncService({ session, adapters, isPlaybackBuffering });
  const library = await createLibraryService(session, sync);

  return {
    ...sessionServices,
    library,
    playback,
    sync,
    async dispose() {
      await playback.dispose();
      await sync.dispose();
    },
  };
}
