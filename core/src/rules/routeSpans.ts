import type { PlannedRoute, RoadPoint, RoutePoint } from '../model';
import { metresInto } from './signs';

/** A part of a route. Its position is where it begins; a single point has no length. */
export interface RouteSpan extends RoutePoint {
  lengthM: number;
  /** Indexes into the route's segments, both inclusive. */
  firstSegment: number;
  lastSegment: number;
}

/** The span of the segment that starts `startM` along the route, or of one point on it. */
export function spanOf(
  route: PlannedRoute,
  index: number,
  startM: number,
  point?: RoadPoint,
): RouteSpan {
  const segment = route.segments[index];
  const [lon, lat] = point ? [point.lon, point.lat] : route.geometry[segment.range[0]];
  const intoM = point ? Math.min(Math.max(metresInto(segment, point), 0), segment.lengthM) : 0;
  return {
    lat,
    lon,
    atM: startM + intoM,
    lengthM: point ? 0 : segment.lengthM,
    firstSegment: index,
    lastSegment: index,
  };
}

export const spanEndM = ({ atM, lengthM }: RouteSpan): number => atM + lengthM;

/** Grows a span to take in a later one. */
export function extendSpan(span: RouteSpan, later: RouteSpan): void {
  span.lengthM = Math.max(span.lengthM, spanEndM(later) - span.atM);
  span.lastSegment = later.lastSegment;
}
