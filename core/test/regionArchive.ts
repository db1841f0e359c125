import { gzipSync, strToU8 } from 'fflate';

import {
  type ByteSource,
  type Cell,
  layOutRegion,
  type RegionInfo,
  type RoadSegment,
} from '../src';
import { type CellKind, crc32 } from '../src/regions/format';

interface Contents {
  tiles?: [Cell, Uint8Array][];
  roads?: [Cell, RoadSegment[]][];
}

/** A whole archive in memory, as `/regions/download` would send it. */
export function packRegion(info: RegionInfo, { tiles = [], roads = [] }: Contents): Uint8Array {
  const pack = (kind: CellKind, cell: Cell, plain: Uint8Array) => {
    const data = gzipSync(plain, { mtime: 0 });
    return { ...cell, kind, data, size: data.length, crc32: crc32(data) };
  };
  const packed = [
    ...tiles.map(([cell, bytes]) => pack('tile', cell, bytes)),
    ...roads.map(([cell, records]) => pack('roads', cell, strToU8(JSON.stringify(records)))),
  ];
  const { head, cells, sizeBytes } = layOutRegion(info, packed);
  const file = new Uint8Array(sizeBytes);
  let end = 0;
  for (const part of [head, ...(cells as typeof packed).map(({ data }) => data)]) {
    file.set(part, end);
    end += part.length;
  }
  return file;
}

export const sourceOf =
  (file: Uint8Array): ByteSource =>
  async (offset, length) =>
    file.subarray(offset, offset + length);
