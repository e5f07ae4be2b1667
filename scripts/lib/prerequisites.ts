import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

import { DatabaseError } from 'pg';

import { connectToRedis, executeStatement } from './services';

function checkGo(): void {
  if (spawnSync('go', ['version']).error) {
    throw new Error('Go is not on PATH. Install Go 1.26 or later from https://go.dev/dl.');
  }
}

async function checkPostgres(): Promise<void> {
  try {
    await executeStatement('SELECT 1');
  } catch (error) {
    throw new Error(
      error instanceof DatabaseError
        ? `PostgreSQL says: ${error.message}. Run 'sudo -u postgres createuser --createdb "$USER"', or set DATABASE_URL.`
        : 'Cannot connect to PostgreSQL. Start it, or set DATABASE_URL.',
    );
  }
}

async function checkRedis(): Promise<void> {
  try {
    (await connectToRedis()).disconnect();
  } catch {
    throw new Error('Cannot connect to Redis. Start it, or set REDIS_URL.');
  }
}

/** Throws a one-line instruction if Go, PostgreSQL or Redis is unavailable. */
export async function checkPrerequisites(): Promise<void> {
  checkGo();
  await checkPostgres();
  await checkRedis();
}

/** Binds `port` and releases it. Returns the bound port, which the system chooses for 0. */
export async function probePort(port: number): Promise<number> {
  const server = createServer().listen(port);
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

/** Returns the port in the environment variable `name`. Throws if it is invalid or taken. */
export async function readAvailablePort(name: string, defaultPort: number): Promise<number> {
  const port = Number(process.env[name] ?? defaultPort);
  if (!Number.isInteger(port) || port < 1 || port > 65535) {
    throw new Error(`${name} is "${process.env[name]}". Set it to a port from 1 to 65535.`);
  }
  try {
    return await probePort(port);
  } catch {
    throw new Error(`Port ${port} is taken. Stop what uses it, or set ${name} to another port.`);
  }
}
