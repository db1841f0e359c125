import {
  bearingDeg,
  distanceM,
  type LonLat,
  type Step,
  toLonLat,
  turnAngleDeg,
  type TurnDirection,
  writtenInstruction,
} from '@wide-berth/core';

import { reverseOf, wayOf } from '../../graph/read';
import type { VehicleView } from '../../plan/path';
import { placeAlong } from '../arcShape';
import { type Drive, tenths, toOnePlace } from '../drive';
import { cachedText } from '../graphTexts';
import { bearingNear } from './angles';
import { lanesFor } from './lanes';
import type { Move } from './move';
import { movesOf } from './moves';
import { signpostFor } from './signposts';

/** A pin nearer than this to the centre line is on the road, and on neither side. */
const MIN_SIDE_M = 4;

function stepFor(drive: Drive, move: Move, next: Move): Step {
  const { graph, arcs, atM, startM } = drive;
  const { type, at, onto } = move;
  const { lat, lon } = placeAlong(graph, arcs[at], at === 0 ? startM : 0);
  const { roadName, roadRef, staysOnRoad, towards, junctionRef } = signpostFor(drive, move, next);
  return {
    instruction: '',
    maneuverType: type,
    turn: move.turn,
    roadName,
    roadRef,
    staysOnRoad,
    towards,
    junctionRef,
    headingDeg: at === 0 ? Math.round(bearingNear(drive, 0, -5, 5)) % 360 : undefined,
    turnRound: (type === 'uturn' && arcs[at] === reverseOf(arcs[at - 1])) || undefined,
    exit: move.exit,
    throughMiddle: move.throughMiddle,
    exitAngleDeg: type === 'roundabout' ? move.angleDeg : undefined,
    exitM: onto > at ? Math.floor(atM[onto] - atM[at]) : undefined,
    lanes: lanesFor(drive, move),
    lat,
    lon,
    atM: toOnePlace(atM[at]),
    distanceM: (tenths(atM[next.at]) - tenths(atM[at])) / 10,
  };
}

function sideOf(destination: LonLat, end: LonLat, headingDeg: number): TurnDirection | undefined {
  const angleDeg = turnAngleDeg(headingDeg, bearingDeg(end, destination));
  const abreast = Math.abs(angleDeg) > 30 && Math.abs(angleDeg) < 150;
  if (!abreast || distanceM(end, destination) < MIN_SIDE_M) return undefined;
  return angleDeg < 0 ? 'left' : 'right';
}

function arrival(drive: Drive, destination: LonLat): Step {
  const { graph, arcs, atM, endM } = drive;
  const arc = arcs[arcs.length - 1];
  const end = placeAlong(graph, arc, endM);
  return {
    instruction: '',
    maneuverType: 'arrive',
    turn: sideOf(destination, toLonLat(end), bearingNear(drive, arcs.length, -5, 5)),
    roadName: cachedText(graph, graph.wayName[wayOf(graph, arc)]),
    ...end,
    atM: toOnePlace(atM[arcs.length]),
    distanceM: 0,
  };
}

export function stepsOf(drive: Drive, view: VehicleView, destination: LonLat): Step[] {
  return movesOf(drive, view).map((move, i, moves) => {
    const step =
      move.type === 'arrive' ? arrival(drive, destination) : stepFor(drive, move, moves[i + 1]);
    step.instruction = writtenInstruction(step);
    return step;
  });
}
