import { isUturn } from '../../graph/turns';
import type { VehicleView } from '../../plan/path';
import type { Drive } from '../drive';
import { slightly, turnOf } from './angles';
import { type Arm, type Choice, choiceAt, CORNER_DEG, FORK_DEG, tempts } from './choices';
import { joiningAt } from './joining';
import type { Move } from './move';
import { onLink, onOneWay, rankOf } from './roads';
import { slipRoadAt } from './slipRoads';

const straightest = (arms: Arm[]): Arm | undefined =>
  arms.toSorted((a, b) => Math.abs(a.angleDeg) - Math.abs(b.angleDeg))[0];

/** The stem of a T: nothing goes ahead, and the road does not carry on round the other corner. */
function roadEnds({ graph }: Drive, { from, taken, others }: Choice): boolean {
  const [other] = others;
  return (
    others.length === 1 &&
    Math.abs(taken.angleDeg) >= FORK_DEG - 5 &&
    Math.abs(other.angleDeg) >= CORNER_DEG &&
    other.angleDeg * taken.angleDeg < 0 &&
    Math.abs(other.angleDeg - taken.angleDeg) > 140 &&
    (onLink(graph, from) || Math.floor(Math.max(other.rank, taken.rank)) <= rankOf(graph, from))
  );
}

/** The road ahead cannot be entered, so the driver must be told to take the corner. */
const turnsAtNoEntry = ({ taken, others }: Choice): boolean =>
  Math.abs(taken.angleDeg) >= CORNER_DEG &&
  others.some(
    (arm) => taken.kinship === 0 || (Math.abs(arm.angleDeg) < 30 && arm.rank <= taken.rank),
  );

/** What to say, if anything, at an ordinary junction `sinceLastM` after the last manoeuvre. */
export function turnAt(
  drive: Drive,
  at: number,
  view: VehicleView,
  sinceLastM: number,
): Move | null {
  const { graph } = drive;
  const choice = choiceAt(drive, at, view);
  const { from, taken, rivals } = choice;
  const size = Math.abs(taken.angleDeg);

  if (isUturn(graph, from, taken.arc)) {
    return { type: 'uturn', at, onto: at, turn: 'uturn', angleDeg: taken.angleDeg };
  }

  const rival = straightest(rivals.filter((arm) => tempts(drive, choice, arm)));
  const move: Move = {
    type: 'turn',
    at,
    onto: at,
    turn: turnOf(taken.angleDeg),
    angleDeg: taken.angleDeg,
  };
  if (rival && size < FORK_DEG && Math.abs(rival.angleDeg) < FORK_DEG) {
    const side = Math.sign(taken.angleDeg - rival.angleDeg);
    if (onOneWay(graph, from) || Math.abs(rival.rank - taken.rank) < 1) move.type = 'fork';
    move.turn = slightly(side);
    // Arrows show the straighter branch as ahead and the other as a turn, however gently they part.
    move.angleDeg = side * (size < Math.abs(rival.angleDeg) && taken.rank <= rival.rank ? 10 : 50);
  } else if (roadEnds(drive, choice)) {
    move.type = 'end_of_road';
    if (size < CORNER_DEG) move.turn = taken.angleDeg < 0 ? 'left' : 'right';
  }

  const needed =
    !!rival || turnsAtNoEntry(choice) || (move.type === 'end_of_road' && rivals.length > 0);
  if (onLink(graph, taken.arc) && !onLink(graph, from)) {
    const slip = slipRoadAt(drive, move);
    if (slip && (needed || (slip.type === 'slip_on' && rivals.length > 0))) return slip;
  }
  return needed ? move : joiningAt(drive, at, choice, sinceLastM);
}
