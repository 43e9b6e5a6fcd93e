/** How requests reach a server: the network, or the in-memory API. */
export interface Transport {
  fetch: (request: Request) => Promise<Response>;
  /** Posts a file as the multipart part "file" without reading it into JavaScript memory. */
  uploadFile: (upload: FileUpload) => Promise<{ status: number; body: string }>;
  openSocket: (url: string, listeners: SocketListeners) => Socket;
  /** Where a native loader finds the resource at url, for a transport that is not the network. */
  resolveResourceUri?: (url: string) => string | undefined;
}

export interface FileUpload {
  url: string;
  headers: Record<string, string>;
  file: LocalFile;
  fields: Record<string, string>;
  signal: AbortSignal;
  /** Receives the sent fraction, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface SocketListeners {
  onOpen: () => void;
  onMessage: (message: string) => void;
  /** Also called when the connection cannot be opened. */
  onClose: (code: number) => void;
}

export interface Socket {
  send: (message: string) => void;
  close: () => void;
}

export function openWebSocket(url: string, listeners: SocketListeners): Socket {
  const socket = new WebSocket(url);
  socket.onopen = listeners.onOpen;
  socket.onmessage = (event) => listeners.onMessage(event.data);
  socket.onclose = (event) => listeners.onClose(event.code);
  return socket;
}
