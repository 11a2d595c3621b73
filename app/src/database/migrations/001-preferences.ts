export const CREATE_PREFERENCE_TABLES = [
  `create table preferences (key text primary key, value text not null) strict, without rowid`,
];
