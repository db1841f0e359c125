import { distanceM, rulerAt, type LonLat } from '@wide-berth/core';
import type { Feature } from 'geojson';

import { metresPerPoint } from '../camera';

/** Half a thumb's width, in points. */
export const TAP_REACH = 22;

export const TAPPABLE_LAYERS = [
  'roads-clear',
  'roads-unknown',
  'roads-narrow',
  'roads-restricted',
  'flagged-unknown',
  'flagged-narrow',
  'flagged-restricted',
  'includedRoads-line',
  'excludedRoads-line',
  'route-line',
  'otherRoutes-line',
  'routeBubbles-mark',
  'hazards-mark',
  'signs-met',
  'signs-breached',
  'barredRoute-mark',
];

/** Points taken off a feature's distance, so that of two in one place the one on top is chosen. */
const HEAD_START = { mark: 14, road: 3, route: 1.5, otherRoute: 0 };

export interface TapTarget {
  osmWayId?: string;
  routeId?: string;
}

function metresAway({ geometry }: Feature, at: LonLat): number {
  const toLine = (line: number[][]): number =>
    distanceM(at, rulerAt(at[1]).pointOnLine(line as LonLat[], at).point);
  switch (geometry.type) {
    case 'Point':
      return distanceM(at, geometry.coordinates as LonLat);
    case 'LineString':
      return toLine(geometry.coordinates);
    case 'MultiLineString':
      return Math.min(...geometry.coordinates.map(toLine));
    default:
      return Infinity;
  }
}

function headStart({ geometry, properties }: Feature): number {
  if (geometry.type === 'Point') return HEAD_START.mark;
  if (properties?.osmWayId) return HEAD_START.road;
  return properties?.routeId ? HEAD_START.otherRoute : HEAD_START.route;
}

/** Of the features within reach of a tap, the one that the user meant. */
export function tapTarget(nearby: Feature[], at: LonLat, zoom: number): TapTarget {
  const scale = metresPerPoint(at[1], zoom);
  const scores = nearby.map((feature) => metresAway(feature, at) / scale - headStart(feature));
  return nearby[scores.indexOf(Math.min(...scores))]?.properties ?? {};
}
