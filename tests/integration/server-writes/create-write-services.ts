import { createFavoriteService } from '../../../app/src/features/favorites/favorite-service';
import { createPlaylistService } from '../../../app/src/features/playlists/playlist-service';
import { startPlaybackReporting } from '../../../app/src/features/reporting/playback-reporter';
import { createReportQueue } from '../../../app/src/features/reporting/report-queue';
import { createSyncService } from '../../../app/src/features/sync/sync-service';
import type { TestPlayback } from '../../support/create-test-playback';
import { waitUntil } from '../../support/wait-until';

/** Starts the services that write to the server, beside a running sync. */
export async function createWriteServices({ adapters, session, playback }: TestPlayback) {
  const reportQueue = createReportQueue({ session, adapters });
  const reporter = startPlaybackReporting({ session, adapters, reportQueue, playback });
  const favorites = createFavoriteService({ session, adapters, reportQueue });
  const sync = await createSyncService({ session, adapters, isPlaybackBuffering: () => false });
  const playlists = createPlaylistService({ session, adapters, sync });
  await waitUntil(() => sync.store.getState().activity !== 'syncing');
  await adapters.waitForIdle();
  const queryPendingReports = () => session.database.reader.selectFrom('pendingReports').selectAll().execute();
  return { reporter, favorites, sync, playlists, queryPendingReports };
}
