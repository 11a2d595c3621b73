import type { Adapters } from '../../adapters/adapters';
import type { SavedServer } from '../../database/schema/server-tables';
import type { AuthenticationApi, ProbedServer } from '../../media-server/authentication-api';
import { ConnectionError, isConnectionError } from '../../media-server/media-server-errors';
import { AbortError } from '../../utilities/abort-error';
import { getClientIdentity } from '../connectivity/client-identity';
import { selectAddress } from '../connectivity/select-address';
import { detachServerData } from './detach-server-data';
import { findServer, resolveAdditionalAddress } from './find-server';
import type { ServerRegistry } from './server-registry';
import type { ServerSwitcher } from './server-switcher';

export interface SignInContext {
  adapters: Pick<Adapters, 'clock' | 'deviceInfo' | 'generateId'>;
  authenticationApi: AuthenticationApi;
  servers: ServerRegistry;
  serverSwitcher: Pick<ServerSwitcher<unknown>, 'restartServer'>;
  /** Asks whether to use an unencrypted address that the user did not type. */
  confirmPlainHttp: (baseUrl: string) => Promise<boolean>;
  /** Asks whether a server with a new id is the user's own, rebuilt. */
  confirmNewIdentity: (baseUrl: string) => Promise<boolean>;
  signal: AbortSignal;
}

export type SignInMethod =
  { type: 'password'; userName: string; password: string } | { type: 'quickConnect'; showCode: (code: string) => void };

export interface AddressInput {
  addressText: string;
  localAddressText: string;
  customHeaders: Record<string, string>;
}

/** A `ConnectionError` of the local address, which a form shows beside that field. */
export class LocalAddressError extends ConnectionError {}

/** The sign-in belongs to another user of the saved server, whose library and pending reports are not theirs. */
export class DifferentUserError extends Error {
  override readonly name = 'DifferentUserError';
}

async function authenticate(
  { adapters, authenticationApi, signal }: SignInContext,
  probedServer: ProbedServer,
  method: SignInMethod,
  deviceId: string,
) {
  const client = getClientIdentity(adapters.deviceInfo, deviceId);
  signal.throwIfAborted();
  if (method.type === 'password') {
    return authenticationApi.signIn(probedServer, client, method.userName, method.password);
  }
  const request = await authenticationApi.startQuickConnect(probedServer, client);
  method.showCode(request.code);
  return authenticationApi.waitForQuickConnect(probedServer, client, request, signal);
}

async function resolveLocalUrl(context: SignInContext, addressText: string, systemId: string): Promise<string | null> {
  if (addressText.trim() === '') {
    return null;
  }
  try {
    return (await resolveAdditionalAddress({ ...context, addressText, customHeaders: {} }, systemId)).baseUrl;
  } catch (error) {
    throw error instanceof ConnectionError ? new LocalAddressError(error.reason, error.message) : error;
  }
}

/** Finds the server, signs in and saves it. Returns its id. After a failure nothing is saved. */
export async function signInToNewServer(
  context: SignInContext,
  input: AddressInput,
  method: SignInMethod,
): Promise<string> {
  const probedServer = await findServer({ ...context, ...input });
  const localUrl = await resolveLocalUrl(context, input.localAddressText, probedServer.systemId);
  const deviceId = context.adapters.generateId();
  const signInResult = await authenticate(context, probedServer, method, deviceId);
  return context.servers.addServer({ probedServer, signInResult, deviceId, localUrl });
}

/** Signs in again after a revoked token, or after the server was rebuilt with a new id. */
export async function signInToSavedServer(
  context: SignInContext,
  server: SavedServer,
  method: SignInMethod,
): Promise<void> {
  const { adapters, authenticationApi, servers, signal } = context;
  const customHeaders = await servers.getCustomHeaders(server.id);
  let probedServer: ProbedServer;
  try {
    probedServer = await selectAddress({ authenticationApi, clock: adapters.clock, server, customHeaders, signal });
  } catch (error) {
    if (!isConnectionError(error, 'differentServer')) {
      throw error;
    }
    if (!(await context.confirmNewIdentity(server.baseUrl))) {
      throw new AbortError();
    }
    probedServer = await authenticationApi.probeServer({ baseUrl: server.baseUrl, customHeaders }, { signal });
  }
  const signInResult = await authenticate(context, probedServer, method, server.deviceId);
  const signIn = { probedServer, signInResult, deviceId: server.deviceId };
  const hasSameSystemId = probedServer.systemId === server.systemId;
  if (hasSameSystemId && signInResult.userId === server.userId) {
    return servers.renewSignIn(server.id, signIn);
  }
  // A server that was rebuilt with the same `systemId` gives the same `userName` a new `userId`.
  if (hasSameSystemId && signInResult.userName !== server.userName) {
    throw new DifferentUserError(`The sign-in has userId ${signInResult.userId}, expected ${server.userId}`);
  }
  await context.serverSwitcher.restartServer(server.id, async () => {
    // The token is stored last, so that no request with an old id can reach the rebuilt server.
    await detachServerData(servers.getServices(server.id).session.database, adapters);
    await servers.renewSignIn(server.id, signIn);
  });
}

/** Checks the addresses that changed, and saves the edit. */
export async function saveServerEdit(
  context: SignInContext,
  server: SavedServer,
  input: AddressInput & { name: string },
): Promise<void> {
  const { addressText, localAddressText, customHeaders } = input;
  const address =
    addressText === server.baseUrl
      ? { baseUrl: server.baseUrl, customHeaders }
      : await resolveAdditionalAddress({ ...context, ...input }, server.systemId);
  const localUrl =
    localAddressText === server.localUrl
      ? server.localUrl
      : await resolveLocalUrl(context, localAddressText, server.systemId);
  await context.servers.editServer(server.id, { ...address, name: input.name.trim(), localUrl });
}
