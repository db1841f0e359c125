import { turnAngleDeg } from '@wide-berth/core';

import type { Drive } from '../drive';
import { bearingNear, turnOf } from './angles';
import type { Move } from './move';
import { kinship, onLink, onOneWay } from './roads';

/** A crossroads that is staggered by less than this is driven straight across. */
const SLIGHT_STAGGER_M = 15;
/** The length of a gap in a central reservation, or of one side of a grass triangle. */
const ONE_JUNCTION_M = 60;

const isTurn = ({ type }: Move): boolean =>
  type === 'turn' || type === 'end_of_road' || type === 'fork';

const sideOf = ({ turn }: Move): number =>
  turn === 'straight' ? 0 : turn?.endsWith('left') ? -1 : 1;

const isGentle = ({ turn }: Move): boolean => turn === 'straight' || !!turn?.startsWith('slight');

/** Two turns as the single manoeuvre that a driver sees, or null if they really are two. */
export function joinMoves(drive: Drive, first: Move, second: Move): Move | null {
  const { graph, arcs, atM } = drive;
  const gapM = atM[second.at] - atM[first.onto];
  if (gapM > ONE_JUNCTION_M || !isTurn(first) || !isTurn(second)) return null;

  const { at } = first;
  const { onto } = second;
  const angleDeg = turnAngleDeg(bearingNear(drive, at, -25, 0), bearingNear(drive, onto, 0, 25));
  const size = Math.abs(angleDeg);
  const joined: Move = { type: 'turn', at, onto, turn: turnOf(angleDeg), angleDeg };

  if (sideOf(first) * sideOf(second) < 0) {
    const crosses = first.type === 'end_of_road' && gapM <= SLIGHT_STAGGER_M && size < 45;
    return crosses ? { ...joined, turn: 'straight' } : null;
  }
  if (size > 150) {
    const [from, to] = [arcs[at - 1], arcs[onto]];
    const otherSide = onOneWay(graph, from) && onOneWay(graph, to) && kinship(graph, from, to) > 0;
    return otherSide ? { ...first, type: 'uturn', onto, turn: 'uturn' } : null;
  }
  const cutsCorner = isGentle(first) && sideOf(first) !== 0 && sideOf(joined) === sideOf(first);
  const crossesCarriageway = first.turn === 'straight' && onLink(graph, arcs[second.at - 1]);
  return cutsCorner || crossesCarriageway || gapM <= SLIGHT_STAGGER_M ? joined : null;
}
