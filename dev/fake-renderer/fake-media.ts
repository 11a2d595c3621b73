import { request as sendRequest } from 'node:http';
import { getText, parseXml } from '../../app/src/features/casting/upnp/xml';
import { TICKS_PER_MS } from '../../app/src/media-server/parse-item';
import type { FakeRendererSettings } from './fake-renderer-settings';
import { UpnpFault } from './upnp-fault';

const MEDIA_TIMEOUT_MS = 5000;

export interface FakeMedia {
  uri: string;
  title: string;
  mimeType: string;
  isReadable: boolean;
  /** The part of the track that a transcode omits, from the URI's `StartTimeTicks`. */
  offsetMs: number;
}

/** Checks the metadata and requests `uri`. Rygel refuses media that it cannot read; gmediarender accepts it. */
export async function openMedia(uri: string, didlLite: string, settings: FakeRendererSettings): Promise<FakeMedia> {
  const document = parseXml(didlLite);
  if (getText(document, 'DIDL-Lite/item/res') !== uri) {
    throw new UpnpFault(402, 'The res element of the metadata differs from the URI');
  }
  const mimeType = /protocolInfo="http-get:\*:([^:]+):/.exec(didlLite)?.[1] ?? '';
  if (!settings.mimeTypes.includes(mimeType)) {
    throw new UpnpFault(714, `Illegal MIME type ${mimeType}`);
  }
  const { protocol, hostname, searchParams } = new URL(uri);
  const isRygel = settings.profile === 'rygel';
  const isReadable =
    protocol === 'http:' &&
    settings.reachableHosts.includes(hostname) &&
    (!isRygel || (await fetchStatusCode('HEAD', uri)) === 200) &&
    (await fetchStatusCode('GET', uri)) === 200;
  if (isRygel && !isReadable) {
    throw new UpnpFault(716, 'Resource not found');
  }
  const offsetMs = Number(searchParams.get('StartTimeTicks')) / TICKS_PER_MS;
  return { uri, title: getText(document, 'DIDL-Lite/item/title'), mimeType, isReadable, offsetMs };
}

function fetchStatusCode(method: string, url: string): Promise<number | undefined> {
  return new Promise((resolve) => {
    const request = sendRequest(url, { method, agent: false, timeout: MEDIA_TIMEOUT_MS }, (response) => {
      response.resume().on('close', () => resolve(response.statusCode));
    });
    request.on('timeout', () => request.destroy());
    request.on('error', () => resolve(undefined));
    request.end();
  });
}
