import type { Kysely } from 'kysely';
import type { OpenDatabase } from '../adapters/sqlite';
import { connectDatabase, type Database } from './database';
import { SERVER_MIGRATIONS } from './migrations/server-migrations';
import type { DownloadTables } from './schema/download-tables';
import type { LibraryTables } from './schema/library-tables';
import type { PreferenceTables } from './schema/preference-tables';
import type { QueueTables } from './schema/queue-tables';
import type { ReportTables } from './schema/report-tables';
import type { SyncTables } from './schema/sync-tables';

export type ServerSchema = DownloadTables & LibraryTables & PreferenceTables & QueueTables & ReportTables & SyncTables;
export type ServerDatabase = Database<ServerSchema>;

/** The reader or a transaction. */
export type ServerConnection = Kysely<ServerSchema>;

export function getServerDatabaseName(serverId: string): string {
  return `server-${serverId}.db`;
}

export function openServerDatabase(openDatabase: OpenDatabase, serverId: string): Promise<ServerDatabase> {
  return connectDatabase(openDatabase, getServerDatabaseName(serverId), SERVER_MIGRATIONS);
}
