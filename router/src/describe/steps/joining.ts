import { turnAngleDeg } from '@wide-berth/core';

import { reverseOf } from '../../graph/read';
import type { Drive } from '../drive';
import { bearingNear, slightly, turnOf } from './angles';
import { type Arm, type Choice, CORNER_DEG } from './choices';
import type { Move } from './move';
import { kinship, labelOf, onLink, rankOf, SECONDARY } from './roads';
import { isFastRoad } from './slipRoads';

/** A side road curves into the main road over about this distance. */
const BELLMOUTH_M = 35;
const GENTLE_DEG = 35;

/** The change of direction that the driver feels, taking in a curve just before the junction. */
function feltAngle(drive: Drive, at: number, { taken }: Choice, sinceLastM: number): number {
  if (sinceLastM < BELLMOUTH_M) return taken.angleDeg;
  const outDeg = drive.graph.arcBearing[taken.arc] * (360 / 256);
  const wideDeg = turnAngleDeg(bearingNear(drive, at, -BELLMOUTH_M, -15), outDeg);
  const adds = Math.abs(wideDeg) > Math.abs(taken.angleDeg) && Math.abs(wideDeg) < 130;
  return adds && Math.abs(wideDeg - taken.angleDeg) < Math.abs(wideDeg) + 10
    ? wideDeg
    : taken.angleDeg;
}

/** The arm by which the road ahead arrives, when that is not the one being driven. */
function upstreamArm({ graph }: Drive, { from, taken, others }: Choice): Arm | undefined {
  const ourRank = rankOf(graph, from) + (onLink(graph, from) ? 0.5 : 0);
  return others.find(({ arc, rank }) => {
    if (rank > ourRank || onLink(graph, arc) || onLink(graph, taken.arc)) return false;
    const closerKin = kinship(graph, reverseOf(arc), taken.arc) - taken.kinship;
    return closerKin > 0 || (closerKin === 0 && rank < ourRank && rank === taken.rank);
  });
}

/** There is no choice to make, but a driver who gives way to another road expects a word. */
export function joiningAt(
  drive: Drive,
  at: number,
  choice: Choice,
  sinceLastM: number,
): Move | null {
  const { graph } = drive;
  const { from, taken } = choice;
  const upstream = upstreamArm(drive, choice);
  if (!upstream) return null;
  const merge: Move = { type: 'merge', at, onto: at, turn: slightly(upstream.angleDeg) };
  const runsIn = Math.abs(taken.angleDeg) < CORNER_DEG && sinceLastM > 2 * BELLMOUTH_M;
  if (runsIn && onLink(graph, from) && isFastRoad(drive, taken.arc)) return merge;

  const angleDeg = feltAngle(drive, at, choice, sinceLastM);
  if (Math.abs(angleDeg) >= GENTLE_DEG) {
    return { type: 'turn', at, onto: at, turn: turnOf(angleDeg), angleDeg };
  }
  const isMainRoad = taken.rank <= SECONDARY && labelOf(graph, taken.arc) !== 0;
  return runsIn && isMainRoad && taken.kinship === 0 && !onLink(graph, from) ? merge : null;
}
