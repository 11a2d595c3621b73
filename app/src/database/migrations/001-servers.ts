export const CREATE_SERVER_TABLES = [
  `create table servers (
    id text primary key,
    kind text not null,
    name text not null,
    systemId text not null,
    version text not null,
    baseUrl text not null,
    localUrl text,
    userId text not null,
    userName text not null,
    deviceId text not null,
    lastStatus text not null,
    addedAtMs integer not null
  ) strict`,
];
