import { isNetworkError, type Fetch, type HttpRequest, type HttpResponse } from '../../../adapters/fetch';
import type { UpnpService } from './device-description';
import { UpnpError } from './upnp-error';
import { buildTextElements, getElement, getInteger, MAX_XML_BYTES, parseXml } from './xml';

const DEFAULT_TIMEOUT_MS = 4000;

/** UPnP requires the order of the service description. */
export type ActionArguments = Record<string, string | number>;

export interface ActionRequest {
  service: UpnpService | null;
  action: string;
  actionArguments: ActionArguments;
  timeoutMs?: number;
}

/** Returns the response element. Rejects with `UpnpError` or `NetworkError`. */
export async function sendAction(fetch: Fetch, request: ActionRequest): Promise<unknown> {
  const { service, action, actionArguments, timeoutMs = DEFAULT_TIMEOUT_MS } = request;
  if (!service) {
    throw new UpnpError(null, `The renderer has no service for action ${action}`);
  }
  const { status, body } = await fetchWithRetry(fetch, {
    method: 'POST',
    url: service.controlUrl,
    headers: {
      'Content-Type': 'text/xml; charset="utf-8"',
      SOAPACTION: `"${service.type}#${action}"`,
      // libupnp closes the connection after each response without saying so, which fails a request that reuses it.
      Connection: 'close',
    },
    body: buildEnvelope(`<u:${action} xmlns:u="${service.type}">${buildTextElements(actionArguments)}</u:${action}>`),
    timeoutMs,
    maxBodyBytes: MAX_XML_BYTES,
  });
  const soapBody = getElement(parseXml(body), 'Envelope/Body');
  const response = getElement(soapBody, `${action}Response`);
  if (status !== 200 || response === undefined) {
    // The fault's description is left out, because it can quote a URL with the token.
    const code = getInteger(soapBody, 'Fault/detail/UPnPError/errorCode');
    throw new UpnpError(code, `Action ${action} failed with status ${status} and errorCode ${code}`);
  }
  return response;
}

/** iOS reserves the Connection header, so a closed connection can still be reused. Every action is idempotent. */
function fetchWithRetry(fetch: Fetch, request: HttpRequest): Promise<HttpResponse> {
  return fetch(request).catch((error: unknown) => {
    if (isNetworkError(error, 'unreachable')) {
      return fetch(request);
    }
    throw error;
  });
}

export function buildEnvelope(bodyXml: string): string {
  return (
    '<?xml version="1.0" encoding="utf-8"?>' +
    '<s:Envelope xmlns:s="http://schemas.xmlsoap.org/soap/envelope/" ' +
    `s:encodingStyle="http://schemas.xmlsoap.org/soap/encoding/"><s:Body>${bodyXml}</s:Body></s:Envelope>`
  );
}
