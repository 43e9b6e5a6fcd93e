import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { resolveBundledArchiveUri, resolvePageUri } from './bundledFiles';
import { assertDownloadSize, type MapDependencies, type TileArchiveStorage } from './mapDependencies';
import { WebViewSurface } from './WebViewSurface';

const DIRECTORY_NAME = 'tile-archives';
/** Android writes straight into the destination, so a download takes its real name only once complete. */
const PARTIAL_FILE_NAME = 'download.partial';

function getArchiveFile(archiveName: string): File {
  return new File(Paths.document, DIRECTORY_NAME, archiveName);
}

const archives: TileArchiveStorage = {
  async readRange(archiveName, offset, length) {
    const file = archiveName ? getArchiveFile(archiveName) : new File(await resolveBundledArchiveUri());
    // The default mode also writes, which the iOS app bundle does not allow.
    const handle = file.open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },

  async listArchiveNames() {
    const directory = new Directory(Paths.document, DIRECTORY_NAME);
    const fileNames = directory.exists ? directory.list().map((file) => file.name) : [];
    return fileNames.filter((fileName) => fileName !== PARTIAL_FILE_NAME);
  },

  async downloadArchive(download) {
    const partialFile = getArchiveFile(PARTIAL_FILE_NAME);
    partialFile.parentDirectory.create({ idempotent: true });
    await File.downloadFileAsync(download.uri, partialFile, {
      headers: download.headers,
      idempotent: true,
      signal: download.signal,
      onProgress: ({ bytesWritten }) => download.onProgress(bytesWritten),
    });
    assertDownloadSize(partialFile.size, download);
    partialFile.rename(download.archiveName);
  },

  deleteArchive: async (archiveName) => getArchiveFile(archiveName).delete(),
};

export const deviceMap: MapDependencies = {
  Surface: WebViewSurface,
  loadPage: async () => new File(await resolvePageUri()).text(),
  archives,
};
