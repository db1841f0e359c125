import { ROAD_CLASSES, turnAngleDeg } from '@wide-berth/core';

import type { RoadGraph } from '../../graph/layout';
import { isOpen, reverseOf } from '../../graph/read';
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

export function armsAfter(graph: RoadGraph, arc: number): number[] {
  const junction = graph.arcHead[arc];
  const arms: number[] = [];
  for (let i = graph.junctionFirstArm[junction]; i < graph.junctionFirstArm[junction + 1]; i++) {
    if (isOpen(graph, graph.armArc[i])) arms.push(graph.armArc[i]);
  }
  return arms;
}

/** Exits left behind at one junction. Traffic runs clockwise, so the island is to the right. */
function exitsPassed(graph: RoadGraph, from: number, to: number): number {
  const onwardDeg = angleBetween(graph, from, to);
  return armsAfter(graph, from).filter(
    (arm) =>
      !onRoundabout(graph, arm) &&
      rankOf(graph, arm) !== TRACK &&
      angleBetween(graph, from, arm) < onwardDeg,
  ).length;
}

/** The whole passage of a roundabout that is entered at `at`. A trip may start or end on one. */
export function roundaboutAt(drive: Drive, at: number): Move | null {
  const { graph, arcs } = drive;
  let onto = at;
  while (onto < arcs.length && onRoundabout(graph, arcs[onto])) onto++;
  if (onto === arcs.length) return null;
  if (at === 0) return { type: 'roundabout', at: onto, onto, turn: 'slight_left' };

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
  return { type: 'roundabout', at, onto, turn, angleDeg, exit };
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
