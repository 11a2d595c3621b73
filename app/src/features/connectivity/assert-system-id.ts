import type { ProbedServer } from '../../media-server/authentication-api';
import { ConnectionError } from '../../media-server/media-server-errors';

export function assertSystemId({ baseUrl, systemId }: ProbedServer, expectedSystemId: string): void {
  if (systemId !== expectedSystemId) {
    throw new ConnectionError('differentServer', `${baseUrl} has systemId ${systemId}, expected ${expectedSystemId}`);
  }
}
