import type { Fetch } from '../../../adapters/fetch';
import { resolveDeviceUrl } from './device-url';
import { getElement, getElements, getText, MAX_XML_BYTES, parseXml } from './xml';

const DESCRIPTION_TIMEOUT_MS = 5000;
const MAX_NAME_LENGTH = 100;
const RENDERER_TYPE = /^urn:schemas-upnp-org:device:MediaRenderer:\d+$/;

export interface UpnpService {
  /** A URN with the version, such as `urn:schemas-upnp-org:service:AVTransport:2`. */
  type: string;
  controlUrl: string;
  scpdUrl: string | null;
}

/** Every URL in it is on the address of `locationUrl`. */
export interface DeviceDescription {
  locationUrl: string;
  udn: string;
  name: string;
  avTransport: UpnpService;
  renderingControl: UpnpService | null;
  connectionManager: UpnpService | null;
}

/** Returns the body of a device or service description, or an empty string for any status but 200. */
export async function fetchDescriptionXml(fetch: Fetch, url: string, signal?: AbortSignal): Promise<string> {
  const limits = { timeoutMs: DESCRIPTION_TIMEOUT_MS, maxBodyBytes: MAX_XML_BYTES };
  const { status, body } = await fetch({ method: 'GET', url, headers: {}, signal, ...limits });
  return status === 200 ? body : '';
}

export async function fetchDeviceDescription(
  fetch: Fetch,
  locationUrl: string,
  signal?: AbortSignal,
): Promise<DeviceDescription | null> {
  return parseDeviceDescription(await fetchDescriptionXml(fetch, locationUrl, signal), locationUrl);
}

/** Returns `null` unless `xml` describes a renderer whose AVTransport service is on the address of `locationUrl`. */
export function parseDeviceDescription(xml: string, locationUrl: string): DeviceDescription | null {
  const root = getElement(parseXml(xml), 'root');
  const rootDevice = getElement(root, 'device');
  const device = listDevices(rootDevice).find((candidate) => RENDERER_TYPE.test(getText(candidate, 'deviceType')));
  const address = new URL(locationUrl).hostname;
  const baseUrl = resolveDeviceUrl(getText(root, 'URLBase'), address) ?? locationUrl;

  function findService(serviceName: string): UpnpService | null {
    const typePattern = new RegExp(`^urn:schemas-upnp-org:service:${serviceName}:\\d+$`);
    const services = getElements(device, 'serviceList/service');
    const service = services.find((candidate) => typePattern.test(getText(candidate, 'serviceType')));
    const controlUrl = resolveDeviceUrl(getText(service, 'controlURL'), address, baseUrl);
    const scpdUrl = resolveDeviceUrl(getText(service, 'SCPDURL'), address, baseUrl);
    return controlUrl === null ? null : { type: getText(service, 'serviceType'), controlUrl, scpdUrl };
  }

  const udn = getText(device, 'UDN');
  const avTransport = findService('AVTransport');
  if (udn === '' || !avTransport) {
    return null;
  }
  // Sonos puts the name that its owner chose in `roomName`.
  const name =
    getText(rootDevice, 'roomName') || getText(device, 'friendlyName') || getText(device, 'modelName') || address;
  return {
    locationUrl,
    udn,
    name: [...name].slice(0, MAX_NAME_LENGTH).join(''),
    avTransport,
    renderingControl: findService('RenderingControl'),
    connectionManager: findService('ConnectionManager'),
  };
}

/** Sonos and Denon embed the renderer in a device of their own type. */
function listDevices(device: unknown): unknown[] {
  return [device, ...getElements(device, 'deviceList/device').flatMap(listDevices)];
}
