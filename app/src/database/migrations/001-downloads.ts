const TOTAL_COLUMNS = `trackCount integer not null default 0,
  readyTrackCount integer not null default 0,
  failedTrackCount integer not null default 0,
  sizeBytes integer not null default 0`;

const APPLY_TRACK_FILE_UPDATE = `readyTrackCount = readyTrackCount + (new.state = 'done') - (old.state = 'done'),
  failedTrackCount = failedTrackCount + (new.state = 'failed') - (old.state = 'failed'),
  sizeBytes = sizeBytes + new.sizeBytes - old.sizeBytes`;

export const CREATE_DOWNLOAD_TABLES = [
  `create table downloads (
    itemId text primary key references items (id) on update cascade,
    itemType text not null,
    state text not null,
    createdAtMs integer not null,
    runningTrackCount integer not null default 0,
    ${TOTAL_COLUMNS}
  ) strict`,
  `create index downloadsByCreation on downloads (createdAtMs)`,
  `create table downloadTracks (
    downloadItemId text not null references downloads (itemId) on update cascade on delete cascade,
    trackIndex integer not null,
    trackId text not null references items (id) on update cascade,
    primary key (downloadItemId, trackIndex)
  ) strict, without rowid`,
  `create index downloadTracksByTrack on downloadTracks (trackId)`,
  `create table downloadImages (
    rowId integer primary key autoincrement,
    downloadItemId text not null references downloads (itemId) on update cascade on delete cascade,
    imageItemId text not null,
    imageTag text not null,
    unique (downloadItemId, imageItemId)
  ) strict`,
  `create index downloadImagesByImage on downloadImages (imageItemId)`,
  `create table trackFiles (
    trackId text primary key references items (id) on update cascade,
    quality text not null,
    state text not null,
    path text not null,
    sizeBytes integer not null,
    failureReason text,
    sourceVersion text,
    maxResumeOffset integer not null default 0
  ) strict`,
  `create index trackFilesByState on trackFiles (state)`,
  `create table artworkFiles (
    imageItemId text primary key,
    imageTag text not null default '',
    path text not null,
    sizeBytes integer not null
  ) strict`,
  `create table downloadTotals (${TOTAL_COLUMNS}) strict`,
  `insert into downloadTotals default values`,

  `create trigger afterTrackFileInsert after insert on trackFiles begin
    update downloadTotals set
      trackCount = trackCount + 1,
      readyTrackCount = readyTrackCount + (new.state = 'done'),
      failedTrackCount = failedTrackCount + (new.state = 'failed'),
      sizeBytes = sizeBytes + new.sizeBytes;
  end`,
  `create trigger afterTrackFileDelete after delete on trackFiles begin
    update downloadTotals set
      trackCount = trackCount - 1,
      readyTrackCount = readyTrackCount - (old.state = 'done'),
      failedTrackCount = failedTrackCount - (old.state = 'failed'),
      sizeBytes = sizeBytes - old.sizeBytes;
  end`,
  `create trigger afterTrackFileUpdate after update of state, sizeBytes on trackFiles begin
    update downloadTotals set ${APPLY_TRACK_FILE_UPDATE};
    update downloads set ${APPLY_TRACK_FILE_UPDATE},
      runningTrackCount = runningTrackCount + (new.state = 'downloading') - (old.state = 'downloading')
    where itemId in (select downloadItemId from downloadTracks where trackId = new.trackId);
  end`,
  `create trigger afterDownloadCountUpdate after update of readyTrackCount on downloads begin
    update downloads set state = case
      when runningTrackCount > 0 then 'downloading'
      when readyTrackCount + failedTrackCount < trackCount then 'queued'
      when failedTrackCount > 0 then 'failed'
      else 'done' end
    where itemId = new.itemId;
  end`,
  `create trigger afterArtworkFileInsert after insert on artworkFiles begin
    update downloadTotals set sizeBytes = sizeBytes + new.sizeBytes;
  end`,
  `create trigger afterArtworkFileDelete after delete on artworkFiles begin
    update downloadTotals set sizeBytes = sizeBytes - old.sizeBytes;
  end`,
];
