import { FakeScooter } from '../../test/fakeScooter/FakeScooter';
import { createFakeServices } from '../../test/fakeServices';
import { seedRides } from '../../test/rides/seedRides';
import { advanceTime, SessionHarness } from '../../test/sessionHarness';
import { createRideRepository } from '../services/rides/rideRepository';

const METRES_PER_SECOND = 5;

let scooter;
let otherScooter;
let services;
let harness;

beforeEach(async () => {
  jest.setSystemTime(new Date(2027, 0, 6, 8));
  scooter = new FakeScooter();
  otherScooter = new FakeScooter({ serial: '0002' });
  services = createFakeServices({ scooters: [scooter, otherScooter] });
  harness = await SessionHarness.create(services);
  await harness.logIn(scooter);
});

const getRidesState = () => harness.stores.ridesStore.getState();

function setRecordingEnabled(isRideRecordingEnabled) {
  harness.stores.preferencesStore.getState().updatePreferences({ isRideRecordingEnabled });
}

/** Leaves the scooter moving. */
async function rideDistance(distanceM) {
  scooter.update({ speedKmh: METRES_PER_SECOND * 3.6, locked: false });
  await advanceTime((distanceM / METRES_PER_SECOND) * 1000);
}

async function completeRide(distanceM) {
  await rideDistance(distanceM);
  scooter.update({ speedKmh: 0, locked: true });
  await advanceTime(1000);
}

async function listDistancesM(scooterId = scooter.id) {
  const rides = await getRidesState().queries.listRides(scooterId, 10);
  return rides.map((ride) => ride.distanceM);
}

/** Stops the app without its last write. */
async function killApp() {
  services.rideDatabase.setFaults({ isDiskFull: true });
  harness.stores.dispose();
  await advanceTime();
  services.rideDatabase.setFaults({ isDiskFull: false });
}

describe('recording', () => {
  test('stores a ride from telemetry', async () => {
    await completeRide(300);

    expect(await listDistancesM()).toEqual([300]);
  });

  test('records in the background while no timer fires', async () => {
    services.appLifecycle.setForeground(false);

    for (let second = 0; second < 40; second += 1) {
      jest.setSystemTime(Date.now() + 1000);
      scooter.update({
        speedKmh: 18,
        tripM: scooter.state.tripM + 5,
        totalM: scooter.state.totalM + 5,
      });
      scooter.sendFrame();
      await advanceTime(0);
    }

    expect(await listDistancesM()).toEqual([200]);
  });

  test.each([39, 55, 70])(
    'loses at most 30 s when the app is killed after %d s',
    async (durationS) => {
      await rideDistance(durationS * METRES_PER_SECOND);

      await killApp();

      const [distanceM] = await listDistancesM();
      expect(distanceM).toBeGreaterThanOrEqual((durationS - 30) * METRES_PER_SECOND);
    },
  );

  test('continues the ride when a killed app restarts within 5 min', async () => {
    await rideDistance(250);
    await killApp();
    await rideDistance(250);

    await harness.restartApp();
    await completeRide(250);

    expect(await listDistancesM()).toEqual([750]);
  });

  test('stores the distance that was ridden while the app was closed', async () => {
    harness.stores.dispose();
    await completeRide(4000);

    await harness.restartApp();

    expect(await listDistancesM()).toEqual([4000]);
  });
});

describe('recording switch', () => {
  test('stores no ride while off', async () => {
    setRecordingEnabled(false);

    await completeRide(300);

    expect(await listDistancesM()).toEqual([]);
  });

  test('ends the active ride when switched off', async () => {
    await rideDistance(250);

    setRecordingEnabled(false);
    await completeRide(300);

    expect(await listDistancesM()).toEqual([250]);
  });

  test.each([
    ['disconnected', () => harness.session.disconnect()],
    ['not selected', () => harness.stores.sessionStore.getState().closeSession()],
  ])(
    'adds no entry for distance ridden while off and %s',
    async (_description, disconnectScooter) => {
      disconnectScooter();
      setRecordingEnabled(false);
      await completeRide(4000);
      setRecordingEnabled(true);

      await harness.restartApp();

      expect(await listDistancesM()).toEqual([]);
    },
  );

  test('learns the range while off', async () => {
    setRecordingEnabled(false);

    await completeRide(2000);

    expect(getRidesState().rangeKm).toBeGreaterThan(30);
  });
});

describe('range', () => {
  test('is kept across a restart', async () => {
    await completeRide(2000);
    const { rangeKm } = getRidesState();

    await harness.restartApp();

    expect(getRidesState().rangeKm).toBeCloseTo(rangeKm);
  });

  test('is learned per scooter', async () => {
    await completeRide(2000);

    await harness.logIn(otherScooter);

    expect(getRidesState().rangeKm).toBe('learning');
  });
});

describe('deletion', () => {
  test.each(['deleteRide', 'deleteAllRides'])(
    '%s excludes the active ride from later checkpoints',
    async (method) => {
      await rideDistance(300);
      const [ride] = await getRidesState().queries.listRides(scooter.id, 1);

      await getRidesState()[method](scooter.id, ride.startedAt);
      await completeRide(50);

      expect(await listDistancesM()).toEqual([]);
    },
  );

  test('forgetting a moving scooter leaves no ride and no learned range', async () => {
    await rideDistance(2010);

    await harness.stores.forgetScooter(scooter.id);
    await advanceTime(60_000);

    expect(await listDistancesM()).toEqual([]);
    expect(await createRideRepository(services.rideDatabase).getCheckpoint(scooter.id)).toBeNull();
  });

  test('forgetting a scooter also discards its unsaved rides', async () => {
    services.rideDatabase.setFaults({ isCorrupt: true });
    await harness.restartApp();
    await completeRide(300);
    services.rideDatabase.setFaults({ isCorrupt: false });

    await harness.stores.forgetScooter(scooter.id);
    await advanceTime(60_000);

    expect(await listDistancesM()).toEqual([]);
  });

  test('keeps a scooter saved if its rides cannot be deleted', async () => {
    services.rideDatabase.setFaults({ isDiskFull: true });

    await expect(harness.stores.forgetScooter(scooter.id)).rejects.toThrow('SQLITE_FULL');

    expect(harness.stores.savedScootersStore.getState().scooters).toHaveLength(1);
  });
});

describe('database failure', () => {
  test('connects and learns the range although the database does not open', async () => {
    services.rideDatabase.setFaults({ isCorrupt: true });

    await harness.restartApp();
    await completeRide(2000);

    expect(getRidesState().rangeKm).toBeGreaterThan(30);
  });

  test('reports a failed write', async () => {
    services.rideDatabase.setFaults({ isDiskFull: true });

    await completeRide(300);

    expect(harness.stores.storageFailureStore.getState().reportedAt).not.toBeNull();
  });

  test('stores finished rides once writes succeed again', async () => {
    services.rideDatabase.setFaults({ isDiskFull: true });
    await completeRide(300);
    await completeRide(200);

    services.rideDatabase.setFaults({ isDiskFull: false });
    await advanceTime(20_000);

    expect(await listDistancesM()).toEqual([200, 300]);
  });

  test('does not overwrite a learned range that it failed to read', async () => {
    harness.stores.dispose();
    await seedRides(services, scooter.id);
    services.rideDatabase.setFaults({ isCorrupt: true });
    await harness.restartApp();

    services.rideDatabase.setFaults({ isCorrupt: false });
    await advanceTime(21_000);
    await harness.restartApp();

    expect(getRidesState().rangeKm).toBe(39);
  });
});
