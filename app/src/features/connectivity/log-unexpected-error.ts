import type { Adapters } from '../../adapters/adapters';
import { isServerFailure } from './is-server-failure';

export function logUnexpectedError({ logError }: Pick<Adapters, 'logError'>, error: unknown): void {
  if (!isServerFailure(error)) {
    logError(error);
  }
}
