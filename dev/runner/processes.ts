import { type ChildProcess, execFile } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

const POLL_INTERVAL_MS = 100;

interface CommandOptions {
  environment?: Record<string, string>;
  input?: string;
}

/** Runs command in the project directory. Rejects with its standard error. */
export function runCommand(
  command: string,
  args: string[],
  { environment, input }: CommandOptions = {},
): Promise<void> {
  return new Promise((resolve, reject) => {
    const options = { cwd: PROJECT_DIRECTORY, env: { ...process.env, ...environment } };
    const child = execFile(command, args, options, (error, _stdout, stderr) =>
      error ? reject(new Error(stderr.trim() || error.message)) : resolve(),
    );
    child.stdin?.end(input);
  });
}

function hasExited(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null;
}

export async function stopProcess(child: ChildProcess, signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
  if (!hasExited(child)) {
    child.kill(signal);
    await once(child, 'exit');
  }
}

/** Resolves when url answers. Rejects if child, which serves it, exits first. */
export async function waitUntilServing(url: string, child: ChildProcess): Promise<void> {
  while (!hasExited(child)) {
    const response = await fetch(url).catch(() => undefined);
    if (response?.ok) {
      return;
    }
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`${child.spawnargs.join(' ')} exited before it served ${url}`);
}

/** Returns preferredPort if it is free on the loopback interface, or else any free port. */
export async function findFreePort(preferredPort = 0): Promise<number> {
  const server = createServer().listen(preferredPort, '127.0.0.1');
  await once(server, 'listening').catch(() => once(server.listen(0, '127.0.0.1'), 'listening'));
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}
