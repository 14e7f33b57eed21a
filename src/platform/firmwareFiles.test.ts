import { File, Paths } from 'expo-file-system';

import { createFirmwareFiles } from './firmwareFiles';

// These tests run on expo-file-system's own in-memory mock, whose download writes fixed bytes.
const files = createFirmwareFiles();

async function downloadFile(fileName: string, controller = new AbortController()) {
  const onProgress = jest.fn();
  const options = { signal: controller.signal, onProgress };
  await Promise.all([
    files.downloadFile('https://firmware.invalid/image.bin', fileName, options),
    jest.runAllTimersAsync(),
  ]);
  return onProgress;
}

test('downloads into the document directory, which the system does not purge', async () => {
  await downloadFile('image.part');

  expect(new File(Paths.document, 'firmware', 'image.part').exists).toBe(true);
});

test('reports the number of received bytes', async () => {
  const onProgress = await downloadFile('image.part');

  expect(onProgress).toHaveBeenLastCalledWith((await files.readFile('image.part'))?.length);
});

test('rejects an aborted download', async () => {
  const controller = new AbortController();
  controller.abort();

  await expect(downloadFile('image.part', controller)).rejects.toMatchObject({
    name: 'AbortError',
  });
});

test('moves a file over an existing one', async () => {
  await downloadFile('image.part');
  await downloadFile('image.bin');
  new File(Paths.document, 'firmware', 'image.part').write(Uint8Array.of(1, 2, 3));

  await files.moveFile('image.part', 'image.bin');

  expect(await files.readFile('image.bin')).toEqual(Uint8Array.of(1, 2, 3));
  expect(await files.readFile('image.part')).toBeNull();
});

test('deletes a file', async () => {
  await downloadFile('image.part');

  await files.deleteFile('image.part');

  expect(await files.readFile('image.part')).toBeNull();
});

test('ignores the deletion of a missing file', async () => {
  await expect(files.deleteFile('missing.bin')).resolves.toBeUndefined();
});
