import { openWebSocket, type Transport } from '@/services/api/transport';

export const browserTransport: Transport = {
  fetch: (request) => fetch(request),
  async uploadFile({ url, headers, file, fields, signal, onProgress }) {
    const form = new FormData();
    Object.entries(fields).forEach(([name, value]) => form.append(name, value));
    form.append('file', await (await fetch(file.uri)).blob(), file.name);

    // fetch reports no upload progress.
    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open('POST', url);
      Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
      request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
      request.onload = () => resolve({ status: request.status, body: request.responseText });
      request.onerror = () => reject(new Error(`upload to ${url} failed`));
      request.onabort = () => reject(signal.reason);
      signal.addEventListener('abort', () => request.abort());
      request.send(form);
    });
  },
  openSocket: openWebSocket,
};
