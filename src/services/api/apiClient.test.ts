import { createApiClient } from './apiClient';
import { FAKE_SERVER_URL, FakeServer } from '../../../test/firmware/FakeServer';

const UNAVAILABLE = { kind: 'unavailable' };

function createClient(baseUrl = FAKE_SERVER_URL) {
  const server = new FakeServer();
  const { release } = server.publishRelease();
  return { server, release, client: createApiClient({ baseUrl, fetch: server.fetch }) };
}

test('returns the latest release of the requested model', async () => {
  const { client, release } = createClient();

  expect(await client.getLatestRelease('premiumA')).toEqual({ kind: 'release', release });
});

test('sends only the model', async () => {
  const { client, server } = createClient();

  await client.getLatestRelease('premiumB');

  expect(server.requests.map(({ url }) => url)).toEqual([
    `${FAKE_SERVER_URL}/firmware/latest?model=premiumB`,
  ]);
});

test('sends no cookies', async () => {
  const { client, server } = createClient();

  await client.getLatestRelease('premiumB');

  expect(server.requests[0].credentials).toBe('omit');
});

test('accepts a baseUrl with whitespace and a trailing slash', async () => {
  const { client } = createClient(` ${FAKE_SERVER_URL}/ `);

  expect(await client.getLatestRelease('premiumA')).toMatchObject({ kind: 'release' });
});

test.each([undefined, '', ' '])('sends no request when baseUrl is %p', async (baseUrl) => {
  const fetch = jest.fn();
  const client = createApiClient({ baseUrl, fetch });

  await client.postCrashReport({ errorText: 'Error', appVersion: '1.0.0' });

  expect(await client.getLatestRelease('premiumA')).toEqual(UNAVAILABLE);
  expect(fetch).not.toHaveBeenCalled();
});

test('ignores fields that a later server adds', async () => {
  const { client, server, release } = createClient();
  server.fixedResponse = { status: 200, body: { ...release, signature: 'abc' } };

  expect(await client.getLatestRelease('premiumA')).toEqual({ kind: 'release', release });
});

test('reports noRelease for the server’s own 404 body', async () => {
  const { client, server } = createClient();
  server.withdrawRelease();

  expect(await client.getLatestRelease('premiumA')).toEqual({ kind: 'noRelease' });
});

test.each([
  { status: 404, body: { detail: 'Not Found' } },
  { status: 404, body: '<html>Not Found</html>' },
  { status: 500, body: { code: 'NO_RELEASE' } },
  { status: 503, body: { code: 'DATABASE_UNAVAILABLE' } },
])('reports unavailable for %j', async (response) => {
  const { client, server } = createClient();
  server.fixedResponse = response;

  expect(await client.getLatestRelease('premiumA')).toEqual(UNAVAILABLE);
});

test.each([
  { modelCode: 'premiumB' },
  { version: 'latest' },
  { fileUrl: 'file:///image.bin' },
  { sizeBytes: 0 },
  { sizeBytes: 4 * 1024 * 1024 + 1 },
  { sizeBytes: '1024' },
  { sha256: 'abc' },
  { notes: undefined },
])('reports unavailable for a release with %p', async (changes) => {
  const { client, server, release } = createClient();
  server.fixedResponse = { status: 200, body: { ...release, ...changes } };

  expect(await client.getLatestRelease('premiumA')).toEqual(UNAVAILABLE);
});

test.each([
  ['a network error', () => Promise.reject(new TypeError('Network request failed'))],
  ['a captive portal’s page', async () => new Response('<html>Sign in</html>')],
])('reports unavailable for %s', async (_description, fetch) => {
  const client = createApiClient({ baseUrl: FAKE_SERVER_URL, fetch });

  expect(await client.getLatestRelease('premiumA')).toEqual(UNAVAILABLE);
});

test.each([
  { delayMs: 9_999, kind: 'release' },
  { delayMs: 10_001, kind: 'unavailable' },
])('reports $kind when the reply takes $delayMs ms', async ({ delayMs, kind }) => {
  const { client, server } = createClient();
  server.delayMs = delayMs;

  const result = client.getLatestRelease('premiumA');
  await jest.advanceTimersByTimeAsync(delayMs);

  expect(await result).toMatchObject({ kind });
});
