import type { OpenDatabase } from '../adapters/sqlite';
import { connectDatabase, type Database } from './database';
import { APP_MIGRATIONS } from './migrations/app-migrations';
import type { PreferenceTables } from './schema/preference-tables';
import type { ServerTables } from './schema/server-tables';

export type AppSchema = PreferenceTables & ServerTables;
export type AppDatabase = Database<AppSchema>;

export function openAppDatabase(openDatabase: OpenDatabase): Promise<AppDatabase> {
  return connectDatabase(openDatabase, 'app.db', APP_MIGRATIONS);
}
