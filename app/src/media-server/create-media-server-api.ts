import type { Clock } from '../adapters/clock';
import type { Fetch } from '../adapters/fetch';
import { createAudioApi } from './create-audio-api';
import { createLibraryApi } from './create-library-api';
import { createPlaybackReportApi } from './create-playback-report-api';
import { createPlaylistApi } from './create-playlist-api';
import { createUserDataApi } from './create-user-data-api';
import { createEmbyApi } from './emby-api';
import { createHttpClient } from './http-client';
import { createJellyfinApi } from './jellyfin-api';
import type { MediaServerApi } from './media-server-api';
import type { EndpointProvider } from './server-endpoint';
import type { GetCallContext } from './server-kind-api';

interface MediaServerApiOptions {
  fetch: Fetch;
  clock: Clock;
  endpointProvider: EndpointProvider;
  /** Aborts every current and future request. */
  signal: AbortSignal;
}

export function createMediaServerApi({
  fetch,
  clock,
  endpointProvider,
  signal,
}: MediaServerApiOptions): MediaServerApi {
  const getCallContext: GetCallContext = async (options = {}) => {
    const endpoint = await endpointProvider.getEndpoint();
    const client = createHttpClient({
      fetch,
      endpoint,
      signals: options.signal ? [signal, options.signal] : [signal],
      timeoutMs: options.timeoutMs,
      isTimeoutReported: options.isTimeoutReported,
      reportFailure: endpointProvider.reportFailure,
    });
    const createKindApi = endpoint.kind === 'jellyfin' ? createJellyfinApi : createEmbyApi;
    return { ...client, endpoint, kindApi: createKindApi(endpoint, client) };
  };

  return {
    ...createLibraryApi(getCallContext, clock),
    ...createAudioApi(getCallContext),
    ...createUserDataApi(getCallContext),
    ...createPlaybackReportApi(getCallContext),
    ...createPlaylistApi(getCallContext, clock),
  };
}
