import { type ApiRoute, buildResource, buildUrl, encodePath, type QueryParameters } from './api-request';
import type { AudioApi, AudioRequest } from './media-server-api';
import { TICKS_PER_MS } from './parse-item';
import type { GetCallContext, ServerKindApi } from './server-kind-api';
import { PROGRESSIVE_TRANSCODES } from './transcode-parameters';

/** Some renderers truncate or refuse longer URLs. */
const MAX_RENDERER_URL_LENGTH = 255;

export function createAudioApi(getCallContext: GetCallContext): AudioApi {
  return {
    async getAudioResource(request) {
      const { endpoint, kindApi } = await getCallContext();
      const sessionParameters = { DeviceId: endpoint.client.deviceId, PlaySessionId: request.playSessionId };
      return buildResource(endpoint, getAudioRoute(kindApi, request, sessionParameters));
    },

    async getRendererUrl(request) {
      if (request.format.type === 'original' && request.track.container === null) {
        throw new RangeError(`Track ${request.track.id} has no container to use as the file extension`);
      }
      const { endpoint, kindApi } = await getCallContext();
      // DeviceId is omitted for length. PlaySessionId alone identifies the transcode.
      const route = getAudioRoute(kindApi, request, {
        PlaySessionId: request.playSessionId,
        StartTimeTicks: request.offsetMs ? Math.round(request.offsetMs * TICKS_PER_MS) : undefined,
      });
      const tokenParameter = { [kindApi.tokenParameterName]: endpoint.accessToken };
      const url = buildUrl(endpoint.baseUrl, addParameters(route, tokenParameter));
      if (url.length > MAX_RENDERER_URL_LENGTH) {
        throw new RangeError(`Renderer URL length ${url.length} exceeds ${MAX_RENDERER_URL_LENGTH}`);
      }
      return url;
    },

    async stopTranscode(playSessionId) {
      const { endpoint, sendRequest } = await getCallContext();
      const query = { DeviceId: endpoint.client.deviceId, PlaySessionId: playSessionId };
      await sendRequest({ method: 'DELETE', path: '/Videos/ActiveEncodings', query });
    },
  };
}

function getAudioRoute(kindApi: ServerKindApi, request: AudioRequest, sessionParameters: QueryParameters): ApiRoute {
  const { track, format } = request;
  switch (format.type) {
    case 'original':
      return { path: getStreamPath(track.id, track.container), query: { static: true } };
    case 'originalDownload':
      return { path: encodePath`/Items/${track.id}/Download` };
    case 'hlsAac':
    case 'hlsFlac':
      return addParameters(kindApi.getHlsRoute(track, format), sessionParameters);
    case 'progressiveAac':
    case 'progressiveFlac':
    case 'progressiveMp3': {
      const { fileExtension, parameters } = PROGRESSIVE_TRANSCODES[format.type];
      return { path: getStreamPath(track.id, fileExtension), query: { ...parameters, ...sessionParameters } };
    }
  }
}

function getStreamPath(trackId: string, fileExtension: string | null): string {
  return fileExtension === null
    ? encodePath`/Audio/${trackId}/stream`
    : encodePath`/Audio/${trackId}/stream.${fileExtension}`;
}

function addParameters({ path, query }: ApiRoute, parameters: QueryParameters): ApiRoute {
  return { path, query: { ...query, ...parameters } };
}
