import './installNativeModules';

import { resetPhone } from './nativeHarness';
import { createSqliteDatabaseFile } from '../../src/platform/sqliteDatabaseFile';
import { createRideRepository } from '../../src/services/rides/rideRepository';
import { createRide } from '../rides/createRide';

const SCOOTER_ID = 'C4:DE:E2:10:7F:21';
const RIDE = createRide(Date.UTC(2026, 5, 1));

function createRepository() {
  return createRideRepository(createSqliteDatabaseFile('rides.db'));
}

let repository;

beforeEach(async () => {
  resetPhone();
  repository = createRepository();
  const checkpoint = { range: null, counters: null, recorder: null };
  await repository.saveCheckpoint(SCOOTER_ID, checkpoint, [RIDE]);
});

test('reads a ride back after a restart', async () => {
  expect(await createRepository().getRide(SCOOTER_ID, RIDE.startedAt)).toEqual(RIDE);
});

test('deletes the open database and creates an empty one', async () => {
  await repository.deleteDatabase();

  expect(await repository.listRides(SCOOTER_ID, 10)).toEqual([]);
});
