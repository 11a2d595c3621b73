import type { TrackMetadata } from '../../../adapters/audio-engine';
import { formatUpnpTime } from './upnp-time';
import { buildTextElements, escapeXml } from './xml';

/** Streaming and background transfer, connection stalling, and DLNA 1.5. */
const DLNA_FLAGS = 'DLNA.ORG_FLAGS=01700000000000000000000000000000';
/** `OP=01` announces Range support, and `CI=1` a conversion. */
const ORIGINAL_FEATURES = `DLNA.ORG_OP=01;DLNA.ORG_CI=0;${DLNA_FLAGS}`;
const TRANSCODE_FEATURES = `DLNA.ORG_OP=00;DLNA.ORG_CI=1;${DLNA_FLAGS}`;

export interface MediaResource {
  url: string;
  mimeType: string;
  isTranscoded: boolean;
}

export function buildDidlLite(metadata: TrackMetadata, { url, mimeType, isTranscoded }: MediaResource): string {
  const protocolInfo = `http-get:*:${mimeType}:${isTranscoded ? TRANSCODE_FEATURES : ORIGINAL_FEATURES}`;
  const durationAttribute = metadata.durationMs === null ? '' : ` duration="${formatUpnpTime(metadata.durationMs)}"`;
  const properties = buildTextElements({
    'dc:title': metadata.title,
    'dc:creator': metadata.artist,
    'upnp:class': 'object.item.audioItem.musicTrack',
    'upnp:artist': metadata.artist,
    'upnp:album': metadata.album,
    'upnp:albumArtURI': metadata.artwork?.url ?? null,
  });
  return (
    '<DIDL-Lite xmlns="urn:schemas-upnp-org:metadata-1-0/DIDL-Lite/" xmlns:dc="http://purl.org/dc/elements/1.1/" ' +
    'xmlns:upnp="urn:schemas-upnp-org:metadata-1-0/upnp/">' +
    `<item id="1" parentID="0" restricted="1">${properties}` +
    `<res protocolInfo="${escapeXml(protocolInfo)}"${durationAttribute}>${escapeXml(url)}</res>` +
    '</item></DIDL-Lite>'
  );
}
