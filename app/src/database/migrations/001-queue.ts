export const CREATE_QUEUE_TABLES = [
  `create table queueItems (uid integer primary key, trackRowId integer not null) strict`,
];
