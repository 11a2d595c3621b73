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
  const test = await startWriteTest('jellyfin');
  test.server.faults.add(fault);
  await test.runAction(() => test.favorites.setFavorite(test.getItem('a').id, true));
  return test;
}

function getAttemptCount({ server }: WriteTest): number {
  return server.requests.filter(isFavoriteWrite).length;
}

it('retries after 30 s, 2 minutes and 10 minutes', async () => {
  const test = await startWithFailedFavorite(SERVER_ERROR);
  const attemptCounts: number[] = [];

  for (const durationMs of [29_999, 1, 119_999, 1, 599_999, 1, DAY_MS]) {
    await test.adapters.clock.advanceTime(durationMs);
    attemptCounts.push(getAttemptCount(test));
  }

  expect(attemptCounts).toEqual([1, 2, 2, 3, 3, 4, 4]);
});

it('retries at each launch, and drops the report after 10 attempts', async () => {
  let test = await startWithFailedFavorite(SERVER_ERROR);

  for (let launchCount = 0; launchCount < 10; launchCount += 1) {
    test = await relaunchApp(test);
  }

  expect(getAttemptCount(test)).toBe(10);
  expect(await test.queryPendingReports()).toEqual([]);
});

it('drops the report of a deleted item at the second attempt', async () => {
  const test = await startWithFailedFavorite({ type: 'status', status: 404, matches: isFavoriteWrite });

  await test.adapters.clock.advanceTime(30_000);

  expect(await test.queryPendingReports()).toEqual([]);
});

it('sends other reports while one waits for its retry', async () => {
  const test = await startWithFailedFavorite({ ...SERVER_ERROR, count: 1 });

  await test.runAction(() => test.favorites.setFavorite(test.getItem('b').id, true));

  expect(['a', 'b'].map((name) => test.getServerUserData(name).isFavorite)).toEqual([false, true]);
});

it('counts no attempt during two weeks offline', async () => {
  let test = await startWithFailedFavorite({ type: 'stopped' });

  for (let dayCount = 0; dayCount < 14; dayCount += 1) {
    test = await relaunchApp(test);
    test.adapters.appStateMonitor.setState('background');
    await test.adapters.clock.advanceTime(DAY_MS);
  }

  expect(await test.queryPendingReports()).toMatchObject([{ attemptCount: 0 }]);
});

it('sends a report after a kill', async () => {
  const test = await startWithFailedFavorite({ type: 'stopped' });
  test.server.faults.clear();

  await relaunchApp(test);

  expect(test.getServerUserData('a').isFavorite).toBe(true);
});

it('keeps a report while signed out, and sends it when the token is accepted again', async () => {
  const test = await startWithFailedFavorite({ type: 'unauthorized' });
  await test.adapters.clock.advanceTime(DAY_MS);
  expect(await test.queryPendingReports()).toMatchObject([{ attemptCount: 0 }]);

  await test.setServerReachable(true);

  expect(test.getServerUserData('a').isFavorite).toBe(true);
});

it('sends nothing once its session is disposed', async () => {
  const test = await startWithFailedFavorite(SERVER_ERROR);

  await test.session.dispose();
  await test.adapters.clock.advanceTime(DAY_MS);

  expect(getAttemptCount(test)).toBe(1);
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

  expect([ownServer, otherServer].map(({ state }) => state.getUserData(trackId).isFavorite)).toEqual([true, false]);
});
