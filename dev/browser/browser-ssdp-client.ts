import type { SsdpClient } from '../../app/src/adapters/ssdp-client';

export function createBrowserSsdpClient(): SsdpClient {
  return {
    subscribe: () => () => undefined,
    sendDatagram: () => Promise.resolve('noNetwork'),
    closeSocket: () => Promise.resolve(),
  };
}
