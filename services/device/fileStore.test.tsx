import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deviceFileSharing } from './fileSharing';
import { deviceFileStore } from './fileStore';

jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn() } }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function createCachedPhoto() {
  const file = new File(Paths.cache, 'picked.jpg');
  file.write('pixels');
  return file;
}

test('a saved file outlives its source in the cache', async () => {
  const source = createCachedPhoto();

  await deviceFileStore.saveFile('saved.jpg', source.uri);
  source.delete();

  expect(await new File(await deviceFileStore.getFileUri('saved.jpg')).text()).toBe('pixels');
});

test('a deleted file has no URI', async () => {
  await deviceFileStore.saveFile('deleted.jpg', createCachedPhoto().uri);

  await deviceFileStore.deleteFile('deleted.jpg');

  expect(await deviceFileStore.getFileUri('deleted.jpg')).toBeUndefined();
});

test('deleting a missing file succeeds', async () => {
  await expect(deviceFileStore.deleteFile('missing.jpg')).resolves.toBeUndefined();
});

test('deleting cached files deletes an export', async () => {
  await deviceFileSharing.shareCsv('Assets.csv', new TextEncoder().encode('L-001'));
  const [exportUri] = jest.mocked(shareAsync).mock.lastCall;

  await deviceFileStore.deleteCachedFiles();

  expect(new File(exportUri).exists).toBe(false);
});
