import { buf as signedCrc32 } from 'crc-32';
import { zxyToTileId } from 'pmtiles';

import type { Bbox, Cell } from '../geo';

/*
 * A region archive is a PMTiles v3 file. Our additions follow the leaf directories and the tiles,
 * where no directory points, so map renderers never see them. See docs/region-archive.md.
 */
export const REGION_FORMAT_VERSION = 1;

export const PMTILES_SIGNATURE = 'PMTiles\x03';
export const HEADER_BYTES = 127;
/** A cell's key, size and CRC-32, as little-endian 32-bit integers. */
export const INDEX_ENTRY_BYTES = 12;
export const CHECKSUM_BYTES = 4;

// Above every tile id up to zoom 15, so that road cells sort after tiles.
const FIRST_ROAD_KEY = 2 ** 31;

export type CellKind = 'tile' | 'roads';

export interface RegionInfo {
  bbox: Bbox;
  mapVersion: string;
  /** The date of the map data. */
  fetchedAt: string;
}

export interface ArchiveMetadata {
  wide_berth: RegionInfo & { format: number; cellCount: number };
}

export const indexKey = (kind: CellKind, { z, x, y }: Cell): number =>
  zxyToTileId(z, x, y) + (kind === 'roads' ? FIRST_ROAD_KEY : 0);

export const crc32 = (bytes: Uint8Array, soFar = 0): number => signedCrc32(bytes, soFar) >>> 0;
