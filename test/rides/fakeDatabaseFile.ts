import { type FaultyDatabaseFile, injectDatabaseFaults } from './databaseFaults';
import { openSqlJsDatabase } from './sqlJsDatabase';
import type { SqlDatabase } from '../../src/services/rides/sqlDatabase';

/** Real SQLite in memory. The data outlives the stores, as a file outlives an app restart. */
export function createFakeDatabaseFile(): FaultyDatabaseFile {
  let connection: Promise<SqlDatabase> | null = null;
  return injectDatabaseFaults({
    openDatabase: () => (connection ??= openSqlJsDatabase()),
    async deleteDatabase() {
      connection = null;
    },
  });
}
