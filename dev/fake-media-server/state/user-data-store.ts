import type { UserData } from '../../../app/src/media-server/server-item';
import type { UserDataDefinition } from '../library-definition';

/** `userId` defaults to the first user. As on a real server, user data changes neither DateLastSaved nor Etag. */
export interface UserDataStore {
  getUserData: (itemId: string, userId?: string) => UserData;
  /** `isPlayed` follows `playCount` unless it is given. */
  setUserData: (itemId: string, changes: Partial<UserData>, userId?: string) => void;
  getUserDataRevision: () => number;
}

const DEFAULT_USER_DATA: UserData = { isFavorite: false, isPlayed: false, playCount: 0, lastPlayedAtMs: null };

export function createUserDataStore(defaultUserId: string): UserDataStore {
  const dataByUserId = new Map<string, Map<string, UserData>>();
  let revision = 0;

  function getUserData(itemId: string, userId = defaultUserId): UserData {
    return dataByUserId.get(userId)?.get(itemId) ?? DEFAULT_USER_DATA;
  }

  return {
    getUserData,
    setUserData(itemId, changes, userId = defaultUserId) {
      const current = getUserData(itemId, userId);
      const {
        isFavorite = current.isFavorite,
        playCount = current.playCount,
        isPlayed = changes.playCount === undefined ? current.isPlayed : playCount > 0,
        lastPlayedAtMs = current.lastPlayedAtMs,
      } = changes;
      const dataByItemId = dataByUserId.get(userId) ?? new Map<string, UserData>();
      dataByUserId.set(userId, dataByItemId.set(itemId, { isFavorite, isPlayed, playCount, lastPlayedAtMs }));
      revision += 1;
    },
    getUserDataRevision: () => revision,
  };
}

export function applyUserDataDefinition(store: UserDataStore, itemId: string, definition: UserDataDefinition): void {
  if (definition.isFavorite || definition.playCount || definition.lastPlayedAtMs) {
    store.setUserData(itemId, definition);
  }
}
