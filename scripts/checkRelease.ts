// Builds the iOS and Android bundles and the server binary, and checks what they contain.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import {
  EXPO_CLI,
  EXPO_ENVIRONMENT,
  PROJECT_DIRECTORY,
  runCommand,
  SERVER_DIRECTORY,
} from './lib/processes';
import {
  findDevelopmentModules,
  findDevelopmentPackages,
  findUnusedFonts,
} from './lib/releaseRules';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist');

function exportBundles(): void {
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  runCommand(process.execPath, [EXPO_CLI, 'export', ...platformArgs, '--source-maps'], {
    env: { EXPO_PUBLIC_API_URL: 'https://api.example.com', ...process.env, ...EXPO_ENVIRONMENT },
  });
}

/** Returns the paths, from the project root, of the modules in a platform's Hermes bundle. */
function listBundledModules(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const sourceMap = readdirSync(directory).find((name) => name.endsWith('.hbc.map'));
  if (!sourceMap) throw new Error(`${directory} has no Hermes source map`);
  return JSON.parse(readFileSync(path.join(directory, sourceMap), 'utf8')).sources;
}

function checkBundles(): string[] {
  exportBundles();
  const appSource = runCommand('git', ['grep', '-h', "from '@expo", '--', 'app', 'src']);
  return PLATFORMS.flatMap((platform) => {
    const modules = listBundledModules(platform);
    console.log(`${platform} bundle: ${modules.length} modules`);
    return [...findDevelopmentModules(modules), ...findUnusedFonts(modules, appSource)].map(
      (module) => `The ${platform} bundle contains ${module}`,
    );
  });
}

function checkServerBinary(): string[] {
  const options = { cwd: SERVER_DIRECTORY, env: { ...process.env, CGO_ENABLED: '0' } };
  runCommand('go', ['build', '-o', 'bin/server', './cmd/server'], options);
  const packages = runCommand('go', ['list', '-deps', './cmd/server'], options).trim().split('\n');
  console.log(`server binary: ${packages.length} packages`);
  return findDevelopmentPackages(packages).map((name) => `The server binary contains ${name}`);
}

const problems = [...checkBundles(), ...checkServerBinary()];
problems.forEach((problem) => console.error(problem));
process.exitCode = problems.length > 0 ? 1 : 0;
