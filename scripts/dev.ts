// Starts the dev server and Expo, and stops both when either exits or on Ctrl-C.
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';

import { checkPrerequisites, readAvailablePort } from './lib/prerequisites';
import {
  buildDevServer,
  EXPO_CLI,
  EXPO_ENVIRONMENT,
  PROJECT_DIRECTORY,
  SERVER_DIRECTORY,
  stopProcess,
  waitUntilHealthy,
} from './lib/processes';

function startApi(apiPort: number): ChildProcess {
  return spawn(buildDevServer(), {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, PORT: String(apiPort) },
    stdio: ['ignore', 'inherit', 'inherit'],
    // In its own process group it gets one signal, from this script, and shuts down gracefully.
    detached: true,
  });
}

function startExpo(apiPort: number, expoPort: number): ChildProcess {
  const args = [EXPO_CLI, 'start', 'dev', '--dev-client', '--port', String(expoPort)];
  return spawn(process.execPath, args, {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_PORT: String(apiPort) },
    stdio: 'inherit',
  });
}

function printAddresses(apiPort: number, expoPort: number): void {
  const networkAddress = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  const phoneInstruction = networkAddress
    ? `on the same network, open http://${networkAddress}:${expoPort} in the development build`
    : 'connect this computer and the phone to one network, then restart';

  console.log(`
Thumbstamp is running. Press Ctrl-C to stop it.
  Browser preview  http://localhost:${expoPort}
  Phone            ${phoneInstruction}
  API              http://localhost:${apiPort}
`);
}

async function main(): Promise<void> {
  await checkPrerequisites();
  const apiPort = await readAvailablePort('PORT', 8080);
  const expoPort = await readAvailablePort('EXPO_PORT', 8081);

  console.log('Starting the dev server. The first build takes a minute or two.');
  const api = startApi(apiPort);
  const children = [api];
  const stopRequest = Promise.race(
    ['SIGINT', 'SIGTERM', 'SIGHUP'].map(
      (signal) => new Promise<'stop'>((resolve) => process.on(signal, () => resolve('stop'))),
    ),
  );

  try {
    if ((await Promise.race([stopRequest, waitUntilHealthy(api, apiPort)])) === 'stop') return;
    children.push(startExpo(apiPort, expoPort));
    printAddresses(apiPort, expoPort);

    const exits = children.map((child) => once(child, 'exit'));
    if ((await Promise.race([stopRequest, ...exits])) === 'stop') return;
    process.exitCode = children.some((child) => child.exitCode) ? 1 : 0;
  } finally {
    await Promise.all(children.map((child) => stopProcess(child, 'SIGTERM')));
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
