import { openAppDatabase } from '../../../app/src/database/app-database';
import { createFavoriteService } from '../../../app/src/features/favorites/favorite-service';
import { createReportQueue } from '../../../app/src/features/reporting/report-queue';
import { createServerRegistry } from '../../../app/src/features/servers/server-registry';
import type { Fault } from '../../../dev/fake-media-server/http/faults';
import { authenticationApi } from '../../support/api-session';
import { createNumberedLibrary } from '../../support/create-numbered-library';
import { createTestAdapters } from '../../support/create-test-adapters';
import { syncSession } from '../../support/create-test-session';
import { DAY_MS } from '../../support/durations';
import { addTestServer, startTestServer } from '../../support/test-server';
import { isFavoriteWrite, relaunchApp, startWriteTest, type WriteTest } from './start-write-test';

const SERVER_ERROR: Fault = { type: 'status', status: 500, matches: isFavoriteWrite };

async function startWithFailedFavorite(fault: Fault): Promise<WriteTest> {
  const app = await startWriteTest('jellyfin');
  app.server.faults.add(fault);
  await app.runAction(() => app.favorites.setFavorite(app.getItem('a').id, true));
  return app;
}

function getAttemptCount({ server }: WriteTest): number {
  return server.requests.filter(isFavoriteWrite).length;
}

it('retries after 30 s, 2 minutes and 10 minutes', async () => {
  const app = await startWithFailedFavorite(SERVER_ERROR);
  const attemptCounts: number[] = [];

  for (const durationMs of [29_999, 1, 119_999, 1, 599_999, 1, DAY_MS]) {
    await app.adapters.clock.advanceTime(durationMs);
    attemptCounts.push(getAttemptCount(app));
  }

  expect(attemptCounts).toEqual([1, 2, 2, 3, 3, 4, 4]);
});

it('retries at each launch, and drops the report after 10 attempts', async () => {
  let app = await startWithFailedFavorite(SERVER_ERROR);

  for (let launchCount = 0; launchCount < 10; launchCount += 1) {
    app = await relaunchApp(app);
  }

  expect(getAttemptCount(app)).toBe(10);
  expect(await app.queryPendingReports()).toEqual([]);
});

it('drops the report of a deleted item at the second attempt', async () => {
  const app = await startWithFailedFavorite({ type: 'status', status: 404, matches: isFavoriteWrite });

  await app.adapters.clock.advanceTime(30_000);

  expect(await app.queryPendingReports()).toEqual([]);
});

it('sends other reports while one waits for its retry', async () => {
  const app = await startWithFailedFavorite({ ...SERVER_ERROR, count: 1 });

  await app.runAction(() => app.favorites.setFavorite(app.getItem('b').id, true));

  expect(app.getServerUserData('a').isFavorite).toBe(false);
  expect(app.getServerUserData('b').isFavorite).toBe(true);
});

it('counts no attempt during two weeks offline', async () => {
  let app = await startWithFailedFavorite({ type: 'stopped' });

  for (let dayCount = 0; dayCount < 14; dayCount += 1) {
    app = await relaunchApp(app);
    app.adapters.appStateMonitor.setState('background');
    await app.adapters.clock.advanceTime(DAY_MS);
  }

  expect(await app.queryPendingReports()).toMatchObject([{ attemptCount: 0 }]);
});

it('sends a report after a kill', async () => {
  const app = await startWithFailedFavorite({ type: 'stopped' });
  app.server.faults.clear();

  await relaunchApp(app);

  expect(app.getServerUserData('a').isFavorite).toBe(true);
});

it('keeps a report while signed out, and sends it when the token is accepted again', async () => {
  const app = await startWithFailedFavorite({ type: 'unauthorized' });
  await app.adapters.clock.advanceTime(DAY_MS);
  expect(await app.queryPendingReports()).toMatchObject([{ attemptCount: 0 }]);

  await app.setServerReachable(true);

  expect(app.getServerUserData('a').isFavorite).toBe(true);
});

it('sends nothing once its session is disposed', async () => {
  const app = await startWithFailedFavorite(SERVER_ERROR);

  await app.session.dispose();
  await app.adapters.clock.advanceTime(DAY_MS);

  expect(getAttemptCount(app)).toBe(1);
});

it('sends a report only to its own server, although another has the same item ids', async () => {
  const adapters = createTestAdapters();
  const ownServer = await startTestServer({ kind: 'emby', library: createNumberedLibrary(1, 1) });
  const otherServer = await startTestServer({ kind: 'emby', library: createNumberedLibrary(1, 1) });
  const servers = await createServerRegistry({
    adapters,
    authenticationApi,
    appDatabase: await openAppDatabase(adapters.openDatabase),
    createSessionServices: (session) => ({ session, reportQueue: createReportQueue({ session, adapters }) }),
  });
  const services = servers.getServices(await addTestServer({ adapters, authenticationApi, servers }, ownServer));
  await addTestServer({ adapters, authenticationApi, servers }, otherServer);
  await syncSession(adapters, services.session);
  const trackId = ownServer.state.getItemByName('track', 'Track 1.1').id;

  await createFavoriteService({ ...services, adapters }).setFavorite(trackId, true);
  await adapters.waitForIdle();

  expect(ownServer.state.getUserData(trackId).isFavorite).toBe(true);
  expect(otherServer.state.getUserData(trackId).isFavorite).toBe(false);
});
