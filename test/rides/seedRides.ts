import { INITIAL_CHECKPOINT } from '../../src/services/rides/checkpoint';
import type { Ride } from '../../src/services/rides/ride';
import { createRideRepository } from '../../src/services/rides/rideRepository';
import type { Services } from '../../src/services/services';
import { advanceTime } from '../sessionHarness';

/** Stores `rides` and a learned range of 0.5 km per percentage point. */
export async function seedRides(services: Services, scooterId: string, rides: Ride[] = []) {
  // Lets the last write of a closed session finish.
  await advanceTime();
  const range = { ...INITIAL_CHECKPOINT.range, kmPerPct: 0.5 };
  const repository = createRideRepository(services.rideDatabase);
  await repository.saveCheckpoint(scooterId, { ...INITIAL_CHECKPOINT, range }, rides);
}
