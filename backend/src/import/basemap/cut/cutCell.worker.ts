import type { GeoJSONVT } from '@maplibre/geojson-vt';
import { BACKDROPS, type Cell, cellBbox, cellsCovering, MAX_TILE_ZOOM } from '@wide-berth/core';
import type { Feature, Geometry } from 'geojson';

import {
  type Band,
  BANDS,
  cellSize,
  type GridBox,
  type GridPoint,
  NATIONAL,
  TILE_BUFFER,
  TILE_EXTENT,
} from '../grid';
import { groundOf } from '../ground';
import { isClosed, joinLines } from '../joinLines';
import { FORMS, groupsOf, type ShapeGroup } from '../shape';
import { encodeTile } from './encodeTile';
import { spaceRoadNumbers } from './roadNumbers';

export interface CellJob {
  cell: Cell;
  /** The bytes of a JSON array of `StoredShape`. */
  shapes: Uint8Array;
  /** Where there is road data. */
  mapped: GridBox[];
}

export interface CutTile extends Cell {
  gzipped: Uint8Array;
}

function groupsToDraw({ cell, shapes, mapped }: CellJob, band: Band): ShapeGroup[] {
  const stored = groupsOf(JSON.parse(new TextDecoder().decode(shapes)));
  const coastline = stored.find(({ drawing }) => drawing[0] === 'coastline');
  return [
    ...groundOf(cell, coastline?.outlines.flat() ?? [], mapped),
    ...stored
      .filter((group) => group !== coastline)
      .flatMap((group) =>
        group.drawing[0] === 'road_number' ? spaceRoadNumbers(group, band) : group,
      ),
  ];
}

/** The cutter takes the cell for its whole world, so it never has to work down from zoom 0. */
function geometriesOf({ drawing, outlines }: ShapeGroup, cell: Cell): Geometry[] {
  const size = cellSize(cell.z);
  const inCell = (point: GridPoint): number[] => [
    point[0] / size - cell.x,
    point[1] / size - cell.y,
  ];
  const form = FORMS[drawing[0]];
  if (form === 'point')
    return outlines.map(([[point]]) => ({ type: 'Point', coordinates: inCell(point) }));
  if (form === 'area') {
    return outlines.map((rings) => ({
      type: 'Polygon',
      coordinates: rings.map((ring) => (isClosed(ring) ? ring : [...ring, ring[0]]).map(inCell)),
    }));
  }
  return joinLines(outlines.flat(), { directed: form === 'directed line' }).map((line) => ({
    type: 'LineString',
    coordinates: line.map(inCell),
  }));
}

/** One cutter for each zoom at which things first appear, so that no tile sifts what it will not show. */
async function cuttersFor(job: CellJob, band: Band): Promise<Map<number, GeoJSONVT>> {
  // The file that this package offers to `require` exports nothing under Node.
  const { GeoJSONVT: Cutter } = await import('@maplibre/geojson-vt');
  const arrivals = new Map<number, Feature[]>();
  for (const group of groupsToDraw(job, band)) {
    const zoom = Math.max(band.minZoom, group.drawing[1]);
    const features = arrivals.get(zoom) ?? [];
    arrivals.set(zoom, features);
    const properties = { drawing: group.drawing };
    for (const geometry of geometriesOf(group, job.cell))
      features.push({ type: 'Feature', properties, geometry });
  }
  const options = {
    coordinates: 'unitSquare',
    wrap: false,
    extent: TILE_EXTENT,
    buffer: TILE_BUFFER,
    indexMaxZoom: 0,
    maxZoom: MAX_TILE_ZOOM - band.minZoom,
  } as const;
  return new Map(
    [...arrivals].map(([zoom, features]) => [
      zoom,
      new Cutter({ type: 'FeatureCollection', features }, options),
    ]),
  );
}

function tilesOf(cell: Cell, z: number): Cell[] {
  if (cell.z > NATIONAL.minZoom) return cellsCovering(cellBbox(cell), z);
  const { europe, isles } = BACKDROPS;
  return cellsCovering([...(z <= europe.zoom ? europe : isles).bbox], z);
}

/** Cuts every tile of one cell, through all the zooms of its band. */
export async function cutCell(job: CellJob): Promise<CutTile[]> {
  const band = BANDS.find(({ minZoom }) => minZoom === job.cell.z) ?? NATIONAL;
  const cutters = [...(await cuttersFor(job, band))];
  const tiles: CutTile[] = [];
  for (let z = band.minZoom; z <= band.maxZoom; z++) {
    const depth = z - band.minZoom;
    for (const { x, y } of tilesOf(job.cell, z)) {
      const pieces = cutters.flatMap(([fromZoom, cutter]) =>
        fromZoom > z ? [] : (cutter.getTile(depth, x % 2 ** depth, y % 2 ** depth)?.features ?? []),
      );
      tiles.push({ z, x, y, gzipped: encodeTile(pieces) });
    }
  }
  return tiles;
}
