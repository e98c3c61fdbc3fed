export type SqlValue = string | number | null;

export interface SqlExecutor {
  /** Runs one or more statements that take no parameters. */
  execute(sql: string): Promise<void>;
  run(sql: string, parameters?: readonly SqlValue[]): Promise<void>;
  getAll<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
}

/** One SQLite connection whose statements and transactions run in call order. */
export interface Database extends SqlExecutor {
  /**
   * Commits if `operation` resolves and rolls back if it rejects. `operation` must use only the
   * executor that it receives: a call on the database would wait for the transaction forever.
   */
  runTransaction<Result>(operation: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
}
