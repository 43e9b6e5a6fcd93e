import { Directory, File, Paths } from 'expo-file-system';
import { type FilePrintOptions, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { FileSharing } from '@/services/dependencies';

export const EXPORT_DIRECTORY_NAME = 'Exports';

/** Sizes are in points. */
const A4_PAGE: FilePrintOptions = {
  width: 595,
  height: 842,
  // iOS ignores the document's @page margins and takes these instead.
  margins: { top: 40, right: 40, bottom: 40, left: 40 },
  // Android's WebView otherwise applies the system font scale, and tables overflow their pages.
  textZoom: 100,
};

function prepareExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

export const deviceFileSharing: FileSharing = {
  async shareCsv(fileName, content) {
    const file = prepareExportFile(fileName);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },
  async sharePdf(fileName, html) {
    const { uri } = await printToFileAsync({ html, ...A4_PAGE });
    const file = prepareExportFile(fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
