import {
  isFerry,
  type LonLat,
  offsetsAlong,
  type RoadFeature,
  type RoadLimit,
  type RoadPoint,
} from '@wide-berth/core';
import type { GraphWay, NodeMark } from '@wide-berth/router';

import type { Tags } from '../osm/elements';
import { readAccess } from './access';
import { readOneWayBans } from './direction';
import { readDurationS } from './ferry';
import { findHairpins, mayHoldHairpins } from './hairpins';
import { readLimits, strictestValue } from './limits';
import { readMark } from './marks';
import { readRoadClass } from './roadClass';
import { readRoadFacts, type WayContext } from './roadFacts';
import { readHazards, readNode } from './roadNodes';
import { readSigns, withExitSign } from './signs';
import { readPracticalMph } from './speed';
import { isUnpaved } from './surface';

export interface MappedWay {
  id: number;
  tags: Tags;
  nodeIds: readonly number[];
  geometry: readonly LonLat[];
  /** By position in `nodeIds`, with gaps. Only nodes that pass `isRoadNode` are needed. */
  nodeTags?: readonly (Tags | undefined)[];
}

/** Unless a tag says otherwise, nobody drives through these to get somewhere else. */
const FORECOURT = /^(driveway|parking_aisle|parking|drive-through|slipway|yard)$/;

const isForAccessByDefault = (tags: Tags): boolean =>
  tags.highway === 'track' || (tags.service !== undefined && FORECOURT.test(tags.service));

/** A sign's node often repeats the way's figure, without the way's exemptions. */
const repeats = (onNode: RoadLimit, onWay: RoadLimit): boolean =>
  !onWay.at &&
  !onWay.direction &&
  !onNode.physical &&
  onNode.dimension === onWay.dimension &&
  onNode.appliesTo === onWay.appliesTo &&
  onNode.value === onWay.value;

/** All that one way's tags, nodes and shape say. Null if no motor vehicle may ever use it. */
export function readWay(way: MappedWay, context: WayContext): GraphWay | null {
  const { id, tags, nodeIds, geometry, nodeTags = [] } = way;
  const mapDate = context.fetchedAt;
  const highwayClass = readRoadClass(tags);
  if (highwayClass === null || geometry.length < 2) return null;
  const access = readAccess(tags, mapDate);
  if (access.level === 'closed') return null;

  let offsets: number[] | undefined;
  const offsetsM = (): number[] => (offsets ??= offsetsAlong(geometry));
  const pointAt = (index: number): RoadPoint => {
    const [lon, lat] = geometry[index];
    return { lat, lon, offsetM: Math.round(offsetsM()[index] * 10) / 10 };
  };

  const limits = [...readLimits(tags, mapDate), ...access.limits];
  const bans = [...access.bans, ...readOneWayBans(tags, mapDate)];
  const features: RoadFeature[] = readHazards(tags);
  const marks: NodeMark[] = [];
  nodeTags.forEach((tagsOfNode, index) => {
    if (!tagsOfNode) return;
    const node = readNode(tagsOfNode, mapDate);
    const placed = <Sign>(sign: Sign): Sign => ({ ...sign, at: pointAt(index) });
    const news = node.limits.filter((limit) => !limits.some((other) => repeats(limit, other)));
    limits.push(...news.map(placed));
    bans.push(...node.bans.map(placed));
    features.push(...node.features.map(placed));
    const mark = readMark(tagsOfNode, index, node.barrier);
    if (mark) marks.push(mark);
  });

  const passingPlaceCount = marks.filter((mark) => mark.passingPlace).length;
  const road = readRoadFacts(tags, { id, highwayClass, passingPlaceCount }, context);
  if (isUnpaved(tags)) features.push({ kind: 'unpaved' });
  if (mayHoldHairpins(road, tags, nodeIds)) {
    for (const apex of findHairpins(road, geometry, offsetsM())) {
      features.push({ kind: 'hairpin', at: pointAt(apex) });
    }
  }
  if (limits.length > 0) {
    road.limits = limits;
    road.maxWidthM = strictestValue(limits, 'width');
    road.maxHeightM = strictestValue(limits, 'height');
    road.maxWeightT = strictestValue(limits, 'weight');
  }
  if (bans.length > 0) road.bans = bans;
  if (features.length > 0) road.features = features;
  const level = access.level ?? (isForAccessByDefault(tags) ? 'destination' : 'open');
  if (level !== 'open') road.access = level;
  if (road.access && !access.level) road.accessInferred = true;

  return {
    road,
    nodeIds,
    geometry,
    marks: marks.length > 0 ? marks : undefined,
    signs: readSigns(withExitSign(road, tags, nodeTags[0]), road.oneWay),
    ferryDurationS: isFerry(road) ? readDurationS(tags.duration) : undefined,
    practicalSpeedMph: readPracticalMph(tags) ?? undefined,
  };
}
