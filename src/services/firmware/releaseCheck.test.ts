import { checkLatestRelease, getOfferedRelease } from './releaseCheck';
import { createReleaseRepository } from './releaseRepository';
import { createFakeServices } from '../../../test/fakeServices';
import { FakeServer } from '../../../test/firmware/FakeServer';
import { createRandomBytes } from '../../../test/firmware/random';

async function storeRelease() {
  const services = createFakeServices();
  const repository = createReleaseRepository(services);
  const { release } = services.server.publishRelease();
  await repository.downloadRelease(release, () => {});
  const runCheck = () => checkLatestRelease(services, repository, 'premiumA');
  return { ...services, repository, release, runCheck };
}

describe('checkLatestRelease', () => {
  test('keeps the stored file while the server offers its hash', async () => {
    const { release, runCheck } = await storeRelease();

    expect(await runCheck()).toEqual({ failure: null, release, isDownloaded: true });
  });

  test('stores the new version when the same image is published again', async () => {
    const { server, repository, runCheck } = await storeRelease();
    const { release } = server.publishRelease({ version: '2.4.2' });

    await runCheck();

    expect(await repository.findRelease('premiumA')).toEqual(release);
  });

  test('deletes the stored file when the server offers another hash', async () => {
    const { server, firmwareFiles, runCheck } = await storeRelease();
    const { release } = server.publishRelease({ image: createRandomBytes(100) });

    expect(await runCheck()).toEqual({ failure: null, release, isDownloaded: false });
    expect(firmwareFiles.entries.size).toBe(0);
  });

  test('deletes the stored file when the release was withdrawn', async () => {
    const { server, firmwareFiles, runCheck } = await storeRelease();
    server.withdrawRelease();

    expect(await runCheck()).toEqual({ failure: 'noRelease', release: null, isDownloaded: false });
    expect(firmwareFiles.entries.size).toBe(0);
  });

  test.each([403, 404, 500, 503])('keeps the stored file after a proxy’s %i', async (status) => {
    const { server, firmwareFiles, release, runCheck } = await storeRelease();
    server.fixedResponse = { status, body: '<html>Error</html>' };

    expect(await runCheck()).toEqual({ failure: 'unavailable', release, isDownloaded: true });
    expect(firmwareFiles.entries.size).toBe(1);
  });

  test('returns the stored release without a request while offline', async () => {
    const { server, network, release, runCheck } = await storeRelease();
    network.setConnected(false);
    server.requests.length = 0;

    expect(await runCheck()).toEqual({ failure: 'offline', release, isDownloaded: true });
    expect(server.requests).toEqual([]);
  });
});

describe('getOfferedRelease', () => {
  test.each([
    { modelCode: 'premiumA', firmwareVersion: '2.9.0', isOffered: true },
    { modelCode: 'premiumA', firmwareVersion: '2.10.0', isOffered: false },
    { modelCode: 'premiumA', firmwareVersion: '10.0.0', isOffered: false },
    { modelCode: 'premiumA', firmwareVersion: 'prototype', isOffered: false },
    { modelCode: 'premiumB', firmwareVersion: '2.9.0', isOffered: false },
  ] as const)('premiumA 2.10.0 for %j', ({ isOffered, ...deviceInfo }) => {
    const { release } = new FakeServer().publishRelease({ version: '2.10.0' });
    const check = { failure: null, release, isDownloaded: false };

    expect(getOfferedRelease(check, deviceInfo)).toBe(isOffered ? release : null);
  });
});
