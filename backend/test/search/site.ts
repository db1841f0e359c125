import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { toOsmXml } from '@wide-berth/dev/support/osmXml';
import supertest from 'supertest';

import { importMap, importPostcodes, openDatabase, startServer } from '../../src';
import { createScratchDatabase } from '../support/scratchDatabase';
import { county } from './county';

/** Makes a superuser act as a plain owner would, so that nothing here can lean on its powers. */
async function asPlainOwner(url: string) {
  const database = openDatabase(url);
  const name = new URL(url).pathname.slice(1);
  await database.pool
    .query(`GRANT ALL ON DATABASE ${name} TO pg_database_owner`)
    .finally(database.close);
  const plain = new URL(url);
  plain.searchParams.set('options', '-c role=pg_database_owner');
  return plain.href;
}

/** A backend for one test file, on the made-up county or on real extracts. */
export function useSearchSite(files?: string[]) {
  const cleanUps = [];
  let folder: string;
  let http;
  const site = {
    databaseUrl: '',
    get: (query: object | string) => http.get('/search').query(query),
    search: async (q: string, near?: string) => (await site.get({ q, near }).expect(200)).body,
    importMap: () =>
      importMap({ databaseUrl: site.databaseUrl, files: files ?? [join(folder, 'map.osm')] }),
    importPostcodes(csv: string | Buffer) {
      const postcodes = mkdtempSync(join(folder, 'postcodes-'));
      writeFileSync(join(postcodes, 'le.csv'), csv);
      return importPostcodes(site.databaseUrl, postcodes);
    },
  };

  beforeAll(async () => {
    const scratch = await createScratchDatabase();
    folder = mkdtempSync(join(tmpdir(), 'wide-berth-search-'));
    cleanUps.push(scratch.drop, () => rmSync(folder, { recursive: true }));
    site.databaseUrl = await asPlainOwner(scratch.url);
    writeFileSync(join(folder, 'map.osm'), toOsmXml(county()));
    await site.importMap();
    const server = await startServer({
      settings: {
        DATABASE_URL: site.databaseUrl,
        PORT: 0,
        PLAN_WORKERS: 1,
        LOG_LEVEL: 'silent',
        RATE_LIMIT_PER_MINUTE: 1e6,
      },
    });
    cleanUps.push(server.close);
    http = supertest(server.url);
  });
  afterAll(async () => {
    for (const cleanUp of cleanUps.toReversed()) await cleanUp();
  });
  return site;
}
