import { pointToTile, tileToBBOX } from '@mapbox/tilebelt';

import type { Bbox } from './coordinates';

/** A square of the web map grid. Tiles and road records are both stored by cell. */
export interface Cell {
  z: number;
  x: number;
  y: number;
}

/** In the UK a full cell is about 3 km across, and an overview cell about 45 km. */
export const ROAD_CELL_ZOOM = { full: 13, overview: 9 } as const;

// Keeps a cell's own box from spilling into its neighbours.
const EDGE_DEG = 1e-9;

export const cellKey = ({ z, x, y }: Cell): string => `${z}/${x}/${y}`;

export const cellBbox = ({ z, x, y }: Cell): Bbox => tileToBBOX([x, y, z]) as Bbox;

export interface CellRange {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

export function cellRange([west, south, east, north]: Bbox, z: number): CellRange {
  const [minX, minY] = pointToTile(west + EDGE_DEG, north - EDGE_DEG, z);
  const [maxX, maxY] = pointToTile(east - EDGE_DEG, south + EDGE_DEG, z);
  return { minX, minY, maxX: Math.max(minX, maxX), maxY: Math.max(minY, maxY) };
}

export function cellsCovering(box: Bbox, z: number): Cell[] {
  const { minX, minY, maxX, maxY } = cellRange(box, z);
  const cells: Cell[] = [];
  for (let x = minX; x <= maxX; x++) {
    for (let y = minY; y <= maxY; y++) cells.push({ z, x, y });
  }
  return cells;
}
