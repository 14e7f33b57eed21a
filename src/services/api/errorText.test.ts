import { createErrorText } from './errorText';

test.each([
  'C4:DE:E2:10:7F:21',
  'c4-de-e2-10-7f-21',
  'C4%3ADE%3AE2%3A10%3A7F%3A21',
  'C4_003aDE_003aE2_003a10_003a7F_003a21',
  'C4DEE2107F21',
  '6F9619FF-8B86-D011-B42D-00C04FC964FF',
  'VD-premiumAPlus-7F21',
  '012345',
  '/data/user/0/app.voltdeck/files/firmware/premiumA.bin',
  'file:///var/mobile/Library/Application Support/manifest.json',
  'http://192.168.1.20:8081/index.bundle?platform=ios',
])('redacts %s', (identifier) => {
  const errorText = createErrorText(new Error(`Device ${identifier} failed`), []);

  expect(errorText.split('\n')[0]).toBe('Error: Device [redacted] failed');
});

test.each(['Anna’s (fast) ride', 'Roller 🛴', '123456 Anna', 'Anna 123456', 'a+b*'])(
  'redacts the nickname %s',
  (nickname) => {
    expect(createErrorText(`Lost ${nickname} today`, ['Anna', nickname])).toBe(
      'Thrown value: Lost [redacted] today',
    );
  },
);

test('redacts a whole MAC address that starts with a nickname', () => {
  expect(createErrorText('C4:DE:E2:10:7F:21', ['C4'])).toBe('Thrown value: [redacted]');
});

test('redacts the codes in a serialised command', () => {
  expect(createErrorText('{"old":"888888","new":"123456"}', [])).toBe(
    'Thrown value: {"old":"[redacted]","new":"[redacted]"}',
  );
});

test('keeps units, other numbers and words that contain a nickname', () => {
  const message = 'Invalid frame: 25 km/h, 4194304 bytes, status 133';

  expect(createErrorText(message, ['a'])).toBe(`Thrown value: ${message}`);
});

test('reduces Hermes stack frames to function names and positions', () => {
  const error = new TypeError('x is undefined');
  error.stack = [
    'TypeError: x is undefined',
    '    at decodeFrame (address at /private/var/Bundle/Voltdeck.app/main.jsbundle:1:234567)',
    '    at forEach (native)',
    '    at /data/app/index.android.bundle:1:42',
  ].join('\n');

  expect(createErrorText(error, [])).toBe(
    'TypeError: x is undefined\nat decodeFrame (1:234567)\nat anonymous (1:42)',
  );
});

test('reports only the type of a thrown object', () => {
  expect(createErrorText({ speedKmh: 15 }, [])).toBe('Thrown value: object');
});

test('fits the server’s body limit for any message and stack', () => {
  const error = new Error('\0'.repeat(100_000));
  error.stack = '    at recurse (index.bundle:1:2)\n'.repeat(10_000);

  expect(JSON.stringify(createErrorText(error, [])).length).toBeLessThan(32 * 1024);
});
