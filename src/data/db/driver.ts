export type SqlValue = string | number | null;

/** For data that an import or an Undo replaced. One is always free, so that none is overwritten too early. */
export const KEPT_FILES = ['kept-a', 'kept-b', 'kept-c', 'kept-d'] as const;

/**
 * The database files beside the business's own. `scratch` is temporary, and `before-update` is the data before its
 * last migration.
 */
export type SideFile = 'scratch' | 'before-update' | (typeof KEPT_FILES)[number];

/** They can be reached even if the database that they belong to will not open. */
export interface SideFiles {
  /** Opens a side file, which is made empty if it is not there. */
  openSide(name: SideFile): Promise<Driver>;
  /** Deletes a side file that is not open, if it is there. */
  deleteSide(name: SideFile): Promise<void>;
}

/** One SQLite connection. The app puts expo-sqlite under it; tests and benchmarks put better-sqlite3. */
export interface Driver extends SideFiles {
  /** Runs one statement and returns its rows as arrays of column values: none for a plain write. */
  query(sql: string, params: readonly SqlValue[]): Promise<SqlValue[][]>;
  /** Runs several statements that take no parameters. */
  execute(script: string): Promise<void>;
  /** Makes `target` a copy of this database, in one transaction. Neither may be in use meanwhile. */
  copyTo(target: Driver): Promise<void>;
  /** The same from a second connection, so that this one stays in use. It needs a write-ahead log. */
  copyBeside?(target: Driver): Promise<void>;
  close(): Promise<void>;
}
