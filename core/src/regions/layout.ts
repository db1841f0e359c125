import { strToU8 } from 'fflate';

import type { TileLayer } from '../basemap';
import type { Cell } from '../geo';
import {
  type ArchiveMetadata,
  type CellKind,
  CHECKSUM_BYTES,
  crc32,
  INDEX_ENTRY_BYTES,
  indexKey,
  REGION_FORMAT_VERSION,
  type RegionInfo,
} from './format';
import { encodeDirectories, encodeHeader } from './pmtilesWriter';

// PMTiles asks for the layers' names, which viewers use to draw an archive without a style.
const VECTOR_LAYERS = (
  [
    'ground',
    'cover',
    'water',
    'waterway',
    'building',
    'link',
    'road',
    'one_way',
    'road_name',
    'road_number',
    'water_name',
    'stop',
    'place',
  ] satisfies TileLayer[]
).map((id) => ({ id, fields: {} }));

/** One gzipped tile or road cell, described without its bytes. */
export interface ArchiveCell extends Cell {
  kind: CellKind;
  size: number;
  crc32: number;
}

/** The archive is `head`, followed by the bytes of each of `cells` in turn. */
export interface RegionLayout {
  head: Uint8Array;
  cells: ArchiveCell[];
  sizeBytes: number;
}

const totalLength = (parts: Uint8Array[]): number =>
  parts.reduce((total, { length }) => total + length, 0);

function encodeIndex(entries: { key: number; cell: ArchiveCell }[]): Uint8Array {
  const view = new DataView(new ArrayBuffer(entries.length * INDEX_ENTRY_BYTES));
  entries
    .flatMap(({ key, cell }) => [key, cell.size, cell.crc32])
    .forEach((word, i) => view.setUint32(i * 4, word, true));
  return new Uint8Array(view.buffer);
}

function joinWithChecksum(parts: Uint8Array[]): Uint8Array {
  const joined = new Uint8Array(totalLength(parts) + CHECKSUM_BYTES);
  let end = 0;
  for (const part of parts) {
    joined.set(part, end);
    end += part.length;
  }
  new DataView(joined.buffer).setUint32(end, crc32(joined.subarray(0, end)), true);
  return joined;
}

/** Lays out an archive from sizes alone. The same cells, in any order, give the same bytes. */
export function layOutRegion(info: RegionInfo, unordered: readonly ArchiveCell[]): RegionLayout {
  const entries = unordered
    .map((cell) => ({ key: indexKey(cell.kind, cell), cell }))
    .sort((a, b) => a.key - b.key);
  const tiles = entries.filter(({ cell }) => cell.kind === 'tile');
  const dataBytes = unordered.reduce((total, { size }) => total + size, 0);

  const { root, leaves } = encodeDirectories(
    tiles.map(({ key, cell }) => ({ tileId: key, length: cell.size })),
  );
  const ours: ArchiveMetadata = {
    wide_berth: { format: REGION_FORMAT_VERSION, ...info, cellCount: entries.length },
  };
  const metadata = strToU8(
    JSON.stringify({
      attribution: '© OpenStreetMap contributors',
      vector_layers: VECTOR_LAYERS,
      ...ours,
    }),
  );
  const leavesAndIndex = [...leaves, encodeIndex(entries)];
  const header = encodeHeader({
    sectionBytes: [
      root.length,
      metadata.length,
      totalLength(leavesAndIndex) + CHECKSUM_BYTES,
      dataBytes,
    ],
    tileCount: tiles.length,
    maxZoom: tiles[tiles.length - 1]?.cell.z ?? 0,
    bbox: info.bbox,
  });

  const head = joinWithChecksum([header, root, metadata, ...leavesAndIndex]);
  return { head, cells: entries.map(({ cell }) => cell), sizeBytes: head.length + dataBytes };
}
