import * as v from 'valibot';
import type { AppDatabase } from '../../database/app-database';
import { loadPreferenceStore, type PreferenceStore } from '../../database/preference-store';

const SettingsSchema = v.object({
  activeServerId: v.fallback(v.nullable(v.string()), null),
  downloadQuality: v.fallback(v.picklist(['original', 'aac256']), 'original'),
  mobileStreamMode: v.fallback(v.picklist(['direct', 'hls']), 'hls'),
  isDownloadWifiOnly: v.fallback(v.boolean(), true),
});

export type Settings = v.InferOutput<typeof SettingsSchema>;

export function loadSettings(database: AppDatabase): Promise<PreferenceStore<Settings>> {
  return loadPreferenceStore(database, 'settings', SettingsSchema);
}
