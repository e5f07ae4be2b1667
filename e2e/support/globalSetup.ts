import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { mkdirSync, mkdtempSync, openSync, rmSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildPreview, servePreview } from './preview';
import { checkPrerequisites, probePort } from '../../scripts/lib/prerequisites';
import {
  buildDevServer,
  PROJECT_DIRECTORY,
  SERVER_DIRECTORY,
  stopProcess,
  waitUntilHealthy,
} from '../../scripts/lib/processes';
import { connectToRedis, executeStatement, getDatabaseUrl } from '../../scripts/lib/services';

const SERVER_LOG_PATH = path.join(PROJECT_DIRECTORY, 'test-results/server.log');

async function deleteRedisKeys(runId: string): Promise<void> {
  const redis = await connectToRedis();
  for await (const keys of redis.scanStream({ match: `*${runId}*`, count: 1000 })) {
    if (keys.length > 0) await redis.unlink(keys);
  }
  // asynq lists every queue's name in one shared set.
  for await (const queues of redis.sscanStream('asynq:queues', { match: `*${runId}*` })) {
    if (queues.length > 0) await redis.srem('asynq:queues', queues);
  }
  redis.disconnect();
}

/** Starts a dev server with its own port, database, storage and Redis prefix; returns its cleanup. */
async function startApi(port: number): Promise<() => Promise<void>> {
  const binaryPath = buildDevServer();
  const runId = `thumbstamp_e2e_${randomBytes(6).toString('hex')}`;
  process.env.E2E_DATABASE_NAME = runId;
  const storageDirectory = mkdtempSync(path.join(tmpdir(), runId));
  mkdirSync(path.dirname(SERVER_LOG_PATH), { recursive: true });
  const logFile = openSync(SERVER_LOG_PATH, 'w');

  const server = spawn(binaryPath, {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      PORT: String(port),
      DATABASE_URL: getDatabaseUrl(runId),
      REDIS_PREFIX: runId,
      STORAGE_DIRECTORY: storageDirectory,
      GENERATION_TIMEOUT: '10s',
      SEED_ACCOUNTS: 'false',
      AI_BASE_URL: undefined,
    },
    stdio: ['ignore', logFile, logFile],
  });

  async function stopApi(): Promise<void> {
    await stopProcess(server, 'SIGKILL');
    await executeStatement(`DROP DATABASE IF EXISTS ${runId} WITH (FORCE)`);
    await deleteRedisKeys(runId);
    rmSync(storageDirectory, { recursive: true, force: true });
  }

  try {
    await waitUntilHealthy(server, port);
  } catch (error) {
    await stopApi();
    throw new Error(`The dev server did not start; see ${SERVER_LOG_PATH}`, { cause: error });
  }
  return stopApi;
}

export default async function startServers(): Promise<() => Promise<void>> {
  await checkPrerequisites();
  buildPreview();

  const apiPort = await probePort(0);
  const stopApi = await startApi(apiPort);
  const preview = await servePreview();
  process.env.E2E_API_PORT = String(apiPort);
  process.env.E2E_PREVIEW_PORT = String((preview.address() as AddressInfo).port);

  return async () => {
    preview.close();
    await stopApi();
  };
}
