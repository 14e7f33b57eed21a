import { createSampleRides } from './sampleRides';
import { createSqliteDatabaseFile } from '../../src/platform/sqliteDatabaseFile';
import { createRideRepository } from '../../src/services/rides/rideRepository';
import { createTaskQueue } from '../../src/utils/taskQueue';
import type { FakeScooterState } from '../../test/fakeScooter/scooterState';
import { type FaultyDatabaseFile, injectDatabaseFaults } from '../../test/rides/databaseFaults';

export interface DevRideDatabase extends FaultyDatabaseFile {
  /**
   * Replaces the rides and the learned range of `scooter`. The app must be reloaded afterwards:
   * until then its writes are dropped, because they would overwrite that range.
   */
  writeSampleRides(scooter: FakeScooterState): Promise<void>;
}

/** The production adapter on a separate file. In a browser, only one tab can open it. */
export function createDevRideDatabase(): DevRideDatabase {
  const file = createSqliteDatabaseFile('dev-rides.db');
  // The app and `writeSampleRides` share one connection, so their transactions must not overlap.
  const enqueueTask = createTaskQueue();
  let hasWrittenSampleRides = false;

  return {
    ...injectDatabaseFaults({
      async openDatabase() {
        const database = await enqueueTask(file.openDatabase);
        return {
          ...database,
          runTransaction: (task) =>
            enqueueTask(async () => {
              if (!hasWrittenSampleRides) await database.runTransaction(task);
            }),
        };
      },
      deleteDatabase: () =>
        enqueueTask(async () => {
          // expo-sqlite refuses to delete a file that does not exist yet.
          await file.openDatabase();
          await file.deleteDatabase();
        }),
    }),

    writeSampleRides: (scooter) =>
      enqueueTask(async () => {
        const { checkpoint, rides } = createSampleRides(scooter, Date.now());
        const repository = createRideRepository(file);
        await repository.deleteScooterData(scooter.id);
        await repository.saveCheckpoint(scooter.id, checkpoint, rides);
        hasWrittenSampleRides = true;
      }),
  };
}
