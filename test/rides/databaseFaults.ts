import type { SqlDatabaseFile } from '../../src/services/rides/sqlDatabase';

export interface FaultyDatabaseFile extends SqlDatabaseFile {
  /** `isCorrupt` fails reads and writes until `deleteDatabase`; `isDiskFull` fails only writes. */
  setFaults(faults: { isCorrupt?: boolean; isDiskFull?: boolean }): void;
}

export function injectDatabaseFaults(file: SqlDatabaseFile): FaultyDatabaseFile {
  const faults = { isCorrupt: false, isDiskFull: false };

  function assertNotCorrupt(): void {
    if (faults.isCorrupt) throw new Error('SQLITE_CORRUPT: database disk image is malformed');
  }

  return {
    setFaults(changes) {
      Object.assign(faults, changes);
    },
    async openDatabase() {
      assertNotCorrupt();
      const database = await file.openDatabase();
      return {
        ...database,
        async queryRows(sql, parameters) {
          assertNotCorrupt();
          return database.queryRows(sql, parameters);
        },
        async runStatement(sql, parameters) {
          assertNotCorrupt();
          if (faults.isDiskFull) throw new Error('SQLITE_FULL: database or disk is full');
          await database.runStatement(sql, parameters);
        },
      };
    },
    async deleteDatabase() {
      await file.deleteDatabase();
      faults.isCorrupt = false;
    },
  };
}
