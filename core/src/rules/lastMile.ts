import type { RouteCandidate } from '../model';
import { type Mileage, mileageOf } from './mileage';
import { isFerry, isMainRoad } from './roadClasses';
import type { RouteHazard } from './routeHazards';
import { type RouteSpan, spanOf } from './routeSpans';

/** The way from the last main road to the destination. */
export interface LastMile extends RouteSpan {
  mileage: Mileage;
  /** Mostly town streets rather than lanes. */
  builtUp: boolean;
  passingPlaceCount: number;
  hazards: RouteHazard[];
}

/** Null when the trip ends on a main road. A trip that uses none is last mile throughout. */
export function lastMileOf(
  route: RouteCandidate,
  hazards: readonly RouteHazard[],
): LastMile | null {
  const { segments } = route;
  let first = segments.length;
  let lengthM = 0;
  let builtUpM = 0;
  while (first > 0 && !isMainRoad(segments[first - 1]) && !isFerry(segments[first - 1])) {
    first -= 1;
    lengthM += segments[first].lengthM;
    if (segments[first].builtUp) builtUpM += segments[first].lengthM;
  }
  if (first === segments.length) return null;

  const startM = route.distanceM - lengthM;
  return {
    ...spanOf(route, first, startM),
    lengthM,
    lastSegment: segments.length - 1,
    mileage: mileageOf(route, first),
    builtUp: builtUpM > lengthM / 2,
    passingPlaceCount: route.passingPlaces.filter(({ atM }) => atM >= startM).length,
    hazards: hazards.filter(({ lastSegment }) => lastSegment >= first),
  };
}
