import { evaluatePreconditions, findUnmetPrecondition, readPhoneBatteryPct } from './preconditions';

const READY_TELEMETRY = { batteryPct: 50, speedKmh: 0, locked: true };

test.each([
  { changes: {}, phoneBatteryPct: 20, expected: null },
  { changes: {}, phoneBatteryPct: null, expected: null },
  { changes: {}, phoneBatteryPct: 19, expected: 'phoneBattery' },
  { changes: {}, phoneBatteryPct: 0, expected: 'phoneBattery' },
  { changes: { batteryPct: 49 }, phoneBatteryPct: 20, expected: 'scooterBattery' },
  { changes: { locked: false }, phoneBatteryPct: 20, expected: 'lock' },
  { changes: { speedKmh: 0.1 }, phoneBatteryPct: 20, expected: 'standstill' },
  { changes: { speedKmh: 9, locked: false }, phoneBatteryPct: 20, expected: 'standstill' },
])(
  'finds $expected for $changes and phoneBatteryPct $phoneBatteryPct',
  ({ changes, phoneBatteryPct, expected }) => {
    const statuses = evaluatePreconditions({ ...READY_TELEMETRY, ...changes }, phoneBatteryPct);

    expect(findUnmetPrecondition(statuses)).toBe(expected);
  },
);

test('requires live telemetry', () => {
  expect(findUnmetPrecondition(evaluatePreconditions(null, 80))).toBe('connection');
});

test('treats a failed battery read as no level', async () => {
  const getBatteryPct = () => Promise.reject(new Error('Battery service unavailable'));

  expect(await readPhoneBatteryPct({ getBatteryPct })).toBeNull();
});
