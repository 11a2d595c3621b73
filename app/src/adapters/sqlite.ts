export type SqliteValue = string | number | null | Uint8Array;

export interface SqliteConnection {
  /** Runs one statement and returns its rows. Use `RETURNING` to learn what a write changed. */
  runStatement: <Row>(sql: string, parameters: readonly SqliteValue[]) => Promise<Row[]>;
  close: () => Promise<void>;
}

/** Opens a new connection to the database file `name`, creating the file if it is missing. */
export type OpenDatabase = (name: string) => Promise<SqliteConnection>;

/** Deletes the closed database `name` with its WAL files. A missing file is not an error. */
export type DeleteDatabase = (name: string) => Promise<void>;
