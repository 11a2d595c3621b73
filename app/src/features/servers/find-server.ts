import type { AuthenticationApi, ProbedServer } from '../../media-server/authentication-api';
import { isConnectionError, type ConnectionErrorReason } from '../../media-server/media-server-errors';
import { parseServerAddress } from '../../media-server/server-address';
import type { ServerAddress } from '../../media-server/server-endpoint';
import { AbortError } from '../../utilities/abort-error';
import { assertSystemId } from '../connectivity/assert-system-id';

/** When several candidate URLs fail, the user is told the first of these reasons that occurred. */
const REASONS_BY_PRIORITY: ConnectionErrorReason[] = [
  'starting',
  'unsupportedVersion',
  'proxyLogin',
  'untrustedCertificate',
  'notMusicServer',
];

export interface ServerSearch {
  authenticationApi: AuthenticationApi;
  addressText: string;
  customHeaders: Record<string, string>;
  /** Asks whether to use the unencrypted `baseUrl`, which the user did not type. */
  confirmPlainHttp: (baseUrl: string) => Promise<boolean>;
}

function isPlainHttp(url: string): boolean {
  return url.startsWith('http:');
}

/** Returns the server at `addressText`, preferring HTTPS. Rejects with `AbortError` when the user declines HTTP. */
export async function findServer(search: ServerSearch): Promise<ProbedServer> {
  const { authenticationApi, customHeaders } = search;
  const { candidateUrls, hasExplicitScheme } = parseServerAddress(search.addressText);
  // Custom headers are secrets, so they are sent over HTTP only when `addressText` names that scheme.
  const canProbePlainHttp = hasExplicitScheme || Object.keys(customHeaders).length === 0;
  const controller = new AbortController();
  const probes = candidateUrls
    .filter((baseUrl) => canProbePlainHttp || !isPlainHttp(baseUrl))
    .map((baseUrl) => authenticationApi.probeServer({ baseUrl, customHeaders }, { signal: controller.signal }));

  const probedServer = await selectFirstSuccess(probes).finally(() => controller.abort());
  const isImplicitPlainHttp = !hasExplicitScheme && isPlainHttp(probedServer.baseUrl);
  if (isImplicitPlainHttp && !(await search.confirmPlainHttp(probedServer.baseUrl))) {
    throw new AbortError();
  }
  return probedServer;
}

/** Returns the first result in the order of `probes`, not in the order of their completion. */
async function selectFirstSuccess(probes: Promise<ProbedServer>[]): Promise<ProbedServer> {
  const errors: unknown[] = [];
  const settledProbes = probes.map((probe) =>
    probe.catch((error: unknown) => {
      errors.push(error);
      return null;
    }),
  );
  for (const settledProbe of settledProbes) {
    const probedServer = await settledProbe;
    if (probedServer) {
      return probedServer;
    }
  }
  const errorsByPriority = REASONS_BY_PRIORITY.flatMap((reason) =>
    errors.filter((error) => isConnectionError(error, reason)),
  );
  throw errorsByPriority[0] ?? errors[0];
}

/**
 * Returns another address of the server `systemId`. An address that does not answer on this network
 * is accepted when it has a scheme, because its id is checked again before each use.
 */
export async function resolveAdditionalAddress(search: ServerSearch, systemId: string): Promise<ServerAddress> {
  const { candidateUrls, hasExplicitScheme } = parseServerAddress(search.addressText);
  try {
    const probedServer = await findServer(search);
    assertSystemId(probedServer, systemId);
    // After a redirect to another host, the probe has dropped the custom headers.
    return { baseUrl: probedServer.baseUrl, customHeaders: probedServer.customHeaders };
  } catch (error) {
    if (hasExplicitScheme && candidateUrls[0] && isConnectionError(error, 'unreachable')) {
      return { baseUrl: candidateUrls[0], customHeaders: search.customHeaders };
    }
    throw error;
  }
}
