export const CREATE_SYNC_TABLES = [
  `create table libraries (id text primary key, name text not null) strict, without rowid`,
  `create table libraryItems (
    libraryId text not null references libraries (id) on delete cascade,
    itemType text not null,
    itemRowId integer not null,
    primary key (libraryId, itemType, itemRowId)
  ) strict, without rowid`,
];
