import type { SsdpDatagram } from '../../../adapters/ssdp-client';
import { resolveDeviceUrl } from './device-url';

/** Renderers of later versions also answer a search for version 1. */
export const SEARCH_MESSAGE = [
  'M-SEARCH * HTTP/1.1',
  'HOST: 239.255.255.250:1900',
  'MAN: "ssdp:discover"',
  'MX: 1',
  'ST: urn:schemas-upnp-org:device:MediaRenderer:1',
  '',
  '',
].join('\r\n');

const LOCATION_PREFIX = 'location:';

/** Returns the description URL in a search response, or `null` unless that URL is on the sender's own address. */
export function parseLocationUrl({ text, senderAddress }: SsdpDatagram): string | null {
  const [statusLine = '', ...headerLines] = text.replaceAll('\0', '').split('\n');
  const locationLine = headerLines.find((line) => line.toLowerCase().startsWith(LOCATION_PREFIX));
  if (!/^HTTP\/1\.[01] 200\b/.test(statusLine) || locationLine === undefined) {
    return null;
  }
  return resolveDeviceUrl(locationLine.slice(LOCATION_PREFIX.length).trim(), senderAddress);
}
