import { fetch as expoFetch } from 'expo/fetch';
import type { StandardFetch } from '../fetch';

/**
 * On Android, expo/fetch otherwise writes each GET response to a disk cache with its URL, which can hold a secret.
 * For iOS, see plugins/with-disabled-url-cache.js.
 */
export const fetchUncached: StandardFetch = (url, init) =>
  expoFetch(url, { ...init, headers: { 'Cache-Control': 'no-store', ...init.headers } });
