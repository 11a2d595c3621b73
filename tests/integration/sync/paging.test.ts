import { NetworkError } from '../../../app/src/adapters/fetch';
import { getNextPageSize } from '../../../app/src/features/sync/fetch-pages';
import type { FakeResponse } from '../../../dev/fake-media-server/http/fake-response';
import type { FakeMediaServer } from '../../../dev/fake-media-server/start-fake-media-server';
import { createNumberedLibrary } from '../../support/create-numbered-library';
import { createTestAdapters } from '../../support/create-test-adapters';
import { createTestSession } from '../../support/create-test-session';
import { getServerSnapshot, queryDatabaseSnapshot } from '../../support/library-snapshot';
import { startTestServer } from '../../support/test-server';
import { createUnsyncedApp, isTrackPassRequest, queryTrackCount } from './create-unsynced-app';

function readList({ json }: FakeResponse) {
  return json as { Items: { Name: string }[]; TotalRecordCount: number };
}

function inflateTotalCount(server: FakeMediaServer, route: string): void {
  server.overrideRoute(route, async (request, defaultHandler) => {
    const { Items, TotalRecordCount } = readList(await defaultHandler(request));
    return { json: { Items, TotalRecordCount: TotalRecordCount === 0 ? 0 : TotalRecordCount + 2 } };
  });
}

it.each([
  ['doubles after a fast page', 250, 1000, 500],
  ['stays after an ordinary page', 250, 7000, 250],
  ['halves after a slow page', 250, 20_000, 125],
  ['has a maximum', 800, 1000, 1000],
  ['has a minimum', 62, 20_000, 50],
])('the page size %s', (_description, pageSize, durationMs, expectedPageSize) => {
  expect(getNextPageSize(pageSize, durationMs)).toBe(expectedPageSize);
});

it('syncs a server on which pages above 100 items time out', async () => {
  const server = await startTestServer({ library: createNumberedLibrary(3, 100) });
  const adapters = createTestAdapters();
  const sendRequest = adapters.fetch.bind(adapters);
  adapters.fetch = (request) =>
    Number(new URL(request.url).searchParams.get('Limit')) > 100
      ? Promise.reject(new NetworkError('timeout', 'Limit exceeds 100'))
      : sendRequest(request);

  const session = await createTestSession(adapters, server);

  expect(await queryTrackCount(session)).toBe(300);
});

it('loses no track when the order of tied tracks differs between two pages', async () => {
  const { server, session, runSync } = await createUnsyncedApp(createNumberedLibrary(4, 100));
  server.overrideRoute('GET /Items', async (request, defaultHandler) => {
    const startIndex = Number(request.query.StartIndex);
    if (!isTrackPassRequest(request) || startIndex === 0) {
      return defaultHandler(request);
    }
    const list = readList(await defaultHandler({ ...request, query: { ...request.query, StartIndex: '', Limit: '' } }));
    // The track after the first page moves before the overlap, so that neither page lists it.
    list.Items.splice(230, 0, ...list.Items.splice(250, 1));
    return { json: { ...list, Items: list.Items.slice(startIndex) } };
  });

  await runSync();

  expect(await queryTrackCount(session)).toBe(400);
});

it.each(['GET /Items', 'GET /Artists'])('completes when %s counts more items than it lists', async (route) => {
  const { server, session, runSync } = await createUnsyncedApp(createNumberedLibrary(3, 10));
  inflateTotalCount(server, route);

  await runSync();

  expect(await queryDatabaseSnapshot(session.database)).toEqual(getServerSnapshot(server.state));
});

it('starts no later pass for a count that stays too high', async () => {
  const { server, runSync } = await createUnsyncedApp(createNumberedLibrary(3, 10));
  inflateTotalCount(server, 'GET /Items');
  await runSync();
  server.requests.length = 0;

  await runSync();

  expect(server.requests.filter(isTrackPassRequest)).toEqual([]);
});

it('needs one pass for a library with a malformed track', async () => {
  const { server, session, runSync } = await createUnsyncedApp(createNumberedLibrary(3, 10));
  server.overrideRoute('GET /Items', async (request, defaultHandler) => {
    const list = readList(await defaultHandler(request));
    return { json: { ...list, Items: list.Items.map((item) => (item.Name === 'Track 2.2' ? {} : item)) } };
  });

  await runSync();

  expect(await queryTrackCount(session)).toBe(29);
  expect(server.requests.filter(isTrackPassRequest)).toHaveLength(1);
});
