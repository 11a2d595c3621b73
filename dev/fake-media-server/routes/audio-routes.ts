import { readFile } from 'node:fs/promises';
import { AUDIO_FILES, type AudioFile } from '../audio/audio-files';
import { resizeAdts } from '../audio/resize-adts';
import {
  type FakeRequest,
  getIntegerParameter,
  getParameter,
  getRequiredParameter,
  isParameterTrue,
} from '../http/fake-request';
import { createFileResponse, type FakeResponse, NO_CONTENT, RequestError } from '../http/fake-response';
import { authenticateUser, authorizeItem, type Routes } from '../http/route';
import type { FakeServerState, Transcode } from '../state/fake-server-state';

const CONTENT_TYPES: Partial<Record<string, string>> = { m4a: 'audio/mp4', mp3: 'audio/mpeg', opus: 'audio/ogg' };
const TRANSCODE_OUTPUTS = [AUDIO_FILES.adts, AUDIO_FILES.flac, AUDIO_FILES.mp3];

function getContentType({ container }: AudioFile): string {
  return CONTENT_TYPES[container] ?? `audio/${container}`;
}

/** Returns the file of the request's track, with the duration that the library reports for the track. */
export function getAudioFile(state: FakeServerState, request: FakeRequest): AudioFile {
  const track = state.findItem(request.params.itemId ?? '');
  if (track?.type !== 'track' || track.audioFile === null) {
    throw new RequestError(404, `No track has id ${request.params.itemId}`);
  }
  return { ...track.audioFile, durationMs: track.durationMs ?? track.audioFile.durationMs };
}

export async function serveOriginal(state: FakeServerState, request: FakeRequest): Promise<FakeResponse> {
  const audioFile = getAudioFile(state, request);
  const { addedAtMs, revision } = state.getItem(request.params.itemId ?? '');
  // Last-Modified has a resolution of one second, so each save of the item advances it by a second.
  const lastModified = new Date(addedAtMs + revision * 1000).toUTCString();
  const validator: Record<string, string> =
    state.kind === 'jellyfin' ? { 'Last-Modified': lastModified } : { ETag: `"${revision}"` };
  const response = createFileResponse(await readFile(audioFile.path), getContentType(audioFile), request.headers.range);
  return { ...response, headers: { ...response.headers, ...validator } };
}

export function registerTranscode(state: FakeServerState, request: FakeRequest, protocol: Transcode['protocol']): void {
  const playSessionId = getParameter(request, 'PlaySessionId') ?? '';
  const bitrate = getIntegerParameter(request, 'AudioBitRate') ?? getIntegerParameter(request, 'MaxStreamingBitrate');
  // The output is keyed by session, so a second request with another bitrate gets the first one's audio.
  if (!state.activeTranscodes.has(playSessionId)) {
    state.activeTranscodes.set(playSessionId, {
      itemId: request.params.itemId ?? '',
      protocol,
      codec: getRequiredParameter(request, 'AudioCodec'),
      bitrateKbps: bitrate === undefined ? null : bitrate / 1000,
    });
  }
}

export function createAudioRoutes(state: FakeServerState): Routes {
  async function serveTranscode(request: FakeRequest): Promise<FakeResponse> {
    const { durationMs } = getAudioFile(state, request);
    const outputFile = TRANSCODE_OUTPUTS.find((file) => file.container === request.params.container);
    if (!outputFile) {
      throw new RequestError(500, `No transcode exists for container ${request.params.container}`);
    }
    if (request.method !== 'HEAD') {
      registerTranscode(state, request, 'progressive');
    }
    const isAdts = outputFile === AUDIO_FILES.adts;
    const content = await readFile(outputFile.path);
    // Emby labels ADTS as MP4.
    const contentType = isAdts && state.kind === 'emby' ? 'audio/mp4' : getContentType(outputFile);
    return {
      headers: { 'Content-Type': contentType, 'Accept-Ranges': 'none' },
      body: isAdts ? resizeAdts(content, durationMs) : content,
      isChunked: true,
    };
  }

  function serveStream(request: FakeRequest): Promise<FakeResponse> {
    // Jellyfin checks no token on this route.
    if (state.kind === 'emby') {
      authorizeItem(state, request);
    }
    return isParameterTrue(request, 'static') ? serveOriginal(state, request) : serveTranscode(request);
  }

  return {
    'GET /Audio/:itemId/stream': serveStream,
    'GET /Audio/:itemId/stream.:container': serveStream,
    'GET /Items/:itemId/Download': (request) => {
      if (!authorizeItem(state, request).user.canDownload) {
        throw new RequestError(403);
      }
      return serveOriginal(state, request);
    },
    'DELETE /Videos/ActiveEncodings': (request) => {
      authenticateUser(state, request);
      getRequiredParameter(request, 'DeviceId');
      state.activeTranscodes.delete(getRequiredParameter(request, 'PlaySessionId'));
      return NO_CONTENT;
    },
  };
}
