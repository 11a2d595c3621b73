import type { Fetch } from '../../../app/src/adapters/fetch';
import type { CastErrorReason } from '../../../app/src/features/casting/cast-error';
import type { FakeMediaServer } from '../../../dev/fake-media-server/start-fake-media-server';
import { startFakeRenderer } from '../../../dev/fake-renderer/start-fake-renderer';
import { registerCleanup } from '../../support/cleanup';
import { createTestAdapters } from '../../support/create-test-adapters';
import { launchTestApp } from '../../support/launch-test-app';
import { startReverseProxy } from '../../support/reverse-proxy';
import { startTestServer, type TestAccount } from '../../support/test-server';
import { waitUntil } from '../../support/wait-until';
import { createCastAlbum } from './start-cast-test';

function startAlbumServer(): Promise<FakeMediaServer> {
  return startTestServer({ library: { albums: [createCastAlbum()] } });
}

async function createProxiedAccount({ url, userName, password }: FakeMediaServer): Promise<TestAccount> {
  const proxy = await startReverseProxy(url);
  return { url: proxy.url, userName, password, customHeaders: proxy.customHeaders };
}

/** Casts the album. The app's requests for `account.url` go to `serverUrl`; the renderer's do not. */
async function castAlbum(account: TestAccount, serverUrl = account.url) {
  const renderer = await startFakeRenderer({ profile: 'rygel' });
  registerCleanup(renderer.close);
  const adapters = createTestAdapters({ ssdpClient: renderer.ssdpClient });
  const fetch: Fetch = (request) => adapters.fetch({ ...request, url: request.url.replace(account.url, serverUrl) });
  const { getActiveServer, playAlbum } = await launchTestApp({
    accounts: [account],
    adapters: { ...adapters, fetch },
  });
  const { casting, playback } = getActiveServer();
  const failureReasons: CastErrorReason[] = [];
  casting.failures.subscribe(({ reason }) => failureReasons.push(reason));
  await playAlbum('a');
  casting.startDiscovery();
  await waitUntil(() => casting.store.getState().targets.length > 0);
  await casting.selectTarget(casting.store.getState().targets[0]?.id ?? null);
  await waitUntil(() => playback.store.getState().status === 'playing');
  await adapters.waitForIdle();
  return { failureReasons, renderer };
}

it('sends no second start report for a track that moves to a renderer', async () => {
  const server = await startAlbumServer();

  await castAlbum(server);

  expect(server.state.sessionReports.filter(({ type }) => type !== 'progress')).toMatchObject([{ type: 'start' }]);
});

it('refuses an address that needs custom headers', async () => {
  const account = await createProxiedAccount(await startAlbumServer());

  await expect(castAlbum(account)).rejects.toMatchObject({ reason: 'customHeaders' });
});

it('gives the renderer the local address of a server that needs custom headers', async () => {
  const server = await startAlbumServer();

  const { renderer } = await castAlbum({ ...(await createProxiedAccount(server)), localUrl: server.url });

  expect(renderer.getState().media?.uri).toContain(`${server.url}/Audio/`);
});

it('refuses an address that makes the URL longer than 255 characters', async () => {
  const server = await startAlbumServer();
  const account = { ...server, url: `${server.url}/${'x'.repeat(200)}` };

  await expect(castAlbum(account, server.url)).rejects.toMatchObject({ reason: 'urlTooLong' });
});

it('explains that a renderer cannot fetch from an HTTPS address', async () => {
  const server = await startAlbumServer();
  const account = { ...server, url: server.url.replace('http:', 'https:') };

  const { failureReasons } = await castAlbum(account, server.url);

  expect(failureReasons).toEqual(['httpsOnly']);
});
