import type { AudioSource } from '../../app/src/adapters/audio-engine';
import { HttpError } from '../../app/src/media-server/media-server-errors';

const TS_PACKET_SIZE = 188;
/** FFmpeg's id for the first stream of an MPEG-TS file. */
const AUDIO_PACKET_ID = 0x100;

/** Returns the whole of `source` as one file that Web Audio can decode. */
export async function fetchAudioBytes({ kind, url, headers }: AudioSource): Promise<ArrayBuffer> {
  async function fetchResource(resourceUrl: string | URL): Promise<Response> {
    const response = await fetch(resourceUrl, { headers });
    if (!response.ok) {
      throw new HttpError(response.status, `The audio request answered status ${response.status}`);
    }
    return response;
  }

  async function fetchPlaylistUrls(playlistUrl: string | URL): Promise<URL[]> {
    const playlist = await (await fetchResource(playlistUrl)).text();
    const lines = playlist.replace(/#EXT-X-MAP:URI="(.*)"/, '$1').split('\n');
    return lines.filter((line) => /^[^#\s]/.test(line)).map((line) => new URL(line, playlistUrl));
  }

  async function fetchSegment(segmentUrl: URL): Promise<BlobPart[]> {
    const bytes = await (await fetchResource(segmentUrl)).arrayBuffer();
    return segmentUrl.pathname.endsWith('.ts') ? extractAudioPayloads(bytes) : [bytes];
  }

  if (kind !== 'hls') {
    return (await fetchResource(url)).arrayBuffer();
  }
  const [variantUrl = url] = await fetchPlaylistUrls(url);
  const segments = await Promise.all((await fetchPlaylistUrls(variantUrl)).map(fetchSegment));
  return new Blob(segments.flat()).arrayBuffer();
}

/** Web Audio decodes raw AAC but not MPEG-TS, so this removes the packet and PES headers (ISO/IEC 13818-1). */
function extractAudioPayloads(segment: ArrayBuffer): ArrayBuffer[] {
  const payloads: ArrayBuffer[] = [];
  for (let offset = 0; offset + TS_PACKET_SIZE <= segment.byteLength; offset += TS_PACKET_SIZE) {
    const packet = new DataView(segment, offset, TS_PACKET_SIZE);
    if ((packet.getUint16(1) & 0x1fff) === AUDIO_PACKET_ID) {
      const hasAdaptationField = (packet.getUint8(3) & 0x20) !== 0;
      const hasPesHeader = (packet.getUint8(1) & 0x40) !== 0;
      const packetHeaderSize = hasAdaptationField ? 5 + packet.getUint8(4) : 4;
      const pesHeaderSize = hasPesHeader ? 9 + packet.getUint8(packetHeaderSize + 8) : 0;
      payloads.push(segment.slice(offset + packetHeaderSize + pesHeaderSize, offset + TS_PACKET_SIZE));
    }
  }
  return payloads;
}
