import type { RouteCandidate, Vehicle } from '../model';
import { type LastMile, lastMileOf } from './lastMile';
import { type Mileage, mileageOf } from './mileage';
import { longestPassingGap, type PassingGap } from './passingGaps';
import { type RouteHazard, routeHazards } from './routeHazards';
import { type FlaggedStretch, flaggedStretches } from './stretches';
import { type TightestPoints, tightestPoints } from './tightestPoints';

/** All that a driver should know of a candidate before choosing it. */
export interface RouteBriefing {
  mileage: Mileage;
  stretches: FlaggedStretch[];
  hazards: RouteHazard[];
  lastMile: LastMile | null;
  tightest: TightestPoints;
  passingGap: PassingGap | null;
}

export function briefRoute(
  route: RouteCandidate,
  vehicle: Vehicle,
  startMs: number,
): RouteBriefing {
  const hazards = routeHazards(route, vehicle, startMs);
  return {
    mileage: mileageOf(route),
    stretches: flaggedStretches(route, vehicle, startMs),
    hazards,
    lastMile: lastMileOf(route, hazards),
    tightest: tightestPoints(route, vehicle, startMs),
    passingGap: longestPassingGap(route),
  };
}

/** What Start must ask about, with whatever the vehicle physically cannot pass first. */
export const obstaclesAmong = (stretches: readonly FlaggedStretch[]): FlaggedStretch[] => [
  ...stretches.filter(({ impassable }) => impassable),
  ...stretches.filter(({ impassable, status }) => !impassable && status === 'restricted'),
];

/** A site's own drive may lie between the signed road and the trip's end. */
const TRIP_END_M = 400;

/** A weight limit at a trip's very end often has an "except for access" plate that is not mapped. */
export const mayAllowAccess = (
  { verdict, atM, lengthM }: FlaggedStretch,
  { distanceM }: RouteCandidate,
): boolean =>
  verdict.reason === 'over_limit' &&
  verdict.limit.dimension === 'weight' &&
  !verdict.limit.physical &&
  Math.min(atM, distanceM - atM - lengthM) <= TRIP_END_M;
