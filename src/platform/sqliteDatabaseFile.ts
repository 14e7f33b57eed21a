import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlDatabaseFile } from '../services/rides/sqlDatabase';

/** Uses expo-sqlite's default directory, which a config plugin excludes from iOS backups. */
export function createSqliteDatabaseFile(fileName: string): SqlDatabaseFile {
  let connection: SQLiteDatabase | null = null;

  return {
    async openDatabase() {
      const database = (connection ??= await openDatabaseAsync(fileName));
      return {
        executeScript: (sql) => database.execAsync(sql),
        async runStatement(sql, parameters) {
          await database.runAsync(sql, parameters);
        },
        queryRows: (sql, parameters) => database.getAllAsync(sql, parameters),
        runTransaction: (task) => database.withTransactionAsync(task),
      };
    },

    async deleteDatabase() {
      // expo-sqlite refuses to delete an open database.
      await connection?.closeAsync();
      connection = null;
      await deleteDatabaseAsync(fileName);
    },
  };
}
