import { once } from 'node:events';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { availableParallelism, tmpdir } from 'node:os';
import { join } from 'node:path';

import { runExpo } from '@wide-berth/dev/support/expo';

/** Built into the bundle. Each test's host puts its own backend's address in its place. */
export const BUILT_BACKEND_URL = 'https://backend.invalid';

// Metro caches inlined settings, so this build keeps a cache of its own.
const METRO_CACHE = join(__dirname, '../.cache');

/** Exports the production web build, unless WEB_BUILD_DIR already names one. */
export default async function buildWebApp() {
  if (process.env.WEB_BUILD_DIR) return async () => {};
  const outputDirectory = await mkdtemp(join(tmpdir(), 'wide-berth-web-'));
  await exportWebApp(outputDirectory);
  process.env.WEB_BUILD_DIR = outputDirectory;
  return () => rm(outputDirectory, { recursive: true });
}

export async function exportWebApp(outputDirectory: string) {
  await mkdir(METRO_CACHE, { recursive: true });
  // On two cores, Metro's default is one worker.
  const workerArgs = ['--max-workers', String(availableParallelism())];
  const [code] = await once(
    runExpo(
      'mobile',
      ['export', '--platform', 'web', '--output-dir', outputDirectory, ...workerArgs],
      {
        EXPO_PUBLIC_BACKEND_URL: BUILT_BACKEND_URL,
        TMPDIR: METRO_CACHE,
      },
    ),
    'exit',
  );
  if (code !== 0) throw new Error('The web build failed.');
}
