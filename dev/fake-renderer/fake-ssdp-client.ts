import type { SsdpClient, SsdpDatagram, SsdpSendResult } from '../../app/src/adapters/ssdp-client';
import { createEventEmitter } from '../../app/src/utilities/event-emitter';

export const RENDERER_DEVICE_TYPE = 'urn:schemas-upnp-org:device:MediaRenderer:1';
export const DESCRIPTION_PATH = '/description.xml';

/** A device ignores a search that lacks one of these. */
const SEARCH_PATTERNS = [
  /^M-SEARCH \* HTTP\/1\.1\r\n/,
  /\nHOST: 239\.255\.255\.250:1900\r\n/i,
  /\nMAN: "ssdp:discover"\r\n/i,
  /\nMX: [1-5]\r\n/i,
  new RegExp(`\nST: ${RENDERER_DEVICE_TYPE}\r\n`, 'i'),
  /\r\n\r\n$/,
];

export interface SsdpResponder {
  /** The origin that serves `DESCRIPTION_PATH`. */
  url: string;
  /** Defaults to the host of `url`. */
  senderAddress?: string;
}

/** An `SsdpClient` without a socket: each of `responders` answers a valid search at once. */
export interface FakeSsdpClient extends SsdpClient {
  responders: SsdpResponder[];
  sendResult: SsdpSendResult;
  isSocketOpen: boolean;
}

export function createFakeSsdpClient(responders: SsdpResponder[] = []): FakeSsdpClient {
  const datagrams = createEventEmitter<SsdpDatagram>();

  function emitResponse({ url, senderAddress = new URL(url).hostname }: SsdpResponder): void {
    const text = `HTTP/1.1 200 OK\r\nLOCATION: ${url}${DESCRIPTION_PATH}\r\nST: ${RENDERER_DEVICE_TYPE}\r\n\r\n`;
    datagrams.emit({ text, senderAddress });
  }

  const client: FakeSsdpClient = {
    responders,
    sendResult: 'sent',
    isSocketOpen: false,
    subscribe: datagrams.subscribe,
    sendDatagram(text) {
      client.isSocketOpen = true;
      if (client.sendResult === 'sent' && SEARCH_PATTERNS.every((pattern) => pattern.test(text))) {
        client.responders.forEach(emitResponse);
      }
      return Promise.resolve(client.sendResult);
    },
    closeSocket() {
      client.isSocketOpen = false;
      return Promise.resolve();
    },
  };
  return client;
}
