import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { registerCleanup } from '../../support/cleanup';
import { waitUntil } from '../../support/wait-until';
import { startCastTest } from './start-cast-test';

const OTHER_DEVICE_ADDRESS = '127.0.0.2';

async function startOtherDevice(handleRequest: RequestListener): Promise<{ url: string }> {
  const server = createServer(handleRequest);
  await once(server.listen(0, OTHER_DEVICE_ADDRESS), 'listening');
  registerCleanup(() => server.close().closeAllConnections());
  return { url: `http://${OTHER_DEVICE_ADDRESS}:${(server.address() as AddressInfo).port}` };
}

describe('timing', () => {
  it('lists a renderer as soon as it answers', async () => {
    const { casting, runAction } = await startCastTest();

    await runAction(casting.startDiscovery);

    expect(casting.store.getState()).toMatchObject({
      discoveryStatus: 'searching',
      targets: [{ name: 'Kitchen Speaker' }],
    });
  });

  it('closes the socket after 10 s', async () => {
    const { advanceTime, casting, ssdpClient } = await startCastTest();
    casting.startDiscovery();

    await advanceTime(9999);
    expect(ssdpClient.isSocketOpen).toBe(true);
    await advanceTime(1);

    expect(ssdpClient.isSocketOpen).toBe(false);
    expect(casting.store.getState().discoveryStatus).toBe('idle');
  });

  it('searches again after 60 s', async () => {
    const { addRenderer, advanceTime, casting, getTargetNames } = await startCastTest();
    casting.startDiscovery();
    await advanceTime(10_000);
    await addRenderer({ name: 'Bedroom' });

    await advanceTime(49_999);
    expect(getTargetNames()).toEqual(['Kitchen Speaker']);
    await advanceTime(1);

    expect(getTargetNames()).toEqual(['Kitchen Speaker', 'Bedroom']);
  });

  it('stops searching when the picker closes', async () => {
    const { advanceTime, casting, ssdpClient } = await startCastTest();
    const stopDiscovery = casting.startDiscovery();

    stopDiscovery();
    await advanceTime(61_000);

    expect(ssdpClient.isSocketOpen).toBe(false);
  });

  it('drops a renderer that has not answered for 3 minutes', async () => {
    const { advanceTime, casting, getTargetNames, runAction, ssdpClient } = await startCastTest();
    await runAction(casting.startDiscovery);
    ssdpClient.responders = [];

    await advanceTime(179_999);
    expect(getTargetNames()).toEqual(['Kitchen Speaker']);
    await advanceTime(1);

    expect(getTargetNames()).toEqual([]);
  });

  it('keeps the active renderer listed when it answers no search', async () => {
    const { advanceTime, casting, getTargetNames, playback, ssdpClient, startCasting } = await startCastTest();
    playback.pause();
    await startCasting();
    ssdpClient.responders = [];

    casting.startDiscovery();
    await advanceTime(240_000);

    expect(getTargetNames()).toEqual(['Kitchen Speaker']);
  });
});

describe('failures', () => {
  it.each(['permissionDenied', 'noNetwork'] as const)('keeps the status %s after the search', async (sendResult) => {
    const { advanceTime, casting, ssdpClient } = await startCastTest();
    ssdpClient.sendResult = sendResult;

    casting.startDiscovery();
    await advanceTime(11_000);

    expect(casting.store.getState().discoveryStatus).toBe(sendResult);
  });

  it('searches at once when the user returns from granting the permission', async () => {
    const { advanceTime, casting, getTargetNames, ssdpClient, suspendApp } = await startCastTest();
    ssdpClient.sendResult = 'permissionDenied';
    casting.startDiscovery();
    await advanceTime(11_000);

    ssdpClient.sendResult = 'sent';
    await suspendApp(5000);

    expect(getTargetNames()).toEqual(['Kitchen Speaker']);
  });

  it('requests a description again after a failure', async () => {
    const { advanceTime, casting, getTargetNames, renderer } = await startCastTest();
    renderer.dropRequests(1);

    casting.startDiscovery();
    await advanceTime(2000);

    expect(getTargetNames()).toEqual(['Kitchen Speaker']);
  });
});

describe('untrusted responders', () => {
  it("does not request a description from another address than the responder's", async () => {
    const { adapters, casting, renderer, runAction, ssdpClient } = await startCastTest();
    ssdpClient.responders = [{ url: renderer.url, senderAddress: OTHER_DEVICE_ADDRESS }];

    await runAction(casting.startDiscovery);

    expect(adapters.requests.filter(({ url }) => url.startsWith(`${renderer.url}/`))).toEqual([]);
  });

  it('does not follow a redirect of the description', async () => {
    const { casting, getTargetNames, renderer, runAction, ssdpClient } = await startCastTest();
    const location = `${renderer.url}/description.xml`;
    ssdpClient.responders = [
      await startOtherDevice((_request, response) => response.writeHead(302, { location }).end()),
    ];

    await runAction(casting.startDiscovery);

    expect(getTargetNames()).toEqual([]);
  });

  it('ignores a description over the size limit', async () => {
    const { addRenderer, casting, getTargetNames, runAction } = await startCastTest();
    await addRenderer({ name: 'x'.repeat(300_000) });

    await runAction(casting.startDiscovery);

    expect(getTargetNames()).toEqual(['Kitchen Speaker']);
  });

  it('closes the connection of a description that takes 5 s', async () => {
    const { advanceTime, casting, ssdpClient } = await startCastTest();
    let closeCount = 0;
    ssdpClient.responders = [
      await startOtherDevice((_request, response) => response.on('close', () => (closeCount += 1)).write('<root>')),
    ];

    casting.startDiscovery();
    await advanceTime(5000);

    await waitUntil(() => closeCount > 0);
    expect(casting.store.getState()).toMatchObject({ discoveryStatus: 'searching', targets: [] });
  });

  it('limits the descriptions that one address can make it request', async () => {
    const { casting, runAction, ssdpClient } = await startCastTest();
    let requestCount = 0;
    const { url } = await startOtherDevice((_request, response) => {
      requestCount += 1;
      response.end('Not a description');
    });
    ssdpClient.responders = Array.from({ length: 100 }, (_value, index) => ({ url: `${url}/${index}` }));

    await runAction(casting.startDiscovery);

    expect(requestCount).toBe(32);
  });

  it('sends no action to a device that copies the UDN of the selected renderer', async () => {
    const { addRenderer, advanceTime, casting, discoverTargetId, renderer, runAction } = await startCastTest();
    const targetId = await discoverTargetId();
    const rendererWithSameUdn = await addRenderer({ host: OTHER_DEVICE_ADDRESS, udn: renderer.settings.udn });
    await runAction(casting.startDiscovery);

    await casting.selectTarget(targetId);
    await advanceTime(2000);

    expect(renderer.getState().playingTitle).toBe('a1');
    expect(rendererWithSameUdn.requests).toEqual([]);
  });

  it("sends no action to another device that has taken the renderer's address", async () => {
    const { casting, discoverTargetId, renderer } = await startCastTest();
    const targetId = await discoverTargetId();
    renderer.settings.udn = 'uuid:another-device';

    await expect(casting.selectTarget(targetId)).rejects.toMatchObject({ reason: 'rendererUnreachable' });

    expect(renderer.requests).toEqual([]);
  });
});
