import { randomUUID } from 'node:crypto';
import type { HttpResource } from '../../app/src/adapters/fetch';
import type { AudioFormat } from '../../app/src/media-server/media-server-api';
import { authenticationApi } from '../support/api-session';
import { registerCleanup } from '../support/cleanup';
import { fetchFirstSegment, fetchResource } from '../support/fetch-resource';
import { nodeStandardFetch } from '../support/node-fetch';
import { CONTRACT_TARGETS, setUpContractServer } from './contract-server';

const MPEG_TS_SYNC_BYTE = 0x47;

describe.each(CONTRACT_TARGETS)('audio on $name', (target) => {
  const server = setUpContractServer(target);

  function createRequest<Format extends AudioFormat>(format: Format) {
    const playSessionId = randomUUID();
    registerCleanup(() => server.api.stopTranscode(playSessionId));
    return { track: server.tracks[0], format, playSessionId };
  }

  function getResource(format: AudioFormat): Promise<HttpResource> {
    return server.api.getAudioResource(createRequest(format));
  }

  it('serves a byte range of the original', async () => {
    const resource = await getResource({ type: 'original' });
    const { content: file } = await fetchResource(resource);

    const { headers, content } = await fetchResource(resource, { Range: 'bytes=100-199' });

    expect(headers.get('Content-Range')).toBe(`bytes 100-199/${file.length}`);
    expect(content).toEqual(file.subarray(100, 200));
  });

  it('resumes a download when the policy allows downloads', async () => {
    const { canDownload } = await authenticationApi.fetchUserPolicy(server.endpoint);

    const { status } = await fetchResource(await getResource({ type: 'originalDownload' }), { Range: 'bytes=100-' });

    expect(status).toBe(canDownload ? 206 : 403);
  });

  it('serves AAC over HLS in MPEG-TS segments', async () => {
    const segment = await fetchFirstSegment(await getResource({ type: 'hlsAac', bitrateKbps: 128 }));

    expect(segment.content[0]).toBe(MPEG_TS_SYNC_BYTE);
  });

  it('serves FLAC over HLS only as Jellyfin', async () => {
    const pendingResource = getResource({ type: 'hlsFlac' });

    if (server.endpoint.kind === 'jellyfin') {
      expect((await fetchFirstSegment(await pendingResource)).content.includes('moof')).toBe(true);
    } else {
      await expect(pendingResource).rejects.toThrow('hlsFlac');
    }
  });

  it.each([
    ['progressiveAac', /^(?:fff1|494433)/],
    ['progressiveFlac', /^664c6143/],
    ['progressiveMp3', /^494433/],
  ] as const)('serves %s without a length', async (type, expectedSignature) => {
    const { headers, content } = await fetchResource(await getResource({ type }));

    expect(content.toString('hex', 0, 4)).toMatch(expectedSignature);
    expect(headers.get('Content-Length')).toBeNull();
  });

  it.each(['original', 'progressiveMp3'] as const)("answers a renderer's HEAD request for %s", async (type) => {
    const url = await server.api.getRendererUrl(createRequest({ type }));

    const response = await nodeStandardFetch(url, { method: 'HEAD' });

    expect(response.status).toBe(200);
    expect(response.headers.get('Content-Type')).toMatch(/^audio\//);
  });
});
