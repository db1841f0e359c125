import { pointToTileFraction } from '@mapbox/tilebelt';
import { type Bbox, type Cell, type LonLat, MAX_TILE_ZOOM } from '@wide-berth/core';

export const TILE_EXTENT = 4096;
/** How far shapes run past a tile's edge, so that wide lines join across it. */
export const TILE_BUFFER = 64;
const TILE_SCREEN_POINTS = 512;

/** Whole units of the closest tiles, east and south from the world's corner: about 35 cm in the UK. */
export type GridPoint = [x: number, y: number];
export type GridBox = Bbox;

export const cellSize = (z: number): number => TILE_EXTENT * 2 ** (MAX_TILE_ZOOM - z);

export const unitsPerScreenPoint = (zoom: number): number => cellSize(zoom) / TILE_SCREEN_POINTS;

export function toGrid([lon, lat]: LonLat): GridPoint {
  const [x, y] = pointToTileFraction(lon, lat, MAX_TILE_ZOOM);
  return [Math.round(x * TILE_EXTENT), Math.round(y * TILE_EXTENT)];
}

export const bufferAt = (z: number): number => (cellSize(z) * TILE_BUFFER) / TILE_EXTENT;

export function bufferedBox({ z, x, y }: Cell): GridBox {
  const [size, buffer] = [cellSize(z), bufferAt(z)];
  return [x * size - buffer, y * size - buffer, (x + 1) * size + buffer, (y + 1) * size + buffer];
}

/** Positive for a ring that runs clockwise on the map. */
export function ringArea(ring: readonly GridPoint[]): number {
  let twice = 0;
  for (let i = 0, j = ring.length - 1; i < ring.length; j = i++) {
    twice += (ring[j][0] - ring[i][0]) * (ring[j][1] + ring[i][1]);
  }
  return twice / 2;
}

/** A run of zooms whose tiles are cut together, one cell of `minZoom` at a time. */
export interface Band {
  minZoom: number;
  maxZoom: number;
}

export const NATIONAL: Band = { minZoom: 0, maxZoom: 7 };
export const REGIONAL: Band = { minZoom: 8, maxZoom: 10 };
export const LOCAL: Band = { minZoom: 11, maxZoom: MAX_TILE_ZOOM };
export const BANDS = [NATIONAL, REGIONAL, LOCAL];
