import type { FileSharing } from '@/services/dependencies';

function downloadFile(fileName: string, content: Blob): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(content);
  link.download = fileName;
  link.click();
}

export const browserFileSharing: FileSharing = {
  shareCsv: async (fileName, content) => downloadFile(fileName, new Blob([content], { type: 'text/csv' })),
  // A page cannot write a PDF, so this downloads the HTML that a device would print.
  sharePdf: async (fileName, html) =>
    downloadFile(`${fileName}.html`, new Blob([html], { type: 'text/html' })),
};
