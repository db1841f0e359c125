import type { Cell } from '@wide-berth/core';
import type { Feature, Geometry } from 'geojson';

import { type Band, cellSize, type GridBox, type GridPoint } from '../grid';
import { groundOf } from '../ground';
import { isClosed, joinLines } from '../joinLines';
import { type Drawing, FORMS, groupsOf, type ShapeGroup } from '../shape';
import { spaceRoadNumbers } from './roadNumbers';

export interface CellJob {
  cell: Cell;
  /** The bytes of a JSON array of `StoredShape`. */
  shapes: Uint8Array;
  /** Where there is road data. */
  mapped: GridBox[];
}

export type DrawnFeature = Feature<Geometry, { drawing: Drawing }>;

function groupsToDraw({ cell, shapes, mapped }: CellJob, band: Band): ShapeGroup[] {
  const stored = groupsOf(JSON.parse(new TextDecoder().decode(shapes)));
  const coastline = stored.find(({ drawing }) => drawing[0] === 'coastline');
  return [
    ...groundOf(cell, [...(coastline?.outlines ?? [])].flat(), mapped),
    ...stored
      .filter((group) => group !== coastline)
      .flatMap((group) =>
        group.drawing[0] === 'road_number' ? spaceRoadNumbers(group, band) : group,
      ),
  ];
}

function* geometriesOf({ drawing, outlines }: ShapeGroup, cell: Cell): Generator<Geometry> {
  const size = cellSize(cell.z);
  const inCell = (point: GridPoint): number[] => [
    point[0] / size - cell.x,
    point[1] / size - cell.y,
  ];
  const closed = (ring: GridPoint[]): number[][] =>
    (isClosed(ring) ? ring : [...ring, ring[0]]).map(inCell);
  const form = FORMS[drawing[0]];
  if (form === 'point') {
    for (const [[point]] of outlines) yield { type: 'Point', coordinates: inCell(point) };
  } else if (form === 'area') {
    for (const rings of outlines) yield { type: 'Polygon', coordinates: rings.map(closed) };
  } else {
    for (const line of joinLines([...outlines].flat(), { directed: form === 'directed line' })) {
      yield { type: 'LineString', coordinates: line.map(inCell) };
    }
  }
}

/** All that a cell shows, in coordinates that run from 0 to 1 across it. */
export function* cellFeatures(job: CellJob, band: Band): Generator<DrawnFeature> {
  for (const group of groupsToDraw(job, band)) {
    const properties = { drawing: group.drawing };
    for (const geometry of geometriesOf(group, job.cell))
      yield { type: 'Feature', properties, geometry };
  }
}
