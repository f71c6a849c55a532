export type SqlValue = string | number | null;

/** One SQLite connection. The app puts expo-sqlite under it; tests and benchmarks put better-sqlite3. */
export interface Driver {
  /** Runs one statement and returns its rows as arrays of column values: none for a plain write. */
  query(sql: string, params: readonly SqlValue[]): Promise<SqlValue[][]>;
  /** Runs several statements that take no parameters. */
  execute(script: string): Promise<void>;
  close(): Promise<void>;
}
