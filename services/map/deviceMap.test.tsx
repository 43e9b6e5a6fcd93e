import { Directory, File, Paths } from 'expo-file-system';

import { deviceMap } from './deviceMap';

jest.mock('react-native-webview', () => ({}));

const { archives } = deviceMap;

/** Downloads camden.pmtiles, which should have 7 bytes, from a server that sends responseBody. */
function downloadArchive(responseBody: string) {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_uri, file) => file.write(responseBody));
  return archives.downloadArchive({
    archiveName: 'camden.pmtiles',
    uri: 'http://localhost/tile-archive',
    headers: {},
    expectedSizeBytes: 7,
    signal: new AbortController().signal,
    onProgress: () => {},
  });
}

afterEach(() => {
  const directory = new Directory(Paths.document, 'tile-archives');
  if (directory.exists) {
    directory.delete();
  }
});

test('a new installation lists no archives', async () => {
  expect(await archives.listArchiveNames()).toEqual([]);
});

test('a complete download is listed under archiveName', async () => {
  await downloadArchive('PMTiles');

  expect(await archives.listArchiveNames()).toEqual(['camden.pmtiles']);
});

test('a truncated download is not listed', async () => {
  await expect(downloadArchive('PMT')).rejects.toThrow('downloaded 3 bytes, expectedSizeBytes is 7');

  expect(await archives.listArchiveNames()).toEqual([]);
});

test('a range starts at offset and stops at the end of the archive', async () => {
  await downloadArchive('PMTiles');

  const bytes = await archives.readRange('camden.pmtiles', 2, 100);

  expect(String.fromCharCode(...bytes)).toBe('Tiles');
});
