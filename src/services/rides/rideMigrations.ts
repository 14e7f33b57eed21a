import type { SqlDatabase } from './sqlDatabase';

/** The script at index N migrates from version N to N + 1. Never edit a released script. */
export const RIDE_MIGRATIONS = [
  `CREATE TABLE rides (
     scooter_id TEXT NOT NULL,
     started_at INTEGER NOT NULL,
     ended_at INTEGER NOT NULL,
     distance_m INTEGER NOT NULL,
     measurements TEXT NOT NULL,
     samples TEXT NOT NULL,
     PRIMARY KEY (scooter_id, started_at)
   );
   CREATE TABLE checkpoints (
     scooter_id TEXT NOT NULL PRIMARY KEY,
     range_state TEXT NOT NULL,
     counter_state TEXT NOT NULL,
     recorder_state TEXT NOT NULL
   );`,
];

/** Applies each pending script in its own transaction. `user_version` holds the version. */
export async function migrateDatabase(database: SqlDatabase, scripts: string[]): Promise<void> {
  const [row] = await database.queryRows<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > scripts.length) {
    throw new Error(
      `Unsupported database version: expected at most ${scripts.length}, found ${version}`,
    );
  }
  for (const [index, script] of scripts.slice(version).entries()) {
    await database.runTransaction(async () => {
      await database.executeScript(script);
      await database.executeScript(`PRAGMA user_version = ${version + index + 1}`);
    });
  }
}
