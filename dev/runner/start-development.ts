import type { ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { buildMapPage, startDeviceMetro, startPreviewMetro } from './expo';
import { printLogins } from './print-logins';
import { findFreePort, PROJECT_DIRECTORY, stopProcess } from './processes';
import { buildServer, getDatabaseUrl, runServerProgram, seedDatabase, startServer } from './server';

const DATA_DIRECTORY = path.join(PROJECT_DIRECTORY, '.data');

const { values: options } = parseArgs({
  options: {
    localhost: { type: 'boolean', default: false },
    'browser-only': { type: 'boolean', default: false },
    'api-port': { type: 'string', default: '8080' },
    'preview-port': { type: 'string', default: '8082' },
  },
});

/** The secret is kept so that devices stay signed in across restarts. */
function loadJwtSecret(): string {
  const secretFile = path.join(DATA_DIRECTORY, 'jwt-secret');
  if (!existsSync(secretFile)) {
    mkdirSync(DATA_DIRECTORY, { recursive: true });
    writeFileSync(secretFile, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return readFileSync(secretFile, 'utf8');
}

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((address) => address?.family === 'IPv4' && !address.internal);
  // Expo reads the same variable to choose among several network interfaces.
  return process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? lanAddress?.address ?? '127.0.0.1';
}

async function startDevelopment(children: ChildProcess[]): Promise<void> {
  const isLocalhostOnly = options.localhost || options['browser-only'];
  const previewPort = await findFreePort(Number(options['preview-port']));
  const previewUrl = `http://localhost:${previewPort}`;
  const settings = {
    databaseUrl: getDatabaseUrl(),
    storageDirectory: path.join(DATA_DIRECTORY, 'storage'),
    jwtSecret: loadJwtSecret(),
    host: isLocalhostOnly ? '127.0.0.1' : '0.0.0.0',
    port: await findFreePort(Number(options['api-port'])),
    corsOrigins: [previewUrl, `http://127.0.0.1:${previewPort}`],
  };
  const loopbackApiUrl = `http://127.0.0.1:${settings.port}`;
  const deviceApiUrl = isLocalhostOnly ? loopbackApiUrl : `http://${findLanAddress()}:${settings.port}`;

  console.log('Building the server and the map page…');
  await Promise.all([buildServer(), buildMapPage()]);
  console.log('Preparing the database…');
  await runServerProgram('devdatabase', ['create'], settings.databaseUrl);
  await seedDatabase(settings);
  children.push(await startServer(settings));
  children.push(await startPreviewMetro(previewPort, loopbackApiUrl));

  console.log(`\nBrowser preview  ${previewUrl}\nAPI              ${deviceApiUrl}`);
  printLogins();
  if (!options['browser-only']) {
    children.push(startDeviceMetro(await findFreePort(8081), deviceApiUrl, isLocalhostOnly));
  }
  await Promise.race([
    once(process, 'SIGINT'),
    once(process, 'SIGTERM'),
    ...children.map((child) => once(child, 'exit')),
  ]);
}

const children: ChildProcess[] = [];
startDevelopment(children)
  .catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  })
  .finally(() => Promise.all(children.map((child) => stopProcess(child))));
