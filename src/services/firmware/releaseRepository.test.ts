import { createReleaseRepository } from './releaseRepository';
import { createFakeServices } from '../../../test/fakeServices';
import { advanceTime } from '../../../test/sessionHarness';

function createRepository() {
  const services = createFakeServices();
  const repository = createReleaseRepository(services);
  const { release, image } = services.server.publishRelease();
  const downloadRelease = (changes = {}) =>
    repository.downloadRelease({ ...release, ...changes }, () => {});
  return { services, files: services.firmwareFiles, repository, release, image, downloadRelease };
}

/** Starts a download that ends only when it is aborted. */
function startPendingDownload() {
  const { files, downloadRelease, release } = createRepository();
  const downloadFile = jest.spyOn(files, 'downloadFile');
  downloadFile.mockImplementation(
    (_url, _fileName, { signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );
  const result = downloadRelease();
  return { result, release, ...downloadFile.mock.calls[0]![2] };
}

test('stores a verified image with its release', async () => {
  const { services, release, image, downloadRelease } = createRepository();

  await downloadRelease();

  const restartedRepository = createReleaseRepository(services);
  expect(await restartedRepository.findRelease('premiumA')).toEqual(release);
  expect(await restartedRepository.readImage(release)).toEqual(image);
});

test('finds no release for another model', async () => {
  const { repository, downloadRelease } = createRepository();

  await downloadRelease();

  expect(await repository.findRelease('premiumB')).toBeNull();
});

test.each([{ sha256: '0'.repeat(64) }, { sizeBytes: 32 * 1024 + 1 }, { sizeBytes: 32 * 1024 - 1 }])(
  'deletes a download that does not match %j',
  async (changes) => {
    const { files, downloadRelease } = createRepository();

    expect(await downloadRelease(changes)).toBe('invalidFile');
    expect(files.entries.size).toBe(0);
  },
);

test('deletes the partial file of a failed download', async () => {
  const { services, files, downloadRelease } = createRepository();
  services.server.fixedResponse = { status: 500, body: null };

  expect(await downloadRelease()).toBe('downloadFailed');
  expect(files.entries.size).toBe(0);
});

test('aborts a download 10 s after its last progress', async () => {
  const { result, signal, onProgress } = startPendingDownload();
  await advanceTime(9000);
  onProgress(100);

  await advanceTime(9999);
  onProgress(100);
  expect(signal.aborted).toBe(false);

  await advanceTime(1);
  expect(await result).toBe('downloadFailed');
});

test('aborts a download as soon as it exceeds sizeBytes', async () => {
  const { result, release, signal, onProgress } = startPendingDownload();

  onProgress(release.sizeBytes + 1);

  expect(signal.aborted).toBe(true);
  expect(await result).toBe('invalidFile');
});

test('keeps no file when the release cannot be stored', async () => {
  const { services, files, downloadRelease } = createRepository();
  services.keyValueStorage.setWriteFailure(true);

  expect(await downloadRelease()).toBe('storageFailed');
  expect(files.entries.size).toBe(0);
});

test('deletes a stored image that no longer matches its hash', async () => {
  const { repository, files, downloadRelease } = createRepository();
  await downloadRelease();
  files.entries.get('premiumA.bin')?.fill(0, 0, 8);

  expect(await repository.findRelease('premiumA')).toBeNull();
  expect(files.entries.size).toBe(0);
});

test('keeps a stored image after a read error', async () => {
  const { repository, files, release, downloadRelease } = createRepository();
  await downloadRelease();
  jest.spyOn(files, 'readFile').mockRejectedValueOnce(new Error('Read failed'));

  expect(await repository.findRelease('premiumA')).toBeNull();
  expect(await repository.findRelease('premiumA')).toEqual(release);
});
