import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import type { SsdpClient, SsdpDatagram } from '../../../app/src/adapters/ssdp-client';
import { createEventEmitter } from '../../../app/src/utilities/event-emitter';
import { registerCleanup } from '../../support/cleanup';
import { NAMESPACE_ADDRESS } from './network-namespace';

/** Real multicast. It binds to the namespace's address, so it fails outside the namespace. */
export async function startNodeSsdpClient(): Promise<SsdpClient> {
  const datagrams = createEventEmitter<SsdpDatagram>();
  const socket = createSocket('udp4', (message, sender) =>
    datagrams.emit({ text: message.toString(), senderAddress: sender.address }),
  );
  await once(socket.bind(0, NAMESPACE_ADDRESS), 'listening');
  socket.setMulticastInterface(NAMESPACE_ADDRESS);
  registerCleanup(() => socket.close());
  return {
    subscribe: datagrams.subscribe,
    sendDatagram: (text) =>
      new Promise((resolve) =>
        socket.send(text, 1900, '239.255.255.250', (error) => resolve(error ? 'noNetwork' : 'sent')),
      ),
    closeSocket: () => Promise.resolve(),
  };
}
