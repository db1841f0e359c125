import { boxesOverlap, boxHolds, type Cell, centreOf, type TileLayers } from '@wide-berth/core';
import { clipPolygon } from 'lineclip';

import { bufferedBox, type GridBox, type GridPoint, LOCAL } from '../grid';
import type { ShapeGroup } from '../shape';
import { bundledLand } from './bundled';
import { landWithin } from './coastline';

type Ring = GridPoint[];

const ground = (kind: TileLayers['ground']['kind'], rings: Ring[]): ShapeGroup => ({
  drawing: ['ground', 0, { kind }],
  outlines: rings.map((ring) => [ring]),
});

const clipped = (rings: Ring[], to: GridBox): Ring[] =>
  rings.map((ring) => clipPolygon(ring, to)).filter((ring) => ring.length > 2);

/** A cell's sea, its land, and the part of that land which has road data. */
export function groundOf(cell: Cell, coastline: GridPoint[][], mapped: GridBox[]): ShapeGroup[] {
  const box = bufferedBox(cell);
  const [left, top, right, bottom] = box;
  const sea = ground('sea', [
    [
      [left, top],
      [right, top],
      [right, bottom],
      [left, bottom],
    ],
  ]);
  const land = landWithin(box, coastline) ?? clipped(bundledLand(cell), box);

  if (cell.z === LOCAL.minZoom) {
    const hasRoads = mapped.some((run) => boxHolds(run, centreOf(box)));
    return [sea, ground(hasRoads ? 'mapped' : 'land', land)];
  }
  const withRoads = mapped.flatMap((run) => (boxesOverlap(run, box) ? clipped(land, run) : []));
  return [sea, ground('land', land), ground('mapped', withRoads)];
}
