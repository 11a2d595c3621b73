import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { SqliteConnection } from '../sqlite';

/** expo-sqlite gives a missing file and a failed deletion the same error code on iOS. */
const MISSING_DATABASE_PATTERN = /Database .* not found/;

/**
 * iOS binds every number as REAL, and Android binds a whole number as INTEGER. A STRICT INTEGER column accepts both,
 * but SQL that divides by a parameter or turns one into text must cast it.
 */
export async function openDatabase(name: string): Promise<SqliteConnection> {
  const database = await openDatabaseAsync(name, { useNewConnection: true });
  return {
    runStatement: (sql, parameters) => database.getAllAsync(sql, [...parameters]),
    close: () => database.closeAsync(),
  };
}

export async function deleteDatabase(name: string): Promise<void> {
  try {
    await deleteDatabaseAsync(name);
  } catch (error) {
    if (!MISSING_DATABASE_PATTERN.test(String(error))) {
      throw error;
    }
  }
}
