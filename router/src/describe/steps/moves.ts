import { ArcFlag, Mark } from '../../graph/layout';
import { headPointOf, reverseOf } from '../../graph/read';
import type { VehicleView } from '../../plan/path';
import type { Drive } from '../drive';
import { joinMoves } from './joinMoves';
import type { Move } from './move';
import { skipPlainJunctions } from './plainJunctions';
import { onFerry, onRoundabout } from './roads';
import { miniRoundaboutAt, ringAfter, roundaboutAt } from './roundabouts';
import { turnAt } from './turns';

function moveAt(drive: Drive, at: number, view: VehicleView, last: Move): Move | null {
  const { graph, arcs, atM } = drive;
  const from = arcs[at - 1];
  const to = arcs[at];
  if ((graph.arcFlags[from] | graph.arcFlags[to]) & (ArcFlag.ferry | ArcFlag.roundabout)) {
    if (onFerry(graph, from) !== onFerry(graph, to)) {
      return { type: onFerry(graph, to) ? 'ferry_board' : 'ferry_leave', at, onto: at };
    }
    if (onFerry(graph, to)) return null;
    if (!onRoundabout(graph, from)) return roundaboutAt(drive, at);
    // The trip began on this roundabout, so there is no entry to count exits from.
    return onRoundabout(graph, to)
      ? null
      : { type: 'roundabout', at, onto: at, turn: 'slight_left' };
  }
  if (graph.pointMarks[headPointOf(graph, from)] & Mark.miniRoundabout) {
    return miniRoundaboutAt(drive, at, view);
  }
  if (to === reverseOf(from)) return { type: 'uturn', at, onto: at, turn: 'uturn' };
  // An entry and the first exit can share a point of the ring.
  if (ringAfter(graph, from) !== undefined) return roundaboutAt(drive, at);
  return turnAt(drive, at, view, last.type === 'depart' ? Infinity : atM[at] - atM[last.onto]);
}

/** Everything that a driver must be told, from setting off to arriving. */
export function movesOf(drive: Drive, view: VehicleView): Move[] {
  const end = drive.arcs.length;
  const moves: Move[] = [{ type: 'depart', at: 0, onto: 0 }];
  for (let at = skipPlainJunctions(drive, 1); at < end; at = skipPlainJunctions(drive, at + 1)) {
    const last = moves[moves.length - 1];
    const move = moveAt(drive, at, view, last);
    if (!move) continue;
    const joined = joinMoves(drive, last, move);
    if (joined) moves.pop();
    moves.push(joined ?? move);
    at = move.onto;
  }
  moves.push({ type: 'arrive', at: end, onto: end - 1 });
  return moves;
}
