import { queryListCount } from '../../../app/src/features/library/list-queries';
import type { ServerSession } from '../../../app/src/features/servers/server-session';
import { createSyncService } from '../../../app/src/features/sync/sync-service';
import type { FakeRequest } from '../../../dev/fake-media-server/http/fake-request';
import type { LibraryDefinition } from '../../../dev/fake-media-server/library-definition';
import { createTestAdapters, type TestAdapterOptions } from '../../support/create-test-adapters';
import { createTestSession, syncSession } from '../../support/create-test-session';
import { startTestServer } from '../../support/test-server';

export async function createUnsyncedApp(library: LibraryDefinition, options?: TestAdapterOptions) {
  const server = await startTestServer({ library });
  const adapters = createTestAdapters(options);
  const session = await createTestSession(adapters, server, { shouldSync: false });
  return {
    server,
    adapters,
    session,
    runSync: () => syncSession(adapters, session),
    startSync: () => createSyncService({ session, adapters, isPlaybackBuffering: () => false }),
  };
}

export function queryTrackCount(session: ServerSession): Promise<number> {
  return queryListCount(session.database.reader, { type: 'track', isDownloadedOnly: false });
}

export function isTrackPassRequest({ query }: FakeRequest): boolean {
  return (
    query.IncludeItemTypes === 'Audio' && Number(query.Limit) >= 250 && !query.IsFavorite && !query.MinDateLastSaved
  );
}
