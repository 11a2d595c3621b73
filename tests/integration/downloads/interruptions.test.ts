import { createHash } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import * as fc from 'fast-check';
import { AUDIO_FILES } from '../../../dev/fake-media-server/audio/audio-files';
import type { FakeMediaServer } from '../../../dev/fake-media-server/start-fake-media-server';
import { createTemporaryDirectory, runCleanups } from '../../support/cleanup';
import { ARTWORK } from '../../support/create-numbered-library';
import { MOBILE_DATA, WIFI } from '../../support/create-test-adapters';
import { type DownloadApp, hashFile, isOriginalTransfer, relaunchApp, startDownloadTest } from './start-download-test';

const TRACK_COUNT = 12;
const MIN_TRACK_BYTES = 150_000;

interface Interruption {
  type: 'kill' | 'outage' | 'networkChange' | 'deleteAndRequeue';
  /** The number of SQL statements that run first. */
  statementCount: number;
  /** The byte offset at which the server truncates the next two transfers. */
  truncationOffset: number;
}

const interruptionArbitrary: fc.Arbitrary<Interruption> = fc.record({
  type: fc.constantFrom('kill', 'kill', 'outage', 'networkChange', 'deleteAndRequeue'),
  statementCount: fc.noBias(fc.integer({ min: 1, max: 120 })),
  truncationOffset: fc.noBias(fc.integer({ min: 0, max: MIN_TRACK_BYTES })),
});

/** Each file has its own non-repeating bytes, so that any splice or swap changes its hash. */
function createTracks() {
  const directory = createTemporaryDirectory();
  return Array.from({ length: TRACK_COUNT }, (_value, index) => {
    const name = `Track ${index}`;
    const filePath = path.join(directory, `${index}.flac`);
    writeFileSync(
      filePath,
      createHash('shake256', { outputLength: MIN_TRACK_BYTES + index })
        .update(name)
        .digest(),
    );
    return { name, audioFile: { ...AUDIO_FILES.flac, path: filePath } };
  });
}

/** Resolves after `statementCount` SQL statements, or earlier if the app becomes idle. */
function waitForStatements({ adapters }: DownloadApp, statementCount: number): Promise<void> {
  let remainingCount = statementCount;
  return new Promise((resolve) => {
    adapters.sqlite.onStatement = () => {
      remainingCount -= 1;
      if (remainingCount === 0) {
        resolve();
      }
    };
    void adapters.waitForIdle().then(resolve);
  });
}

async function interruptApp(
  app: DownloadApp,
  server: FakeMediaServer,
  type: Interruption['type'],
): Promise<DownloadApp> {
  switch (type) {
    case 'kill':
      return relaunchApp(app, server);
    case 'outage': {
      const restoreServer = server.faults.add({ type: 'stopped' });
      await app.adapters.waitForIdle();
      restoreServer();
      await app.session.connection.checkConnection();
      return app;
    }
    case 'networkChange':
      app.adapters.networkMonitor.setState(WIFI);
      return app;
    case 'deleteAndRequeue':
      await app.deleteDownload('Album');
      await app.queueItem('Album');
      return app;
  }
}

async function checkInterruptions(interruptions: Interruption[]): Promise<void> {
  const tracks = createTracks();
  const { app: firstApp, server } = await startDownloadTest({
    library: {
      albums: [{ name: 'Album', tracks, artwork: ARTWORK }],
      playlists: [{ name: 'Mix', itemNames: ['Track 7', 'Track 1'] }],
    },
  });
  let app = firstApp;
  server.faults.add({ type: 'throttle', bytesPerSecond: 2_500_000, matches: isOriginalTransfer });
  app.adapters.networkMonitor.setState(MOBILE_DATA);
  await app.queueItem('Album');
  await app.queueItem('Mix');
  app.adapters.networkMonitor.setState(WIFI);

  for (const { type, statementCount, truncationOffset } of interruptions) {
    const removeTruncation = server.faults.add({
      type: 'truncate',
      byteCount: truncationOffset,
      count: 2,
      matches: isOriginalTransfer,
    });
    await waitForStatements(app, statementCount);
    expect(app.adapters.loggedErrors).toEqual([]);
    app = await interruptApp(app, server, type);
    removeTruncation();
  }
  await app.finishQueue();

  for (const { name, audioFile } of tracks) {
    expect(await app.hashTrack(name)).toBe(hashFile(audioFile.path));
  }
  const artworkFileCount = 1;
  expect(await app.listFiles()).toHaveLength(TRACK_COUNT + artworkFileCount);
  expect((await app.querySummary()).sizeBytes).toBe(await app.getDiskBytes());
  expect(await app.queryDownload('Album')).toMatchObject({ state: 'done', readyTrackCount: TRACK_COUNT });
  expect(app.adapters.loggedErrors).toEqual([]);
}

it('ends with identical originals, no stray file and the exact size after any kills and truncated transfers', async () => {
  const property = fc.asyncProperty(fc.array(interruptionArbitrary, { minLength: 5, maxLength: 10 }), (interruptions) =>
    checkInterruptions(interruptions).finally(runCleanups),
  );

  await fc.assert(property, { seed: 7, numRuns: 5, endOnFailure: true });
});
