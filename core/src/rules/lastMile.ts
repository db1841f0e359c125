import type { RouteCandidate, RouteSegment } from '../model';
import { METRES_PER_MILE } from '../units';
import { type Mileage, mileageOf } from './mileage';
import { isFerry, isMainRoad } from './roadClasses';
import type { RouteHazard } from './routeHazards';
import { type RouteSpan, spanOf } from './routeSpans';

export interface LastMile extends RouteSpan {
  roads: 'lanes' | 'streets' | 'mainRoad';
  mileage: Mileage;
  passingPlaceCount: number;
  hazards: RouteHazard[];
}

/**
 * The way from the last main road to the destination. A trip that ends on a main road gives about
 * a mile of that instead, since main roads can be single track too. Null if it ends on no road.
 */
export function lastMileOf(
  route: RouteCandidate,
  hazards: readonly RouteHazard[],
): LastMile | null {
  const { segments } = route;
  const endsOnMainRoad = segments.slice(-1).some(isMainRoad);
  let first = segments.length;
  let lengthM = 0;
  let builtUpM = 0;
  const belongs = (segment: RouteSegment): boolean =>
    isMainRoad(segment)
      ? endsOnMainRoad && lengthM < METRES_PER_MILE
      : !endsOnMainRoad && !isFerry(segment);

  while (first > 0 && belongs(segments[first - 1])) {
    first -= 1;
    lengthM += segments[first].lengthM;
    if (segments[first].builtUp) builtUpM += segments[first].lengthM;
  }
  if (first === segments.length) return null;

  const startM = route.distanceM - lengthM;
  const minorRoads = builtUpM > lengthM / 2 ? 'streets' : 'lanes';
  return {
    ...spanOf(route, first, startM),
    lengthM,
    lastSegment: segments.length - 1,
    roads: endsOnMainRoad ? 'mainRoad' : minorRoads,
    mileage: mileageOf(route, first),
    passingPlaceCount: route.passingPlaces.filter(({ atM }) => atM >= startM).length,
    hazards: hazards.filter(({ lastSegment }) => lastSegment >= first),
  };
}
