import { readObject } from './json-values';
import type { UserDataApi } from './media-server-api';
import { InvalidResponseError } from './media-server-errors';
import { parseUserData } from './parse-item';
import type { UserData } from './server-item';
import type { GetCallContext } from './server-kind-api';

export function createUserDataApi(getCallContext: GetCallContext): UserDataApi {
  return {
    async setFavorite(itemId, isFavorite) {
      const { kindApi, sendRequest } = await getCallContext();
      await sendRequest({ method: isFavorite ? 'POST' : 'DELETE', path: kindApi.getFavoritePath(itemId) });
    },

    async fetchUserData(itemId, options) {
      const { kindApi, sendRequest } = await getCallContext(options);
      const { body } = await sendRequest({ path: kindApi.getItemPath(itemId) });
      return parseRequiredUserData(itemId, readObject(body)?.UserData);
    },

    async updateUserData(itemId, { isFavorite, isPlayed, playCount, lastPlayedAtMs }) {
      const { kindApi, sendRequest } = await getCallContext();
      const body = {
        IsFavorite: isFavorite,
        Played: isPlayed,
        PlayCount: playCount,
        LastPlayedDate: lastPlayedAtMs === null ? undefined : new Date(lastPlayedAtMs).toISOString(),
      };
      await sendRequest({ method: 'POST', path: kindApi.getUserDataPath(itemId), body });
    },

    async clearUserData(itemId) {
      const { kindApi, sendRequest } = await getCallContext();
      await sendRequest({ method: 'DELETE', path: kindApi.getPlayedPath(itemId) });
    },

    async markPlayed(itemId, playedAtMs) {
      const { kindApi, sendRequest } = await getCallContext();
      const query = { DatePlayed: kindApi.formatDatePlayed(playedAtMs) };
      const { body } = await sendRequest({ method: 'POST', path: kindApi.getPlayedPath(itemId), query });
      return parseRequiredUserData(itemId, body);
    },
  };
}

function parseRequiredUserData(itemId: string, value: unknown): UserData {
  const userData = parseUserData(value);
  if (userData === null) {
    throw new InvalidResponseError(`The response has no user data for item ${itemId}`);
  }
  return userData;
}
