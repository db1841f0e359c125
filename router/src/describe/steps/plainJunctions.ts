import { ArcFlag, Mark, WayFlag } from '../../graph/layout';
import type { Drive } from '../drive';
import { SERVICE } from './roads';

/** In the graph's 256ths of a circle: 25° and 60°. */
const NEARLY_STRAIGHT = 18;
const CLEARLY_ASIDE = 43;

const FERRY_OR_ROUNDABOUT = ArcFlag.ferry | ArcFlag.roundabout;
const { open: OPEN, roundabout: ROUNDABOUT } = ArcFlag;
const { miniRoundabout: MINI_ROUNDABOUT } = Mark;
const { link: LINK } = WayFlag;

/**
 * The first position from `start` that may need a step. At nine junctions in ten the same road runs
 * straight on past side turnings, slip roads and drives, and those are settled here on plain numbers.
 */
export function skipPlainJunctions({ graph, arcs }: Drive, start: number): number {
  const { junctionFirstArm, armArc, arcHead, arcFlags, arcBearing, edgeMarks } = graph;
  const { edgeWay, wayClass, wayFlags, wayRef, wayName } = graph;
  for (let at = start; at < arcs.length; at++) {
    const from = arcs[at - 1];
    const to = arcs[at];
    if ((arcFlags[from] | arcFlags[to]) & FERRY_OR_ROUNDABOUT) return at;
    if (edgeMarks[from >> 1] & MINI_ROUNDABOUT || to === (from ^ 1)) return at;
    const firstArm = junctionFirstArm[arcHead[from]];
    const endArm = junctionFirstArm[arcHead[from] + 1];
    if (endArm - firstArm === 2) continue;

    const behind = arcBearing[from ^ 1];
    if (Math.abs(((arcBearing[to] - behind) & 255) - 128) > NEARLY_STRAIGHT) return at;
    const before = edgeWay[from >> 1];
    const way = edgeWay[to >> 1];
    if (way !== before) {
      if (wayClass[way] !== wayClass[before] || (wayFlags[way] ^ wayFlags[before]) & LINK)
        return at;
      if ((wayRef[way] || wayName[way]) !== (wayRef[before] || wayName[before])) return at;
    }
    for (let i = firstArm; i < endArm; i++) {
      const arm = armArc[i];
      if (arcFlags[arm] & ROUNDABOUT) return at;
      if (arm === to || !(arcFlags[arm] & OPEN)) continue;
      if (Math.abs(((arcBearing[arm] - behind) & 255) - 128) >= CLEARLY_ASIDE) continue;
      const other = edgeWay[arm >> 1];
      const isSlipRoad = wayFlags[other] & ~wayFlags[way] & LINK;
      if (!isSlipRoad && (wayClass[other] < SERVICE || wayClass[way] >= SERVICE)) return at;
    }
  }
  return arcs.length;
}
