import type { TFunction } from 'i18next';
import { MINUTE_MS } from '../utilities/time-units';

/** Decimal units, as both phone systems show storage. */
const MEGABYTE_BYTES = 1e6;
const GIGABYTE_BYTES = 1e9;

/** Returns `3:07`, or `1:03:07` from one hour. */
export function formatClockTime(durationMs: number): string {
  const totalSeconds = Math.max(Math.floor(durationMs / 1000), 0);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

/** Returns `42 min` or `1 h 12 min`. */
export function formatDuration(t: TFunction, durationMs: number): string {
  const totalMinutes = Math.max(Math.round(durationMs / MINUTE_MS), 1);
  const values = { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 };
  if (values.hours === 0) {
    return t('common.minutes', values);
  }
  return values.minutes === 0 ? t('common.hours', values) : t('common.hoursAndMinutes', values);
}

export function formatSize(t: TFunction, sizeBytes: number): string {
  return sizeBytes >= GIGABYTE_BYTES
    ? t('common.gigabytes', { size: Math.round((sizeBytes / GIGABYTE_BYTES) * 100) / 100 })
    : t('common.megabytes', { size: Math.ceil((sizeBytes / MEGABYTE_BYTES) * 10) / 10 });
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(parts: (string | number | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
