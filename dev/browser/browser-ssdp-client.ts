import type { SsdpClient } from '../../app/src/adapters/ssdp-client';
import { DEVELOPMENT_PORTS } from '../development-ports';
import { createFakeSsdpClient } from '../fake-renderer/fake-ssdp-client';

/** A browser has no UDP, so every search is answered with the address of the fake renderer. */
export function createBrowserSsdpClient(): SsdpClient {
  return createFakeSsdpClient([{ url: `http://127.0.0.1:${DEVELOPMENT_PORTS.renderer}` }]);
}
