import type { EventSource } from '../utilities/event-emitter';

export interface SsdpDatagram {
  text: string;
  senderAddress: string;
}

export type SsdpSendResult = 'sent' | 'permissionDenied' | 'noNetwork';

/** One UDP socket for SSDP. Subscribers receive the datagrams that answer a search. */
export interface SsdpClient extends EventSource<SsdpDatagram> {
  /** Opens the socket if it is closed, and sends `text` to the SSDP multicast group. */
  sendDatagram: (text: string) => Promise<SsdpSendResult>;
  /** Closes the socket and releases the multicast lock. */
  closeSocket: () => Promise<void>;
}
