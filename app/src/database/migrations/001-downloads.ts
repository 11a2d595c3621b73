export const CREATE_DOWNLOAD_TABLES = [
  `create table downloads (
    itemId text primary key references items (id),
    itemType text not null,
    state text not null,
    createdAtMs integer not null
  ) strict`,
  `create table downloadTracks (
    downloadItemId text not null references downloads (itemId) on delete cascade,
    trackIndex integer not null,
    trackId text not null references items (id),
    primary key (downloadItemId, trackIndex)
  ) strict, without rowid`,
  `create index downloadTracksByTrack on downloadTracks (trackId)`,
  `create table trackFiles (
    trackId text primary key references items (id),
    quality text not null,
    state text not null,
    path text not null,
    sizeBytes integer not null
  ) strict`,
  `create table artworkFiles (imageItemId text primary key, path text not null, sizeBytes integer not null) strict`,
];
