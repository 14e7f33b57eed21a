import { parseRecording } from '../../bench/range/parseRecording';

const HEADER = 'elapsedMs,batteryPct,distanceM';

test.each([
  ['commas', `${HEADER}\n0,80,0\n500,79,2.5\n`],
  ['mixed line endings and empty rows', `${HEADER}\r\n0,80,0\n\n500,79,2.5\r\n,,`],
  ['semicolons and decimal commas', 'Distance M;Battery Pct;Elapsed Ms\n0;80;0\n2,5;79;500'],
])('parses a recording with %s', (_description, csv) => {
  expect(parseRecording(csv)).toEqual([
    { elapsedMs: 0, batteryPct: 80, distanceM: 0 },
    { elapsedMs: 500, batteryPct: 79, distanceM: 2.5 },
  ]);
});

test.each([
  ['elapsedMs,batteryPct\n0,80', 'expected a header row with the columns'],
  [`${HEADER}\n0,,0`, 'row 2: expected batteryPct to be a number'],
  [`${HEADER}\n0,101,0`, 'row 2: expected batteryPct to be at most 100, received "101"'],
  [`${HEADER}\n500,80,0\n0,80,0`, 'row 3: expected elapsedMs to be at least 500'],
])('rejects %j', (csv, expectedMessage) => {
  expect(() => parseRecording(csv)).toThrow(expectedMessage);
});
