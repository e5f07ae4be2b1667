import { spawnSync, type ChildProcess, type SpawnSyncOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');
export const EXPO_CLI = path.join(PROJECT_DIRECTORY, 'node_modules/expo/bin/cli');

/** Keeps Expo from calling its web services, and from opening DevTools without a terminal. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
};

const HEALTH_POLL_INTERVAL_MS = 100;

/** Runs `command` to completion and returns its standard output. Throws if it fails. */
export function runCommand(command: string, args: string[], options?: SpawnSyncOptions): string {
  const result = spawnSync(command, args, {
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', 'pipe', 'inherit'],
    ...options,
  });
  if (result.error) throw result.error;
  if (result.status !== 0) {
    throw new Error(`${command} ${args.join(' ')} exited with ${result.status}\n${result.stdout}`);
  }
  return result.stdout.toString();
}

/** Builds the dev server and returns its path. Unlike `go run`, the binary receives signals. */
export function buildDevServer(): string {
  const binaryPath = path.join(SERVER_DIRECTORY, 'bin/dev');
  runCommand('go', ['build', '-buildvcs=false', '-o', binaryPath, './dev'], {
    cwd: SERVER_DIRECTORY,
  });
  return binaryPath;
}

function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

/** Resolves when the API on `port` answers its health check. Throws if `server` exits first. */
export async function waitUntilHealthy(server: ChildProcess, port: number): Promise<void> {
  while (isRunning(server)) {
    const response = await fetch(`http://127.0.0.1:${port}/healthz`).catch(() => null);
    if (response?.ok) return;
    await setTimeout(HEALTH_POLL_INTERVAL_MS);
  }
  throw new Error(`The dev server exited with ${server.exitCode ?? server.signalCode}.`);
}

/** Sends `signal` to `child`, if it is running, and waits for it to exit. */
export async function stopProcess(child: ChildProcess, signal: NodeJS.Signals): Promise<void> {
  if (!isRunning(child)) return;
  child.kill(signal);
  await once(child, 'exit');
}
