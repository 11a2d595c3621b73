import type { FakeUser } from '../state/account-store';
import type { FakeItem } from '../state/fake-item';
import type { FakeServerState } from '../state/fake-server-state';
import { canSeeItem } from '../state/permissions';
import { type FakeRequest, getParameter } from './fake-request';
import { type FakeResponse, RequestError } from './fake-response';

export type RouteHandler = (request: FakeRequest) => FakeResponse | Promise<FakeResponse>;

/** Handlers keyed by method and Fastify path pattern, such as `GET /Items/:itemId`. */
export type Routes = Record<string, RouteHandler>;

/** Returns the user of the request's token, who must also be the user that the path or the query names. */
export function authenticateUser(state: FakeServerState, request: FakeRequest): FakeUser {
  const user = state.findUserByToken(request.accessToken ?? '');
  if (!user || user.isDisabled) {
    throw new RequestError(401, state.kind === 'emby' ? 'The access token is not valid' : '');
  }
  const namedUserId = request.params.userId ?? getParameter(request, 'UserId') ?? user.id;
  if (user.isAccessDenied || namedUserId !== user.id) {
    throw new RequestError(403);
  }
  return user;
}

/** Authenticates the request, and returns the item that its `:itemId` names. */
export function authorizeItem(state: FakeServerState, request: FakeRequest): { user: FakeUser; item: FakeItem } {
  const user = authenticateUser(state, request);
  const item = state.findItem(request.params.itemId ?? '');
  if (!item || !canSeeItem(state, user, item)) {
    const isEmbyPlaylistRoute = state.kind === 'emby' && request.path.startsWith('/Playlists/');
    throw new RequestError(isEmbyPlaylistRoute ? 500 : 404, `No visible item has id ${request.params.itemId}`);
  }
  return { user, item };
}
