import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import type { FileStore } from '@/services/dependencies';

import { EXPORT_DIRECTORY_NAME } from './fileSharing';

/** Each Expo module writes to a directory of its own name. */
const CACHE_DIRECTORY_NAMES = [EXPORT_DIRECTORY_NAME, 'DocumentPicker', 'ImagePicker', 'ImageManipulator'];

export const deviceFileStore: FileStore = {
  saveFile: (name, sourceUri) =>
    new File(sourceUri).copy(new File(Paths.document, name), { overwrite: true }),
  async getFileUri(name) {
    const file = new File(Paths.document, name);
    return file.exists ? file.uri : undefined;
  },
  async deleteFile(name) {
    const file = new File(Paths.document, name);
    if (file.exists) {
      file.delete();
    }
  },
  async deleteCachedFiles() {
    CACHE_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name))
      .filter((directory) => directory.exists)
      .forEach((directory) => directory.delete());
    await Image.clearDiskCache();
  },
};
