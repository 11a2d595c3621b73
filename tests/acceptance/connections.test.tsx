import { screen, waitFor } from '@testing-library/react-native';
import type { HttpResource } from '../../app/src/adapters/fetch';
import { ARTWORK } from '../support/create-numbered-library';
import { MOBILE_DATA, WIFI } from '../support/create-test-adapters';
import { fetchFirstSegment, fetchResource } from '../support/fetch-resource';
import type { TestApp } from '../support/launch-test-app';
import { relaunchTestApp, renderTestApp } from '../support/render-test-app';
import { startReverseProxy } from '../support/reverse-proxy';
import {
  chooseItemAction,
  findControl,
  getText,
  pressControl,
  pressDialogButton,
  submitAddServerForm,
  typeText,
} from '../support/screen-actions';
import { startTestServer } from '../support/test-server';
import { waitUntil } from '../support/wait-until';

/** Longer than the engine's buffer, so that playing it needs the server throughout. */
const LONG_TRACK = { name: 'Track 1.1', durationMs: 120_000 };
const LIBRARY = {
  albums: [{ name: 'Album 1', tracks: [LONG_TRACK], artwork: ARTWORK }],
};

async function startProxiedServer() {
  const server = await startTestServer({ name: 'Attic', library: LIBRARY });
  const proxy = await startReverseProxy(server.url);
  return {
    server,
    proxy,
    account: { ...server, url: proxy.url, customHeaders: proxy.customHeaders },
  };
}

function requireResource(resource: HttpResource | null | undefined): HttpResource {
  if (!resource) {
    throw new Error(`The resource of the current track is ${resource}`);
  }
  return resource;
}

async function openEditServer(): Promise<void> {
  await pressControl('Settings');
  await pressControl(/^Servers/);
  await pressControl('Edit Attic');
}

