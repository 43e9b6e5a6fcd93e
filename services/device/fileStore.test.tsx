import { File, Paths } from 'expo-file-system';

import { deviceFileStore } from './fileStore';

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
