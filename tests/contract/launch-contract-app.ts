import { NetworkError } from '../../app/src/adapters/fetch';
import { authenticationApi, type ServerAccount } from '../support/api-session';
import { registerCleanup } from '../support/cleanup';
import { createTestAdapters } from '../support/create-test-adapters';
import { createTestPlayback } from '../support/create-test-playback';
import { createWriteServices } from '../integration/server-writes/create-write-services';

/** Launches a synced app on a running clock. It makes outages on the phone's side, so the server can be a real one. */
export async function launchContractApp(account: ServerAccount) {
  const adapters = createTestAdapters();
  const connectedFetch = adapters.fetch.bind(adapters);
  let isServerReachable = true;
  adapters.fetch = (request) =>
    isServerReachable ? connectedFetch(request) : Promise.reject(new NetworkError('unreachable', 'The network is off'));
  const app = await createTestPlayback(adapters, account);
  const endpoint = await app.session.connection.getEndpoint();
  registerCleanup(async () => {
    await adapters.killProcess();
    await authenticationApi.signOut(endpoint);
    expect(adapters.loggedErrors).toEqual([]);
  });

  function setServerReachable(isReachable: boolean): Promise<void> {
    isServerReachable = isReachable;
    return app.runAction(app.session.connection.checkConnection);
  }

  return { ...app, ...(await createWriteServices(app)), setServerReachable };
}
