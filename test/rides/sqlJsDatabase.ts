import initSqlJs from 'sql.js';

import type { SqlDatabase, SqlValue } from '../../src/services/rides/sqlDatabase';

/** Opens a new in-memory SQLite database. */
export async function openSqlJsDatabase(): Promise<SqlDatabase> {
  const { Database } = await initSqlJs();
  const database = new Database();

  return {
    async executeScript(sql) {
      database.exec(sql);
    },
    async runStatement(sql, parameters) {
      database.run(sql, parameters);
    },
    async queryRows<Row>(sql: string, parameters: SqlValue[]) {
      const statement = database.prepare(sql, parameters);
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      statement.free();
      return rows;
    },
    async runTransaction(task) {
      database.exec('BEGIN');
      try {
        await task();
        database.exec('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },
  };
}
