import {
  classSpeedLimitMph,
  isLink,
  isMainRoad,
  isSingleTrack,
  MPS_PER_MPH,
  type RoadClass,
  roadClassOf,
  type RoadFacts,
  speedLimitFor,
  topSpeedMph,
  type TravelDirection,
  type Vehicle,
} from '@wide-berth/core';

import { paceOf } from './bounds';

/** What a car averages between junctions on a straight road, in mph. */
const CRUISING_MPH: Record<RoadClass, { rural: number; town: number; singleTrack: number }> = {
  motorway: { rural: 70, town: 70, singleTrack: 70 },
  trunk: { rural: 54, town: 28, singleTrack: 32 },
  primary: { rural: 50, town: 27, singleTrack: 32 },
  secondary: { rural: 44, town: 25, singleTrack: 28 },
  tertiary: { rural: 37, town: 23, singleTrack: 24 },
  unclassified: { rural: 26, town: 19, singleTrack: 20 },
  residential: { rural: 17, town: 17, singleTrack: 13 },
  living_street: { rural: 8, town: 8, singleTrack: 8 },
  service: { rural: 11, town: 10, singleTrack: 10 },
  track: { rural: 8, town: 8, singleTrack: 8 },
  other: { rural: 15, town: 12, singleTrack: 12 },
  ferry: { rural: Infinity, town: Infinity, singleTrack: Infinity },
};

const SHARE_OF_LIMIT = 0.93;
const TOWN_LIMIT_MPH = 30;
const SLIP_ROAD_MPH = 42;
const ROUNDABOUT_MPH = 20;
const UNPAVED_MPH = 12;
/** Anything bigger than a car slows for oncoming traffic on small roads. */
const BULKY_SHARE = { classified: 0.9, minor: 0.78 };
const GOOD_ROADS = new Set<RoadClass>(['motorway', 'trunk', 'primary']);

/** The vehicle's free-flow speed on a road, before its bends and junctions. */
export function cruisingSpeedMps(
  road: RoadFacts,
  vehicle: Vehicle,
  direction: TravelDirection,
): number {
  const roadClass = roadClassOf(road);
  if (roadClass === 'ferry') return Infinity;
  const speeds = CRUISING_MPH[roadClass];
  const limit = speedLimitFor(road, vehicle, direction);
  const inTown = limit === null ? road.builtUp : limit <= TOWN_LIMIT_MPH;
  const singleTrack = isSingleTrack(road);
  const good = GOOD_ROADS.has(roadClass) && !singleTrack;

  let mph = inTown ? speeds.town : speeds.rural;
  if (good && road.dualCarriageway && !inTown) mph = CRUISING_MPH.motorway.rural;
  if (singleTrack) mph = Math.min(mph, speeds.singleTrack);
  if (!good && paceOf(vehicle) !== 'car') {
    mph *=
      isMainRoad(road) || roadClass === 'tertiary' ? BULKY_SHARE.classified : BULKY_SHARE.minor;
  }
  if (isLink(road)) mph = Math.min(mph, SLIP_ROAD_MPH);
  if (road.roundabout) mph = Math.min(mph, ROUNDABOUT_MPH);
  if (road.features?.some(({ kind }) => kind === 'unpaved')) mph = Math.min(mph, UNPAVED_MPH);

  const lawful = SHARE_OF_LIMIT * (limit || classSpeedLimitMph(road, vehicle));
  return Math.min(mph, lawful, topSpeedMph(vehicle)) * MPS_PER_MPH;
}
