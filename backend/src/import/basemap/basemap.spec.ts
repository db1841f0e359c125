import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { pointToTileFraction } from '@mapbox/tilebelt';
import { VectorTile } from '@mapbox/vector-tile';
import { cellBbox } from '@wide-berth/core';
import { toOsmXml } from '@wide-berth/dev/support/osmXml';
import { PbfReader } from 'pbf';

import { createScratchDatabase } from '../../../test/support/scratchDatabase';
import { currentMap, openDatabase } from '../../database';
import { importMap } from '../importMap';

// In Rutland, on the edge between two of the cells that tiles are cut by.
const [EDGE] = cellBbox({ z: 11, x: 1020, y: 670 });
const at = (east, north) => [EDGE + east / 1000, 52.65 + north / 1000];
const square = (east, north, side) => [
  at(east, north),
  at(east + side, north),
  at(east + side, north + side),
  at(east, north + side),
  at(east, north),
];

function sampleMap() {
  const nodes = new Map();
  const node = ([lon, lat], tags = {}) => {
    const key = `${lon},${lat}`;
    if (!nodes.has(key)) nodes.set(key, { id: nodes.size + 1, lon, lat, tags });
    return nodes.get(key).id;
  };
  const ways = [];
  const way = (points, tags = {}) =>
    ways.push({ id: ways.length + 1, nodeIds: points.map((point) => node(point)), tags });

  const mainRoad = { highway: 'primary', ref: 'A606', name: 'Ffordd y Ddraig 🐉' };
  way([at(-40, 0), at(5, 0)], mainRoad);
  way([at(60, 0), at(5, 0)], mainRoad);
  way([at(5, 0), at(5, 1)], { highway: 'residential', oneway: '-1' });
  way([at(1, -1), at(9, -1)], { railway: 'rail' });
  way([at(1, 2), at(9, 2)], { waterway: 'river', name: 'Gwash' });
  way(square(6, 0.2, 0.2), { building: 'house' });
  way(square(7, 0.2, 1), { tourism: 'caravan_site', name: 'Hill Top' });
  way(square(60, 20, 30), { natural: 'wood' });
  node(at(3, 0.1), { amenity: 'fuel' });
  node(at(4, 0.1), { amenity: 'parking', parking: 'layby' });
  node(at(5, 0.5), { place: 'village', name: 'Wing' });
  const members = [
    { type: 'way', role: 'outer', ref: way(square(20, 10, 15)) },
    { type: 'way', role: 'inner', ref: way(square(25, 15, 5)) },
  ];
  // Far to the west, a shore with the sea to its east.
  way([at(-1000, -200), at(-1000, 200)], { natural: 'coastline' });
  const lake = { id: 1, members, tags: { type: 'multipolygon', natural: 'water', name: 'Mere' } };
  return toOsmXml({ nodes: [...nodes.values()], ways, relations: [lake] });
}

let scratch, database, schema;

beforeAll(async () => {
  const folder = mkdtempSync(join(tmpdir(), 'basemap-'));
  const file = join(folder, 'sample.osm');
  writeFileSync(file, sampleMap());
  scratch = await createScratchDatabase();
  await importMap({ databaseUrl: scratch.url, files: [file] });
  rmSync(folder, { recursive: true });
  database = openDatabase(scratch.url);
  ({ schema } = await currentMap(database));
}, 60_000);

afterAll(async () => {
  await database.close();
  await scratch.drop();
}, 60_000);

const encloses = (rings, x, y) =>
  rings.flatMap((ring) =>
    ring.slice(1).filter((to, i) => {
      const from = ring[i];
      return (
        from.y > y !== to.y > y && x < from.x + ((to.x - from.x) * (y - from.y)) / (to.y - from.y)
      );
    }),
  ).length %
    2 ===
  1;

