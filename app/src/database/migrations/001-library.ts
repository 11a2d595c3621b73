const INSERT_SEARCH_TERMS = `insert into itemSearch (rowid, nameTerms, contextTerms)
  values (new.rowId, new.nameTerms, new.contextTerms);`;

const DELETE_SEARCH_TERMS = `insert into itemSearch (itemSearch, rowid, nameTerms, contextTerms)
  values ('delete', old.rowId, old.nameTerms, old.contextTerms);`;

const INSERT_LINKS = `insert into itemLinks (linkKey, itemType, kind, itemRowId)
  select value ->> 1, new.type, value ->> 0, new.rowId from json_each(new.links);`;

const DELETE_LINKS = `delete from itemLinks
  where linkKey in (select value ->> 1 from json_each(old.links))
    and itemType = old.type
    and kind in ('artist', 'albumArtist', 'genre')
    and itemRowId = old.rowId;`;

export const CREATE_LIBRARY_TABLES = [
  `create table items (
    rowId integer primary key autoincrement,
    id text not null unique,
    type text not null,
    removedAtMs integer,
    isFavorite integer not null,
    favoriteLockedUntilMs integer not null default 0,
    playCount integer not null,
    lastPlayedAtMs integer,
    playsLockedUntilMs integer not null default 0,
    name text not null,
    linkKey text,
    albumId text,
    albumName text,
    artistName text,
    albumArtistName text,
    year integer,
    dateAddedMs integer not null,
    durationMs integer,
    discNumber integer,
    trackNumber integer,
    container text,
    codec text,
    imageItemId text,
    imageTag text,
    imageBlurhash text,
    nameSortKey text not null,
    artistSortKey text not null,
    yearSortKey text not null,
    nameTerms text not null,
    contextTerms text not null,
    links text not null
  ) strict`,
  `create index itemsByName on items (type, nameSortKey) where removedAtMs is null`,
  `create index itemsByDateAdded on items (type, dateAddedMs) where removedAtMs is null`,
  `create index itemsByYear on items (type, yearSortKey) where removedAtMs is null`,
  `create index itemsByArtist on items (type, artistSortKey) where removedAtMs is null`,
  `create index itemsByAlbum on items (albumId) where albumId is not null`,
  `create index itemsByLinkKey on items (linkKey, type) where linkKey is not null`,
  `create index itemsByLastPlayed on items (type, lastPlayedAtMs) where lastPlayedAtMs is not null`,
  `create index itemsByPlayCount on items (type, playCount) where playCount > 0`,
  `create index favoriteItems on items (type) where isFavorite = 1`,
  `create index removedItems on items (removedAtMs) where removedAtMs is not null`,
  `create index detachedItems on items (type, nameSortKey, albumName) where id glob 'detached:*'`,

  `create table itemLinks (
    linkKey text not null,
    itemType text not null,
    kind text not null,
    itemRowId integer not null,
    primary key (linkKey, itemType, kind, itemRowId)
  ) strict, without rowid`,

  // Terms are normalized in TypeScript and start with one letter for the item type, so the prefix indexes serve
  // queries of one to four characters.
  `create virtual table itemSearch using fts5(
    nameTerms, contextTerms,
    content = items, content_rowid = rowId, tokenize = ascii, detail = column, columnsize = 0, prefix = '2 3 4 5'
  )`,

  `create trigger afterItemInsert after insert on items begin ${INSERT_SEARCH_TERMS} ${INSERT_LINKS} end`,
  `create trigger afterItemDelete after delete on items begin ${DELETE_SEARCH_TERMS} ${DELETE_LINKS} end`,
  `create trigger afterItemTermsUpdate after update of nameTerms, contextTerms on items
    when old.nameTerms != new.nameTerms or old.contextTerms != new.contextTerms
    begin ${DELETE_SEARCH_TERMS} ${INSERT_SEARCH_TERMS} end`,
  `create trigger afterItemLinksUpdate after update of links, type on items
    when old.links != new.links or old.type != new.type
    begin ${DELETE_LINKS} ${INSERT_LINKS} end`,

  `create table playlistEntries (
    playlistId text not null references items (id) on update cascade on delete cascade,
    entryIndex integer not null,
    trackId text not null,
    primary key (playlistId, entryIndex)
  ) strict, without rowid`,
  `create index playlistEntriesByTrack on playlistEntries (trackId)`,

  // These references are not foreign keys, because their item can be missing.
  `create trigger afterItemIdUpdate after update of id on items begin
    update items set albumId = new.id where albumId = old.id;
    update playlistEntries set trackId = new.id where trackId = old.id;
    update pendingReports set itemId = new.id where itemId = old.id;
  end`,
];
