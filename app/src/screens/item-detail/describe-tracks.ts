import type { TFunction } from 'i18next';
import type { LibraryItem } from '../../database/library-item';
import { formatDuration, joinDetails } from '../../i18n/format-values';

/** Returns "12 tracks · 48 min". */
export function describeTracks(t: TFunction, tracks: LibraryItem[]): string {
  const durationMs = tracks.reduce((sum, track) => sum + (track.durationMs ?? 0), 0);
  return joinDetails([
    t('library.trackCount', { count: tracks.length }),
    durationMs > 0 && formatDuration(t, durationMs),
  ]);
}
