import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer, type Server } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import { buildMapPage, exportPreview } from './expo';
import { PROJECT_DIRECTORY } from './processes';

const EXPORT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev/dist');

export async function buildStaticPreview(): Promise<void> {
  await buildMapPage();
  await exportPreview(EXPORT_DIRECTORY);
}

/** Serves the built preview on a loopback port, configured for the server at apiBaseUrl. */
export async function serveStaticPreview(port: number, apiBaseUrl: string): Promise<Server> {
  const exportedHtml = await readFile(path.join(EXPORT_DIRECTORY, 'index.html'), 'utf8');
  const html = exportedHtml.replace('</head>', `<meta name="api-base-url" content="${apiBaseUrl}"></head>`);
  const serveFile = sirv(EXPORT_DIRECTORY, { extensions: [] });
  const server = createServer((request, response) =>
    serveFile(request, response, () => {
      response.writeHead(200, { 'Content-Type': 'text/html' }).end(html);
    }),
  );
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return server;
}
