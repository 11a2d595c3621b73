import * as v from 'valibot';
import { loadPreferenceStore, type PreferenceStore } from '../../database/preference-store';
import { SYNC_SUMMARY_KEY } from '../../database/schema/sync-tables';
import type { ServerDatabase } from '../../database/server-database';
import { ITEM_TYPES } from '../../media-server/server-item';

const SyncSummarySchema = v.object({
  /** The types whose first sync has finished. A list of any other type is partial. */
  completeTypes: v.fallback(v.array(v.picklist(ITEM_TYPES)), () => []),
  lastSyncedAtMs: v.fallback(v.nullable(v.number()), null),
});

export type SyncSummary = v.InferOutput<typeof SyncSummarySchema>;

export function loadSyncSummary(database: ServerDatabase): Promise<PreferenceStore<SyncSummary>> {
  return loadPreferenceStore(database, SYNC_SUMMARY_KEY, SyncSummarySchema);
}
