import type { SsdpClient, SsdpDatagram } from '../ssdp-client';
import { requireLocalModule } from './require-local-module';

export function createSsdpClient(): SsdpClient {
  const { nativeModule, subscribe } = requireLocalModule<SsdpClient, SsdpDatagram>('Ssdp');
  return {
    subscribe,
    sendDatagram: (text) => nativeModule.sendDatagram(text),
    closeSocket: () => nativeModule.closeSocket(),
  };
}
