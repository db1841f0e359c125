import { MAX_TILE_ZOOM } from '@wide-berth/core';
import polylabel from 'polylabel';

import type { ElementType, Tags } from '../../osm/elements';
import type { OsmFeature } from '../../sink';
import { readOneWay } from '../../tags';
import { type GridPoint, ringArea, toGrid, unitsPerScreenPoint } from '../grid';
import type { Drawing, Outline, Shape } from '../shape';
import { areaDrawing } from './areas';
import { lineDrawings } from './lines';
import { labelOf } from './names';
import { islandDrawing, settlementDrawing, stopDrawing } from './points';

/** How many screen points across an area must be to be drawn, and to be named. */
const VISIBLE_POINTS = 3;
const NAMEABLE_POINTS = 40;

/** About 40 m. Anything smaller with a name is a fountain or a rock. */
const SMALLEST_NAMED_SIDE = 110;

const FLOWING = new Set(['river', 'canal', 'stream', 'lock']);

export function isDrawn(tags: Tags, element: ElementType): boolean {
  if (element === 'node') return Boolean(settlementDrawing(tags) ?? stopDrawing(tags));
  if (areaDrawing(tags) ?? stopDrawing(tags) ?? islandDrawing(tags)) return true;
  return element === 'way' && lineDrawings(tags).length > 0;
}

const sideOf = ([outer]: Outline): number => Math.sqrt(Math.abs(ringArea(outer)));

function onceAcross(points: number, side: number, [layer, minZoom, properties]: Drawing): Drawing {
  const zoom = Math.ceil(Math.log2((points * unitsPerScreenPoint(0)) / side));
  return [layer, Math.min(MAX_TILE_ZOOM, Math.max(minZoom, zoom)), properties] as Drawing;
}

function areaLabel(tags: Tags, fill: Drawing | undefined, polygons: Outline[]): Shape[] {
  const isLake = fill?.[0] === 'water' && !tags.waterway && !FLOWING.has(tags.water ?? '');
  const lakeName = isLake && labelOf(tags);
  const name: Drawing | undefined = lakeName
    ? ['water_name', 8, { name: lakeName }]
    : islandDrawing(tags);
  const label = stopDrawing(tags) ?? name;
  if (!label || polygons.length === 0) return [];

  const largest = polygons.reduce((a, b) => (sideOf(b) > sideOf(a) ? b : a));
  const side = sideOf(largest);
  if (label === name && side < SMALLEST_NAMED_SIDE) return [];
  const [x, y] = polylabel(largest, Math.max(1, side / 50));
  const drawing = label === name ? onceAcross(NAMEABLE_POINTS, side, label) : label;
  return [{ drawing, outline: [[[Math.round(x), Math.round(y)]]] }];
}

export function areaShapes(tags: Tags, polygons: Outline[]): Shape[] {
  const fill = areaDrawing(tags);
  const shapes = areaLabel(tags, fill, polygons);
  if (!fill) return shapes;
  for (const outline of polygons) {
    shapes.push({ drawing: onceAcross(VISIBLE_POINTS, sideOf(outline), fill), outline });
  }
  return shapes;
}

function lineShapes(tags: Tags, points: GridPoint[]): Shape[] {
  return lineDrawings(tags).map((drawing) => {
    const reversed = drawing[0] === 'one_way' && readOneWay(tags) === 'backward';
    return { drawing, outline: [reversed ? points.toReversed() : points] };
  });
}

export function shapesOf({
  tags,
  geometry,
  closed,
}: Pick<OsmFeature, 'tags' | 'geometry' | 'closed'>): Shape[] {
  switch (geometry.type) {
    case 'Point': {
      const drawing = settlementDrawing(tags) ?? stopDrawing(tags);
      return drawing ? [{ drawing, outline: [[toGrid(geometry.coordinates)]] }] : [];
    }
    case 'LineString': {
      const points = geometry.coordinates.map(toGrid);
      const lines = lineShapes(tags, points);
      return closed ? lines.concat(areaShapes(tags, [[points]])) : lines;
    }
    case 'MultiPolygon':
      return areaShapes(
        tags,
        geometry.coordinates.map((rings) => rings.map((ring) => ring.map(toGrid))),
      );
  }
}
