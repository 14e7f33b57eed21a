import { createWarningDetector } from './warningDetector';
import { createFrame } from '../../../test/rides/TelemetryReplay';

/** Sends `values` every 500 ms during each phase; `null` sends nothing. Returns the last result. */
function detectAfterPhases(...phases: [durationS: number, values: object | null][]) {
  const detectWarnings = createWarningDetector();
  let warnings = [];
  let ts = 0;
  for (const [durationS, values] of phases) {
    for (const endTs = ts + durationS * 1000; ts <= endTs; ts += 500) {
      if (values) warnings = detectWarnings(createFrame({ ts, ...values }));
    }
  }
  return warnings;
}

test.each([
  [21, []],
  [20, ['batteryLow']],
  [11, ['batteryLow']],
  [10, ['batteryCritical', 'batteryLow']],
])('batteryPct %d for 15 s activates %j', (batteryPct, expected) => {
  expect(detectAfterPhases([15, { batteryPct }])).toEqual(expected);
});

test.each([
  [70, []],
  [70.1, ['controllerHot']],
])('boardTempC %d for 2 s activates %j', (boardTempC, expected) => {
  expect(detectAfterPhases([2, { boardTempC }])).toEqual(expected);
});

test('ignores repeated sags of less than 15 s', () => {
  const sag = [14, { batteryPct: 8 }];

  expect(detectAfterPhases(sag, [1, { batteryPct: 25 }], sag)).toEqual([]);
});

test('ignores one frame with a high temperature', () => {
  expect(detectAfterPhases([5, {}], [0, { boardTempC: 99 }])).toEqual([]);
});

test('does not count a disconnect as time below the threshold', () => {
  const sag = [1, { batteryPct: 18 }];

  expect(detectAfterPhases(sag, [60, null], sag)).toEqual([]);
});

test.each([
  [29, ['batteryLow']],
  [30, []],
])('after a low battery, batteryPct %d for 30 s leaves %j', (batteryPct, expected) => {
  expect(detectAfterPhases([15, { batteryPct: 20 }], [30, { batteryPct }])).toEqual(expected);
});

test.each([
  [65.1, ['controllerHot']],
  [65, []],
])('after overheating, boardTempC %d for 30 s leaves %j', (boardTempC, expected) => {
  expect(detectAfterPhases([2, { boardTempC: 71 }], [30, { boardTempC }])).toEqual(expected);
});

test('stays active during a recovery of less than 30 s', () => {
  const warnings = detectAfterPhases([15, { batteryPct: 20 }], [29, { batteryPct: 40 }]);

  expect(warnings).toEqual(['batteryLow']);
});
