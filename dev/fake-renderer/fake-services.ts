import { formatUpnpTime, parseUpnpTime } from '../../app/src/features/casting/upnp/upnp-time';
import { openMedia } from './fake-media';
import type { FakeRendererSettings } from './fake-renderer-settings';
import type { FakeTransport } from './fake-transport';
import { UpnpFault } from './upnp-fault';

const INITIAL_VOLUME = 20;

type OutputArguments = Record<string, string | number> | void;
/** `getArgument` throws fault 402 for an argument that the request lacks. */
export type ActionHandler = (getArgument: (name: string) => string) => OutputArguments | Promise<OutputArguments>;

export interface FakeService {
  name: string;
  type: string;
  actions: Partial<Record<string, ActionHandler>>;
}

export function createFakeServices(
  settings: FakeRendererSettings,
  transport: FakeTransport,
): { services: FakeService[]; getVolume: () => number } {
  const isRygel = settings.profile === 'rygel';
  let volume = INITIAL_VOLUME;

  function createService(name: string, actions: FakeService['actions']): FakeService {
    return { name, type: `urn:schemas-upnp-org:service:${name}:${isRygel ? 2 : 1}`, actions };
  }

  function formatTime(timeMs: number): string {
    return formatUpnpTime(timeMs) + (isRygel ? `.${String(timeMs % 1000).padStart(3, '0')}` : '');
  }

  const avTransport = createService('AVTransport', {
    async SetAVTransportURI(getArgument) {
      transport.setMedia(await openMedia(getArgument('CurrentURI'), getArgument('CurrentURIMetaData'), settings));
    },
    async SetNextAVTransportURI(getArgument) {
      const uri = getArgument('NextURI');
      transport.setNextMedia(uri === '' ? null : await openMedia(uri, getArgument('NextURIMetaData'), settings));
    },
    Play(getArgument) {
      if (getArgument('Speed') !== '1') {
        throw new UpnpFault(717, 'Play speed not supported');
      }
      transport.startPlayback();
    },
    Pause: transport.pausePlayback,
    Stop: transport.stopPlayback,
    Seek(getArgument) {
      const targetMs = parseUpnpTime(getArgument('Target'));
      if (getArgument('Unit') !== 'REL_TIME' || targetMs === null) {
        throw new UpnpFault(710, 'Seek mode not supported');
      }
      transport.seekToPosition(targetMs);
    },
    GetTransportInfo: () => ({
      CurrentTransportState: transport.getState().transportState,
      CurrentTransportStatus: 'OK',
      CurrentSpeed: 1,
    }),
    GetPositionInfo() {
      const { media, positionMs, reportedUri } = transport.getState();
      return {
        Track: media ? 1 : 0,
        TrackDuration: formatTime(media?.isReadable ? settings.trackDurationMs - media.offsetMs : 0),
        // Rygel escapes the URI twice.
        TrackURI: isRygel ? reportedUri.replaceAll('&', '&amp;') : reportedUri,
        RelTime: formatTime(settings.isPositionReported ? positionMs : 0),
        AbsTime: 'NOT_IMPLEMENTED',
      };
    },
  });

  const renderingControl = createService('RenderingControl', {
    GetVolume: () => ({ CurrentVolume: volume }),
    SetVolume(getArgument) {
      const desiredVolume = getArgument('DesiredVolume');
      if (!/^\d+$/.test(desiredVolume) || Number(desiredVolume) > settings.maxVolume) {
        throw new UpnpFault(501, `DesiredVolume ${desiredVolume} is not an integer up to ${settings.maxVolume}`);
      }
      volume = Number(desiredVolume);
    },
  });

  const connectionManager = createService('ConnectionManager', {
    GetProtocolInfo: () => ({
      Source: '',
      Sink: settings.mimeTypes.map((mimeType) => `http-get:*:${mimeType}:*`).join(','),
    }),
  });

  return { services: [avTransport, renderingControl, connectionManager], getVolume: () => volume };
}
