import { createLocale } from './locale';

function createTestLocale({ systemTags = ['en-GB'], uses24hourClock = true, ...preferences } = {}) {
  const locales = systemTags.map((tag) => {
    const [languageCode, regionCode = null] = tag.split('-');
    return { languageCode, regionCode };
  });
  return createLocale(
    { language: 'system', distanceUnit: 'km', temperatureUnit: 'celsius', ...preferences },
    { locales, uses24hourClock },
  );
}

function createFormatter(options = {}) {
  return createTestLocale(options).formatter;
}

describe('language selection', () => {
  test.each([
    ['the system language', { systemTags: ['de-AT'] }, 'Abbrechen'],
    ['the first supported system language', { systemTags: ['fr-CH', 'de-CH'] }, 'Abbrechen'],
    ['English for an unsupported system language', { systemTags: ['ja'] }, 'Cancel'],
    ['the preference over the system language', { language: 'de' }, 'Abbrechen'],
  ])('uses %s', (_description, options, expected) => {
    expect(createTestLocale(options).translations.common.cancel).toBe(expected);
  });
});

describe('numbers', () => {
  test.each([
    ['en-US', '12,345.6'],
    ['de-DE', '12.345,6'],
    ['en-DE', '12.345,6'],
  ])('uses the separators of %s', (tag, expected) => {
    expect(createFormatter({ systemTags: [tag] }).formatNumber(12345.6, 1)).toBe(expected);
  });

  test.each([
    [-0, '0.0'],
    [-0.04, '0.0'],
    [-0.05, '-0.1'],
    [-12.5, '-12.5'],
  ])('formats a current of %d A as %s', (currentA, expected) => {
    expect(createFormatter().formatCurrent(currentA).value).toBe(expected);
  });
});

describe('measurements', () => {
  test.each([
    ['formatSpeed', 15.2, '15.2', 'km/h'],
    ['formatTemperature', 41.5, '41.5', '°C'],
    ['formatPower', 310, '310', 'W'],
    ['formatDuration', 45_000, '45', 's'],
    ['formatDuration', 59_600, '1', 'min'],
    ['formatDuration', 3_590_000, '1:00', 'h'],
    ['formatDuration', 3_900_000, '1:05', 'h'],
    ['formatByteSize', 262_144, '256', 'KB'],
    ['formatByteSize', 1_572_864, '1.5', 'MB'],
  ])('%s(%d) returns %s %s', (method, input, value, unit) => {
    expect(createFormatter()[method](input)).toMatchObject({ value, unit });
  });

  test.each([
    ['formatSpeed', 20, '12.4', 'mph'],
    ['formatDistance', 100, '62.1', 'mi'],
    ['formatEnergyPerDistance', 10, '16.1', 'Wh/mi'],
    ['formatTemperature', 70, '158.0', '°F'],
  ])('%s(%d) returns %s %s in imperial units', (method, input, value, unit) => {
    const formatter = createFormatter({ distanceUnit: 'mi', temperatureUnit: 'fahrenheit' });

    expect(formatter[method](input)).toMatchObject({ value, unit });
  });

  test('translates the spoken unit', () => {
    expect(createFormatter({ language: 'de' }).formatSpeed(20).spokenUnit).toBe(
      'Kilometer pro Stunde',
    );
  });

  test.each([
    [60_000, '1:00'],
    [57_001, '0:58'],
    [1, '0:01'],
    [-5_000, '0:00'],
  ])('formats a countdown of %d ms as %s', (remainingMs, expected) => {
    expect(createFormatter().formatCountdown(remainingMs)).toBe(expected);
  });
});

describe('dates', () => {
  beforeEach(() => jest.setSystemTime(new Date('2027-03-12T00:30')));

  test.each([
    ['2027-03-12T00:00', 'Today'],
    ['2027-03-11T23:59', 'Yesterday'],
    ['2027-03-06T08:00', 'Saturday'],
    ['2027-03-05T08:00', '5 Mar'],
    ['2027-03-14T08:00', '14 Mar'],
    ['2026-12-31T08:00', '31 Dec 2026'],
  ])('labels %s as %s', (localTime, expected) => {
    expect(createFormatter().formatDay(Date.parse(localTime))).toBe(expected);
  });

  test.each([
    [true, /^00:30$/],
    [false, /^12:30\sAM$/],
  ])('follows uses24hourClock = %s', (uses24hourClock, expected) => {
    const formatter = createFormatter({ systemTags: ['en-US'], uses24hourClock });

    expect(formatter.formatTime(Date.now())).toMatch(expected);
  });
});
