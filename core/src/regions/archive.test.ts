import fc from 'fast-check';
import { strFromU8, strToU8 } from 'fflate';
import { PMTiles } from 'pmtiles';

import { packRegion, sourceOf } from '../../test/regionArchive';
import { type Bbox, type Cell, cellKey, cellsCovering } from '../geo';
import { RegionArchive, RegionArchiveError } from '.';
import { crc32 } from './format';

const bbox: Bbox = [-0.9, 52.5, -0.3, 52.8];
const info = { bbox, mapVersion: 'one', fetchedAt: '2026-01-01T00:00:00.000Z' };
const tileCells = [0, 7, 13, 14].flatMap((z) => cellsCovering(bbox, z));
const [roadCell, emptyCell] = cellsCovering(bbox, 13);
const lane = { osmWayId: '7', name: 'Heol Tŷ Coch', widthM: null, geometry: [[-0.9, 52.8]] };
// Incompressible, and longer than two of the chunks that verification reads.
const bigTile = Uint8Array.from(fc.sample(fc.noBias(fc.nat(255)), { seed: 1, numRuns: 150_000 }));
const tiles = tileCells.map((cell): [Cell, Uint8Array] => [
  cell,
  cell.z === 0 ? bigTile : strToU8(cellKey(cell)),
]);
const file = packRegion(info, { tiles, roads: [[roadCell, [lane]]] });

const check = async (bytes: Uint8Array) => (await RegionArchive.open(sourceOf(bytes))).verify();
const flipped = (position: number) => file.with(position, file[position] ^ 0x10);

it('gives back its tiles, roads and facts', async () => {
  const archive = await RegionArchive.open(sourceOf(file));
  expect(archive.info).toEqual(info);
  expect(archive.sizeBytes).toBe(file.length);
  expect(strFromU8(await archive.tile(roadCell))).toBe(cellKey(roadCell));
  expect(await archive.tile({ z: 14, x: 0, y: 0 })).toBeNull();
  expect(await archive.roads(roadCell)).toEqual([lane]);
  expect(await archive.roads(emptyCell)).toEqual([]);
});

it('is read by the PMTiles reference library, across several leaf directories', async () => {
  const reference = new PMTiles({
    getKey: () => 'region',
    getBytes: async (offset, length) => ({ data: file.slice(offset, offset + length).buffer }),
  });
  const header = await reference.getHeader();
  expect(header).toMatchObject({ minZoom: 0, maxZoom: 14, minLon: -0.9, maxLat: 52.8 });
  expect(header.numAddressedTiles).toBeGreaterThan(512);
  expect(header.tileDataOffset + header.tileDataLength).toBe(file.length);
  expect(await reference.getMetadata()).toMatchObject({ wide_berth: { format: 1 } });
  for (const [{ z, x, y }, bytes] of tiles) {
    expect(crc32(new Uint8Array((await reference.getZxy(z, x, y)).data))).toBe(crc32(bytes));
  }
});

it('has the same bytes whatever order its cells come in', () => {
  const again = packRegion(info, { tiles: tiles.toReversed(), roads: [[roadCell, [lane]]] });
  expect(crc32(again)).toBe(crc32(file));
});

it('reads no more than its head and the cell asked for', async () => {
  const read = jest.fn(sourceOf(file));
  await (await RegionArchive.open(read)).roads(roadCell);
  const bytesRead = read.mock.calls.reduce((total, [, length]) => total + length, 0);
  expect(bytesRead).toBeLessThan(file.length / 10);
});

it('reads a large road cell in chunks, with multi-byte characters intact', async () => {
  const names = fc.sample(fc.string({ unit: 'grapheme' }), { seed: 2, numRuns: 3000 });
  const roads = names.map((name) => ({ ...lane, name }));
  const archive = await RegionArchive.open(
    sourceOf(packRegion(info, { tiles: [], roads: [[roadCell, roads]] })),
  );
  const onChunk = jest.fn();
  expect(await archive.roads(roadCell, onChunk)).toEqual(roads);
  expect(onChunk.mock.calls.length).toBeGreaterThan(10);
});

it('verifies a whole file and reports progress up to 1', async () => {
  const shares = [];
  await (await RegionArchive.open(sourceOf(file))).verify((share) => void shares.push(share));
  expect(shares.length).toBeGreaterThan(2);
  expect(shares.at(-1)).toBe(1);
});

it('notices any changed byte and any missing end', async () => {
  const position = fc.oneof(fc.nat(400), fc.nat(file.length - 1));
  await fc.assert(
    fc.asyncProperty(position, async (at) => {
      await expect(check(flipped(at))).rejects.toThrow(RegionArchiveError);
      await expect(check(file.subarray(0, at))).rejects.toThrow(RegionArchiveError);
    }),
    { seed: 6, numRuns: 200 },
  );
});

it('notices damage in a cell when that cell is read', async () => {
  const archive = await RegionArchive.open(sourceOf(flipped(file.length - 20)));
  await expect(archive.roads(roadCell)).rejects.toMatchObject({ fault: 'damaged' });
});

it('tells a later format from damage', async () => {
  const later = file.slice();
  later[strFromU8(file, true).indexOf('"format":1') + '"format":'.length] += 1;
  const view = new DataView(later.buffer);
  const checksumAt = view.getUint32(56, true) - 4;
  view.setUint32(checksumAt, crc32(later.subarray(0, checksumAt)), true);
  await expect(check(later)).rejects.toMatchObject({ fault: 'newer_format' });
});
