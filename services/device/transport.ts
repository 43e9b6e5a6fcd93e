import { File, UploadType } from 'expo-file-system';

import { openWebSocket, type Transport } from '@/services/api/transport';

export const deviceTransport: Transport = {
  fetch: (request) => fetch(request),
  uploadFile: ({ url, headers, file, fields, signal, onProgress }) =>
    new File(file.uri).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: file.mimeType,
      parameters: fields,
      headers,
      signal,
      // An iOS background session waits for a connection instead of failing, which would stall the queue.
      sessionType: 'foreground',
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    }),
  openSocket: openWebSocket,
};
