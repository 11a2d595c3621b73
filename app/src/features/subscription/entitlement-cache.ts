import * as v from 'valibot';
import type { Adapters } from '../../adapters/adapters';
import type { AppDatabase } from '../../database/app-database';
import { loadPreferenceStore } from '../../database/preference-store';
import { type Confirmation, ConfirmationSchema } from './backend-client';
import { advanceAge, type CachedEntitlement } from './cached-entitlement';

const CachedEntitlementSchema = v.object({
  ...ConfirmationSchema.entries,
  ageMs: v.number(),
  observedAtMs: v.number(),
});

export interface EntitlementCache {
  installId: string;
  /** Returns the last confirmation at its current age, or `null` before the first. */
  getEntry: () => CachedEntitlement | null;
  /** Stores the current age, so that a later change of the clock cannot undo it. */
  saveAge: () => void;
  saveConfirmation: (confirmation: Confirmation) => Promise<void>;
}

export async function loadEntitlementCache(
  { clock, generateId, logError }: Pick<Adapters, 'clock' | 'generateId' | 'logError'>,
  appDatabase: AppDatabase,
): Promise<EntitlementCache> {
  const schema = v.object({
    installId: v.fallback(v.string(), () => generateId()),
    entry: v.fallback(v.nullable(CachedEntitlementSchema), null),
  });
  const { store, updateValues } = await loadPreferenceStore(appDatabase, 'subscription', schema);
  let savedAtMonotonicMs = clock.getMonotonicMs();

  function getEntry(): CachedEntitlement | null {
    const { entry } = store.getState();
    return entry && advanceAge(entry, clock.getNowMs(), Math.floor(clock.getMonotonicMs() - savedAtMonotonicMs));
  }

  /** Stores `installId` too. A failed write, as on a full disk, leaves `entry` valid in memory. */
  function saveEntry(entry: CachedEntitlement | null): Promise<void> {
    savedAtMonotonicMs = clock.getMonotonicMs();
    return updateValues({ entry }).catch(logError);
  }

  return {
    installId: store.getState().installId,
    getEntry,
    saveAge: () => void saveEntry(getEntry()),
    saveConfirmation: (confirmation) => saveEntry({ ...confirmation, ageMs: 0, observedAtMs: clock.getNowMs() }),
  };
}
