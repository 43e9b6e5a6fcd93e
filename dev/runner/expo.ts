import { type ChildProcess, spawn, type StdioOptions } from 'node:child_process';

import { PROJECT_DIRECTORY, runCommand, waitUntilServing } from './processes';

const EXPO_CLI = require.resolve('expo/bin/cli');

// The project uses none of Expo's hosted services, but Expo Go on an iOS device requires a signed-in
// Expo CLI, which needs EXPO_OFFLINE=0.
const EXPO_ENVIRONMENT = { EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? '1', EXPO_NO_TELEMETRY: '1' };

export function buildMapPage(): Promise<void> {
  return runCommand('npm', ['run', '--silent', 'map:page']);
}

/** Writes the production build of the browser preview to outputDirectory. */
export function exportPreview(outputDirectory: string): Promise<void> {
  const args = [EXPO_CLI, 'export', '--platform', 'web', '--output-dir', outputDirectory, 'dev'];
  return runCommand(process.execPath, args, { environment: EXPO_ENVIRONMENT });
}

function startMetro(
  args: string[],
  environment: Record<string, string | undefined>,
  stdio: StdioOptions,
): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI, 'start', ...args], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...EXPO_ENVIRONMENT, ...environment },
    stdio,
  });
}

/** Starts the browser preview on the loopback interface. Without apiBaseUrl it uses the in-memory API. */
export async function startPreviewMetro(port: number, apiBaseUrl?: string): Promise<ChildProcess> {
  const metro = startMetro(
    ['dev', '--localhost', '--port', String(port)],
    { EXPO_UNSTABLE_HEADLESS: '1', EXPO_PUBLIC_API_BASE_URL: apiBaseUrl },
    ['ignore', 'ignore', 'inherit'],
  );
  await waitUntilServing(`http://localhost:${port}/status`, metro);
  return metro;
}

/** Starts Metro for devices. It takes over the terminal and prints the QR code. */
export function startDeviceMetro(port: number, apiBaseUrl: string, isLocalhostOnly: boolean): ChildProcess {
  return startMetro(
    [isLocalhostOnly ? '--localhost' : '--lan', '--port', String(port)],
    { API_BASE_URL: apiBaseUrl },
    'inherit',
  );
}
