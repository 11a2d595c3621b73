import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { Fetch } from '../../app/src/adapters/fetch';
import { listRendererFormats } from '../../app/src/features/casting/renderer-output/renderer-formats';
import { parseDeviceDescription } from '../../app/src/features/casting/upnp/device-description';
import { parseActionNames, parseMaxVolume } from '../../app/src/features/casting/upnp/renderer-capabilities';
import { createRendererClient, type RendererClient } from '../../app/src/features/casting/upnp/renderer-client';
import { sendAction } from '../../app/src/features/casting/upnp/soap';
import { parseLocationUrl } from '../../app/src/features/casting/upnp/ssdp-messages';

/** No request goes to this address, because every response comes from a file. */
const DEVICE_ORIGIN = 'http://192.0.2.10:49152';
const CAPTURE_ADDRESS = '10.77.0.2';
const LG_PATH = '00000000-0000-4000-8000-000006000000/control.xml';

/** The file, the name, and the control paths of AVTransport, RenderingControl and ConnectionManager. */
const DEVICES: [string, string, string[]][] = [
  ['denon-avr-x1600h.xml', 'Denon AVR-X1600H', expandPaths('/upnp/control/renderer_dvc/*')],
  ['lg-webos-up7550.xml', '[LG] webOS TV UP7550PSF', expandPaths(`/*/${LG_PATH}`)],
  ['samsung-ue55h6400.xml', '[TV]Samsung LED55', ['/smp_23_', '/smp_17_', '/smp_20_']],
  ['sonos.xml', 'TV', expandPaths('/MediaRenderer/*/Control')],
  ['sony-bdp-s5500.xml', 'BDP-S5500', expandPaths('/upnp/control/*')],
  ['volumio.xml', 'Sony', expandPaths('/ctl/*')],
  ['yamaha-r-n602.xml', 'Yamaha R-N602', expandPaths('/*/ctrl')],
];

function expandPaths(pattern: string): string[] {
  return ['AVTransport', 'RenderingControl', 'ConnectionManager'].map((name) => pattern.replace('*', name));
}

function getDataPath(relativePath: string): string {
  const { REFERENCE_DATA_DIRECTORY: dataDirectory } = process.env as Partial<Record<string, string>>;
  if (!dataDirectory) {
    throw new Error('REFERENCE_DATA_DIRECTORY must name the directory that contains dlna/devices');
  }
  return path.join(dataDirectory, 'dlna', relativePath);
}

function readDataFile(relativePath: string): string {
  return readFileSync(getDataPath(relativePath), 'utf8');
}

describe('hardware descriptions', () => {
  it('has an expectation for every file', () => {
    expect(readdirSync(getDataPath('devices')).sort()).toEqual(DEVICES.map(([fileName]) => fileName));
  });

  it.each(DEVICES)('%s yields the name "%s" and its control URLs', (fileName, name, controlPaths) => {
    const [avTransport, renderingControl, connectionManager] = controlPaths.map((controlPath) => ({
      controlUrl: DEVICE_ORIGIN + controlPath,
    }));

    const description = parseDeviceDescription(readDataFile(`devices/${fileName}`), `${DEVICE_ORIGIN}/xml/device.xml`);

    expect(description).toMatchObject({ name, avTransport, renderingControl, connectionManager });
  });
});

describe.each(['scpd/samsung-ue55h6400', 'captures/gmediarender/scpd', 'captures/rygel/scpd'])('%s', (prefix) => {
  it('lists SetNextAVTransportURI', () => {
    expect(parseActionNames(readDataFile(`${prefix}-AVTransport.xml`))).toContain('SetNextAVTransportURI');
  });

  it('yields its maximum volume', () => {
    // The recorded maximum equals the default, which would hide a failure to read it.
    const xml = readDataFile(`${prefix}-RenderingControl.xml`).replaceAll('<maximum>100<', '<maximum>60<');

    expect(parseMaxVolume(xml)).toBe(60);
  });
});

describe.each([
  { program: 'gmediarender', port: 49494, positionMs: 32_000, volume: 37, flacType: 'audio/x-flac' },
  { program: 'rygel', port: 49600, positionMs: 32_552, volume: 36, flacType: 'audio/flac' },
])('$program captures', ({ program, ...expected }) => {
  function readCapture(fileName: string): string {
    return readDataFile(`captures/${program}/${fileName}`);
  }

  function listCaptures(suffix: string): string[] {
    return readdirSync(getDataPath(`captures/${program}`)).filter((fileName) => fileName.endsWith(suffix));
  }

  function replayCapture(fileName: string, status: number): Promise<unknown> {
    const fetch: Fetch = () => Promise.resolve({ status, body: readCapture(fileName), getHeader: () => null });
    const service = { type: '', controlUrl: '', scpdUrl: null };
    return sendAction(fetch, { service, action: fileName.replace(/-.*/, ''), actionArguments: {} });
  }

  /** Returns a client whose actions get the responses that were recorded for `caseName`. */
  function createReplayClient(caseName: string): RendererClient {
    const description = parseDeviceDescription(readCapture('description.xml'), `http://${CAPTURE_ADDRESS}/`);
    if (!description) {
      throw new Error(`The description of ${program} is not that of a renderer`);
    }
    const fetch: Fetch = ({ headers }) => {
      const action = /#(\w+)/.exec(headers.SOAPACTION ?? '')?.[1];
      return Promise.resolve({
        status: 200,
        body: readCapture(`${action}-${caseName}.200.xml`),
        getHeader: () => null,
      });
    };
    return createRendererClient(fetch, description);
  }

  it('yield the location in the search response', () => {
    const datagram = { text: readCapture('ssdp-reply.txt'), senderAddress: CAPTURE_ADDRESS };

    expect(parseLocationUrl(datagram)).toMatch(`http://${CAPTURE_ADDRESS}:${expected.port}/`);
  });

  it('yield a response for every success', async () => {
    expect.hasAssertions();
    for (const fileName of listCaptures('.200.xml')) {
      await expect(replayCapture(fileName, 200)).resolves.not.toBeNull();
    }
  });

  it('yield the error code of every fault', async () => {
    expect.hasAssertions();
    for (const fileName of listCaptures('.500.xml')) {
      const code = Number(/<errorCode>(\d+)/.exec(readCapture(fileName))?.[1]);
      await expect(replayCapture(fileName, 500)).rejects.toMatchObject({ name: 'UpnpError', code });
    }
  });

  it.each([
    ['idle', 'stopped'],
    ['loaded', 'stopped'],
    ['playing', 'playing'],
    ['paused', 'paused'],
    ['after-handover', 'playing'],
    ['ended', 'stopped'],
  ])('yield for the case %s the state %s', async (caseName, state) => {
    expect(await createReplayClient(caseName).fetchStatus()).toMatchObject({ state });
  });

  it('yield the position, duration and URI', async () => {
    const status = await createReplayClient('playing').fetchStatus();

    expect(status).toMatchObject({ positionMs: expected.positionMs, durationMs: 60_000 });
    expect(status.trackUri).toContain('/long.flac?');
  });

  it('yield the volume', async () => {
    expect(await createReplayClient('after-37').fetchVolume()).toBe(expected.volume);
  });

  it('yield the spelling of the FLAC type', async () => {
    const mimeTypes = await createReplayClient('sink').fetchMimeTypes();

    const [bestFormat] = listRendererFormats({ container: 'flac', codec: 'flac' }, mimeTypes, true);

    expect(bestFormat).toEqual({ type: 'original', mimeType: expected.flacType });
  });
});
