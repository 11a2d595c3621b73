import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { createStore } from 'zustand/vanilla';
import { selectLibraryItems, toLibraryItem } from '../../../app/src/database/library-item';
import { queryDownload, queryDownloadSummary } from '../../../app/src/features/downloads/download-queries';
import { createDownloadService } from '../../../app/src/features/downloads/download-service';
import type { DownloadActivity } from '../../../app/src/features/downloads/download-store';
import { createLibraryService } from '../../../app/src/features/library/library-service';
import { queryFirstItems } from '../../../app/src/features/library/list-queries';
import type { Settings } from '../../../app/src/features/settings/settings';
import { createSyncService } from '../../../app/src/features/sync/sync-service';
import { createI18n } from '../../../app/src/i18n/create-i18n';
import type { ItemType } from '../../../app/src/media-server/server-item';
import { AUDIO_FILES } from '../../../dev/fake-media-server/audio/audio-files';
import type { FakeRequest } from '../../../dev/fake-media-server/http/fake-request';
import type { LibraryDefinition } from '../../../dev/fake-media-server/library-definition';
import type { FakeMediaServer, FakeMediaServerOptions } from '../../../dev/fake-media-server/start-fake-media-server';
import { createTestAdapters, type DeviceStorage } from '../../support/create-test-adapters';
import { createTestSession, syncSession } from '../../support/create-test-session';
import { ARTWORK, createNumberedAlbum } from '../../support/create-numbered-library';
import { startTestServer, type TestAccount } from '../../support/test-server';
import { waitUntil } from '../../support/wait-until';

const LIBRARY: LibraryDefinition = {
  albums: [
    { ...createNumberedAlbum(1, 4), artwork: ARTWORK },
    { ...createNumberedAlbum(2, 2), audioFile: AUDIO_FILES.mp3 },
    { ...createNumberedAlbum(3, 1), artistNames: ['Artist 2'], audioFile: AUDIO_FILES.alac },
  ],
  playlists: [
    { name: 'Mix', itemNames: ['Track 2.1', 'Track 1.1'] },
    { name: 'Empty', itemNames: [] },
  ],
};

export function hashFile(filePath: string): string {
  return createHash('sha256').update(readFileSync(filePath)).digest('hex');
}

export const FLAC_HASH = hashFile(AUDIO_FILES.flac.path);

/** Matches the transfer of an original, and not the one-byte request before it. */
export const isOriginalTransfer = ({ path, headers }: FakeRequest) =>
  path.endsWith('/Download') && headers.range !== 'bytes=0-0';
export const isResumedTransfer = (request: FakeRequest) => isOriginalTransfer(request) && 'range' in request.headers;
export const isTranscode = ({ path }: FakeRequest) => path.includes('/stream.');

export function startDownloadServer(options: Partial<FakeMediaServerOptions> = {}): Promise<FakeMediaServer> {
  return startTestServer({ library: LIBRARY, ...options });
}

interface LaunchOptions {
  storage?: DeviceStorage;
  settings?: Partial<Settings>;
  shouldSync?: boolean;
}

export type DownloadApp = Awaited<ReturnType<typeof launchDownloadApp>>;

/** Starts a download service on a frozen clock. After the first sync, the library changes only in `syncLibrary`. */
export async function launchDownloadApp(account: TestAccount, options: LaunchOptions = {}) {
  const adapters = createTestAdapters({ storage: options.storage, isClockFrozen: true });
  const session = await createTestSession(adapters, account, { shouldSync: options.shouldSync });
  const { reader } = session.database;
  const sync = await createSyncService({ session, adapters, isPlaybackBuffering: () => false });
  await sync.dispose();
  const settings = createStore<Settings>(() => ({
    activeServerId: session.serverId,
    downloadQuality: 'original',
    mobileStreamMode: 'hls',
    isDownloadWifiOnly: true,
    ...options.settings,
  }));
  const library = await createLibraryService(session, sync);
  const downloads = createDownloadService({
    session,
    adapters,
    settings,
    library,
    sync,
    i18n: await createI18n(['en']),
  });

  const findItem = async (name: string) =>
    toLibraryItem(await selectLibraryItems(reader).where('name', '=', name).executeTakeFirstOrThrow());
  const queueItem = async (name: string) => downloads.downloadItem(await findItem(name));
  const listFiles = () => adapters.fileStore.listFiles(session.serverId);
  const getDiskBytes = async () => (await listFiles()).reduce((sum, file) => sum + file.sizeBytes, 0);
  const resolvePath = (path: string) => fileURLToPath(adapters.fileStore.getFileUrl(path));
  const waitForActivity = (activity: DownloadActivity) =>
    waitUntil(() => downloads.store.getState().activity === activity);

  async function getTrackPath(name: string): Promise<string> {
    const files = reader.selectFrom('trackFiles').select('path').where('state', '=', 'done');
    return resolvePath((await files.where('trackId', '=', (await findItem(name)).id).executeTakeFirstOrThrow()).path);
  }

  /** Skips retry delays until the queue is idle. */
  function finishQueue(): Promise<void> {
    return waitUntil(async () => {
      await adapters.clock.advanceTime(5000);
      return downloads.store.getState().activity === 'idle';
    });
  }

  return {
    adapters,
    downloads,
    reader,
    session,
    settings,
    sync,
    findItem,
    finishQueue,
    getDiskBytes,
    getTrackPath,
    listFiles,
    queueItem,
    resolvePath,
    waitForActivity,
    downloadItem: (name: string) => queueItem(name).then(finishQueue),
    deleteDownload: async (name: string) => downloads.deleteDownload((await findItem(name)).id),
    hashTrack: async (name: string) => hashFile(await getTrackPath(name)),
    queryDownload: async (name: string) => queryDownload(reader, (await findItem(name)).id),
    querySummary: () => queryDownloadSummary(reader),
    syncLibrary: () => syncSession(adapters, session),
    async listOfflineNames(type: ItemType) {
      const items = await queryFirstItems(
        reader,
        { type, sort: 'name', isDescending: false, isDownloadedOnly: true },
        100,
      );
      return items.map((item) => item.name);
    },
    /** Resolves when part of an original is on disk and is recorded as resumable. */
    waitForPartialFile: () =>
      waitUntil(async () => {
        const files = await reader.selectFrom('trackFiles').selectAll().where('maxResumeOffset', '>', 0).execute();
        return files.length > 0;
      }),
  };
}

export async function startDownloadTest(options: LaunchOptions & Partial<FakeMediaServerOptions> = {}) {
  const server = await startDownloadServer(options);
  return { server, app: await launchDownloadApp(server, options) };
}

/** Kills `app`, and launches it again on the same storage. */
export async function relaunchApp(app: DownloadApp, account: TestAccount): Promise<DownloadApp> {
  await app.adapters.killProcess();
  return launchDownloadApp(account, { storage: app.adapters.storage, settings: app.settings.getState() });
}

/** Starts "Track 1.1" on a transfer that is too slow to finish. Later transfers run at full speed. */
export async function startSlowTransfer(app: DownloadApp, server: FakeMediaServer): Promise<void> {
  server.faults.add({ type: 'throttle', bytesPerSecond: 5000, count: 1, matches: isOriginalTransfer });
  await app.queueItem('Track 1.1');
  await app.waitForPartialFile();
}

/** Resolves when the track of `startSlowTransfer` is queued again. */
export function waitForPausedTransfer(app: DownloadApp): Promise<void> {
  return waitUntil(async () => (await app.findItem('Track 1.1')).downloadState === 'queued');
}
