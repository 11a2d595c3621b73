import { sql } from 'kysely';
import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Database } from './database';
import type { PreferenceTables } from './schema/preference-tables';

export interface PreferenceStore<Values> {
  store: StoreApi<Values>;
  /** Applies `changes` in memory at once, and resolves when they are stored. */
  updateValues: (changes: Partial<Values>) => Promise<void>;
}

/** Loads the JSON object at `key`. Give each field of `schema` a fallback, so that any stored object opens. */
export async function loadPreferenceStore<Schema extends PreferenceTables, Values extends object>(
  database: Database<Schema>,
  key: string,
  schema: v.GenericSchema<unknown, Values>,
): Promise<PreferenceStore<Values>> {
  const query = sql<{ value: string }>`select value from preferences where key = ${key}`;
  const { rows } = await query.execute(database.reader);
  const store = createStore<Values>(() => v.parse(schema, JSON.parse(rows[0]?.value ?? '{}')));

  return {
    store,
    async updateValues(changes) {
      store.setState(changes);
      const statement = sql`replace into preferences (key, value) values (${key}, ${JSON.stringify(store.getState())})`;
      await database.runTransaction([], (transaction) => statement.execute(transaction));
    },
  };
}
