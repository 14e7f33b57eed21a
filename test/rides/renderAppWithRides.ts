import { seedRides } from './seedRides';
import type { Ride } from '../../src/services/rides/ride';
import { FakeScooter } from '../fakeScooter/FakeScooter';
import { createPreparedServices, renderApp } from '../renderApp';

/** Starts the app connected to a scooter at 78 % that has `rides` and a range of 39 km. */
export async function renderAppWithRides(rides: Ride[], initialUrl: string) {
  const scooter = new FakeScooter();
  const services = await createPreparedServices([scooter], [scooter]);
  await seedRides(services, scooter.id, rides);
  await renderApp(services, initialUrl);
  return { scooter, services };
}
