export const CREATE_QUEUE_TABLES = [
  `create table queueArrays (name text primary key, bytes blob not null) strict`,
  `create table playerState (
    id integer primary key check (id = 1),
    currentIndex integer not null,
    positionMs integer not null,
    isShuffleEnabled integer not null,
    repeatMode text not null,
    isRadioEnabled integer not null
  ) strict`,
];