/** One layer of the tile over a point. */
async function featuresAt([lon, lat], z, name) {
  const [x, y] = pointToTileFraction(lon, lat, z);
  const row = await database.db
    .withSchema(schema)
    .selectFrom('tile')
    .select('data')
    .where((where) => where.and({ z, x: Math.floor(x), y: Math.floor(y) }))
    .executeTakeFirst();
  const layer = row && new VectorTile(new PbfReader(gunzipSync(row.data))).layers[name];
  return Array.from({ length: layer?.length ?? 0 }, (_, i) => {
    const parts = layer.feature(i).loadGeometry();
    return {
      ...layer.feature(i).properties,
      parts,
      covers: encloses(parts, (x % 1) * 4096, (y % 1) * 4096),
    };
  });
}

const covering = async (...where) => (await featuresAt(...where)).findLast(({ covers }) => covers);
const groundAt = async (point, z) => (await covering(point, z, 'ground'))?.kind;

describe('the basemap', () => {
  it.each([3, 5, 7])('shows the whole UK, and where the road data is, at zoom %d', async (z) => {
    const [cornwall, antrim, caithness, northSea] = [
      [-4.6, 50.5],
      [-6.3, 54.9],
      [-3.6, 58.4],
      [1, 56],
    ];
    const kinds = await Promise.all(
      [at(5, 0), cornwall, antrim, caithness, northSea].map((point) => groundAt(point, z)),
    );
    expect(kinds).toEqual(['mapped', 'land', 'land', 'land', 'sea']);
  });

  it('cuts close tiles only where there is something to show', async () => {
    expect(await groundAt(at(5, 0), 14)).toBe('mapped');
    expect(await groundAt([-4.6, 50.5], 14)).toBeUndefined();
  });

  it('prefers a mapped coastline to its own rough one', async () => {
    expect(await groundAt(at(-1001, 0), 14)).toBe('land');
    expect(await groundAt(at(-999, 0), 14)).toBe('sea');
  });

  it('draws a lake with its island and its name', async () => {
    expect(await covering(at(22, 12), 13, 'water')).toBeDefined();
    expect(await covering(at(27, 17), 13, 'water')).toBeUndefined();
    expect(await featuresAt(at(22, 12), 11, 'water_name')).toMatchObject([{ name: 'Mere' }]);
  });

  it('carries a road across cells as one line, with its number and a name that can be drawn', async () => {
    for (const side of [at(-1, 0), at(1, 0)]) {
      expect(await featuresAt(side, 11, 'road')).toMatchObject([
        { kind: 'primary', parts: [expect.anything()] },
      ]);
      expect(await featuresAt(side, 11, 'road_number')).toMatchObject([{ name: 'A606' }]);
      expect(await featuresAt(side, 14, 'road_name')).toMatchObject([{ name: 'Ffordd y Ddraig' }]);
    }
  });

  it('points one-way arrows the way that traffic goes', async () => {
    const [
      {
        parts: [[from, to]],
      },
    ] = await featuresAt(at(5, 0.5), 14, 'one_way');
    expect(to.y).toBeGreaterThan(from.y);
  });

  it('brings things in as they become worth seeing', async () => {
    const kinds = async (z, layer) =>
      (await featuresAt(at(5, 0.5), z, layer)).map(({ kind }) => kind).sort();
    expect(await covering(at(75, 35), 8, 'cover')).toMatchObject({ kind: 'wood' });
    expect(await kinds(11, 'place')).toEqual(['village']);
    expect(await kinds(11, 'link')).toEqual(['rail']);
    expect(await kinds(11, 'waterway')).toEqual(['river']);
    expect(await kinds(11, 'stop')).toEqual(['campsite']);
    expect(await kinds(13, 'stop')).toEqual(['campsite', 'fuel', 'layby']);
    expect(await covering(at(6.1, 0.3), 13, 'building')).toBeUndefined();
    expect(await covering(at(6.1, 0.3), 14, 'building')).toBeDefined();
  });
});
