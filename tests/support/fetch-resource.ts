import type { HttpResource } from '../../app/src/adapters/fetch';
import { nodeStandardFetch } from './node-fetch';

/** Requests a resource as the native player or image loader would. */
export async function fetchResource({ url, headers }: HttpResource, extraHeaders: Record<string, string> = {}) {
  const response = await nodeStandardFetch(url, { headers: { ...headers, ...extraHeaders } });
  return { status: response.status, headers: response.headers, content: Buffer.from(await response.arrayBuffer()) };
}

/** Returns the first variant or segment that an HLS playlist lists. */
async function fetchFirstPlaylistEntry(playlist: HttpResource): Promise<HttpResource> {
  const lines = (await fetchResource(playlist)).content.toString().split(/\r?\n/);
  expect(lines[0]).toBe('#EXTM3U');
  return { ...playlist, url: new URL(lines.find((line) => !line.startsWith('#')) ?? '', playlist.url).href };
}

/** Requests the first segment of the first variant in `masterPlaylist`. */
export async function fetchFirstSegment(masterPlaylist: HttpResource) {
  const mediaPlaylist = await fetchFirstPlaylistEntry(masterPlaylist);
  return fetchResource(await fetchFirstPlaylistEntry(mediaPlaylist));
}
