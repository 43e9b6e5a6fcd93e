import { type ChildProcess, spawn } from 'node:child_process';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { PROJECT_DIRECTORY, runCommand, waitUntilServing } from './processes';

const BINARY_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache/bin');

export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL || 'postgres:///lampwright_dev';
}

export function buildServer(): Promise<void> {
  return runCommand('go', ['-C', 'server', 'build', '-o', BINARY_DIRECTORY + path.sep, './cmd/...']);
}

export function runServerProgram(
  program: 'lampwright' | 'devdatabase',
  args: string[],
  databaseUrl: string,
  input?: string,
): Promise<void> {
  return runCommand(path.join(BINARY_DIRECTORY, program), args, {
    environment: { DATABASE_URL: databaseUrl },
    input,
  });
}

/** Loads dev/demo unless the database already has an organisation. */
export function seedDatabase({
  databaseUrl,
  storageDirectory,
}: Pick<ServerSettings, 'databaseUrl' | 'storageDirectory'>): Promise<void> {
  return runCommand(path.join(BINARY_DIRECTORY, 'seed'), ['--directory', 'dev/demo'], {
    environment: { DATABASE_URL: databaseUrl, STORAGE_DIRECTORY: storageDirectory },
  });
}

export interface ServerSettings {
  databaseUrl: string;
  storageDirectory: string;
  jwtSecret: string;
  host: string;
  port: number;
  corsOrigins: string[];
}

/** Starts the built server and waits until it is healthy. Of its log, only errors are printed. */
export async function startServer(settings: ServerSettings): Promise<ChildProcess> {
  const server = spawn(path.join(BINARY_DIRECTORY, 'lampwright'), ['serve'], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      DATABASE_URL: settings.databaseUrl,
      STORAGE_DIRECTORY: settings.storageDirectory,
      JWT_SECRET: settings.jwtSecret,
      LISTEN_ADDRESS: `${settings.host}:${settings.port}`,
      CORS_ORIGINS: settings.corsOrigins.join(','),
    },
  });
  createInterface(server.stdout).on('line', (line) => {
    if (line.includes('"level":"ERROR"')) {
      process.stderr.write(`${line}\n`);
    }
  });
  await waitUntilServing(`http://127.0.0.1:${settings.port}/health`, server);
  return server;
}
