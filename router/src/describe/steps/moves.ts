import { ArcFlag, Mark } from '../../graph/layout';
import { headPointOf, reverseOf } from '../../graph/read';
import type { VehicleView } from '../../plan/path';
import type { Drive } from '../drive';
import { passesSideRoads } from './choices';
import { joinMoves } from './joinMoves';
import type { Move } from './move';
import { onFerry, onRoundabout } from './roads';
import { armsAfter, miniRoundaboutAt, roundaboutAt } from './roundabouts';
import { turnAt } from './turns';

function moveAt(drive: Drive, at: number, view: VehicleView): Move | null {
  const { graph, arcs } = drive;
  const from = arcs[at - 1];
  const to = arcs[at];
  if ((graph.arcFlags[from] | graph.arcFlags[to]) & (ArcFlag.ferry | ArcFlag.roundabout)) {
    if (onFerry(graph, to))
      return onFerry(graph, from) ? null : { type: 'ferry_board', at, onto: at };
    if (onFerry(graph, from)) return { type: 'ferry_leave', at, onto: at };
    // A roundabout is described whole from its entry, so the drive is on one only if it began there.
    return onRoundabout(graph, from) && at > 1
      ? null
      : roundaboutAt(drive, onRoundabout(graph, from) ? 0 : at);
  }
  if (graph.pointMarks[headPointOf(graph, from)] & Mark.miniRoundabout) {
    return miniRoundaboutAt(drive, at, view);
  }
  if (to === reverseOf(from)) return { type: 'uturn', at, onto: at, turn: 'uturn' };
  if (passesSideRoads(drive, at)) return null;
  const touchesRoundabout = armsAfter(graph, from).some((arm) => onRoundabout(graph, arm));
  return touchesRoundabout ? roundaboutAt(drive, at) : turnAt(drive, at, view);
}

/** Everything that a driver must be told, from setting off to arriving. */
export function movesOf(drive: Drive, view: VehicleView): Move[] {
  const end = drive.arcs.length;
  const moves: Move[] = [{ type: 'depart', at: 0, onto: 0 }];
  for (let at = 1; at < end; at++) {
    const move = moveAt(drive, at, view);
    if (!move) continue;
    const joined = joinMoves(drive, moves[moves.length - 1], move);
    if (joined) moves.pop();
    moves.push(joined ?? move);
    at = move.onto;
  }
  moves.push({ type: 'arrive', at: end, onto: end - 1 });
  return moves;
}
