import type { FakeRequest } from '../../../dev/fake-media-server/http/fake-request';
import { createNumberedLibrary } from '../../support/create-numbered-library';
import { NO_NETWORK } from '../../support/create-test-adapters';
import { HOUR_MS } from '../../support/durations';
import { createUnsyncedApp, queryTrackCount } from './create-unsynced-app';

const FIRST_RETRY_DELAY_MS = 5000;
const LIBRARY = { ...createNumberedLibrary(1, 2), playlists: [{ name: 'Mix', itemNames: ['Track 1.1'] }] };

const isLibraryList = ({ path }: FakeRequest) => path === '/UserViews';

it('syncs the tracks although one playlist is always invalid', async () => {
  const { server, session, runSync } = await createUnsyncedApp(LIBRARY);
  server.overrideRoute('GET /Playlists/:itemId/Items', () => ({ json: {} }));

  await runSync();

  expect(await queryTrackCount(session)).toBe(2);
});

it('does not mark the playlists as complete when the server fails while they are requested', async () => {
  const { server, startSync } = await createUnsyncedApp(LIBRARY);
  server.overrideRoute('GET /Playlists/:itemId/Items', () => {
    server.faults.add({ type: 'status', status: 502 });
    return { status: 502 };
  });
  const sync = await startSync();

  await sync.refreshLibrary();

  expect(sync.store.getState().completeTypes).not.toContain('playlist');
});

it('retries a sync that failed in the background on the return to the foreground', async () => {
  const { adapters, server, startSync } = await createUnsyncedApp(LIBRARY, { isClockFrozen: true });
  server.faults.add({ type: 'status', status: 500, count: 1, matches: isLibraryList });
  adapters.appStateMonitor.setState('background');
  const sync = await startSync();
  await adapters.waitForIdle();

  adapters.appStateMonitor.setState('foreground');
  await adapters.clock.advanceTime(FIRST_RETRY_DELAY_MS);

  expect(sync.store.getState().activity).toBe('idle');
});

it('retries a sync that fails once after a long outage', async () => {
  const { adapters, server, session, startSync } = await createUnsyncedApp(LIBRARY, { isClockFrozen: true });
  const endOutage = server.faults.add({ type: 'stopped' });
  adapters.networkMonitor.setState(NO_NETWORK);
  const sync = await startSync();
  await adapters.clock.advanceTime(HOUR_MS);
  server.faults.add({ type: 'status', status: 500, count: 1, matches: isLibraryList });

  endOutage();
  await session.connection.checkConnection();
  await adapters.clock.advanceTime(FIRST_RETRY_DELAY_MS);

  expect(sync.store.getState().activity).toBe('idle');
});
