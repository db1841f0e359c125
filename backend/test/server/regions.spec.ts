import { randomBytes } from 'node:crypto';
import { get } from 'node:http';
import { gzipSync } from 'node:zlib';

import { boxAround, cellBbox, cellKey, cellsCovering, RegionArchive } from '@wide-berth/core';

import { sourceOf } from '../../../core/test/regionArchive';
import { copyCells, currentMap } from '../../src/database';
import { CellsService } from '../../src/map/cells.service';
import { errorOf, eventually, type TestServer, useSmallMap } from './harness';
import { WHOLE_MAP } from './smallMap';

const square = (km) => boxAround([-2, 53.5], { widthKm: km, heightKm: km });
const HEAVY_REGION = square(20);
const MIDDLING_REGION = square(4);

const site = useSmallMap();
let server: TestServer;
beforeAll(async () => {
  const gzipped = gzipSync(randomBytes(150_000));
  const tiles = cellsCovering(HEAVY_REGION, 14).map((cell) => ({ ...cell, gzipped }));
  await copyCells(site.database, { ...(await currentMap(site.database)), table: 'tile' }, tiles);
  server = await site.serve();
});

const download = (box) => server.http.get(`/regions/download?bbox=${box}`).responseType('blob');
const estimate = async (box) => (await server.http.get(`/regions/estimate?bbox=${box}`)).body;

it('holds the very tiles and roads that the server gives online', async () => {
  const { body, headers } = await download(WHOLE_MAP).expect(200);
  const archive = await RegionArchive.open(sourceOf(body));
  await archive.verify();
  expect(archive.info).toMatchObject({ bbox: WHOLE_MAP, mapVersion: headers['x-map-version'] });

  for (const cell of [0, 3, 7, 10, 14].flatMap((z) => cellsCovering(WHOLE_MAP, z))) {
    const online = await server.http.get(`/tiles/${cellKey(cell)}.mvt`).responseType('blob');
    const offline = await archive.tile(cell);
    expect(online.status === 204 ? offline === null : online.body.equals(offline)).toBe(true);
  }
  for (const [detail, z] of [
    ['full', 13],
    ['overview', 9],
  ] as const) {
    for (const cell of cellsCovering(WHOLE_MAP, z)) {
      const online = await server.http.get(`/roads?bbox=${cellBbox(cell)}&detail=${detail}`);
      expect(await archive.roads(cell)).toEqual(online.body);
    }
  }
});

it('estimates the exact size, and suggests the largest settlement as a name', async () => {
  const { body, headers } = await download(WHOLE_MAP);
  expect(await estimate(WHOLE_MAP)).toEqual({ sizeBytes: body.length, placeName: 'Middleton' });
  expect(headers['content-length']).toBe(String(body.length));
  expect((await estimate(MIDDLING_REGION)).placeName).toBeNull();
});

it('allows 100 x 100 km and no more', async () => {
  expect((await estimate(square(100))).sizeBytes).toBeGreaterThan(0);
  expect(await estimate(square(101))).toEqual(errorOf(422, 'area_too_large', /100 × 100 km/));
  await download(square(101)).expect(422);
});

it('gives any range of the same bytes', async () => {
  const { body: whole, headers } = await download(MIDDLING_REGION);
  expect(whole.length).toBeGreaterThan(1_300_000);
  const ranges = [
    ['0-0', 0, 1],
    ['100-700000', 100, 700_001],
    ['1200000-', 1_200_000, whole.length],
    ['-10', whole.length - 10, whole.length],
  ] as const;
  for (const [range, start, end] of ranges) {
    const { body } = await download(MIDDLING_REGION)
      .set({ Range: `bytes=${range}`, 'If-Range': headers.etag })
      .expect(206)
      .expect('Content-Range', `bytes ${start}-${end - 1}/${whole.length}`);
    expect(body.equals(whole.subarray(start, end))).toBe(true);
  }
  await download(MIDDLING_REGION).set('Range', `bytes=${whole.length}-`).expect(416);
});

it('reads no further than a slow client has taken, and stops when it leaves', async () => {
  const reads = jest.spyOn(CellsService.prototype, 'readMany');
  const cellsRead = () => reads.mock.calls.flatMap(([, , cells]) => cells).length;
  const request = get(`${server.url}/regions/download?bbox=${HEAVY_REGION}`, () => undefined);
  await eventually(() => expect(cellsRead()).toBeGreaterThan(15));
  request.on('error', () => undefined).destroy();
  await eventually(() => expect(server.logLines.at(-1)).toContain('abandoned'));

  const atLeaving = reads.mock.calls.length;
  await estimate(HEAVY_REGION);
  expect(reads.mock.calls.length).toBeLessThanOrEqual(atLeaving + 1);
  expect(cellsRead()).toBeLessThan(cellsCovering(HEAVY_REGION, 14).length / 2);
  reads.mockRestore();
});

it('starts again from the first byte when the map has changed under a resumed download', async () => {
  const before = await download(WHOLE_MAP);
  await site.importMap('Renamed Road');
  const after = await eventually(() =>
    download(WHOLE_MAP).set({ Range: 'bytes=500-', 'If-Range': before.headers.etag }).expect(200),
  );
  expect(after.headers.etag).not.toBe(before.headers.etag);
});
