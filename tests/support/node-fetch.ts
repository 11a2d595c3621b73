import { runInThisContext } from 'node:vm';
import type { Clock } from '../../app/src/adapters/clock';
import { createFetch, type Fetch } from '../../app/src/adapters/fetch';

/** Node's own `fetch`. The phone presets replace the global with a stub. */
export const nodeStandardFetch = runInThisContext('fetch') as typeof fetch;

const CERTIFICATE_ERROR_CODE = /CERT|UNABLE_TO_VERIFY/;

export function createNodeFetch(clock: Clock): Fetch {
  return createFetch({
    clock,
    standardFetch: nodeStandardFetch,
    isCertificateError: (error) =>
      CERTIFICATE_ERROR_CODE.test((error as { cause?: { code?: string } }).cause?.code ?? ''),
  });
}
