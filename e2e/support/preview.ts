import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, statSync, writeFileSync } from 'node:fs';
import { createServer, type Server } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import {
  EXPO_CLI,
  EXPO_ENVIRONMENT,
  PROJECT_DIRECTORY,
  runCommand,
} from '../../scripts/lib/processes';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev/dist');
const BUNDLE_INPUTS = [
  ...['app', 'assets', 'dev', 'src', 'app.*', 'babel.config.js', 'package-lock.json'],
  ...[':!*.test.*', ':!src/test'],
];

function hashBundleInputs(): string {
  const args = ['ls-files', '-z', '--cached', '--others', '--exclude-standard', ...BUNDLE_INPUTS];
  const hash = createHash('sha256');
  for (const file of runCommand('git', args).split('\0').filter(Boolean).sort()) {
    const stats = statSync(path.join(PROJECT_DIRECTORY, file), { throwIfNoEntry: false });
    hash.update(`${file}:${stats?.mtimeMs}\n`);
  }
  return hash.digest('hex');
}

/** Exports the browser preview, unless its sources are unchanged since the last export. */
export function buildPreview(): void {
  const markerPath = path.join(OUTPUT_DIRECTORY, hashBundleInputs());
  if (existsSync(markerPath)) return;

  const args = [EXPO_CLI, 'export', '--platform', 'web', '--no-minify', '--max-workers', '2'];
  runCommand(process.execPath, args, {
    cwd: path.join(PROJECT_DIRECTORY, 'dev'),
    env: { ...process.env, ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_PORT: undefined },
  });
  writeFileSync(markerPath, '');
}

/** Serves the export on a free port. It is cacheable, so it starts offline like an installed app. */
export async function servePreview(): Promise<Server> {
  const handler = sirv(OUTPUT_DIRECTORY, { single: true, dotfiles: true, maxAge: 3600 });
  const server = createServer(handler).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return server;
}
