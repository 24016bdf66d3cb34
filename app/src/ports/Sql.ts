export type SqlValue = string | number | null;

/** Await each call before the next. */
export interface SqlConnection {
  /** Any number of statements, without parameters. */
  exec(statements: string): Promise<void>;
  all<Row>(statement: string, parameters?: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

/** The app's one SQLite database. */
export interface Sql {
  /** Calls `onWaiting` if another window holds the database, and resolves once that lets go. */
  open(onWaiting: () => void): Promise<SqlConnection>;
  /** Moves the closed database out of the way, untouched, so that `open` makes a new one. */
  setAside(): Promise<void>;
  /** Deletes every database that was set aside. */
  removeSetAside(): Promise<void>;
}
