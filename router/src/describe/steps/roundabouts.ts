import { ROAD_CLASSES, turnAngleDeg } from '@wide-berth/core';

import type { RoadGraph } from '../../graph/layout';
import { getExitsAfter, reverseOf } from '../../graph/read';
import type { VehicleView } from '../../plan/path';
import type { Drive } from '../drive';
import { angleBetween, bearingNear, turnOf } from './angles';
import { choiceAt } from './choices';
import type { Move } from './move';
import { onRoundabout, rankOf } from './roads';

const TRACK = ROAD_CLASSES.indexOf('track');
/** Roads flare as they meet a roundabout, so their bearings are taken from further back. */
const FLARE_M = 20;
const APPROACH_M = 60;
const MAX_ISLAND_M = 250;

/** The arc by which a roundabout leaves the junction at the end of an arc, if one does. */
export const ringAfter = (graph: RoadGraph, arc: number): number | undefined =>
  getExitsAfter(graph, arc).find((arm) => onRoundabout(graph, arm));

/** Exits left behind at one junction. Traffic runs clockwise, so the island is to the right. */
function exitsPassed(graph: RoadGraph, from: number, to: number): number {
  const onwardDeg = angleBetween(graph, from, to);
  return getExitsAfter(graph, from).filter(
    (arm) =>
      !onRoundabout(graph, arm) &&
      rankOf(graph, arm) !== TRACK &&
      angleBetween(graph, from, arm) < onwardDeg,
  ).length;
}

function endOfRing({ graph, arcs }: Drive, at: number): number {
  let end = at;
  while (end < arcs.length && onRoundabout(graph, arcs[end])) end++;
  return end;
}

/** Where a road across the island meets the ring again. Null if the drive leaves on the outside. */
function farSideOfIsland({ graph, arcs, atM }: Drive, at: number): number | null {
  const from = arcs[at - 1];
  const ring = ringAfter(graph, from);
  if (ring === undefined || angleBetween(graph, from, arcs[at]) < angleBetween(graph, from, ring))
    return null;
  for (let on = at + 1; on < arcs.length && atM[on] - atM[at] < MAX_ISLAND_M; on++) {
    if (ringAfter(graph, arcs[on - 1]) !== undefined) return on;
  }
  return null;
}

/** The whole passage of a roundabout that is entered at `at`. Null if the trip ends on it. */
export function roundaboutAt(drive: Drive, at: number): Move | null {
  const { graph, arcs } = drive;
  const leaves = endOfRing(drive, at);
  const farSide = leaves < arcs.length ? farSideOfIsland(drive, leaves) : null;
  const onto = farSide === null ? leaves : endOfRing(drive, farSide);
  if (onto === arcs.length) return null;

  let exit = 1;
  for (let on = at + 1; on <= onto; on++) exit += exitsPassed(graph, arcs[on - 1], arcs[on]);
  const apparentDeg = turnAngleDeg(
    bearingNear(drive, at, -APPROACH_M, -FLARE_M),
    bearingNear(drive, onto, FLARE_M, APPROACH_M),
  );
  // Going nearly all the way round comes out as a hard left.
  const fullCircle = apparentDeg > 160 || (exit > 1 && apparentDeg < (exit > 2 ? -100 : -150));
  const angleDeg = fullCircle ? 180 : Math.round(apparentDeg);
  const turn = fullCircle ? 'uturn' : turnOf(angleDeg);
  const move: Move = { type: 'roundabout', at, onto, turn, angleDeg };
  if (farSide !== null) {
    return { ...move, throughMiddle: true, turn: Math.abs(angleDeg) < 45 ? 'straight' : turn };
  }
  move.exit = exit;
  return move;
}

export function miniRoundaboutAt(drive: Drive, at: number, view: VehicleView): Move {
  const { from, taken, rivals } = choiceAt(drive, at, view);
  const { angleDeg } = taken;
  const size = Math.abs(angleDeg);
  const straighter = rivals.find((rival) => Math.abs(rival.angleDeg) < size + 15);
  const side = size < 45 && straighter ? angleDeg - straighter.angleDeg : angleDeg;
  const way = size < 45 && !straighter ? 'straight' : side < 0 ? 'left' : 'right';
  const turn = taken.arc === reverseOf(from) ? 'uturn' : way;
  return { type: 'mini_roundabout', at, onto: at, turn, angleDeg };
}
