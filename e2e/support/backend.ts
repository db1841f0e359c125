import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { importMap, startServer, type ServerOptions } from '@wide-berth/backend';
import { sampleDistrictXml } from '@wide-berth/dev/district';

import { createScratchDatabase } from '../../backend/test/support/scratchDatabase';

/** A scratch database holding the named real extract, or the sample district. */
export async function importedDatabase(extract: string | null) {
  const database = await createScratchDatabase();
  const folder = await mkdtemp(join(tmpdir(), 'wide-berth-map-'));
  try {
    const file = extract
      ? resolve(process.env.REAL_DATA_DIR!, 'maps', `${extract}.osm.pbf`)
      : join(folder, 'district.osm');
    if (!extract) await writeFile(file, sampleDistrictXml());
    await importMap({ databaseUrl: database.url, files: [file] });
    return database;
  } catch (error) {
    await database.drop();
    throw error;
  } finally {
    await rm(folder, { recursive: true });
  }
}

export const startBackend = (databaseUrl: string, options: Partial<ServerOptions> = {}) =>
  startServer({
    ...options,
    settings: {
      DATABASE_URL: databaseUrl,
      PORT: 0,
      PLAN_WORKERS: 1,
      LOG_LEVEL: 'error',
      ...options.settings,
    },
  });
