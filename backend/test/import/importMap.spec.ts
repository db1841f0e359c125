import { execFile } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import { crc32, gunzipSync } from 'node:zlib';

import { cellKey, cellsCovering, ROAD_CELL_ZOOM } from '@wide-berth/core';
import { toOsmXml } from '@wide-berth/dev/support/osmXml';
import { openGraph } from '@wide-berth/router';

import {
  currentMap,
  type Database,
  loadGraph,
  type MapVersion,
  openDatabase,
  saveGraph,
} from '../../src/database';
import { importMap } from '../../src/import/importMap';
import { Drawing } from '../sketch/drawing';
import { createScratchDatabase, type ScratchDatabase } from '../support/scratchDatabase';
import { useFolder } from './support';

const AWKWARD_NAME = `O'Neill\\'s\t"Way"); DROP TABLE tile; --`;
const legend = {
  ways: {
    AB: { highway: 'primary', name: AWKWARD_NAME },
    BC: { highway: 'residential' },
  },
  nodes: { B: { highway: 'speed_camera', maxspeed: '30 mph' } },
  cellM: 1000,
};
const drawing = new Drawing('A------B-C', legend);
const folder = useFolder();
const XML = toOsmXml(drawing.elements());
const goodFile = folder.write('good.osm', XML);

let scratch: ScratchDatabase;
let database: Database;
let live: MapVersion;

const importGoodFile = async () =>
  (live = (await importMap({ databaseUrl: scratch.url, files: [goodFile] })).map);
const rowsOf = async (query: string) => (await database.pool.query(query)).rows;
const schemas = async () =>
  (await rowsOf(`SELECT nspname FROM pg_namespace WHERE nspname ~ '^map_'`))
    .map((row) => row.nspname)
    .sort();
const until = async (query: string, holds: boolean) => {
  while ((await rowsOf(query)).length > 0 !== holds) await sleep(20);
};

const command = (file: string, settings = {}) =>
  promisify(execFile)(process.execPath, [join(__dirname, '../../dist/cli.js'), 'import', file], {
    env: {
      ...process.env,
      DATABASE_URL: scratch.url,
      INIT_CWD: folder.path,
      TMPDIR: folder.path,
      ...settings,
    },
  });

beforeAll(async () => {
  scratch = await createScratchDatabase();
  database = openDatabase(scratch.url);
  await importGoodFile();
});

afterAll(async () => {
  await database.close();
  await scratch.drop();
});

it('stores each road whole in every cell that it crosses, and only main roads in the overview', async () => {
  const rows = await database.db
    .withSchema(live.schema)
    .selectFrom('road_cell')
    .selectAll()
    .execute();
  const roadsIn = (row: (typeof rows)[number]) => JSON.parse(gunzipSync(row.data).toString());
  const crossed = cellsCovering(
    [...drawing.point('A'), ...drawing.point('B')],
    ROAD_CELL_ZOOM.full,
  );

  expect(crossed.length).toBeGreaterThan(2);
  for (const cell of crossed) {
    const row = rows.find((one) => cellKey(one) === cellKey(cell))!;
    expect(row).toMatchObject({ size: row.data.length, crc32: crc32(row.data) });
    expect(roadsIn(row)[0]).toMatchObject({
      osmWayId: drawing.wayId('AB'),
      widthM: null,
      geometry: { length: 2 },
    });
  }
  const overview = rows.filter(({ z }) => z === ROAD_CELL_ZOOM.overview).flatMap(roadsIn);
  expect(new Set(overview.map(({ name }) => name))).toEqual(new Set([AWKWARD_NAME]));
});

it('stores cameras, tiles and a graph that opens', async () => {
  expect(await rowsOf(`SELECT limit_mph FROM ${live.schema}.camera`)).toEqual([{ limit_mph: 30 }]);
  expect(await rowsOf(`SELECT FROM ${live.schema}.tile WHERE z = 14`)).not.toEqual([]);
  expect(openGraph(await loadGraph(database, live)).wayOsmId).toHaveLength(2);
});

it('gives back graph sections of any size, byte for byte', async () => {
  const sections = { none: new SharedArrayBuffer(0), large: new SharedArrayBuffer(9_000_001) };
  Buffer.from(sections.large).fill('a pattern of odd length');
  await saveGraph(database, live.schema, sections);
  const loaded = await loadGraph(database, live);
  expect(loaded.none.byteLength).toBe(0);
  expect(Buffer.from(loaded.large).equals(Buffer.from(sections.large))).toBe(true);
});

it.each([
  ['is empty', '', {}],
  ['is not an OpenStreetMap file', 'name,lat,lon\n', {}],
  ['is truncated', XML.slice(0, -20), {}],
  [
    'no UK roads',
    toOsmXml(new Drawing('A-B-C', { ...legend, corner: [-6.5, 52.4] }).elements()),
    {},
  ],
  ['Set DATABASE_URL', XML, { DATABASE_URL: '' }],
])('exits with "%s" and leaves the old map alone', async (message, content, settings) => {
  folder.write('input.osm', content);
  const { code, stderr } = await command('input.osm', settings).catch((failure) => failure);
  expect(code).toBe(1);
  expect(stderr).toContain(message);
  expect(stderr).not.toMatch(/^\s+at /m);
  expect(await currentMap(database)).toEqual(live);
  expect(await schemas()).toEqual([live.schema]);
});

it('refuses a second import, survives a killed one, and clears up after it next time', async () => {
  const before = live;
  const locks = `SELECT FROM pg_locks JOIN pg_database d ON d.oid = database AND datname = current_database()`;
  const spools = () =>
    readdirSync(folder.path).filter((name) => name.startsWith('wide-berth-import'));

  // Holding the live map's row stops the import just short of going live.
  const blocker = await database.pool.connect();
  await blocker.query('BEGIN; SELECT FROM map_version FOR UPDATE');
  const first = command('good.osm');
  try {
    await until(
      `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'transactionid'`,
      true,
    );
    await expect(importGoodFile()).rejects.toThrow('already running');
  } finally {
    first.child.kill('SIGKILL');
    await first.catch(() => undefined);
    blocker.release(true);
  }
  await until(`${locks} WHERE locktype = 'advisory'`, false);
  expect(await currentMap(database)).toEqual(before);
  expect(await schemas()).toHaveLength(2);
  expect(spools()).toHaveLength(1);

  expect((await command('good.osm')).stdout).toMatch(/is live[^]* 2 roads/);
  live = (await currentMap(database))!;
  expect(await schemas()).toEqual([before.schema, live.schema].sort());
  expect(spools()).toEqual([]);
});

it('drops a replaced map only after an hour', async () => {
  const first = live;
  const second = await importGoodFile();
  expect(await schemas()).toContain(first.schema);

  await rowsOf(`UPDATE map_version SET retired_at = retired_at - interval '61 minutes'`);
  const third = await importGoodFile();
  expect(await schemas()).toEqual([second.schema, third.schema].sort());
});
