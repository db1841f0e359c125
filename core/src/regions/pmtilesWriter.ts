import { strToU8 } from 'fflate';
import { Compression, type Entry, TileType } from 'pmtiles';
import { encode as encodeVarint } from 'varint';

import { type Bbox, centreOf } from '../geo';
import { HEADER_BYTES, PMTILES_SIGNATURE } from './format';

// The pmtiles package only reads. These write the two structures of its version 3 specification.

// MapLibre Native copies a whole directory for each tile that it looks up, so leaves stay small.
const TILES_PER_LEAF = 512;

/** The entries lie end to end, which an offset of zero stands for after the first. */
function encodeDirectory(entries: Entry[]): Uint8Array {
  const numbers = [
    entries.length,
    ...entries.map(({ tileId }, i) => tileId - (i === 0 ? 0 : entries[i - 1].tileId)),
    ...entries.map(({ runLength }) => runLength),
    ...entries.map(({ length }) => length),
    ...entries.map(({ offset }, i) => (i === 0 ? offset + 1 : 0)),
  ];
  return Uint8Array.from(numbers.flatMap((value) => encodeVarint<number[]>(value)));
}

function layEndToEnd(items: { tileId: number; length: number }[], runLength: 0 | 1): Entry[] {
  let end = 0;
  return items.map((item) => {
    const offset = end;
    end += item.length;
    return { ...item, offset, runLength };
  });
}

/** `tiles` are in order of id, which is also the order of their bytes. */
export function encodeDirectories(tiles: { tileId: number; length: number }[]): {
  root: Uint8Array;
  leaves: Uint8Array[];
} {
  const entries = layEndToEnd(tiles, 1);
  const leaves: Uint8Array[] = [];
  for (let first = 0; first < entries.length; first += TILES_PER_LEAF) {
    leaves.push(encodeDirectory(entries.slice(first, first + TILES_PER_LEAF)));
  }
  const pointers = leaves.map(({ length }, i) => ({
    tileId: entries[i * TILES_PER_LEAF].tileId,
    length,
  }));
  return { root: encodeDirectory(layEndToEnd(pointers, 0)), leaves };
}

interface HeaderFacts {
  /** In file order, straight after the header. */
  sectionBytes: [root: number, metadata: number, leaves: number, data: number];
  tileCount: number;
  maxZoom: number;
  bbox: Bbox;
}

export function encodeHeader({ sectionBytes, tileCount, maxZoom, bbox }: HeaderFacts): Uint8Array {
  const bytes = new Uint8Array(HEADER_BYTES);
  const view = new DataView(bytes.buffer);
  let position = 0;
  const putBytes = (values: ArrayLike<number>): void => {
    bytes.set(values, position);
    position += values.length;
  };
  const put32 = (value: number): void => {
    view.setInt32(position, value, true);
    position += 4;
  };
  const put64 = (value: number): void => [value, Math.floor(value / 2 ** 32)].forEach(put32);
  const putDegrees = (degrees: number): void => put32(Math.round(degrees * 1e7));

  putBytes(strToU8(PMTILES_SIGNATURE));
  let offset = HEADER_BYTES;
  for (const length of sectionBytes) {
    [offset, length].forEach(put64);
    offset += length;
  }
  [tileCount, tileCount, tileCount].forEach(put64);
  const [isClustered, minZoom] = [1, 0];
  putBytes([isClustered, Compression.None, Compression.Gzip, TileType.Mvt, minZoom, maxZoom]);
  bbox.forEach(putDegrees);
  putBytes([maxZoom]);
  centreOf(bbox).forEach(putDegrees);
  return bytes;
}
