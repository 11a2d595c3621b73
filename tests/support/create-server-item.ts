import { createUntaggedItem } from '../../app/src/database/create-untagged-item';
import type { ServerItem } from '../../app/src/media-server/server-item';

/** Returns an untagged track, with `fields` applied. Its id defaults to its name. */
export function createServerItem(fields: Partial<ServerItem> & { name: string }): ServerItem {
  return {
    ...createUntaggedItem({ id: fields.name, type: 'track', name: fields.name }),
    userData: { isFavorite: false, isPlayed: false, playCount: 0, lastPlayedAtMs: null },
    ...fields,
  };
}

export function createTracks(names: string[]): ServerItem[] {
  return names.map((name) => createServerItem({ name }));
}
