import { once } from 'node:events';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { runExpo } from '@wide-berth/dev/support/expo';

/** Built into the bundle. Each test's host puts its own backend's address in its place. */
export const BUILT_BACKEND_URL = 'https://backend.invalid';

// Metro caches inlined settings, so this build keeps a cache of its own.
const METRO_CACHE = join(__dirname, '../.cache');

/** Exports the production web build, unless WEB_BUILD_DIR already names one. */
export default async function buildWebApp() {
  if (process.env.WEB_BUILD_DIR) return async () => {};
  const folder = await mkdtemp(join(tmpdir(), 'wide-berth-web-'));
  await exportWebApp(folder);
  process.env.WEB_BUILD_DIR = folder;
  return () => rm(folder, { recursive: true });
}

export async function exportWebApp(folder: string) {
  await mkdir(METRO_CACHE, { recursive: true });
  const [code] = await once(
    runExpo('mobile', ['export', '--platform', 'web', '--output-dir', folder], {
      EXPO_PUBLIC_BACKEND_URL: BUILT_BACKEND_URL,
      TMPDIR: METRO_CACHE,
    }),
    'exit',
  );
  if (code !== 0) throw new Error('The web build failed.');
}
