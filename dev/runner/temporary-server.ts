import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findFreePort, stopProcess } from './processes';
import { getDatabaseUrl, runServerProgram, startServer } from './server';

export interface TemporaryServer {
  baseUrl: string;
  databaseUrl: string;
  storageDirectory: string;
  jwtSecret: string;
  /** Kills the process without a shutdown and starts it again on the same port and data. */
  killAndRestart: () => Promise<void>;
  /** Stops the process and deletes its database and files. */
  stop: () => Promise<void>;
}

/** Starts the built server on a loopback port with a new, empty database. */
export async function startTemporaryServer(corsOrigins: string[] = []): Promise<TemporaryServer> {
  const databaseUrl = new URL(getDatabaseUrl());
  databaseUrl.pathname = `/lampwright_test_${randomBytes(8).toString('hex')}`;
  await runServerProgram('devdatabase', ['create'], databaseUrl.href);
  const settings = {
    databaseUrl: databaseUrl.href,
    storageDirectory: await mkdtemp(path.join(tmpdir(), 'lampwright-')),
    jwtSecret: randomBytes(32).toString('hex'),
    host: '127.0.0.1',
    port: await findFreePort(),
    corsOrigins,
  };
  let server = await startServer(settings);

  return {
    baseUrl: `http://127.0.0.1:${settings.port}`,
    databaseUrl: settings.databaseUrl,
    storageDirectory: settings.storageDirectory,
    jwtSecret: settings.jwtSecret,
    async killAndRestart() {
      await stopProcess(server, 'SIGKILL');
      server = await startServer(settings);
    },
    async stop() {
      await stopProcess(server, 'SIGKILL');
      await runServerProgram('devdatabase', ['drop'], settings.databaseUrl);
      await rm(settings.storageDirectory, { recursive: true });
    },
  };
}
