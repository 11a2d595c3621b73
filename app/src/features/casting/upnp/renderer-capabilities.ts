import type { Fetch } from '../../../adapters/fetch';
import { type DeviceDescription, fetchDescriptionXml, type UpnpService } from './device-description';
import type { RendererClient } from './renderer-client';
import { ignoreRendererError, ignoreUpnpError } from './upnp-error';
import { getElements, getInteger, getText, parseXml } from './xml';

const DEFAULT_MAX_VOLUME = 100;
/** Linn advertises a maximum of 2147483647. */
const MAX_PLAUSIBLE_VOLUME = 255;

export interface RendererCapabilities {
  /** Empty when the renderer does not list them. */
  mimeTypes: string[];
  canSetNextMedia: boolean;
  maxVolume: number;
}

export type Renderer = RendererClient & RendererCapabilities;

export async function fetchRendererCapabilities(
  fetch: Fetch,
  description: DeviceDescription,
  client: RendererClient,
): Promise<RendererCapabilities> {
  async function fetchScpd(service: UpnpService | null): Promise<string> {
    if (!service?.scpdUrl) {
      return '';
    }
    const xml = await fetchDescriptionXml(fetch, service.scpdUrl).catch(ignoreRendererError);
    return xml ?? '';
  }

  const [mimeTypes, transportScpd, renderingScpd] = await Promise.all([
    client.fetchMimeTypes().catch(ignoreUpnpError),
    fetchScpd(description.avTransport),
    fetchScpd(description.renderingControl),
  ]);
  return {
    mimeTypes: mimeTypes ?? [],
    canSetNextMedia: parseActionNames(transportScpd).includes('SetNextAVTransportURI'),
    maxVolume: parseMaxVolume(renderingScpd),
  };
}

export function parseActionNames(scpdXml: string): string[] {
  return getElements(parseXml(scpdXml), 'scpd/actionList/action').map((action) => getText(action, 'name'));
}

export function parseMaxVolume(scpdXml: string): number {
  const variables = getElements(parseXml(scpdXml), 'scpd/serviceStateTable/stateVariable');
  const volumeVariable = variables.find((variable) => getText(variable, 'name') === 'Volume');
  const maxVolume = getInteger(volumeVariable, 'allowedValueRange/maximum') ?? 0;
  return maxVolume > 0 && maxVolume <= MAX_PLAUSIBLE_VOLUME ? maxVolume : DEFAULT_MAX_VOLUME;
}
