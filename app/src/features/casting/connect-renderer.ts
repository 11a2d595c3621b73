import type { Fetch } from '../../adapters/fetch';
import { CastError } from './cast-error';
import { type DeviceDescription, fetchDeviceDescription } from './upnp/device-description';
import { fetchRendererCapabilities, type Renderer } from './upnp/renderer-capabilities';
import { createRendererClient } from './upnp/renderer-client';
import { isRendererError } from './upnp/upnp-error';

/** Confirms that the renderer of `listedDescription` still answers, and reads what it supports. */
export async function connectRenderer(fetch: Fetch, listedDescription: DeviceDescription): Promise<Renderer> {
  const { locationUrl, udn } = listedDescription;
  try {
    // On another network, or after a new DHCP lease, the address belongs to a device that must not get the token.
    const description = await fetchDeviceDescription(fetch, locationUrl);
    if (description?.udn !== udn) {
      throw new CastError('rendererUnreachable', `${locationUrl} no longer describes the renderer with UDN ${udn}`);
    }
    const client = createRendererClient(fetch, description);
    return { ...client, ...(await fetchRendererCapabilities(fetch, description, client)) };
  } catch (error) {
    throw isRendererError(error) ? new CastError('rendererUnreachable', error.message) : error;
  }
}
