import { once } from 'node:events';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { runExpo } from '../support/expo';

const PLATFORMS = ['android', 'ios', 'web'];
const TOOLING = /(^|\/)(dev|e2e|bench|test)\/|\.(test|spec)\./;

async function ownSources(folder: string): Promise<string[]> {
  const sources: string[] = [];
  for (const name of await readdir(folder)) {
    if (name.endsWith('.map'))
      sources.push(...JSON.parse(await readFile(join(folder, name), 'utf8')).sources);
  }
  return sources.filter((source) => !source.includes('node_modules/'));
}

/** Exports the app for every platform, and fails if a bundle holds any tooling or test code. */
async function checkBundles(output: string): Promise<void> {
  const args = ['export', '--platform', 'all', '--source-maps', '--output-dir', output];
  // Hermes ships no compiler for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') args.push('--no-bytecode');
  const env = { EXPO_PUBLIC_BACKEND_URL: 'https://backend.example.org' };
  const [code] = await once(runExpo('mobile', args, env), 'exit');
  if (code !== 0) throw new Error('The export failed.');

  for (const platform of PLATFORMS) {
    const sources = await ownSources(join(output, '_expo/static/js', platform));
    if (!sources.some((source) => source.endsWith('src/createApp.tsx'))) {
      throw new Error(`The ${platform} bundle does not hold the app.`);
    }
    const strays = sources.filter((source) => TOOLING.test(source));
    if (strays.length > 0) throw new Error(`The ${platform} bundle holds ${strays.join(', ')}.`);
    console.log(`${platform}: ${sources.length} of our files, and no tooling or tests among them.`);
  }
}

async function main(): Promise<void> {
  const output = await mkdtemp(join(tmpdir(), 'wide-berth-bundles-'));
  await checkBundles(output).finally(() => rm(output, { recursive: true, force: true }));
}

void main();
