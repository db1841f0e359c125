import {
  boundsOf,
  boxesOverlap,
  boxHolds,
  type Cell,
  centreOf,
  type TileLayers,
} from '@wide-berth/core';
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

const clipped = (landmasses: { ring: Ring; box: GridBox }[], to: GridBox): Ring[] =>
  landmasses
    .filter(({ box }) => boxesOverlap(box, to))
    .map(({ ring }) => clipPolygon(ring, to))
    .filter((ring) => ring.length > 2);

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
  const land = landWithin(box, coastline) ?? clipped(bundledLand(), box);

  if (cell.z === LOCAL.minZoom) {
    const hasRoads = mapped.some((run) => boxHolds(run, centreOf(box)));
    return [sea, ground(hasRoads ? 'mapped' : 'land', land)];
  }
  const landmasses = land.map((ring) => ({ ring, box: boundsOf(ring) }));
  const runs = mapped.filter((run) => boxesOverlap(run, box));
  return [
    sea,
    ground('land', land),
    ground(
      'mapped',
      runs.flatMap((run) => clipped(landmasses, run)),
    ),
  ];
}
