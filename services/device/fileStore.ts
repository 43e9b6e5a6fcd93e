import { File, Paths } from 'expo-file-system';

import type { FileStore } from '@/services/dependencies';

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
};
