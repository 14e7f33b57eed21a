import { getAverageSpeedKmh, getEnergyWhPerKm } from './ride';
import { MAX_SAMPLE_COUNT } from './sampleBuffer';
import { MINUTE_MS, REPLAY_START, TelemetryReplay } from '../../../test/rides/TelemetryReplay';

let replay: TelemetryReplay;

beforeEach(() => {
  replay = new TelemetryReplay();
});

describe('start and end', () => {
  test('starts a ride at the last frame before movement', () => {
    replay.standStill(MINUTE_MS);

    replay.rideDistance(500);

    expect(replay.activeRide).toMatchObject({
      startedAt: REPLAY_START + MINUTE_MS,
      distanceM: 500,
    });
  });

  test('ends a ride on lock', () => {
    replay.rideDistance(500);

    replay.lockScooter();

    expect(replay.finishedRides).toMatchObject([{ distanceM: 500 }]);
    expect(replay.activeRide).toBeNull();
  });

  test('continues a ride after a stop of less than 5 min', () => {
    replay.rideDistance(500);

    replay.standStill(5 * MINUTE_MS - 1000);
    replay.rideDistance(500);

    expect(replay.activeRide.distanceM).toBe(1000);
  });

  test('ends a ride at its last movement after 5 min without movement', () => {
    replay.rideDistance(500);
    replay.sendFrame();
    const stoppedAt = replay.ts;

    replay.standStill(5 * MINUTE_MS);

    expect(replay.finishedRides).toMatchObject([{ endedAt: stoppedAt }]);
  });

  test('ends a ride at its last frame after 5 min without data', () => {
    replay.rideDistance(500);
    const lastFrameAt = replay.ts;

    replay.skipFrames(5 * MINUTE_MS);
    replay.sendFrame();

    expect(replay.finishedRides).toMatchObject([{ endedAt: lastFrameAt, distanceM: 500 }]);
  });

  test.each([
    [95, 0],
    [100, 1],
  ])('stores a ride of %d m %d times', (distanceM, expectedCount) => {
    replay.rideDistance(distanceM);

    replay.lockScooter();

    expect(replay.finishedRides).toHaveLength(expectedCount);
  });

  test('ends a ride when the clock is set back by an hour', () => {
    replay.rideDistance(500);

    replay.skipFrames(-60 * MINUTE_MS);
    replay.rideDistance(500);

    expect(replay.finishedRides).toMatchObject([{ distanceM: 500 }]);
    expect(getAverageSpeedKmh(replay.activeRide)).toBeCloseTo(18);
  });
});

describe('distance-only entries', () => {
  const NEXT_MIDNIGHT = new Date(2027, 0, 7).getTime();

  test('stores odometer growth across a gap of 5 min', () => {
    replay.skipFrames(5 * MINUTE_MS, 1240);

    replay.sendFrame();

    expect(replay.finishedRides).toEqual([
      {
        startedAt: REPLAY_START,
        endedAt: replay.ts,
        distanceM: 1240,
        measurements: null,
        samples: [],
      },
    ]);
  });

  test('stores no entry below 100 m', () => {
    replay.skipFrames(60 * MINUTE_MS, 80);

    replay.standStill(2000);

    expect(replay.finishedRides).toEqual([]);
  });

  test('counts the distance before, in and after a long gap once each', () => {
    replay.rideDistance(500);
    replay.skipFrames(10 * MINUTE_MS, 3000);
    replay.sendFrame({ speedKmh: 18 });
    replay.rideDistance(700);

    replay.lockScooter();

    expect(replay.finishedRides.map((ride) => ride.distanceM)).toEqual([500, 3000, 700]);
  });

  test('splits a gap across midnight by the daily trip counter', () => {
    replay.skipFrames(24 * 60 * MINUTE_MS, 9000);
    replay.tripM = 2500;

    replay.standStill(2000);

    expect(replay.finishedRides).toMatchObject([
      { startedAt: REPLAY_START, distanceM: 6500 },
      { startedAt: NEXT_MIDNIGHT, distanceM: 2500 },
    ]);
  });

  test('stores a ride that lies entirely within a short disconnect', () => {
    replay.skipFrames(4 * MINUTE_MS, 900);

    replay.lockScooter();

    expect(replay.finishedRides).toMatchObject([{ distanceM: 900, measurements: null }]);
  });
});

describe('measurements', () => {
  test('records the top speed', () => {
    replay.rideDistance(200, { speedKmh: 21.4 });
    replay.rideDistance(200);

    expect(replay.activeRide.measurements.topSpeedKmh).toBe(21.4);
  });

  test('ignores an impossible speed', () => {
    replay.rideDistance(200);
    replay.rideDistance(5, { speedKmh: 6553.5 });

    expect(replay.activeRide.measurements.topSpeedKmh).toBe(18);
  });

  test('takes both battery levels at standstill', () => {
    replay.rideDistance(3000, { sagPct: 8 });
    replay.standStill(1000);

    expect(replay.activeRide.measurements).toMatchObject({
      startBatteryPct: 90,
      endBatteryPct: 84,
    });
  });

  test('subtracts regenerated energy', () => {
    replay.rideDistance(3000, { currentA: 6 });
    replay.rideDistance(3000, { currentA: -2.4 });

    // 300 W and then -120 W, for 10 min each.
    expect(replay.activeRide.measurements.energyWh).toBeCloseTo(30, 1);
  });

  test('excludes charging after the last movement', () => {
    replay.rideDistance(3000);
    replay.standStill(1000);

    replay.standStill(6 * MINUTE_MS, { currentA: -4, batteryPct: 88 });

    expect(replay.finishedRides[0].measurements).toMatchObject({
      energyWh: expect.closeTo(50),
      endBatteryPct: 84,
    });
  });

  test('excludes a disconnect from the energy per km', () => {
    replay.rideDistance(1500);
    replay.skipFrames(4 * MINUTE_MS, 1200);
    replay.rideDistance(1500);

    expect(getEnergyWhPerKm(replay.activeRide.measurements)).toBeCloseTo(300 / 18, 1);
  });
});

describe('samples', () => {
  test('keeps a bounded number that spans a long ride', () => {
    replay.rideDistance(18_000);

    const { samples } = replay.activeRide;
    expect(samples.length).toBeLessThanOrEqual(MAX_SAMPLE_COUNT);
    expect(samples[0].offsetMs).toBe(0);
    expect(samples.at(-1).offsetMs).toBeGreaterThan(59 * MINUTE_MS);
  });

  test('preserves followsGap through downsampling', () => {
    replay.rideDistance(500);
    replay.skipFrames(MINUTE_MS, 300);
    replay.rideDistance(6000);

    const marked = replay.activeRide.samples.filter((sample) => sample.followsGap);
    expect(marked).toMatchObject([{ offsetMs: 161_000 }]);
  });

  test('omits the standstill after the last movement', () => {
    replay.rideDistance(500);

    replay.standStill(6 * MINUTE_MS);

    expect(replay.finishedRides[0].samples.at(-1).offsetMs).toBeLessThanOrEqual(101_000);
  });
});
