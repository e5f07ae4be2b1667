import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import { Redis } from 'ioredis';
import { Client, defaults } from 'pg';

// Like the server's driver, fill a URL's missing parts with the local socket and the OS user.
defaults.host = existsSync('/var/run/postgresql') ? '/var/run/postgresql' : '/tmp';
defaults.user = userInfo().username;

/** Returns the URL of `databaseName` on the server in DATABASE_URL, or on the local socket. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres:///');
  url.pathname = `/${databaseName}`;
  return url.toString();
}

/** Runs `statement` in `databaseName`, by default PostgreSQL's maintenance database. */
export async function executeStatement(
  statement: string,
  databaseName = 'postgres',
): Promise<void> {
  const client = new Client({
    connectionString: getDatabaseUrl(databaseName),
    connectionTimeoutMillis: 5_000,
  });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Connects to the server in REDIS_URL, or to the local one, without retrying. */
export async function connectToRedis(): Promise<Redis> {
  const redis = new Redis(process.env.REDIS_URL ?? 'redis://127.0.0.1:6379', {
    lazyConnect: true,
    retryStrategy: null,
  });
  // connect() rejects with the same failure; without a listener the client also logs it.
  redis.on('error', () => undefined);
  await redis.connect();
  return redis;
}
