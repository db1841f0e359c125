import { turnAngleDeg } from '@wide-berth/core';

import type { Drive } from '../drive';
import { factsOf } from '../graphTexts';
import { wayOf } from '../../graph/read';
import { angleBetween, bearingNear } from './angles';
import { CORNER_DEG, FORK_DEG } from './choices';
import type { Move } from './move';
import { MOTORWAY, onLink, onOneWay, onRoundabout, PRIMARY, rankOf } from './roads';

/** Anything shorter is a filter lane that cuts the corner of a junction. */
const MIN_SLIP_ROAD_M = 120;
const FAST_ROAD_MPH = 50;

/** A motorway, or one side of a fast dual carriageway. */
export function isFastRoad({ graph }: Drive, arc: number): boolean {
  if (onLink(graph, arc) || onRoundabout(graph, arc)) return false;
  if (rankOf(graph, arc) === MOTORWAY) return true;
  if (rankOf(graph, arc) > PRIMARY || !onOneWay(graph, arc)) return false;
  return (factsOf(graph, wayOf(graph, arc)).speedLimitMph ?? FAST_ROAD_MPH) >= FAST_ROAD_MPH;
}

/** The first position from `at` that is on no link, or else the end of the drive. */
export function endOfLink({ graph, arcs }: Drive, at: number): number {
  let end = at;
  while (end < arcs.length && onLink(graph, arcs[end])) end++;
  return end;
}

/** Recasts a turn onto a link by where the link leads. Null if it is no more than that turn. */
export function slipRoadAt(drive: Drive, move: Move): Move | null {
  const { graph, arcs, atM } = drive;
  const { at } = move;
  const end = endOfLink(drive, at);
  const isLong = atM[end] - atM[at] >= MIN_SLIP_ROAD_M || rankOf(graph, arcs[at]) === MOTORWAY;
  const peelsOff = Math.abs(angleBetween(graph, arcs[at - 1], arcs[at])) < CORNER_DEG;

  const leavesMotorway = rankOf(graph, arcs[at - 1]) === MOTORWAY;
  if (leavesMotorway || (isLong && peelsOff && isFastRoad(drive, arcs[at - 1]))) {
    return { ...move, type: 'slip_off' };
  }
  if (end === arcs.length) return null;
  if (isLong) return isFastRoad(drive, arcs[end]) ? { ...move, type: 'slip_on' } : null;
  if (onRoundabout(graph, arcs[end])) return null;

  const angleDeg = turnAngleDeg(bearingNear(drive, at, -25, 0), bearingNear(drive, end, 0, 25));
  const sameSide = angleDeg * (move.angleDeg ?? 0) > 0;
  if (!sameSide || Math.abs(angleDeg) < FORK_DEG || Math.abs(angleDeg) > 150) return null;
  return { type: 'turn', at, onto: end, turn: angleDeg < 0 ? 'left' : 'right', angleDeg };
}
