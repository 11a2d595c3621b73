import type { SavedServer } from '../../database/schema/server-tables';
import type { ServerKind } from '../../media-server/server-endpoint';
import type { ConnectionState } from '../connectivity/connection-state';

export const SERVER_KIND_NAMES: Record<ServerKind, string> = { jellyfin: 'Jellyfin', emby: 'Emby' };

interface Diagnostics {
  appVersion: string;
  server: SavedServer;
  connection: ConnectionState;
  headerNames: string[];
  lastSyncedAtMs: number | null;
}

/** Returns a plain-text report for a bug tracker. It is in English, and holds no token, header value or user name. */
export function formatDiagnosticsReport({
  appVersion,
  server,
  connection,
  headerNames,
  lastSyncedAtMs,
}: Diagnostics): string {
  const { status, address, version, latencyMs, lastError } = connection;
  const fields = {
    'App version': appVersion,
    Server: `${SERVER_KIND_NAMES[server.kind]} ${version}`,
    Status: status,
    'Server address': server.baseUrl,
    'Local address': server.localUrl,
    'Address in use': address?.baseUrl,
    'Custom header names': headerNames.join(', ') || null,
    'Latency (ms)': latencyMs,
    'Last error': lastError && `${lastError.reason} at ${new Date(lastError.occurredAtMs).toISOString()}`,
    'Last sync': lastSyncedAtMs && new Date(lastSyncedAtMs).toISOString(),
  };
  return Object.entries(fields)
    .map(([label, value]) => `${label}: ${value ?? 'none'}`)
    .join('\n');
}
