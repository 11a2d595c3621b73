import { ConnectionError } from './media-server-errors';

export interface ParsedServerAddress {
  /** Base URLs in order of preference. HTTPS candidates come first. */
  candidateUrls: string[];
  hasExplicitScheme: boolean;
}

const DEFAULT_HTTPS_PORT = 8920;
const DEFAULT_HTTP_PORT = 8096;
const MAX_ADDRESS_LENGTH = 2048;

/**
 * Also matches the typing errors `http:`, `http:/` and `http//`. When a URL was pasted after a typed scheme, it
 * captures the pasted one.
 */
const HTTP_SCHEME = /^(?:(https?)(?::\/*|\/\/))+/i;
/** The quotes, brackets and sentence punctuation around an address that was copied from a message. */
const SURROUNDING_PUNCTUATION = /^["'`“‘«<(]+|["'`”’»>).,;!]+$/g;
const ANY_SCHEME = /^[a-z][a-z\d+.-]*:\//i;
const UNBRACKETED_IPV6_HOST = /^(?:[\da-f]{0,4}:){2,7}[\da-f]{0,4}(?=\/|$)/i;

/** The paths that a server has below its base URL: the web client and the public system information. */
const SERVER_PAGE_PATH = /\/(?:web(?:\/[^/]*\.html)?|system\/info\/public)\/*$/i;

/** Turns an address as typed or pasted into base URLs to probe. Throws `ConnectionError` (`invalidAddress`). */
export function parseServerAddress(text: string): ParsedServerAddress {
  if (text.length > MAX_ADDRESS_LENGTH) {
    throw new ConnectionError('invalidAddress', `The address length ${text.length} exceeds ${MAX_ADDRESS_LENGTH}`);
  }
  // Chat apps add invisible characters, and phone keyboards add a space after punctuation.
  const address = text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replaceAll('\\', '/')
    .replace(/\s*([.:/])\s*/g, '$1')
    .trim()
    .replace(SURROUNDING_PUNCTUATION, '');

  const scheme = HTTP_SCHEME.exec(address)?.[1];
  if (scheme !== undefined) {
    return { candidateUrls: [getBaseUrl(parseUrl(scheme, address.replace(HTTP_SCHEME, '')))], hasExplicitScheme: true };
  }
  if (ANY_SCHEME.test(address)) {
    throw new ConnectionError('invalidAddress', 'The address has a scheme other than http or https');
  }

  const httpsUrl = parseUrl('https', address);
  const httpUrl = parseUrl('http', address);
  // A URL omits its own scheme's default port, so ports 80 and 443 appear in only one of the two.
  const hasPort = httpsUrl.port !== '' || httpUrl.port !== '';
  const urls = hasPort
    ? [httpsUrl, httpUrl]
    : [httpsUrl, replacePort(httpsUrl, DEFAULT_HTTPS_PORT), replacePort(httpUrl, DEFAULT_HTTP_PORT), httpUrl];
  return { candidateUrls: urls.map(getBaseUrl), hasExplicitScheme: false };
}

export function isServerPageUrl(url: URL): boolean {
  return url.pathname.length <= MAX_ADDRESS_LENGTH && SERVER_PAGE_PATH.test(url.pathname);
}

export function getBaseUrl(url: URL): string {
  return url.origin + url.pathname.replace(SERVER_PAGE_PATH, '').replace(/\/+$/, '');
}

function parseUrl(scheme: string, hostAndPath: string): URL {
  const urlText = `${scheme}://${hostAndPath.replace(UNBRACKETED_IPV6_HOST, '[$&]')}`;
  if (!URL.canParse(urlText)) {
    throw new ConnectionError('invalidAddress', 'The address has a missing or invalid host or port');
  }
  const url = new URL(urlText);
  if (url.username !== '' || url.password !== '') {
    throw new ConnectionError('invalidAddress', 'The address contains a user name or password');
  }
  return url;
}

function replacePort(url: URL, port: number): URL {
  return new URL(`${url.protocol}//${url.hostname}:${port}${url.pathname}`);
}
