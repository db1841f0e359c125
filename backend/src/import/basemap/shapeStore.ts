import { join } from 'node:path';

import { boundsOf, boxesOverlap, type Cell, UK_BBOX } from '@wide-berth/core';
import { clipPolygon, clipPolyline } from 'lineclip';

import { Spool } from '../spool';
import { BANDS, bufferAt, bufferedBox, cellSize, type GridBox, LOCAL, toGrid } from './grid';
import { FORMS, type Shape, type StoredShape, storedShape } from './shape';

const [WEST, SOUTH, EAST, NORTH] = UK_BBOX;
const UK: GridBox = [...toGrid([WEST, NORTH]), ...toGrid([EAST, SOUTH])];

/** A shape over more cells than this is clipped to each, not copied whole. */
const MAX_COPIES = 4;

const SIDE = 2 ** LOCAL.minZoom;

const bucketOf = ({ z, x, y }: Cell): number => (z * SIDE + y) * SIDE + x;

const cellOf = (bucket: number): Cell => ({
  z: Math.floor(bucket / SIDE / SIDE),
  y: Math.floor(bucket / SIDE) % SIDE,
  x: bucket % SIDE,
});

function cellsNear(box: GridBox, z: number): Cell[] {
  const [size, buffer] = [cellSize(z), bufferAt(z)];
  const first = (side: number): number =>
    Math.floor((Math.max(box[side], UK[side]) - buffer) / size);
  const last = (side: number): number =>
    Math.floor((Math.min(box[side], UK[side]) + buffer) / size);
  const cells: Cell[] = [];
  for (let x = first(0); x <= last(2); x++) {
    for (let y = first(1); y <= last(3); y++) cells.push({ z, x, y });
  }
  return cells;
}

function partIn(cell: Cell, shape: Shape): Shape | null {
  const box = bufferedBox(cell);
  // A line stays whole, since it is joined to its neighbours by its ends.
  if (FORMS[shape.drawing[0]] !== 'area')
    return clipPolyline(shape.outline[0], box).length ? shape : null;
  const rings = shape.outline.map((ring) => clipPolygon(ring, box));
  return rings[0].length > 2
    ? { ...shape, outline: rings.filter((ring) => ring.length > 2) }
    : null;
}

/** From afar a bridge is just road, and so joins the line on either side of it. */
const fromAfar = ({ drawing, outline }: Shape): Shape => ({
  drawing: drawing[0] === 'road' ? ['road', drawing[1], { kind: drawing[2].kind }] : drawing,
  outline,
});

/** Sorts shapes on disk by the cell of each band that will draw them. */
export class ShapeStore {
  private readonly spool: Spool<StoredShape>;
  private fixedCells: Set<number> | null = null;

  constructor(scratchDir: string) {
    this.spool = new Spool(join(scratchDir, 'basemap'));
  }

  add(near: Shape): void {
    const box = boundsOf(near.outline[0]);
    if (!boxesOverlap(box, UK)) return;
    for (const band of BANDS) {
      if (near.drawing[1] > band.maxZoom) continue;
      const shape = band === LOCAL ? near : fromAfar(near);
      const cells = cellsNear(box, band.minZoom);
      for (const cell of cells) {
        if (cell.z > 0 && this.fixedCells?.has(bucketOf(cell)) === false) continue;
        const part = cells.length > MAX_COPIES ? partIn(cell, shape) : shape;
        if (part) this.spool.add(bucketOf(cell), storedShape(part));
      }
    }
  }

  /** Shapes added after this join the national tiles and the cells in use, and start no others. */
  fixCells(): void {
    this.fixedCells = new Set(this.spool.buckets());
  }

  /** The widest first, as they take longest to cut. */
  cells(): Cell[] {
    return this.spool.buckets().map(cellOf);
  }

  /** The bytes of a JSON array of `StoredShape`. */
  read(cell: Cell): Uint8Array {
    return this.spool.readJson(bucketOf(cell));
  }
}
