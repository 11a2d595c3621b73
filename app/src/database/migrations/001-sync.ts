export const CREATE_SYNC_TABLES = [
  `create table libraries (id text primary key, name text not null, creditCounts text) strict`,
  `create table libraryItems (
    libraryId text not null references libraries (id) on delete cascade,
    itemType text not null,
    itemRowId integer not null,
    passNumber integer not null,
    primary key (libraryId, itemType, itemRowId)
  ) strict, without rowid`,
  `create table listingStates (
    libraryId text not null references libraries (id) on delete cascade,
    itemType text not null,
    passNumber integer not null,
    nextIndex integer,
    completedAtMs integer,
    changedSinceMs integer not null,
    totalCount integer not null,
    countOffset integer not null,
    primary key (libraryId, itemType)
  ) strict`,
  `create table playlistVersions (playlistId text primary key, version text not null) strict, without rowid`,
];
