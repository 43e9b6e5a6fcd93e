import { WebSocket } from 'ws';

import type { Transport } from '@/services/api/transport';

/** The network as Node reaches it. A file to upload is a data: URI. */
export const nodeTransport: Transport = {
  fetch: (request) => fetch(request),
  async uploadFile({ url, headers, file, fields, signal }) {
    const body = new FormData();
    body.append('file', await (await fetch(file.uri)).blob(), file.name);
    Object.entries(fields).forEach(([name, value]) => body.append(name, value));
    const response = await fetch(url, { method: 'POST', headers, body, signal });
    return { status: response.status, body: await response.text() };
  },
  openSocket: (url, { onOpen, onMessage, onClose }) =>
    new WebSocket(url)
      .on('open', onOpen)
      .on('message', (message) => onMessage(message.toString()))
      .on('close', onClose)
      // A close event follows every error.
      .on('error', () => {}),
};
