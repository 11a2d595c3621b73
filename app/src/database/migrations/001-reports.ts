export const CREATE_REPORT_TABLES = [
  `create table pendingReports (
    id integer primary key autoincrement,
    kind text not null,
    itemId text not null,
    payload text not null,
    attemptCount integer not null default 0
  ) strict`,
  `create index pendingReportsByKind on pendingReports (kind)`,
  `create index pendingReportsByItem on pendingReports (itemId, kind)`,

  `create table playlistLocks (playlistId text primary key) strict, without rowid`,
  // raise(ignore) skips the locked row, and the statement continues with its other rows.
  `create trigger beforeLockedPlaylistUpdate before update of name, removedAtMs on items
    when old.type = 'playlist' and old.id in (select playlistId from playlistLocks)
    begin select raise(ignore); end`,
  `create table playlistBackups (playlistId text primary key, itemIds text not null) strict`,
];
