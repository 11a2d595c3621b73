import type { Fetch } from '../../../adapters/fetch';
import type { DeviceDescription } from './device-description';
import { type ActionArguments, sendAction } from './soap';
import { formatUpnpTime, parseUpnpTime } from './upnp-time';
import { getInteger, getText } from './xml';

/** For the actions that a renderer can answer only after its own request to the server. */
const MEDIA_ACTION_TIMEOUT_MS = 10_000;

export type TransportState = 'playing' | 'paused' | 'stopped' | 'transitioning';

/** Any other state, such as LG's `LG_TRANSITIONING`, is `transitioning`. */
const TRANSPORT_STATES = new Map<string, TransportState>([
  ['PLAYING', 'playing'],
  ['PAUSED_PLAYBACK', 'paused'],
  ['STOPPED', 'stopped'],
  ['NO_MEDIA_PRESENT', 'stopped'],
]);

export interface RendererStatus {
  state: TransportState;
  /** Can be empty, rewritten or escaped twice. */
  trackUri: string;
  positionMs: number | null;
  durationMs: number | null;
}

export interface RendererMedia {
  url: string;
  didlLite: string;
}

/** One renderer's UPnP actions. Each rejects with `UpnpError` or `NetworkError`. */
export interface RendererClient {
  setMedia: (media: RendererMedia) => Promise<unknown>;
  /** `null` clears the next media. */
  setNextMedia: (media: RendererMedia | null) => Promise<unknown>;
  sendPlay: () => Promise<unknown>;
  sendPause: () => Promise<unknown>;
  sendStop: () => Promise<unknown>;
  sendSeek: (positionMs: number) => Promise<unknown>;
  fetchStatus: () => Promise<RendererStatus>;
  /** Returns the types that the renderer fetches over HTTP, in its own spelling. */
  fetchMimeTypes: () => Promise<string[]>;
  /** On the renderer's own scale, as in `setVolume`. */
  fetchVolume: () => Promise<number | null>;
  setVolume: (volume: number) => Promise<unknown>;
}

export function createRendererClient(fetch: Fetch, description: DeviceDescription): RendererClient {
  function sendTransportAction(action: string, extraArguments?: ActionArguments, timeoutMs?: number) {
    const actionArguments = { InstanceID: 0, ...extraArguments };
    return sendAction(fetch, { service: description.avTransport, action, actionArguments, timeoutMs });
  }

  function sendVolumeAction(action: string, extraArguments?: ActionArguments) {
    const actionArguments = { InstanceID: 0, Channel: 'Master', ...extraArguments };
    return sendAction(fetch, { service: description.renderingControl, action, actionArguments });
  }

  return {
    setMedia({ url, didlLite }) {
      const mediaArguments = { CurrentURI: url, CurrentURIMetaData: didlLite };
      return sendTransportAction('SetAVTransportURI', mediaArguments, MEDIA_ACTION_TIMEOUT_MS);
    },
    setNextMedia(media) {
      const mediaArguments = { NextURI: media?.url ?? '', NextURIMetaData: media?.didlLite ?? '' };
      return sendTransportAction('SetNextAVTransportURI', mediaArguments, MEDIA_ACTION_TIMEOUT_MS);
    },
    sendPlay: () => sendTransportAction('Play', { Speed: 1 }, MEDIA_ACTION_TIMEOUT_MS),
    sendPause: () => sendTransportAction('Pause'),
    sendStop: () => sendTransportAction('Stop'),
    sendSeek: (positionMs) => sendTransportAction('Seek', { Unit: 'REL_TIME', Target: formatUpnpTime(positionMs) }),
    async fetchStatus() {
      // In this order, a track that ends between the requests reads as stopped, not as playing without a URI.
      const positionInfo = await sendTransportAction('GetPositionInfo');
      const transportInfo = await sendTransportAction('GetTransportInfo');
      return {
        state: TRANSPORT_STATES.get(getText(transportInfo, 'CurrentTransportState')) ?? 'transitioning',
        trackUri: getText(positionInfo, 'TrackURI'),
        positionMs: parseUpnpTime(getText(positionInfo, 'RelTime')),
        durationMs: parseUpnpTime(getText(positionInfo, 'TrackDuration')),
      };
    },
    async fetchMimeTypes() {
      const request = { service: description.connectionManager, action: 'GetProtocolInfo', actionArguments: {} };
      const protocolInfos = getText(await sendAction(fetch, request), 'Sink').split(',');
      return protocolInfos.flatMap((protocolInfo) => {
        const [protocol, , mimeType] = protocolInfo.trim().split(':');
        return protocol === 'http-get' && mimeType ? [mimeType] : [];
      });
    },
    fetchVolume: async () => getInteger(await sendVolumeAction('GetVolume'), 'CurrentVolume'),
    setVolume: (volume) => sendVolumeAction('SetVolume', { DesiredVolume: volume }),
  };
}
