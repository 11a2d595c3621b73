import type { Adapters } from './adapters/adapters';
import { type CastService, createCastService } from './features/casting/cast-service';
import { createDownloadService, type DownloadService } from './features/downloads/download-service';
import { createFavoriteService, type FavoriteService } from './features/favorites/favorite-service';
import { createLibraryService, type LibraryService } from './features/library/library-service';
import { createPlaybackService, type PlaybackServiceOptions } from './features/playback/create-playback-service';
import type { PlaybackService } from './features/playback/playback-service';
import { createPlaylistService, type PlaylistService } from './features/playlists/playlist-service';
import { startPlaybackReporting } from './features/reporting/playback-reporter';
import { createReportQueue, type ReportQueue } from './features/reporting/report-queue';
import type { ServerSession } from './features/servers/server-session';
import { createSyncService, type SyncService } from './features/sync/sync-service';

/** What runs for every saved server, until its session is disposed. */
export interface SessionServices {
  session: ServerSession;
  reportQueue: ReportQueue;
}

/** What runs only for the active server. */
export interface ActiveServer extends SessionServices {
  casting: CastService;
  downloads: DownloadService;
  favorites: FavoriteService;
  library: LibraryService;
  playback: PlaybackService;
  playlists: PlaylistService;
  sync: SyncService;
  dispose: () => Promise<void>;
}

type AppDependencies = Omit<PlaybackServiceOptions, 'session'>;

export function createSessionServices(session: ServerSession, adapters: Adapters): SessionServices {
  return { session, reportQueue: createReportQueue({ session, adapters }) };
}

export async function createActiveServer(
  sessionServices: SessionServices,
  app: AppDependencies,
): Promise<ActiveServer> {
  const { session, reportQueue } = sessionServices;
  const { adapters } = app;
  const playback = await createPlaybackService({ ...app, session });
  const isPlaybackBuffering = () => playback.store.getState().status === 'buffering';
  const sync = await createSyncService({ session, adapters, isPlaybackBuffering });
  const library = await createLibraryService(session, sync);
  const reporter = startPlaybackReporting({ session, adapters, reportQueue, playback });
  const favorites = createFavoriteService({ session, adapters, reportQueue });
  const playlists = createPlaylistService({ session, adapters, sync });
  const downloads = createDownloadService({ ...app, session, library, sync });
  sync.store.subscribe(({ activity }, previousState) => {
    // A sync gives detached items their new ids, which makes their reports due.
    if (activity !== 'syncing' && previousState.activity === 'syncing') {
      reportQueue.sendPendingReports();
    }
  });
  const casting = createCastService({ session, adapters, playback });
  playback.favoritePresses.subscribe((track) => {
    favorites.toggleFavorite(track.id).catch(adapters.logError);
  });

  return {
    ...sessionServices,
    casting,
    downloads,
    favorites,
    library,
    playback,
    playlists,
    sync,
    async dispose() {
      await playback.dispose();
      await Promise.all([
        reporter.dispose(),
        casting.dispose(),
        downloads.dispose(),
        playlists.dispose(),
        sync.dispose(),
      ]);
    },
  };
}
