export type SqlValue = string | number | null;

/** One SQLite connection. Every method rejects when SQLite reports an error. */
export interface SqlDatabase {
  /** Runs any number of statements without parameters. */
  executeScript(sql: string): Promise<void>;
  runStatement(sql: string, parameters: SqlValue[]): Promise<void>;
  queryRows<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  /** Rolls back if `task` rejects. Every statement that runs meanwhile joins the transaction. */
  runTransaction(task: () => Promise<void>): Promise<void>;
}

export interface SqlDatabaseFile {
  /** Creates the file if necessary. Repeated calls share one connection. */
  openDatabase(): Promise<SqlDatabase>;
  /** Closes the connection and deletes the file. */
  deleteDatabase(): Promise<void>;
}
