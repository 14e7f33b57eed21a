import { seedRides } from './seedRides';
import type { Ride } from '../../src/services/rides/ride';
import { renderConnectedApp } from '../renderApp';

/** Starts the app connected to a scooter at 78 % that has `rides` and a range of 39 km. */
export function renderAppWithRides(rides: Ride[], initialUrl: string) {
  return renderConnectedApp({}, initialUrl, (services, { id }) => seedRides(services, id, rides));
}
