import { MAX_TILE_ZOOM, type TileLayers } from '@wide-berth/core';

import type { Tags } from '../../osm/elements';
import { isPresent } from '../../tags';
import type { Drawing } from '../shape';

type Cover = TileLayers['cover']['kind'];

const COVER_KEYS = ['tourism', 'amenity', 'natural', 'leisure', 'landuse'] as const;

// Fields are left blank: they are most of the country, and say nothing to a driver.
const COVERS: [Cover, minZoom: number, values: string[]][] = [
  ['wood', 8, ['wood', 'forest']],
  ['town', 8, ['residential']],
  ['works', 8, ['industrial', 'commercial', 'retail', 'quarry', 'hospital']],
  ['heath', 9, ['heath', 'moor', 'scrub', 'wetland']],
  ['sand', 10, ['beach', 'sand', 'shingle']],
  ['grass', 10, ['park', 'golf_course', 'recreation_ground', 'village_green', 'cemetery']],
  ['grass', 13, ['grass', 'pitch', 'allotments']],
  ['campsite', 12, ['camp_site', 'caravan_site']],
  ['parking', 14, ['parking']],
];

const COVER_DRAWINGS = new Map(
  COVERS.flatMap(([kind, minZoom, values]) =>
    values.map((value): [string | undefined, Drawing] => [value, ['cover', minZoom, { kind }]]),
  ),
);

const isWater = (tags: Tags): boolean =>
  (tags.natural === 'water' ||
    tags.landuse === 'reservoir' ||
    tags.waterway === 'riverbank' ||
    tags.waterway === 'dock') &&
  !isPresent(tags.covered);

/** The zoom is the soonest that such an area appears. A small one waits until it can be seen. */
export function areaDrawing(tags: Tags): Drawing | undefined {
  if (tags.location === 'underground' || tags.parking === 'underground') return undefined;
  // Mudflats lie beyond the shore, and are left as sea.
  if (tags.wetland === 'tidalflat') return undefined;
  if (isPresent(tags.building)) return ['building', MAX_TILE_ZOOM, {}];
  if (isWater(tags)) return ['water', 5, {}];
  return COVER_KEYS.map((key) => COVER_DRAWINGS.get(tags[key])).find(Boolean);
}
