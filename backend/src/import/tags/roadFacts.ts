import { isFerry, isLink, type Nation, type RoadFacts } from '@wide-berth/core';

import type { Tags } from '../osm/elements';
import { isBuiltUp } from './builtUp';
import { isCircular, readOneWay } from './direction';
import { readName, readRoadNumbers } from './names';
import { isAverageSpeedZone, isDualCarriageway, readMph, readPostedSpeeds } from './speed';
import { isPresent } from './values';
import { isUnmarked, readEstimatedWidth, readLanes, readSingleTrack, readWidth } from './width';

export interface WayContext {
  nation?: Nation | null;
  /** The date of the map. */
  fetchedAt: string;
  /** An enforcement relation lists this way as a section. */
  averageSpeedZone?: boolean;
}

interface RoadIdentity {
  id: number;
  highwayClass: string;
  passingPlaceCount: number;
}

function addWidthEvidence(road: RoadFacts, tags: Tags, passingPlaceCount: number): void {
  const lanes = readLanes(tags);
  const estWidthM = readEstimatedWidth(tags);
  const meetsOncoming = !road.oneWay && !isLink(road);
  const singleTrack = meetsOncoming && readSingleTrack(tags, lanes, passingPlaceCount);
  road.widthM = readWidth(tags);
  if (lanes) road.lanes = lanes;
  if (estWidthM) road.estWidthM = estWidthM;
  if (singleTrack) road.singleTrack = singleTrack;
  if (meetsOncoming && isUnmarked(tags, lanes)) road.unmarked = true;
  if (passingPlaceCount > 0) road.passingPlaceCount = passingPlaceCount;
}

function addSpeeds(road: RoadFacts, tags: Tags, context: WayContext): void {
  const { forward, backward } = readPostedSpeeds(tags, road.oneWay, road.nation);
  const forLorries = readMph(tags['maxspeed:hgv']);
  road.speedLimitMph = forward;
  if (backward && backward !== forward) road.backwardSpeedLimitMph = backward;
  if (forLorries) road.hgvSpeedLimitMph = forLorries;
  if (isDualCarriageway(tags)) road.dualCarriageway = true;
  if (context.averageSpeedZone || isAverageSpeedZone(tags)) road.averageSpeedZone = true;
}

/** A road's facts, apart from its limits, bans and hazards, to which its nodes also add. */
export function readRoadFacts(
  tags: Tags,
  { id, highwayClass, passingPlaceCount }: RoadIdentity,
  context: WayContext,
): RoadFacts {
  const road: RoadFacts = {
    osmWayId: String(id),
    name: readName(tags),
    highwayClass,
    widthM: null,
    maxWidthM: null,
    maxHeightM: null,
    maxWeightT: null,
    speedLimitMph: null,
    fetchedAt: context.fetchedAt,
  };
  const oneWay = readOneWay(tags);
  if (oneWay) road.oneWay = oneWay;
  if (context.nation) road.nation = context.nation;
  if (isPresent(tags.toll) || isPresent(tags['toll:motor_vehicle'] ?? tags['toll:motorcar'])) {
    road.toll = true;
  }
  if (isFerry(road)) return road;

  const [ref] = readRoadNumbers(tags.ref);
  if (ref) road.ref = ref;
  if (oneWay && isCircular(tags)) road.roundabout = true;
  if (isPresent(tags.bridge)) road.bridge = true;
  if (isPresent(tags.tunnel)) road.tunnel = true;
  addWidthEvidence(road, tags, passingPlaceCount);
  addSpeeds(road, tags, context);
  if (isBuiltUp(tags, road.speedLimitMph)) road.builtUp = true;
  return road;
}
