import { turnAngleDeg } from '@wide-berth/core';

import type { Drive } from '../drive';
import { bearingNear, turnOf } from './angles';
import type { Move } from './move';
import { kinship, onLink, onOneWay } from './roads';

/** Turns closer together than this are one junction to a driver. */
const ONE_JUNCTION_M = 15;
const CENTRAL_RESERVATION_M = 45;

const isTurn = ({ type }: Move): boolean =>
  type === 'turn' || type === 'end_of_road' || type === 'fork';

/** Two turns as the single manoeuvre that a driver sees, or null if they really are two. */
export function joinMoves(drive: Drive, first: Move, second: Move): Move | null {
  const { graph, arcs, atM } = drive;
  if (!isTurn(first) || !isTurn(second)) return null;
  const { at } = first;
  const { onto } = second;
  const gapM = atM[second.at] - atM[first.onto];
  if (gapM > (onLink(graph, arcs[at]) ? 2 : 1) * CENTRAL_RESERVATION_M) return null;

  const angleDeg = turnAngleDeg(bearingNear(drive, at, -25, 0), bearingNear(drive, onto, 0, 25));
  const [from, to] = [arcs[at - 1], arcs[onto]];
  if (Math.abs(angleDeg) > 150) {
    const otherSide = onOneWay(graph, from) && onOneWay(graph, to) && kinship(graph, from, to) > 0;
    return otherSide ? { ...first, type: 'uturn', onto, turn: 'uturn' } : null;
  }
  return gapM > ONE_JUNCTION_M
    ? null
    : { type: 'turn', at, onto, turn: turnOf(angleDeg), angleDeg };
}
