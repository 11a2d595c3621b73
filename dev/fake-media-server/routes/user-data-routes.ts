import type { UserData } from '../../../app/src/media-server/server-item';
import { type FakeRequest, getJsonBody, getParameter } from '../http/fake-request';
import { RequestError } from '../http/fake-response';
import { authenticateUser, authorizeItem, type RouteHandler, type Routes } from '../http/route';
import type { FakeServerState } from '../state/fake-server-state';
import { serializeUserData } from './serialize-item';

interface UserDataBody {
  IsFavorite: boolean;
  Played: boolean;
  PlayCount: number;
  LastPlayedDate: string | null;
}

const EMBY_DATE = /^(\d{4})(\d\d)(\d\d)(\d\d)(\d\d)(\d\d)$/;

export function createUserDataRoutes(state: FakeServerState): Routes {
  const isJellyfin = state.kind === 'jellyfin';
  const favoritePath = isJellyfin ? '/UserFavoriteItems/:itemId' : '/Users/:userId/FavoriteItems/:itemId';
  const playedPath = isJellyfin ? '/UserPlayedItems/:itemId' : '/Users/:userId/PlayedItems/:itemId';
  const userDataPath = isJellyfin ? '/UserItems/:itemId/UserData' : '/Users/:userId/Items/:itemId/UserData';

  function createHandler(getChanges: (request: FakeRequest, current: UserData) => Partial<UserData>): RouteHandler {
    return (request) => {
      const { user, item } = authorizeItem(state, request);
      state.setUserData(item.id, getChanges(request, state.getUserData(item.id, user.id)), user.id);
      return { json: serializeUserData(state, item.id, state.getUserData(item.id, user.id)) };
    };
  }

  function parseDatePlayed(text: string): number {
    const timeMs = Date.parse(text.replace(EMBY_DATE, '$1-$2-$3T$4:$5:$6Z'));
    if (Number.isNaN(timeMs) || EMBY_DATE.test(text) === isJellyfin) {
      throw new RequestError(400, `DatePlayed ${text} is not in the format of ${state.kind}`);
    }
    return timeMs;
  }

  function getPlayedChanges(request: FakeRequest, current: UserData): Partial<UserData> {
    const datePlayed = getParameter(request, 'DatePlayed');
    // Whether Emby counts a dated play is unknown, so the fake takes the harder case for a client: it does not.
    const playCount = isJellyfin && datePlayed ? current.playCount + 1 : Math.max(current.playCount, 1);
    const lastPlayedAtMs = datePlayed
      ? parseDatePlayed(datePlayed)
      : (current.lastPlayedAtMs ?? state.clock.getNowMs());
    return { playCount, lastPlayedAtMs };
  }

  function getPostedChanges(request: FakeRequest, current: UserData): Partial<UserData> {
    if (!authenticateUser(state, request).canChangePreferences) {
      throw new RequestError(403, 'The user lacks EnableUserPreferenceAccess');
    }
    const body = getJsonBody<UserDataBody>(request);
    return {
      playCount: body.PlayCount,
      lastPlayedAtMs: body.LastPlayedDate ? Date.parse(body.LastPlayedDate) : undefined,
      // Emby resets an omitted flag.
      isPlayed: body.Played ?? (isJellyfin && current.isPlayed),
      isFavorite: body.IsFavorite ?? (isJellyfin && current.isFavorite),
    };
  }

  return {
    [`POST ${favoritePath}`]: createHandler(() => ({ isFavorite: true })),
    [`DELETE ${favoritePath}`]: createHandler(() => ({ isFavorite: false })),
    [`POST ${playedPath}`]: createHandler(getPlayedChanges),
    [`DELETE ${playedPath}`]: createHandler(() => ({ playCount: 0, lastPlayedAtMs: null })),
    [`POST ${userDataPath}`]: createHandler(getPostedChanges),
  };
}
