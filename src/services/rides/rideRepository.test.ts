import { INITIAL_CHECKPOINT } from './checkpoint';
import { createRideRepository } from './rideRepository';
import { createRide } from '../../../test/rides/createRide';
import { createFakeDatabaseFile } from '../../../test/rides/fakeDatabaseFile';
import { TelemetryReplay } from '../../../test/rides/TelemetryReplay';

let file;
let repository;

beforeEach(() => {
  file = createFakeDatabaseFile();
  repository = createRideRepository(file);
});

function saveRides(scooterId, startTimes) {
  const rides = startTimes.map((startedAt) => createRide(startedAt));
  return repository.saveCheckpoint(scooterId, INITIAL_CHECKPOINT, rides);
}

async function saveActiveRide(scooterId) {
  const replay = new TelemetryReplay();
  replay.rideDistance(2000);
  await repository.saveCheckpoint(scooterId, replay.checkpoint, [replay.activeRide]);
  return replay;
}

async function listStartTimes(scooterId, limit = 10, before = undefined) {
  const rides = await repository.listRides(scooterId, limit, before);
  return rides.map((ride) => ride.startedAt);
}

describe('reading', () => {
  test('returns a ride as it was saved', async () => {
    const ride = createRide(1_799_222_400_000);
    ride.samples[1].followsGap = true;

    await repository.saveCheckpoint('A', INITIAL_CHECKPOINT, [ride]);

    expect(await repository.getRide('A', ride.startedAt)).toEqual(ride);
  });

  test('returns a checkpoint as it was saved', async () => {
    const { checkpoint } = await saveActiveRide('A');

    expect(await repository.getCheckpoint('A')).toEqual(checkpoint);
  });

  test("does not return another scooter's ride", async () => {
    await saveRides('A', [1]);

    expect(await repository.getRide('B', 1)).toBeNull();
  });

  test('replaces a ride with the same startedAt', async () => {
    await saveRides('A', [1]);

    await repository.saveCheckpoint('A', INITIAL_CHECKPOINT, [
      { ...createRide(1), distanceM: 7000 },
    ]);

    expect(await repository.listRides('A', 10)).toMatchObject([{ distanceM: 7000 }]);
  });

  test('lists pages newest first', async () => {
    await saveRides('A', [3, 1, 5, 2, 4]);

    expect(await listStartTimes('A', 2)).toEqual([5, 4]);
    expect(await listStartTimes('A', 2, 4)).toEqual([3, 2]);
  });

  test('totals the last 7 local days by the day on which a ride started', async () => {
    const getTime = (day, hour, minute) => new Date(2027, 2, day, hour, minute).getTime();
    await saveRides('A', [
      getTime(23, 23, 59),
      getTime(24, 0, 0),
      getTime(29, 8, 0),
      getTime(29, 23, 50),
    ]);

    const totals = await repository.getWeekTotals('A', getTime(30, 12, 0));

    expect(totals.days.map((day) => day.distanceM)).toEqual([6400, 0, 0, 0, 0, 12_800, 0]);
    expect(totals).toMatchObject({ distanceM: 19_200, rideCount: 3 });
  });

  test('counts a distance-only entry in the totals', async () => {
    const entry = { ...createRide(Date.now()), measurements: null, samples: [] };
    await repository.saveCheckpoint('A', INITIAL_CHECKPOINT, [entry]);

    expect(await repository.getWeekTotals('A', Date.now())).toMatchObject({ distanceM: 6400 });
  });
});

describe('deleting', () => {
  test('deleteRide keeps the other rides', async () => {
    await saveRides('A', [1, 2, 3]);

    await repository.deleteRide('A', 2);

    expect(await listStartTimes('A')).toEqual([3, 1]);
  });

  test('deleteRide keeps another ride active', async () => {
    const { checkpoint } = await saveActiveRide('A');

    await repository.deleteRide('A', 2);

    expect(await repository.getCheckpoint('A')).toEqual(checkpoint);
  });

  test.each(['deleteRide', 'deleteAllRides'])(
    '%s removes only the active ride from the checkpoint',
    async (method) => {
      const { checkpoint, activeRide } = await saveActiveRide('A');

      await repository[method]('A', activeRide.startedAt);

      const recorder = { ...checkpoint.recorder, activeRide: null };
      expect(await repository.getCheckpoint('A')).toEqual({ ...checkpoint, recorder });
    },
  );

  test.each(['deleteAllRides', 'deleteScooterData'])('%s affects one scooter', async (method) => {
    await saveRides('A', [1, 2]);
    await saveRides('B', [1]);

    await repository[method]('A');

    expect(await listStartTimes('A')).toEqual([]);
    expect(await listStartTimes('B')).toEqual([1]);
  });

  test('runs a deletion after a write that is still pending', async () => {
    await Promise.all([saveRides('A', [1, 2, 3]), repository.deleteScooterData('A')]);

    expect(await listStartTimes('A')).toEqual([]);
  });
});

describe('failures', () => {
  test('opens the database again after a failed attempt', async () => {
    file.setFaults({ isCorrupt: true });
    await expect(listStartTimes('A')).rejects.toThrow('SQLITE_CORRUPT');

    file.setFaults({ isCorrupt: false });

    expect(await listStartTimes('A')).toEqual([]);
  });

  test('writes nothing if one statement of a checkpoint fails', async () => {
    await expect(saveRides('A', [1, null])).rejects.toThrow('NOT NULL');

    expect(await listStartTimes('A')).toEqual([]);
  });

  test('starts with an empty database after deleteDatabase', async () => {
    await saveRides('A', [1]);

    await repository.deleteDatabase();
    await saveRides('A', [2]);

    expect(await listStartTimes('A')).toEqual([2]);
  });
});
