import { lowerBound } from './arrays';
import type { TurnScope } from './input';
import { ArcFlag, type RoadGraph, type RoadNetwork } from './layout';
import { armCountOf } from './read';

/** Why a sequence of arcs is watched for: it is banned for some, or it amounts to a U-turn. */
export type SequenceRule = TurnScope | 'uturn';

export const BEARING_STEPS = 256;
export const STEPS_PER_DEGREE = BEARING_STEPS / 360;
export const UTURN_STEPS = Math.round(150 * STEPS_PER_DEGREE);
/** The two sides of a traffic island spread apart, so rounding its tip measures less. */
export const ISLAND_TIP_STEPS = Math.round(130 * STEPS_PER_DEGREE);

const { inward: INWARD, oneWay: ONE_WAY, roundabout: ROUNDABOUT } = ArcFlag;

/** The angle between two arcs in 256ths of a circle, from -128 to 127, positive to the right. */
export const turnSteps = ({ arcBearing }: RoadGraph, from: number, to: number): number =>
  ((arcBearing[to] - arcBearing[from ^ 1]) & 255) - 128;

/** One-way and no part of a roundabout, like one side of a dual carriageway. */
export const isCarriageway = ({ arcFlags }: RoadGraph, arc: number): boolean =>
  (arcFlags[arc] & (ONE_WAY | ROUNDABOUT)) === ONE_WAY;

/** Back along the same road, or round the tip where two one-way arms meet. */
export function isUturn(graph: RoadGraph, from: number, to: number): boolean {
  if (to === (from ^ 1)) return true;
  if (!isCarriageway(graph, from) || !isCarriageway(graph, to)) return false;
  const steps = turnSteps(graph, from, to);
  const roundsIsland = steps >= ISLAND_TIP_STEPS && armCountOf(graph, graph.arcHead[from]) === 3;
  return roundsIsland || Math.abs(steps) >= UTURN_STEPS;
}

/** Where a through road goes on after an arc that does not end at a hub. */
export function onwardArc(graph: RoadGraph, arc: number): number {
  const { armArc, arcFlags } = graph;
  let arm = graph.junctionFirstArm[graph.arcHead[arc]];
  while (armArc[arm] === (arc ^ 1) || arcFlags[armArc[arm]] & INWARD) arm++;
  return armArc[arm];
}

/** The arc, open or not, that leaves the end of `arc` with the least change of direction. */
export function findStraightestArm(graph: RoadGraph, arc: number): number {
  const { armArc, junctionFirstArm } = graph;
  const junction = graph.arcHead[arc];
  let straightest = arc ^ 1;
  let leastSteps = Infinity;
  for (let arm = junctionFirstArm[junction]; arm < junctionFirstArm[junction + 1]; arm++) {
    const steps = Math.abs(turnSteps(graph, arc, armArc[arm]));
    if (steps >= leastSteps) continue;
    leastSteps = steps;
    straightest = armArc[arm];
  }
  return straightest;
}

/** The arcs of a through road, from one of them to the next hub. */
export function chainFrom(graph: RoadGraph, first: number): number[] {
  const chain = [first];
  for (let arc = first; !(graph.arcFlags[arc] & ArcFlag.endsAtHub); chain.push(arc)) {
    arc = onwardArc(graph, arc);
  }
  return chain;
}

/** The last arc of `chainFrom(graph, first)`. */
export function findChainEnd(graph: RoadGraph, first: number): number {
  let arc = first;
  while (!(graph.arcFlags[arc] & ArcFlag.endsAtHub)) arc = onwardArc(graph, arc);
  return arc;
}

export const arcOfState = ({ arcHead, sequenceArc }: RoadNetwork, state: number): number =>
  state < arcHead.length ? state : sequenceArc[state - arcHead.length];

/** The automaton's move from a state onto an arc, or -1 if no restriction is concerned. */
export function findMove(graph: RoadNetwork, state: number, arc: number, backwards = 0): number {
  const { moveFrom, moveArc, arcFlags } = graph;
  if (state < arcFlags.length && !(arcFlags[state] & ArcFlag.startsBan)) return -1;
  const from = 2 * state + backwards;
  for (let move = firstMove(moveFrom, from); moveFrom[move] === from; move++) {
    if (moveArc[move] === arc) return move;
  }
  return -1;
}

const firstMove = (moveFrom: Uint32Array, from: number): number =>
  lowerBound(moveFrom.length, (move) => moveFrom[move], from);
