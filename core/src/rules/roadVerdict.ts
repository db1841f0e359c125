import type { RoadBan, RoadFacts, SingleTrackEvidence, Vehicle } from '../model';
import { thousandths } from '../units';
import { isFerry, isLink, isMainRoad, isOneWay } from './roadClasses';
import { bindingSigns, type MeasuredLimit, type Run } from './signs';
import type { TripWindow } from './ukTime';

const PASSING_MARGIN_MM = 1000;

type MeasuredNarrowReason =
  'narrower_than_vehicle' | 'narrow_one_way' | 'cannot_pass' | 'slow_to_pass';

/** A road's status for one vehicle, with the exact reason. */
export type RoadVerdict = { segmentId: string } & (
  | { status: 'restricted'; reason: 'over_limit'; limit: MeasuredLimit }
  | { status: 'restricted'; reason: 'banned'; ban: RoadBan }
  | { status: 'narrow'; reason: MeasuredNarrowReason | 'estimated_narrow'; widthM: number }
  | { status: 'narrow'; reason: 'single_track'; evidence: SingleTrackEvidence }
  | { status: 'unknown'; reason: 'width_not_mapped' }
  | { status: 'clear'; reason: 'room_to_pass'; widthM: number }
  | { status: 'clear'; reason: 'width_limit_only'; maxWidthM: number }
  | { status: 'clear'; reason: 'main_road' }
);

export type RoadReason = RoadVerdict['reason'];

/** The width on which two such vehicles pass with a metre to spare. */
export const passingAllowanceMm = (vehicle: Vehicle): number =>
  2 * thousandths(vehicle.widthM) + PASSING_MARGIN_MM;

function narrowReason(road: RoadFacts, widthM: number, vehicle: Vehicle): MeasuredNarrowReason {
  const roadMm = thousandths(widthM);
  const vehicleMm = thousandths(vehicle.widthM);
  if (roadMm < vehicleMm) return 'narrower_than_vehicle';
  if (isOneWay(road)) return 'narrow_one_way';
  return roadMm <= 2 * vehicleMm ? 'cannot_pass' : 'slow_to_pass';
}

/** The verdict on a road's width alone, as if it had no limit or ban to break. */
export function judgeWidth(road: RoadFacts, vehicle: Vehicle): RoadVerdict {
  const { osmWayId: segmentId, widthM, estWidthM, maxWidthM, singleTrack } = road;

  if (widthM != null && thousandths(widthM) < passingAllowanceMm(vehicle)) {
    const reason = narrowReason(road, widthM, vehicle);
    // On single track, "slow to pass" would promise more than the road gives.
    if (!singleTrack || reason !== 'slow_to_pass') {
      return { segmentId, status: 'narrow', reason, widthM };
    }
  }
  if (singleTrack) {
    return { segmentId, status: 'narrow', reason: 'single_track', evidence: singleTrack };
  }
  if (widthM != null) return { segmentId, status: 'clear', reason: 'room_to_pass', widthM };
  if (
    estWidthM !== undefined &&
    thousandths(estWidthM) < passingAllowanceMm(vehicle) &&
    !isOneWay(road) &&
    !isLink(road)
  ) {
    return { segmentId, status: 'narrow', reason: 'estimated_narrow', widthM: estWidthM };
  }
  if (maxWidthM != null) {
    return { segmentId, status: 'clear', reason: 'width_limit_only', maxWidthM };
  }
  return isMainRoad(road)
    ? { segmentId, status: 'clear', reason: 'main_road' }
    : { segmentId, status: 'unknown', reason: 'width_not_mapped' };
}

/** Null for a ferry that the vehicle may board, since a ferry has no width status. */
export function judgeRoad(
  road: RoadFacts,
  vehicle: Vehicle,
  run?: Run,
  when?: TripWindow,
): RoadVerdict | null {
  const { breached, bans } = bindingSigns(road, vehicle, run, when);
  const segmentId = road.osmWayId;
  if (breached.length > 0) {
    return { segmentId, status: 'restricted', reason: 'over_limit', limit: breached[0] };
  }
  if (bans.length > 0) return { segmentId, status: 'restricted', reason: 'banned', ban: bans[0] };
  return isFerry(road) ? null : judgeWidth(road, vehicle);
}

/** The vehicle would hit something, not just break a rule. Width limits often have posts. */
export const isImpassable = (verdict: RoadVerdict): boolean =>
  verdict.reason === 'narrower_than_vehicle' ||
  (verdict.reason === 'over_limit' &&
    (verdict.limit.dimension === 'height' || verdict.limit.dimension === 'width'));
