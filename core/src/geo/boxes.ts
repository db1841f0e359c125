import type { Bbox, LonLat } from './coordinates';

export function boundsOf(points: readonly LonLat[]): Bbox {
  const box: Bbox = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [lon, lat] of points) {
    if (lon < box[0]) box[0] = lon;
    if (lat < box[1]) box[1] = lat;
    if (lon > box[2]) box[2] = lon;
    if (lat > box[3]) box[3] = lat;
  }
  return box;
}

export const boxesOverlap = (a: Bbox, b: Bbox): boolean =>
  a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3];

export const boxHolds = (box: Bbox, [lon, lat]: LonLat): boolean =>
  lon >= box[0] && lon <= box[2] && lat >= box[1] && lat <= box[3];

export const centreOf = ([west, south, east, north]: Bbox): LonLat => [
  (west + east) / 2,
  (south + north) / 2,
];
