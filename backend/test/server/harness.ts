import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { toOsmXml } from '@wide-berth/dev/support/osmXml';
import supertest from 'supertest';

import { importMap, startServer, type TrafficSource } from '../../src';
import type { RawSettings } from '../../src/config/settings';
import { currentMap, type Database, openDatabase } from '../../src/database';
import { createScratchDatabase } from '../support/scratchDatabase';
import { smallMap, tripAcross } from './smallMap';

export const CAMERA_TILE = '/tiles/14/8157/5367.mvt';
export const BUILT = join(__dirname, '../../dist');

/** Retries until the expectations in `check` hold. */
export async function eventually<Result>(check: () => Result | Promise<Result>): Promise<Result> {
  const giveUpAt = Date.now() + 40_000;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > giveUpAt) throw error;
      await sleep(25);
    }
  }
}

export async function startTestServer(settings: RawSettings, trafficSource?: TrafficSource) {
  const logLines: string[] = [];
  const server = await startServer({
    settings: {
      PORT: 0,
      PLAN_WORKERS: 1,
      MAP_CHECK_S: 0.05,
      RATE_LIMIT_PER_MINUTE: 1e6,
      ...settings,
    },
    trafficSource,
    logDestination: { write: (line) => void logLines.push(line) },
  });
  const http = supertest(server.url);
  const plan = (body: object = tripAcross(), query = '') => http.post(`/routes${query}`).send(body);
  return { ...server, logLines, http, plan };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** A database holding the small map for one test file, and servers that are closed after it. */
export function useSmallMap() {
  const cleanUps: (() => unknown)[] = [];
  const site = {
    databaseUrl: '',
    folder: '',
    database: undefined as Database,

    writeMap(mainRoadName?: string) {
      const file = join(site.folder, 'map.osm');
      writeFileSync(file, toOsmXml(smallMap(mainRoadName)));
      return file;
    },

    importMap: (mainRoadName?: string) =>
      importMap({ databaseUrl: site.databaseUrl, files: [site.writeMap(mainRoadName)] }),

    async serve(settings: RawSettings = {}, trafficSource?: TrafficSource) {
      const server = await startTestServer(
        { DATABASE_URL: site.databaseUrl, ...settings },
        trafficSource,
      );
      cleanUps.push(server.close);
      return server;
    },

    /** Holds up the queries on a table until the returned function is called. */
    async lock(table: string, mode = 'ACCESS EXCLUSIVE') {
      const { schema } = await currentMap(site.database);
      const client = await site.database.pool.connect();
      await client.query(
        `BEGIN; SET LOCAL search_path = ${schema}, public; LOCK ${table} IN ${mode} MODE`,
      );
      return () => client.query('COMMIT').then(() => client.release());
    },

    untilQueriesWait: (count: number) =>
      eventually(async () => {
        const { rowCount } = await site.database.pool.query(
          `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'relation'`,
        );
        expect(rowCount).toBeGreaterThanOrEqual(count);
      }),
  };

  beforeAll(async () => {
    const scratch = await createScratchDatabase();
    site.databaseUrl = scratch.url;
    site.database = openDatabase(scratch.url);
    site.folder = mkdtempSync(join(tmpdir(), 'wide-berth-server-'));
    cleanUps.push(scratch.drop, site.database.close, () =>
      rmSync(site.folder, { recursive: true }),
    );
    await site.importMap();
  });
  afterAll(async () => {
    for (const cleanUp of cleanUps.toReversed()) await cleanUp();
  });
  return site;
}

export const errorOf = (statusCode: number, code: string, message: RegExp = /./) => ({
  statusCode,
  code,
  message: expect.stringMatching(message),
});
