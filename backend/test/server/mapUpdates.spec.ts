import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

import { importMap } from '../../src';
import { createMapSchema, currentMap, nameNewMap, publishMap } from '../../src/database';
import { createScratchDatabase } from '../support/scratchDatabase';
import { BUILT, CAMERA_TILE, errorOf, eventually, type TestServer, useSmallMap } from './harness';
import { WHOLE_MAP } from './smallMap';

const site = useSmallMap();
let server: TestServer;
beforeAll(async () => void (server = await site.serve()));

const versionOf = ({ headers }) => headers['x-map-version'];

async function copyMissingTables(sourceSchema, targetSchema) {
  const { pool } = site.database;
  const { rows } = await pool.query('SELECT tablename FROM pg_tables WHERE schemaname = $1', [
    sourceSchema,
  ]);
  for (const { tablename } of rows) {
    await pool.query(
      `CREATE TABLE IF NOT EXISTS ${targetSchema}.${tablename} AS TABLE ${sourceSchema}.${tablename}`,
    );
  }
}

it('puts a new import live on every backend with no failed or mixed answer', async () => {
  const backends = [server, await site.serve()];
  const tile = await server.http.get(CAMERA_TILE);
  const oldVersion = versionOf(tile);

  const keepAsking = async (ask) => {
    for (let newAnswers = 0; newAnswers < 10;) {
      const answer = await ask().expect(200);
      const isNew = versionOf(answer) !== oldVersion;
      expect(answer.text.includes('Renamed Road')).toBe(isNew);
      if (isNew) newAnswers++;
    }
  };
  await Promise.all([
    site.importMap('Renamed Road'),
    ...backends.flatMap(({ plan, http }) =>
      [plan, plan, () => http.get(`/roads?bbox=${WHOLE_MAP}`)].map(keepAsking),
    ),
  ]);
  await server.http.get(CAMERA_TILE).set('If-None-Match', tile.headers.etag).expect(200);
});

it('gives the same answers from a second backend, which may be on a read-only database', async () => {
  const readOnly = new URL(site.databaseUrl);
  readOnly.searchParams.set('options', '-cdefault_transaction_read_only=on');
  const second = await site.serve({ DATABASE_URL: readOnly.href, PLAN_WORKERS: 2 });
  expect((await second.plan()).text).toBe((await server.plan()).text);

  const byBox = ['roads', 'cameras', 'regions/estimate', 'regions/download'];
  for (const path of [
    '/search?q=middleton',
    CAMERA_TILE,
    ...byBox.map((name) => `/${name}?bbox=${WHOLE_MAP}`),
  ]) {
    const [a, b] = await Promise.all(
      [server, second].map(({ http }) => http.get(path).responseType('blob').expect(200)),
    );
    expect([b.headers.etag, b.body.equals(a.body)]).toEqual([a.headers.etag, true]);
  }
});

it('keeps the old map when an import is killed, or a second is started meanwhile', async () => {
  const before = await server.plan();
  const unlock = await site.lock('map_version', 'SHARE');
  const doomed = spawn(
    process.execPath,
    [join(BUILT, 'cli.js'), 'import', site.writeMap('Doomed Road')],
    {
      env: { ...process.env, DATABASE_URL: site.databaseUrl, TMPDIR: site.folder },
      stdio: 'ignore',
    },
  );
  try {
    await site.untilQueriesWait(1);
    await expect(site.importMap('Second Road')).rejects.toThrow(/import/i);
  } finally {
    doomed.kill('SIGKILL');
    await once(doomed, 'exit');
    await unlock();
  }

  const restarted = await site.serve();
  for (const answer of [await server.plan(), await restarted.plan()]) {
    expect([versionOf(answer), answer.text]).toEqual([versionOf(before), before.text]);
  }
});

it('keeps the old map when the new one cannot be loaded', async () => {
  const before = await server.plan();
  const liveMap = await currentMap(site.database);
  const graphless = { ...liveMap, ...nameNewMap() };
  await createMapSchema(site.database, graphless.schema);
  await copyMissingTables(liveMap.schema, graphless.schema);
  await publishMap(site.database, graphless);

  await eventually(() => expect(server.logLines.join('')).toContain('Import the map again'));
  expect(versionOf(await server.plan().expect(200))).toBe(versionOf(before));
  const { body } = await (await site.serve()).http.get('/health');
  expect(body).toEqual(errorOf(503, 'unavailable', /could not be loaded/));
});

it('starts on an empty database, and is healthy once a map is imported', async () => {
  const empty = await createScratchDatabase();
  const waiting = await site.serve({ DATABASE_URL: empty.url });
  try {
    expect((await waiting.http.get('/health')).body).toEqual(errorOf(503, 'unavailable', /No map/));
    await waiting.plan().expect(503);
    await importMap({ databaseUrl: empty.url, files: [site.writeMap()] });
    await eventually(() => waiting.http.get('/health').expect(200));
    await waiting.plan().expect(200);
  } finally {
    await waiting.close();
    await empty.drop();
  }
});
