import fc from 'fast-check';

import { getRangeKm, INITIAL_RANGE_STATE, updateRange } from './rangeEstimator';
import { PROPERTY_OPTIONS } from '../../../test/propertyOptions';
import { MINUTE_MS, TelemetryReplay } from '../../../test/rides/TelemetryReplay';

/** Has learned 0.5 km per point, and stands at 70 %: a range of 35 km. */
function createLearnedReplay() {
  const replay = new TelemetryReplay();
  replay.rideDistance(10_000);
  return replay;
}

function expectRangeBetween(replay, minKm, maxKm) {
  expect(replay.rangeKm).toBeGreaterThanOrEqual(minKm);
  expect(replay.rangeKm).toBeLessThanOrEqual(maxKm);
}

describe('learning', () => {
  test('has no estimate before 2 points are used', () => {
    const replay = new TelemetryReplay();

    replay.rideDistance(1200, { pctPerKm: 1 });

    expect(replay.rangeKm).toBeNull();
  });

  test('has no estimate before 500 m are ridden', () => {
    const replay = new TelemetryReplay();

    replay.rideDistance(450, { pctPerKm: 10 });

    expect(replay.rangeKm).toBeNull();
  });

  test('has no estimate while voltage sag exceeds the used points', () => {
    const replay = new TelemetryReplay();

    for (let index = 0; index < 20; index += 1) {
      replay.rideDistance(25);
      replay.rideDistance(25, { sagPct: 10 + index });
    }

    expect(replay.rangeKm).toBeNull();
  });

  test('does not count rising voltage sag as consumption', () => {
    const replay = new TelemetryReplay();

    for (let index = 0; index < 12; index += 1) {
      replay.rideDistance(25, { sagPct: index });
      replay.rideDistance(25, { sagPct: index + 6 });
    }

    expect(replay.rangeKm).toBeNull();
  });

  test.each([15, 45, 120])('learns a full range of %d km within 5 percent', (fullRangeKm) => {
    const replay = new TelemetryReplay();

    replay.rideDistance(fullRangeKm * 300, { pctPerKm: 100 / fullRangeKm });

    expectRangeBetween(replay, 0.57 * fullRangeKm, 0.63 * fullRangeKm);
  });

  test('combines rides that are each too short for an estimate', () => {
    const replay = new TelemetryReplay();

    for (let index = 0; index < 12; index += 1) {
      replay.rideDistance(815);
      replay.skipFrames(60 * MINUTE_MS);
      replay.sendFrame();
    }

    expectRangeBetween(replay, 32, 38);
  });

  test('follows a lasting change of consumption', () => {
    const replay = new TelemetryReplay();
    replay.rideDistance(40_000);
    replay.skipFrames(300 * MINUTE_MS);
    replay.chargePct = 100;

    replay.rideDistance(12_500, { pctPerKm: 4 });

    // The old consumption gives 25 km, the mean of both 20 km, and the new one 12.5 km.
    expectRangeBetween(replay, 12.5, 17);
  });
});

describe('disturbances', () => {
  test('changes by less than 10 percent during a sag of 30 points for 5 s', () => {
    const replay = createLearnedReplay();

    replay.rideDistance(25, { sagPct: 30 });

    expectRangeBetween(replay, 32, 36);
  });

  test('ignores one frame with a wrong percentage', () => {
    const replay = createLearnedReplay();

    replay.rideDistance(5, { batteryPct: 4 });
    replay.rideDistance(495);

    expectRangeBetween(replay, 34, 35.5);
  });

  test('scales with the level while the connected scooter charges', () => {
    const replay = createLearnedReplay();

    replay.chargePct = 100;
    replay.standStill(10 * MINUTE_MS);

    expectRangeBetween(replay, 49, 51);
  });

  test('does not learn from a charge between two rides', () => {
    const replay = createLearnedReplay();
    replay.skipFrames(120 * MINUTE_MS);
    replay.chargePct = 100;

    replay.rideDistance(2000);

    expectRangeBetween(replay, 47, 49.5);
  });

  test('does not learn from a battery swap within a ride', () => {
    const replay = createLearnedReplay();
    replay.skipFrames(2 * MINUTE_MS);
    replay.chargePct = 100;

    replay.rideDistance(3000);

    expectRangeBetween(replay, 45, 50);
  });

  test('does not learn from distance that was ridden without the app', () => {
    const replay = createLearnedReplay();

    replay.skipFrames(600 * MINUTE_MS, 30_000);
    replay.rideDistance(200);

    expectRangeBetween(replay, 34, 36);
  });

  test.each([
    ['a descent that recharges the battery', -0.3],
    ['zero consumption', 0],
    ['near-zero consumption', 0.05],
  ])('grows by less than half during 20 km of %s', (_description, pctPerKm) => {
    const replay = createLearnedReplay();

    replay.rideDistance(20_000, { pctPerKm });

    expectRangeBetween(replay, 35, 52);
  });

  test('has no estimate after a first ride that only descends', () => {
    const replay = new TelemetryReplay();

    replay.rideDistance(10_000, { pctPerKm: -0.5 });

    expect(replay.rangeKm).toBeNull();
  });

  test('stays between 0 and 200 km for arbitrary readings', () => {
    const readingArbitrary = fc.record({
      intervalMs: fc.integer({ min: -1000, max: 310_000 }),
      batteryPct: fc.nat(100),
      distanceM: fc.nat(2000),
    });

    fc.assert(
      fc.property(fc.array(readingArbitrary, { minLength: 50, maxLength: 200 }), (readings) => {
        let state = INITIAL_RANGE_STATE;
        let ts = 0;
        for (const { intervalMs, ...reading } of readings) {
          ts += intervalMs;
          state = updateRange(state, { ...reading, ts });
          expectRangeBetween({ rangeKm: getRangeKm(state) ?? 0 }, 0, 200);
        }
      }),
      PROPERTY_OPTIONS,
    );
  });
});

test('ignores the distance over which the battery still reads 100 %', () => {
  const levelsPct = [...Array(15).fill(100), 99, 98, 97, 96, 95, 94];

  const state = levelsPct.reduce(
    (previous, batteryPct, index) =>
      updateRange(previous, { ts: index * 20_000, batteryPct, distanceM: 100 }),
    INITIAL_RANGE_STATE,
  );

  expect(state.kmPerPct).toBeCloseTo(0.1);
});
