import {
  isMainRoad,
  isMildNarrow,
  isOneWay,
  judgeWidth,
  type RoadClass,
  roadClassOf,
  type Vehicle,
} from '@wide-berth/core';

import type { RoadProfile } from './profile';

// All in seconds a metre. Driving a metre of country road takes about 0.06 s.
const TIGHT = 2.4;
const SLOW_TO_PASS = 0.3;
const MILD = 0.03;
const UNMARKED = 0.06;
const TIGHT_UNDER_M = 5;

/** From here up a road counts as a lane or a back street, rather than as a lesser through road. */
export const LANE_EXPOSURE_PER_M = 0.1;

/** For roads of unknown width, by how often such a road turns out to be narrow. */
const UNKNOWN: Partial<Record<RoadClass, { rural: number; town: number }>> = {
  tertiary: { rural: 0.09, town: 0.07 },
  unclassified: { rural: 1.2, town: 0.35 },
  residential: { rural: 0.45, town: 0.4 },
  living_street: { rural: 0.7, town: 0.7 },
  service: { rural: 1.4, town: 0.7 },
  track: { rural: TIGHT, town: TIGHT },
  other: { rural: 1.4, town: 0.7 },
};
/** Two marked lanes do not give a width, but they make a narrow road much less likely. */
const SHARE_WITH_TWO_LANES = 0.5;

function unknownExposure(road: RoadProfile): number {
  const rates = UNKNOWN[roadClassOf(road)];
  if (!rates || isMainRoad(road)) return 0;
  const rate = road.builtUp || isOneWay(road) ? rates.town : rates.rural;
  return (road.lanes ?? 0) >= 2 && !road.unmarked ? rate * SHARE_WITH_TWO_LANES : rate;
}

/** The seconds that a driver who avoids narrow roads would spend to miss one metre of this one. */
export function exposurePerM(road: RoadProfile, vehicle: Vehicle): number {
  if (roadClassOf(road) === 'ferry') return 0;
  const { status, reason } = judgeWidth(road, vehicle);
  if (reason === 'room_to_pass') return 0;
  if (status !== 'narrow') return unknownExposure(road) + (road.unmarked ? UNMARKED : 0);

  // Evidence that a road is narrow must never make it cheaper than no evidence.
  const unmeasured = road.widthM === null ? unknownExposure(road) : 0;
  if (isMildNarrow(road, vehicle, road.stub ? 0 : Infinity)) {
    return unmeasured + (road.singleTrack ? SLOW_TO_PASS : MILD);
  }
  const tight = road.singleTrack || (road.widthM ?? road.estWidthM ?? 0) < TIGHT_UNDER_M;
  return unknownExposure(road) + (tight ? TIGHT : SLOW_TO_PASS);
}
