import { decodeTelemetryFrame } from './telemetryFrame';

const RIDING_FRAME = '4e9800f5019f0100190000eb2000006c02360100';

function decodeHex(hex: string) {
  return decodeTelemetryFrame(Buffer.from(hex, 'hex'));
}

test('decodes every field of a frame', () => {
  expect(decodeHex(RIDING_FRAME)).toEqual({
    batteryPct: 78,
    speedKmh: 15.2,
    voltageV: 50.1,
    boardTempC: 41.5,
    tripKm: 6.4,
    totalKm: 842.7,
    currentA: 6.2,
    powerW: 310,
    locked: false,
    zeroStart: false,
  });
});

test('decodes a negative boardTempC', () => {
  expect(decodeHex('6400002202c9ff00000000000000000000000003')?.boardTempC).toBe(-5.5);
});

test('decodes a negative currentA', () => {
  expect(decodeHex('095400a501d4027011010040e2010000fe000002')?.currentA).toBe(-5.12);
});

test('decodes counters above 16 bits', () => {
  expect(decodeHex('095400a501d4027011010040e2010000fe000002')).toMatchObject({
    tripKm: 70,
    totalKm: 12345.6,
  });
});

test.each([
  ['01', { locked: true, zeroStart: false }],
  ['02', { locked: false, zeroStart: true }],
  ['fc', { locked: false, zeroStart: false }],
])('decodes flags 0x%s', (flags, expectedFlags) => {
  expect(decodeHex(RIDING_FRAME.slice(0, -2) + flags)).toMatchObject(expectedFlags);
});

test.each([0, 19, 21])('discards a frame of %i bytes', (length) => {
  expect(decodeTelemetryFrame(new Uint8Array(length))).toBeNull();
});

test('discards a frame with batteryPct above 100', () => {
  expect(decodeHex(`65${RIDING_FRAME.slice(2)}`)).toBeNull();
});
