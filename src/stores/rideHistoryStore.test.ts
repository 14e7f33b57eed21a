import { range } from 'd3-array';

import { createRideHistoryStore } from './rideHistoryStore';
import { createRide } from '../../test/rides/createRide';
import { createFakeDatabaseFile } from '../../test/rides/fakeDatabaseFile';
import { INITIAL_CHECKPOINT } from '../services/rides/checkpoint';
import { createRideRepository, RIDE_PAGE_SIZE } from '../services/rides/rideRepository';

const START_TIMES = range(2.5 * RIDE_PAGE_SIZE).reverse();

async function createLoadedStore() {
  const repository = createRideRepository(createFakeDatabaseFile());
  await repository.saveCheckpoint(
    'A',
    INITIAL_CHECKPOINT,
    START_TIMES.map((startedAt) => createRide(startedAt)),
  );
  const store = createRideHistoryStore(repository, 'A');
  await store.getState().refreshHistory();
  return store;
}

test('loads only the first page', async () => {
  const store = await createLoadedStore();

  expect(store.getState().history.rides).toHaveLength(RIDE_PAGE_SIZE);
});

test('loads each ride once when page requests overlap', async () => {
  const store = await createLoadedStore();

  await Promise.all(range(4).map(() => store.getState().loadNextPage()));

  expect(store.getState().history.rides.map((ride) => ride.startedAt)).toEqual(START_TIMES);
});

test('keeps the loaded pages on refresh', async () => {
  const store = await createLoadedStore();

  await Promise.all([store.getState().loadNextPage(), store.getState().refreshHistory()]);

  expect(store.getState().history.rides).toHaveLength(2 * RIDE_PAGE_SIZE);
});
