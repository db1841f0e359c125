import { boundsOf, centreOf, distanceM, type LonLat } from '@wide-berth/core';

import type { FeatureGeometry, OsmFeature } from '../sink';

/** The length of the diagonal of a shape's box. */
export function spanM(points: readonly LonLat[]): number {
  const [west, south, east, north] = boundsOf(points);
  return distanceM([west, south], [east, north]);
}

/** A feature's points: for a multipolygon, those of its largest outer ring. */
export function mainLineOf({ type, coordinates }: FeatureGeometry): LonLat[] {
  if (type === 'Point') return [coordinates];
  if (type === 'LineString') return coordinates;
  return coordinates.map(([outer]) => outer).reduce((a, b) => (spanM(b) > spanM(a) ? b : a));
}

/** A point on a line, about half-way along it and clear of the junctions at its ends. */
export function midpointOf(line: readonly LonLat[]): LonLat {
  const middle = (line.length - 1) / 2;
  return centreOf(boundsOf([line[Math.floor(middle)], line[Math.ceil(middle)]]));
}

export function middleOf({ geometry, closed }: OsmFeature): LonLat {
  const line = mainLineOf(geometry);
  return closed ? centreOf(boundsOf(line)) : midpointOf(line);
}

/** Both ends, and between them only points at least this far apart. */
export function thinned(line: readonly LonLat[], spacingM: number): LonLat[] {
  const kept = [line[0]];
  for (let i = 1; i < line.length; i++) {
    const isLast = i === line.length - 1;
    if (isLast || distanceM(kept[kept.length - 1], line[i]) >= spacingM) kept.push(line[i]);
  }
  return kept;
}
