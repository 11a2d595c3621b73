import type { Generated } from 'kysely';

/** The writes that the server has not confirmed. */
export interface ReportTables {
  pendingReports: {
    /** Increases, and is never reused. */
    id: Generated<number>;
    kind: 'favorite' | 'listen';
    itemId: string;
    /** JSON, whose shape depends on `kind`. */
    payload: string;
    /** Counts only the failures against a reachable server. */
    attemptCount: Generated<number>;
  };
  /** The playlists that show an unconfirmed edit. A sync changes neither their row in `items` nor their entries. */
  playlistLocks: { playlistId: string };
  /** A playlist's item ids as JSON, kept during a request that can leave the playlist empty on the server. */
  playlistBackups: { playlistId: string; itemIds: string };
}
