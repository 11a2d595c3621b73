import type { Services } from '../../app/src/create-services';
import type { SignInContext } from '../../app/src/features/servers/sign-in-flows';

/** Returns the context of a server form whose user confirms every question. */
export function createSignInContext(services: Services): SignInContext {
  const confirmQuestion = () => Promise.resolve(true);
  const { signal } = new AbortController();
  return { ...services, signal, confirmPlainHttp: confirmQuestion, confirmNewIdentity: confirmQuestion };
}
