import type { RoadFacts, Vehicle } from '../model';
import { thousandths } from '../units';
import { isOneWay } from './roadClasses';
import { passingAllowanceMm } from './roadVerdict';

/** One vehicle's half of the passing margin. */
const ROOMY_SPARE_MM = 500;
const NEAR_ALLOWANCE_MM = 200;
export const MILD_STUB_MAX_M = 100;
/** Below this, even two cars need a passing place. */
const SINGLE_TRACK_UNDER_M = 4;

/**
 * Whether a Narrow road is mild: cheap to route over, and not announced.
 * `singleTrackM` is the length of the unbroken single track that the road is part of.
 */
export function isMildNarrow(road: RoadFacts, vehicle: Vehicle, singleTrackM: number): boolean {
  const widthM = road.widthM ?? road.estWidthM;
  const roomy =
    widthM === undefined || thousandths(widthM) - thousandths(vehicle.widthM) >= ROOMY_SPARE_MM;
  if (road.singleTrack) {
    return (
      road.singleTrack === 'one_lane' && singleTrackM < MILD_STUB_MAX_M && !road.bridge && roomy
    );
  }
  if (widthM === undefined) return false;
  if (isOneWay(road)) return roomy;
  return passingAllowanceMm(vehicle) - thousandths(widthM) <= NEAR_ALLOWANCE_MM;
}

/** Single track for anyone, as against narrow for one wide vehicle. */
export const isSingleTrack = (road: RoadFacts): boolean =>
  road.singleTrack !== undefined ||
  (!isOneWay(road) && (road.widthM ?? road.estWidthM ?? Infinity) < SINGLE_TRACK_UNDER_M);

export const isNarrowerThan = (road: RoadFacts, vehicle: Vehicle): boolean =>
  road.widthM != null && thousandths(road.widthM) < thousandths(vehicle.widthM);
