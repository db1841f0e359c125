import { createHash } from 'node:crypto';
import { mkdir, readdir, readFile, stat, writeFile } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';

import { currentMap, importMap, withProgressBar, type Database } from '@wide-berth/backend';

import { sampleDistrictXml } from '../district';
import { LaunchError } from './LaunchError';

const ROOT = join(__dirname, '../..');
const DISTRICT_FILE = join(ROOT, 'dev/.cache/sample-district.osm');
const IMPORT_CODE = ['router/dist', 'backend/dist/import', 'backend/dist/database'];

interface MapSource {
  file: string;
  /** Changes whenever the contents do. */
  identity: string;
}

async function mapSource(extract: string | undefined): Promise<MapSource> {
  if (!extract) {
    const xml = sampleDistrictXml();
    await mkdir(dirname(DISTRICT_FILE), { recursive: true });
    await writeFile(DISTRICT_FILE, xml);
    return { file: DISTRICT_FILE, identity: xml };
  }
  const file = resolve(process.env.INIT_CWD ?? '.', extract);
  const { size, mtimeMs } = await stat(file).catch(() => {
    throw new LaunchError(`MAP_EXTRACT names ${file}, which does not exist.`);
  });
  return { file, identity: `${file} ${size} ${mtimeMs}` };
}

/** Covers the import's code too, so that a change to it shows on the next start. */
async function fingerprintOf({ identity }: MapSource): Promise<string> {
  const hash = createHash('sha256').update(identity);
  for (const folder of IMPORT_CODE) {
    const names = await readdir(join(ROOT, folder), { recursive: true });
    for (const name of names.filter((each) => each.endsWith('.js')).sort()) {
      hash.update(await readFile(join(ROOT, folder, name)));
    }
  }
  return hash.digest('hex');
}

/** Imports the extract, or the sample district, unless the database already holds it. */
export async function loadDevMap(
  database: Database,
  databaseUrl: string,
  extract: string | undefined,
): Promise<void> {
  const source = await mapSource(extract);
  const fingerprint = await fingerprintOf(source);
  const stamp = async (): Promise<string[]> => [
    `${fingerprint} ${(await currentMap(database))?.version}`,
  ];

  await database.pool.query('CREATE TABLE IF NOT EXISTS dev_import (stamp text)');
  const { rowCount } = await database.pool.query(
    'SELECT FROM dev_import WHERE stamp = $1',
    await stamp(),
  );
  if (rowCount !== 0) return;

  console.log(`Importing ${extract ?? 'the sample district'}…`);
  await withProgressBar((onProgress) =>
    importMap({ databaseUrl, files: [source.file], onProgress }),
  );
  await database.pool.query('INSERT INTO dev_import VALUES ($1)', await stamp());
}
