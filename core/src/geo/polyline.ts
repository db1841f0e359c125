import polyline from '@mapbox/polyline';

import type { RoutesResponse } from '../model';
import type { LonLat } from './coordinates';

const PRECISION = 6;

export const encodeLine = (coordinates: LonLat[]): string =>
  polyline.fromGeoJSON({ type: 'LineString', coordinates }, PRECISION);

export const decodeLine = (text: string): LonLat[] =>
  polyline.decode(text, PRECISION).map(([lat, lon]) => [lon, lat]);

/** Turns a `?geometry=polyline6` reply into one with coordinates. */
export function decodeRoutes({ candidates, notices }: RoutesResponse<string>): RoutesResponse {
  return {
    candidates: candidates.map((route) => ({
      ...route,
      geometry: decodeLine(route.geometry),
      nearbyLimits: route.nearbyLimits.map((near) => ({
        ...near,
        geometry: decodeLine(near.geometry),
      })),
    })),
    notices: notices.map((notice) =>
      'geometry' in notice ? { ...notice, geometry: decodeLine(notice.geometry) } : notice,
    ),
  };
}
