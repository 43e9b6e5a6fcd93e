import logins from '@/dev/demo/logins.json';

import { buildMapPage, startPreviewMetro } from './expo';
import { printLogins } from './print-logins';
import { findFreePort, stopProcess } from './processes';

async function startInMemoryPreview(): Promise<void> {
  await buildMapPage();
  const port = await findFreePort(8082);
  const metro = await startPreviewMetro(port);
  process.once('SIGTERM', () => stopProcess(metro));
  console.log(`\nBrowser preview on the in-memory API  http://localhost:${port}`);
  printLogins(logins.users.filter(({ organisation }) => organisation === 'demo'));
}

void startInMemoryPreview();
