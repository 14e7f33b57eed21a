import { MINUTE_MS, TelemetryReplay } from '../../../test/rides/TelemetryReplay';

const IMPOSSIBLE_COUNTERS = [
  { tripKm: 4_294_967.295 },
  { tripKm: 0 },
  { totalKm: 429_496_729.5 },
  { totalKm: 0 },
  { tripKm: 0, totalKm: 0 },
];

test('measures with the counters, not with the speed', () => {
  const replay = new TelemetryReplay();

  replay.rideDistance(1235, { speedKmh: 5 });

  expect(replay.activeRide.distanceM).toBe(1235);
});

test('loses no distance in a short disconnect', () => {
  const replay = new TelemetryReplay();
  replay.rideDistance(500);

  replay.skipFrames(4 * MINUTE_MS, 1234);
  replay.rideDistance(500);

  expect(replay.activeRide.distanceM).toBe(2234);
});

test('keeps the distance across a trip reset', () => {
  const replay = new TelemetryReplay();
  replay.rideDistance(500);

  replay.tripM = 0;
  replay.rideDistance(500);

  expect(replay.activeRide.distanceM).toBe(1000);
});

test('keeps one ride across midnight', () => {
  const startedAt = new Date(2027, 0, 6, 23, 59).getTime();
  const replay = new TelemetryReplay({ ts: startedAt });
  replay.rideDistance(300);

  replay.tripM = 0;
  replay.rideDistance(300);
  replay.lockScooter();

  expect(replay.finishedRides).toMatchObject([{ startedAt, distanceM: 600 }]);
});

test('uses the odometer when the trip resets during a disconnect', () => {
  const replay = new TelemetryReplay();
  replay.rideDistance(500);

  replay.skipFrames(4 * MINUTE_MS, 1200);
  replay.tripM = 400;
  replay.sendFrame();
  replay.rideDistance(500);

  expect(replay.activeRide.distanceM).toBe(2200);
});

test('starts a ride before a disconnect in which it began and the trip reset', () => {
  const replay = new TelemetryReplay();
  const disconnectedAt = replay.ts;

  replay.skipFrames(4 * MINUTE_MS, 1200);
  replay.tripM = 400;
  replay.rideDistance(100);

  expect(replay.activeRide.startedAt).toBe(disconnectedAt);
});

test('uses the trip counter when the odometer jumps permanently', () => {
  const replay = new TelemetryReplay();
  replay.rideDistance(500);

  replay.totalM += 5_000_000;
  replay.rideDistance(500);

  expect(replay.activeRide.distanceM).toBe(1000);
});

test.each(IMPOSSIBLE_COUNTERS)('ignores one frame with %j during a ride', (counters) => {
  const replay = new TelemetryReplay();
  replay.rideDistance(500);

  replay.rideDistance(5, counters);
  replay.rideDistance(495);

  expect(replay.activeRide.distanceM).toBe(1000);
});

test('ignores one frame in which both counters jump by the same distance', () => {
  const replay = new TelemetryReplay();
  replay.rideDistance(500);

  replay.rideDistance(5, { tripKm: 12.5, totalKm: 853.2 });
  replay.rideDistance(495);

  expect(replay.activeRide.distanceM).toBe(1000);
});

test.each(IMPOSSIBLE_COUNTERS)('ignores %j in the first frame after a long gap', (counters) => {
  const replay = new TelemetryReplay();
  replay.skipFrames(60 * MINUTE_MS, 4000);

  replay.sendFrame(counters);
  replay.standStill(2000);

  expect(replay.finishedRides).toMatchObject([{ distanceM: 4000 }]);
});
