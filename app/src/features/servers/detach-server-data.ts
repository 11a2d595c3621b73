import { sql } from 'kysely';
import type { Adapters } from '../../adapters/adapters';
import { detachItems } from '../../database/detached-items';
import { SYNC_SUMMARY_KEY } from '../../database/schema/sync-tables';
import type { ServerDatabase } from '../../database/server-database';

/** Prepares `database` for a rebuilt server: no stored id is sent to it, and the next sync is a first sync. */
export function detachServerData(
  database: ServerDatabase,
  { clock, generateId }: Pick<Adapters, 'clock' | 'generateId'>,
): Promise<void> {
  return database.runTransaction(['library', 'userData', 'playlists', 'downloads'], async (transaction) => {
    for (const table of ['libraries', 'playlistVersions', 'playlistLocks', 'playlistBackups'] as const) {
      await transaction.deleteFrom(table).execute();
    }
    await transaction.deleteFrom('preferences').where('key', '=', SYNC_SUMMARY_KEY).execute();
    // These fields of a listen describe the previous server's play counts and sessions.
    await transaction
      .updateTable('pendingReports')
      .set({ payload: sql`json_remove(payload, '$.increment', '$.openPlaySessionId', '$.undoneUserData')` })
      .execute();
    await detachItems(transaction, generateId(), clock.getNowMs());
  });
}
