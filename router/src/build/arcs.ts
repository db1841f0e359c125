import { ROAD_CLASSES } from '@wide-berth/core';

import { sharedArray } from '../graph/arrays';
import { ArcFlag, Mark, WayFlag } from '../graph/layout';
import type { Edges } from './edges';
import type { SortedWays } from './WayStore';

type CutWays = SortedWays['arrays'] & Edges;

const FERRY = ROAD_CLASSES.indexOf('ferry');
const SIGNALS_WAIT_S = 10;
const MINI_ROUNDABOUT_WAIT_S = 4;
const GIVE_WAY_WAIT_S = 6;
const LONGEST_WAIT_S = 255;

export function flagArcs({ edgeWay, wayFlags, wayClass }: CutWays): Uint8Array {
  const arcFlags = sharedArray(Uint8Array, 2 * edgeWay.length);
  edgeWay.forEach((way, edge) => {
    const flags = wayFlags[way];
    const both =
      (flags & (WayFlag.forwardOnly | WayFlag.backwardOnly) ? ArcFlag.oneWay : 0) |
      (flags & WayFlag.roundabout ? ArcFlag.roundabout : 0) |
      (wayClass[way] === FERRY ? ArcFlag.ferry : 0);
    arcFlags[2 * edge] = both | (flags & WayFlag.backwardOnly ? 0 : ArcFlag.open);
    arcFlags[2 * edge + 1] = both | (flags & WayFlag.forwardOnly ? 0 : ArcFlag.open);
  });
  return arcFlags;
}

/** The arc ends at a roundabout or at a more important road. Slip roads merge without stopping. */
function givesWay(roads: CutWays, arc: number): boolean {
  const { edgeWay, wayFlags, wayClass, junctionFirstArm, armArc } = roads;
  const way = edgeWay[arc >> 1];
  const firstArm = junctionFirstArm[roads.arcHead[arc]];
  const endArm = junctionFirstArm[roads.arcHead[arc] + 1];
  if (endArm - firstArm < 3 || wayFlags[way] & WayFlag.roundabout) return false;
  for (let arm = firstArm; arm < endArm; arm++) {
    const other = edgeWay[armArc[arm] >> 1];
    if (wayFlags[other] & WayFlag.roundabout) return true;
    if (wayClass[other] < wayClass[way] && !(wayFlags[other] & WayFlag.link)) return true;
  }
  return false;
}

export function timeWaits(roads: CutWays): Uint8Array {
  const { edgeFirstPoint, edgeLastPoint, pointMarks } = roads;
  const arcWaitS = sharedArray(Uint8Array, roads.arcHead.length);
  for (let arc = 0; arc < arcWaitS.length; arc++) {
    let waitS = 0;
    // The point that the arc starts from belongs to the arc before it.
    const last = edgeLastPoint[arc >> 1] - (arc & 1);
    for (let point = edgeFirstPoint[arc >> 1] + 1 - (arc & 1); point <= last; point++) {
      if (pointMarks[point] & Mark.signals) waitS += SIGNALS_WAIT_S;
      if (pointMarks[point] & Mark.miniRoundabout) waitS += MINI_ROUNDABOUT_WAIT_S;
    }
    if (waitS === 0 && givesWay(roads, arc)) waitS = GIVE_WAY_WAIT_S;
    arcWaitS[arc] = Math.min(waitS, LONGEST_WAIT_S);
  }
  return arcWaitS;
}
