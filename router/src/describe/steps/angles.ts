import { bearingDeg, type LonLat, type TurnDirection } from '@wide-berth/core';

import type { RoadGraph } from '../../graph/layout';
import { BEARING_STEPS, turnSteps } from '../../graph/turns';
import { positionAlong } from '../arcShape';
import type { Drive } from '../drive';

/** The turn from one arc onto the next, from -180 to 180 and positive to the right. */
export const angleBetween = (graph: RoadGraph, from: number, to: number): number =>
  turnSteps(graph, from, to) * (360 / BEARING_STEPS);

/** The place `offsetM` past a position, or before it if negative, kept within the arcs driven. */
function positionNear({ graph, arcs, atM, startM }: Drive, at: number, offsetM: number): LonLat {
  const targetM = atM[at] + offsetM;
  let on = Math.min(at, arcs.length - 1);
  while (on > 0 && atM[on] > targetM) on--;
  while (on < arcs.length - 1 && atM[on + 1] < targetM) on++;
  return positionAlong(graph, arcs[on], targetM - atM[on] + (on === 0 ? startM : 0));
}

/** The drive's bearing between two distances from a position. */
export const bearingNear = (drive: Drive, at: number, fromM: number, toM: number): number =>
  bearingDeg(positionNear(drive, at, fromM), positionNear(drive, at, toM));

export function turnOf(angleDeg: number): TurnDirection {
  const size = Math.abs(angleDeg);
  if (size < 20) return 'straight';
  if (size < 50) return slightly(angleDeg);
  if (size < 135) return angleDeg < 0 ? 'left' : 'right';
  return angleDeg < 0 ? 'sharp_left' : 'sharp_right';
}

export const slightly = (side: number): TurnDirection =>
  side < 0 ? 'slight_left' : 'slight_right';
