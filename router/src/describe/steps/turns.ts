import type { VehicleView } from '../../plan/path';
import type { Drive } from '../drive';
import { slightly, turnOf } from './angles';
import { type Arm, type Choice, choiceAt, CORNER_DEG, FORK_DEG, tempts } from './choices';
import type { Move } from './move';
import { onLink, onOneWay, rankOf } from './roads';
import { mergeAt, slipRoadAt } from './slipRoads';

const UTURN_DEG = 150;

const straightest = (arms: Arm[]): Arm | undefined =>
  arms.toSorted((a, b) => Math.abs(a.angleDeg) - Math.abs(b.angleDeg))[0];

/** The stem of a T: nothing goes ahead, and the road does not carry on round the other corner. */
function roadEnds({ graph }: Drive, { from, taken, others }: Choice): boolean {
  const [other] = others;
  return (
    others.length === 1 &&
    Math.abs(other.angleDeg) >= CORNER_DEG &&
    other.angleDeg * taken.angleDeg < 0 &&
    Math.abs(other.angleDeg - taken.angleDeg) > 140 &&
    Math.floor(Math.max(other.rank, taken.rank)) <= rankOf(graph, from)
  );
}

/** With one way to go, a driver still expects a word at a corner or on meeting a bigger road. */
function isForcedTurn({ graph }: Drive, { from, taken, others }: Choice): boolean {
  const ours = Math.abs(taken.angleDeg);
  if (others.length === 0) return false;
  if (taken.rank < rankOf(graph, from) && taken.kinship === 0) return ours >= 35;
  const passesNoEntry = others.some((arm) => Math.abs(arm.angleDeg) < 30 && arm.rank <= taken.rank);
  return ours >= CORNER_DEG && (taken.kinship === 0 || passesNoEntry);
}

/** What to say, if anything, at an ordinary junction. */
export function turnAt(drive: Drive, at: number, view: VehicleView): Move | null {
  const { graph } = drive;
  const choice = choiceAt(drive, at, view);
  const { from, taken } = choice;
  const { angleDeg } = taken;
  const size = Math.abs(angleDeg);

  const merge = mergeAt(drive, at, choice);
  if (merge) return merge;
  const betweenOneWays = onOneWay(graph, from) && onOneWay(graph, taken.arc);
  if (betweenOneWays && size >= (taken.kinship > 0 ? UTURN_DEG - 15 : UTURN_DEG + 10)) {
    return { type: 'uturn', at, onto: at, turn: 'uturn', angleDeg };
  }

  const rival = straightest(choice.rivals.filter((arm) => tempts(drive, choice, arm)));
  const side = rival ? angleDeg - rival.angleDeg : angleDeg;
  const splits = rival !== undefined && size < FORK_DEG && Math.abs(rival.angleDeg) < FORK_DEG;
  // Arrows show the straighter branch as ahead and the other as a turn, however gently they part.
  const arrowDeg = splits
    ? Math.sign(side) * (size < Math.abs(rival.angleDeg) && taken.rank <= rival.rank ? 10 : 50)
    : angleDeg;
  const turn = splits ? slightly(side) : turnOf(angleDeg);
  const move: Move = { type: 'turn', at, onto: at, turn, angleDeg: arrowDeg };

  const needed = rival !== undefined || isForcedTurn(drive, choice);
  if (onLink(graph, taken.arc) && !onLink(graph, from)) {
    const slip = slipRoadAt(drive, move);
    if (slip && (needed || (slip.type === 'slip_on' && choice.rivals.length > 0))) return slip;
  }
  if (!needed) return null;
  if (splits && (onOneWay(graph, from) || Math.abs(rival.rank - taken.rank) < 1))
    move.type = 'fork';
  else if (size >= CORNER_DEG && roadEnds(drive, choice)) move.type = 'end_of_road';
  return move;
}
