import { type Bbox, boundsOf, type LonLat, UK_BBOX } from '@wide-berth/core';

import { boxTouchesUk, isInUk } from '../uk';
import type { OsmNode } from './osm/elements';

/** About 5 km. Some roads between places in Northern Ireland cut through the Republic. */
const BORDER_MARGIN_DEG: LonLat = [0.08, 0.045];

const widened = ([west, south, east, north]: Bbox, [x, y]: LonLat): Bbox => [
  west - x,
  south - y,
  east + x,
  north + y,
];

const [WEST, SOUTH, EAST, NORTH] = widened(UK_BBOX, [0.5, 0.5]);

/** Nodes further off are never stored, so a file of all Europe needs no more memory. */
export const isWithinReach = ({ lon, lat }: OsmNode): boolean =>
  lon >= WEST && lon <= EAST && lat >= SOUTH && lat <= NORTH;

export const isCovered = (points: readonly LonLat[]): boolean =>
  isInUk(points[0]) || boxTouchesUk(widened(boundsOf(points), BORDER_MARGIN_DEG));
