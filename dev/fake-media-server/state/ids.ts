import { createHash } from 'node:crypto';
import type { ServerKind } from '../../../app/src/media-server/server-endpoint';
import { createSeededRandom } from '../../seeded-random';

/** Returns 32 hexadecimal digits that depend only on `parts`. */
export function hashToId(...parts: (string | number)[]): string {
  return createHash('md5').update(parts.join('\n')).digest('hex');
}

/** Yields the same sequence on every start: hexadecimal GUIDs for Jellyfin, and decimal row ids for Emby. */
export function createIdGenerator(kind: ServerKind): () => string {
  if (kind === 'emby') {
    let rowId = 0;
    return () => {
      rowId += 1;
      return String(rowId);
    };
  }
  const getRandom = createSeededRandom(1);
  const bytes = Buffer.alloc(16);
  return () => {
    for (let offset = 0; offset < bytes.length; offset += 4) {
      bytes.writeUInt32BE(getRandom() * 2 ** 32, offset);
    }
    return bytes.toString('hex');
  };
}
