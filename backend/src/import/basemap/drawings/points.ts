import type { TileLayers } from '@wide-berth/core';

import type { Tags } from '../../osm/elements';
import type { Drawing } from '../shape';
import { labelOf } from './names';

type Place = TileLayers['place']['kind'];
type Stop = TileLayers['stop']['kind'];

/** The population stands in where none is mapped, to settle which of two labels shows. */
const SETTLEMENTS = new Map<string | undefined, [Place, minZoom: number, population: number]>([
  ['city', ['city', 6, 50_000]],
  ['town', ['town', 7, 8000]],
  ['village', ['village', 10, 500]],
  ['suburb', ['suburb', 11, 400]],
  ['hamlet', ['hamlet', 12, 50]],
]);

const STOP_ZOOMS: Record<Stop, number> = { services: 10, campsite: 11, fuel: 12, layby: 13 };

/** Their outlines hold millions of points, and their names would help nobody. */
const MAINLANDS = /^(Great Britain|Ireland|Éire)\b/;

const BIG_CITY = { population: 150_000, minZoom: 3 };

export function settlementDrawing(tags: Tags): Drawing | undefined {
  const settlement = SETTLEMENTS.get(tags.place);
  const name = settlement && labelOf(tags);
  if (!name) return undefined;
  const [kind, minZoom, typical] = settlement;
  const population = Math.round(Number(tags.population?.replaceAll(',', ''))) || typical;
  const big = kind === 'city' && population >= BIG_CITY.population;
  return ['place', big ? BIG_CITY.minZoom : minZoom, { kind, name, population }];
}

function stopKind(tags: Tags): Stop | undefined {
  if (tags.tourism === 'camp_site' || tags.tourism === 'caravan_site') return 'campsite';
  if (tags.amenity === 'fuel') return 'fuel';
  if (tags.highway === 'services') return 'services';
  return tags.highway === 'rest_area' || tags.parking === 'layby' ? 'layby' : undefined;
}

export function stopDrawing(tags: Tags): Drawing | undefined {
  const kind = stopKind(tags);
  if (!kind || tags.access === 'private' || tags.access === 'no') return undefined;
  return ['stop', STOP_ZOOMS[kind], { kind, name: labelOf(tags) }];
}

export function islandDrawing(tags: Tags): Drawing | undefined {
  const name = tags.place === 'island' && labelOf(tags);
  return name && !MAINLANDS.test(name)
    ? ['place', 7, { kind: 'island', name, population: 0 }]
    : undefined;
}