describe('a proxy with a sub-path that demands a header', () => {
  it('is explained when the header is missing', async () => {
    const { account } = await startProxiedServer();
    await renderTestApp();
    await pressControl('Add server');

    await submitAddServerForm(account);

    expect(await screen.findByText(/^A proxy answered with its own login page/)).toBeOnTheScreen();
  });

  it('forwards a sign-in with the header from Advanced', async () => {
    const { account, proxy } = await startProxiedServer();
    await renderTestApp();
    await pressControl('Add server');
    await pressControl('Advanced');
    await pressControl('Add header');
    await typeText('Header name', `${proxy.headerName}: `);
    await typeText('Header value', ` ${proxy.headerValue}`);

    await submitAddServerForm(account);

    await findControl(/^Album 1/);
    expect(proxy.refusedUrls).toEqual([]);
  });

  it('forwards the artwork and the direct stream of a track', async () => {
    const app = await renderTestApp({ accounts: [(await startProxiedServer()).account] });

    await app.playAlbum('Album 1');

    const track = app.adapters.audioEngine.currentTrack;
    const artwork = await fetchResource(requireResource(track?.metadata.artwork));
    const stream = await fetchResource(requireResource(track?.source));
    expect(artwork.headers.get('content-type')).toMatch(/^image\//);
    expect(stream.headers.get('content-type')).toBe('audio/flac');
  });

  it('forwards HLS segments', async () => {
    const app = await renderTestApp({ accounts: [(await startProxiedServer()).account], networkState: MOBILE_DATA });

    await app.playAlbum('Album 1');

    const masterPlaylist = requireResource(app.adapters.audioEngine.currentTrack?.source);
    const segment = await fetchFirstSegment(masterPlaylist);
    expect(segment.headers.get('content-type')).toMatch(/mp2t/i);
  });

  it('forwards downloads', async () => {
    await renderTestApp({ accounts: [(await startProxiedServer()).account] });

    await chooseItemAction(/^Album 1/, 'Download');

    expect(await findControl(/^Album 1, .*Downloaded/)).toBeOnTheScreen();
  });

  it('is named in the shared report without its header value or the token', async () => {
    const { account, proxy, server } = await startProxiedServer();
    const { adapters } = await renderTestApp({ accounts: [account] });
    await openEditServer();

    await pressControl('Share report');

    const [report] = adapters.systemUi.sharedTexts;
    expect(report).toContain(`Address in use: ${proxy.url}`);
    expect(report).not.toContain(proxy.headerValue);
    expect(report).not.toContain(server.state.getSessions()[0]?.accessToken);
  });
});

describe('a local address', () => {
  async function playFromLocalAddress() {
    const { account, server, proxy } = await startProxiedServer();
    const app = await relaunchTestApp(await renderTestApp({ accounts: [{ ...account, localUrl: server.url }] }));
    const { audioEngine } = app.adapters;
    await app.playAlbum('Album 1');
    audioEngine.advancePosition(9000);
    const disconnectLocalAddress = () =>
      server.faults.add({ type: 'dropRequest', matches: (request) => !request.headers[proxy.headerName] });
    return { app, audioEngine, server, proxy, disconnectLocalAddress };
  }

  it('is used, without the custom headers, when it answers', async () => {
    const { audioEngine, server, proxy } = await playFromLocalAddress();

    expect(audioEngine.currentTrack?.source.url).toContain(server.url);
    expect(audioEngine.currentTrack?.source.headers).not.toHaveProperty(proxy.headerName);
  });

  it.each<[string, (app: TestApp) => void]>([
    ['the network changes', ({ adapters }) => adapters.networkMonitor.setState(WIFI)],
    ['its stream fails', ({ adapters }) => adapters.audioEngine.failTrack('network')],
  ])('hands the playing track to the main address when %s', async (_cause, signalAddressLoss) => {
    const { app, audioEngine, proxy, disconnectLocalAddress } = await playFromLocalAddress();

    disconnectLocalAddress();
    signalAddressLoss(app);

    await waitFor(() => expect(audioEngine.currentTrack?.source.url).toContain(proxy.url));
    expect(audioEngine.loadCalls.at(-1)).toMatchObject({
      positionMs: 9000,
      playWhenReady: true,
      track: { metadata: { title: 'Track 1.1' } },
    });
  });

  it('receives neither the token nor the custom headers when another server answers there', async () => {
    const { account, proxy } = await startProxiedServer();
    const otherServer = await startTestServer({ library: { albums: [] } });
    const app = await relaunchTestApp(await renderTestApp({ accounts: [{ ...account, localUrl: otherServer.url }] }));

    await app.playAlbum('Album 1');

    expect(otherServer.requests).not.toEqual([]);
    for (const { path, accessToken, headers } of otherServer.requests) {
      expect(path).toBe('/System/Info/Public');
      expect(accessToken).toBeFalsy();
      expect(headers).not.toHaveProperty(proxy.headerName);
    }
  });
});

it('keeps the sign-in and the queue when the name and the address are edited', async () => {
  const { account, server } = await startProxiedServer();
  const app = await renderTestApp({ accounts: [account] });
  await app.playAlbum('Album 1');
  await openEditServer();

  await typeText('Name', 'Loft');
  await typeText('Server address', server.url);
  await pressControl('Save');

  await pressControl(/^Loft.*Online/);
  expect(await findControl('Now Playing: Track 1.1')).toBeOnTheScreen();
  expect((await app.getActiveServer().session.connection.getEndpoint()).baseUrl).toBe(server.url);
});

it('keeps the downloads when the user confirms a rebuilt server and signs in again', async () => {
  const server = await startTestServer({ library: LIBRARY });
  const firstApp = await renderTestApp({ accounts: [server] });
  await chooseItemAction(/^Album 1/, 'Download');
  await findControl(/^Album 1, .*Downloaded/);
  server.state.systemId = 'f'.repeat(32);
  server.state.revokeTokens();
  const app = await relaunchTestApp(firstApp);

  await pressControl('Sign in');
  await typeText('Password', server.password);
  await pressControl('Sign in');
  await pressDialogButton(app, 'It is my server');

  await waitUntil(() => app.getActiveServer().session.connection.store.getState().status === 'online');
  expect(await findControl(/^Album 1, .*Downloaded/)).toBeOnTheScreen();
});

it('signs in with Quick Connect', async () => {
  const server = await startTestServer({ library: LIBRARY });
  const { adapters } = await renderTestApp();
  await pressControl('Add server');
  await typeText('Server address', server.url);
  await pressControl('Use Quick Connect');

  server.state.approveQuickConnect(getText(await screen.findByText(/^\d{6}$/)));
  await adapters.clock.advanceTime(5000);

  expect(await findControl(/^Album 1/)).toBeOnTheScreen();
});
