import type { TurnRestriction } from '../graph/input';
import { ArcFlag, type RoadGraph } from '../graph/layout';
import {
  arcsAlong,
  armsOf,
  getExitsAfter,
  headPointOf,
  isOpen,
  reversed,
  tailOf,
  wayOf,
  waysWithId,
} from '../graph/read';
import { isCarriageway, type SequenceRule, turnSteps, UTURN_STEPS } from '../graph/turns';

export interface TurnSequence {
  arcs: number[];
  rule: SequenceRule;
}

/** A gap in a central reservation is no longer than this. */
const CROSSOVER_MAX_M = 45;
const MAX_VIA_WAYS = 32;

/** Each way with this id, from end to end, in both directions. */
const traversalsOf = (roads: RoadGraph, osmWayId: number): number[][] =>
  waysWithId(roads, osmWayId).flatMap((way) => {
    const arcs = arcsAlong(roads, way);
    return [arcs, reversed(arcs)];
  });

/** From `first` through every via way, which relations list in any order. */
function through(roads: RoadGraph, first: number, viaWayIds: number[]): number[] | null {
  const arcs = [first];
  let unused = [...new Set(viaWayIds)].flatMap((id) => traversalsOf(roads, id));
  while (unused.length > 0) {
    const junction = roads.arcHead[arcs[arcs.length - 1]];
    const next = unused.find(([arc]) => tailOf(roads, arc) === junction && isOpen(roads, arc));
    if (!next) return null;
    arcs.push(...next);
    unused = unused.filter(([arc]) => wayOf(roads, arc) !== wayOf(roads, next[0]));
  }
  return arcs;
}

/** The ways to drive a restriction's members up to its last turn. */
function approachesOf(roads: RoadGraph, { fromWayId, via }: TurnRestriction): number[][] {
  const fromArcs = traversalsOf(roads, fromWayId)
    .flat()
    .filter((arc) => isOpen(roads, arc));
  if ('nodeId' in via) {
    return fromArcs
      .filter((arc) => roads.pointNodeId[headPointOf(roads, arc)] === via.nodeId)
      .map((arc) => [arc]);
  }
  const { wayIds } = via;
  const usable = wayIds.length > 0 && wayIds.length <= MAX_VIA_WAYS;
  if (!usable || wayIds.some((id) => waysWithId(roads, id).length === 0)) return [];
  return fromArcs.map((arc) => through(roads, arc, wayIds)).filter((arcs) => arcs !== null);
}

/** The sequences that a restriction bans. None if its members are missing or do not meet. */
export function bannedSequences(roads: RoadGraph, restriction: TurnRestriction): TurnSequence[] {
  const { kind, fromWayId, via, toWayId, ...rule } = restriction;
  const turnsBack = kind === 'no' && fromWayId === toWayId && 'nodeId' in via;

  return approachesOf(roads, restriction).flatMap((approach) => {
    const last = approach[approach.length - 1];
    const named = getExitsAfter(roads, last).filter((exit) =>
      turnsBack ? exit === (last ^ 1) : roads.wayOsmId[wayOf(roads, exit)] === toWayId,
    );
    if (kind === 'no') return named.map((exit) => ({ arcs: [...approach, exit], rule }));
    if (named.length === 0) return [];
    return approach.flatMap((arc, index) =>
      getExitsAfter(roads, arc)
        .filter((exit) => (arc === last ? !named.includes(exit) : exit !== approach[index + 1]))
        .map((exit) => ({ arcs: [...approach.slice(0, index + 1), exit], rule })),
    );
  });
}

/** Two quick turns through a gap in a dual carriageway, which together make a U-turn. */
export function crossoverUturns(roads: RoadGraph): TurnSequence[] {
  const { arcFlags, arcHead, edgeLengthM, junctionFirstArm, armArc, wayName, wayRef } = roads;
  const isDriven = (arc: number): boolean => isCarriageway(roads, arc) && isOpen(roads, arc);
  const isSameRoad = (a: number, b: number): boolean =>
    wayRef[a] === wayRef[b] && (wayRef[a] !== 0 || (wayName[a] !== 0 && wayName[a] === wayName[b]));

  const sequences: TurnSequence[] = [];
  for (let gap = 0; gap < arcHead.length; gap++) {
    if (edgeLengthM[gap >> 1] > CROSSOVER_MAX_M) continue;
    if (!isOpen(roads, gap) || arcFlags[gap] & ArcFlag.roundabout) continue;
    const tail = tailOf(roads, gap);
    for (let arm = junctionFirstArm[tail]; arm < junctionFirstArm[tail + 1]; arm++) {
      const before = armArc[arm] ^ 1;
      if (!isDriven(before)) continue;
      for (const after of armsOf(roads, arcHead[gap]).filter(isDriven)) {
        const steps = turnSteps(roads, before, gap) + turnSteps(roads, gap, after);
        if (steps >= UTURN_STEPS && isSameRoad(wayOf(roads, before), wayOf(roads, after))) {
          sequences.push({ arcs: [before, gap, after], rule: 'uturn' });
        }
      }
    }
  }
  return sequences;
}
