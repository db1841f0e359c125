import type { Bbox } from '@wide-berth/core';
import type { Generated } from 'kysely';

export interface MapVersionTable {
  version: string;
  schema_name: string;
  fetched_at: Date;
  bbox: Bbox;
  imported_at: Generated<Date>;
  /** Null on the one live map. */
  retired_at: Date | null;
}

/** Gzipped bytes for one cell of the web map grid. `size` and `crc32` describe `data` as stored. */
export interface CellTable {
  z: number;
  x: number;
  y: number;
  size: number;
  /** Unsigned, so the column is a float8, which pg reads as a number where a bigint gives text. */
  crc32: number;
  data: Buffer;
}

export interface CameraTable {
  id: string;
  lon: number;
  lat: number;
  limit_mph: number | null;
  direction: number | null;
}

export interface GraphChunkTable {
  section: string;
  position: number;
  size: number;
  data: Buffer;
}

/** `map_version` is in the default schema. The rest are in each map's own. */
export interface Tables {
  map_version: MapVersionTable;
  /** JSON arrays of RoadSegment, at both zooms of `ROAD_CELL_ZOOM`. */
  road_cell: CellTable;
  /** Mapbox Vector Tiles. */
  tile: CellTable;
  camera: CameraTable;
  graph_chunk: GraphChunkTable;
}
