import { readFile } from 'node:fs/promises';
import { stringify as formatQuery } from 'node:querystring';
import { getSegmentPath, SEGMENT_DURATION_MS } from '../audio/audio-files';
import {
  type FakeRequest,
  getIntegerParameter,
  getListParameter,
  getParameter,
  getRequiredParameter,
} from '../http/fake-request';
import { createFileResponse, type FakeResponse, RequestError } from '../http/fake-response';
import { authorizeItem, type Routes } from '../http/route';
import type { FakeServerState } from '../state/fake-server-state';
import { getAudioFile, registerTranscode, serveOriginal } from './audio-routes';
import { TICKS_PER_MS } from './serialize-item';

const LOSSLESS_BITRATE = 1_411_200;

function createPlaylistResponse(lines: string[]): FakeResponse {
  return { headers: { 'Content-Type': 'application/vnd.apple.mpegurl' }, body: ['#EXTM3U', ...lines, ''].join('\n') };
}

export function createHlsRoutes(state: FakeServerState): Routes {
  const isJellyfin = state.kind === 'jellyfin';

  function serveMasterPlaylist(request: FakeRequest): FakeResponse {
    registerTranscode(state, request, 'hls');
    const bitrate = getParameter(request, 'AudioBitRate') ?? getParameter(request, 'MaxStreamingBitrate');
    return createPlaylistResponse([
      `#EXT-X-STREAM-INF:BANDWIDTH=${bitrate ?? LOSSLESS_BITRATE}`,
      `main.m3u8?${formatQuery(request.query)}`,
    ]);
  }

  /** Jellyfin repeats the whole query but not a header's token. Emby's segments carry only the session. */
  function getSegmentUrl(request: FakeRequest, fileName: string, startMs: number, durationMs: number): string {
    const query = isJellyfin
      ? { ...request.query, runtimeTicks: startMs * TICKS_PER_MS, actualSegmentLengthTicks: durationMs * TICKS_PER_MS }
      : { PlaySessionId: getParameter(request, 'PlaySessionId') };
    return `hls1/main/${fileName}?${formatQuery(query)}`;
  }

  function serveMediaPlaylist(request: FakeRequest): FakeResponse {
    authorizeItem(state, request);
    const { durationMs } = getAudioFile(state, request);
    const container = getParameter(request, 'SegmentContainer') ?? 'ts';
    const lines = [
      '#EXT-X-PLAYLIST-TYPE:VOD',
      `#EXT-X-VERSION:${container === 'mp4' ? 7 : 3}`,
      `#EXT-X-TARGETDURATION:${SEGMENT_DURATION_MS / 1000}`,
      '#EXT-X-MEDIA-SEQUENCE:0',
    ];
    if (container === 'mp4') {
      lines.push(`#EXT-X-MAP:URI="${getSegmentUrl(request, '-1.mp4', 0, 0)}"`);
    }
    for (let startMs = 0; startMs < durationMs; startMs += SEGMENT_DURATION_MS) {
      const segmentDurationMs = Math.min(SEGMENT_DURATION_MS, durationMs - startMs);
      lines.push(`#EXTINF:${(segmentDurationMs / 1000).toFixed(6)}, nodesc`);
      lines.push(getSegmentUrl(request, `${startMs / SEGMENT_DURATION_MS}.${container}`, startMs, segmentDurationMs));
    }
    return createPlaylistResponse([...lines, '#EXT-X-ENDLIST']);
  }

  function authorizeSegment(request: FakeRequest): void {
    if (!isJellyfin) {
      if (!state.activeTranscodes.has(getRequiredParameter(request, 'PlaySessionId'))) {
        throw new RequestError(404, 'PlaySessionId has no active transcode');
      }
      return;
    }
    authorizeItem(state, request);
    getRequiredParameter(request, 'runtimeTicks');
    getRequiredParameter(request, 'actualSegmentLengthTicks');
    if (getIntegerParameter(request, 'StartTimeTicks')) {
      throw new RequestError(400, 'A segment request cannot have StartTimeTicks');
    }
    registerTranscode(state, request, 'hls');
  }

  async function serveSegment(request: FakeRequest): Promise<FakeResponse> {
    authorizeSegment(request);
    const [, index, container] = /^(-1|\d+)\.(ts|mp4)$/.exec(request.params.fileName ?? '') ?? [];
    if (container === undefined) {
      throw new RequestError(404, `No segment has file name ${request.params.fileName}`);
    }
    const content = await readFile(getSegmentPath(getAudioFile(state, request), container, Number(index)));
    return createFileResponse(content, container === 'ts' ? 'video/mp2t' : 'video/mp4', request.headers.range);
  }

  const jellyfinRoutes: Routes = {
    'GET /Audio/:itemId/master.m3u8': (request) => {
      authorizeItem(state, request);
      getRequiredParameter(request, 'MediaSourceId');
      return serveMasterPlaylist(request);
    },
  };

  const embyRoutes: Routes = {
    'GET /Audio/:itemId/universal': (request) => {
      authorizeItem(state, request);
      const containers = getListParameter(request, 'Container');
      if (containers.length === 0 || containers.includes(getAudioFile(state, request).container)) {
        return serveOriginal(state, request);
      }
      getRequiredParameter(request, 'TranscodingProtocol');
      return serveMasterPlaylist(request);
    },
  };

  return {
    ...(isJellyfin ? jellyfinRoutes : embyRoutes),
    'GET /Audio/:itemId/main.m3u8': serveMediaPlaylist,
    'GET /Audio/:itemId/hls1/main/:fileName': serveSegment,
  };
}
