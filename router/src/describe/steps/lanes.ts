import type { Lane, TurnDirection } from '@wide-berth/core';

import { getExitsAfter, wayOf } from '../../graph/read';
import type { Drive } from '../drive';
import { signsOn } from '../graphTexts';
import type { Move } from './move';

const ARROW_DEG: Record<TurnDirection, number> = {
  sharp_left: -135,
  left: -90,
  slight_left: -45,
  straight: 0,
  slight_right: 45,
  right: 90,
  sharp_right: 135,
  uturn: 180,
};
const MAX_MISMATCH_DEG = 60;
/** Arrows often stop at a stop line or a crossing, a little short of the junction. */
const MAX_SETBACK_M = 40;

/** A way's arrows are for the first choice at or after its end, not for turnings along it. */
function arrowsBefore({ graph, arcs, atM }: Drive, at: number): TurnDirection[][] | undefined {
  for (let on = at - 1; on >= 0 && atM[at] - atM[on + 1] <= MAX_SETBACK_M; on--) {
    const arc = arcs[on];
    if (
      on < at - 1 &&
      getExitsAfter(graph, arc).some((arm) => arm !== arcs[on + 1] && arm !== (arc ^ 1))
    )
      break;
    const arrows = signsOn(graph, arc)?.turnLanes;
    const endsWay = graph.edgeWay[(arc >> 1) + (arc & 1 ? -1 : 1)] !== wayOf(graph, arc);
    if (arrows) return endsWay ? arrows : undefined;
  }
  return undefined;
}

/** At a fork, the arrow furthest to the other side belongs to the other branch. */
function getEligibleArrows(arrows: TurnDirection[], { type, turn }: Move): TurnDirection[] {
  if (type !== 'fork') return arrows;
  const anglesDeg = arrows.map((arrow) => ARROW_DEG[arrow]);
  const otherBranchDeg = turn === 'slight_left' ? Math.max(...anglesDeg) : Math.min(...anglesDeg);
  return arrows.filter((arrow) => ARROW_DEG[arrow] !== otherBranchDeg);
}

/** Nothing where no arrow fits the manoeuvre, since a wrong lane is worse than none. */
export function lanesFor(drive: Drive, move: Move): Lane[] | undefined {
  const { at, angleDeg } = move;
  if (angleDeg === undefined) return undefined;
  const lanes = arrowsBefore(drive, at);
  if (!lanes || lanes.length < 2) return undefined;
  const mismatch = (arrow: TurnDirection): number =>
    Math.abs(ARROW_DEG[arrow] - Math.min(angleDeg, 140));
  const [best] = getEligibleArrows(lanes.flat(), move).sort((a, b) => mismatch(a) - mismatch(b));
  if (!best || mismatch(best) > MAX_MISMATCH_DEG) return undefined;
  return lanes.map((turns) => ({ turns, use: turns.includes(best) }));
}
