import { ArcFlag, WayFlag } from '../../graph/layout';
import { reverseOf, wayOf } from '../../graph/read';
import type { VehicleView } from '../../plan/path';
import type { Drive } from '../drive';
import { angleBetween } from './angles';
import { kinship, MOTORWAY, onFerry, onLink, onOneWay, rankOf, SERVICE } from './roads';

/** From here on a change of direction at a junction feels like a turn, whichever road has priority. */
export const CORNER_DEG = 55;
export const FORK_DEG = 45;

/** A road out of a junction, as the arriving driver sees it. */
export interface Arm {
  arc: number;
  angleDeg: number;
  /** Lower for a bigger road. A slip road ranks just under its parent. */
  rank: number;
  kinship: number;
}

export interface Choice {
  from: number;
  taken: Arm;
  /** The other roads that a driver would notice, whether or not they may be entered. */
  others: Arm[];
  /** Those of them that may. */
  rivals: Arm[];
}

export function choiceAt({ graph, arcs }: Drive, at: number, view: VehicleView): Choice {
  const from = arcs[at - 1];
  const to = arcs[at];
  const armOf = (arc: number): Arm => ({
    arc,
    angleDeg: angleBetween(graph, from, arc),
    rank: rankOf(graph, arc) + (onLink(graph, arc) ? 0.5 : 0),
    kinship: kinship(graph, from, arc),
  });
  const isEntrance = (arc: number): boolean =>
    rankOf(graph, arc) >= SERVICE ||
    ((graph.wayFlags[wayOf(graph, arc)] & WayFlag.accessOnly) !== 0 &&
      (graph.arcFlags[arc] & ArcFlag.inward) !== 0 &&
      kinship(graph, from, arc) === 0);
  const onPublicRoad = !isEntrance(from) && !isEntrance(to);

  const others: Arm[] = [];
  const junction = graph.arcHead[from];
  for (let i = graph.junctionFirstArm[junction]; i < graph.junctionFirstArm[junction + 1]; i++) {
    const arc = graph.armArc[i];
    if (arc === to || arc === reverseOf(from) || onFerry(graph, arc)) continue;
    if (!onPublicRoad || !isEntrance(arc)) others.push(armOf(arc));
  }
  const rivals = others.filter(({ arc }) => view.mayTurn(from, arc));
  return { from, taken: armOf(to), others, rivals };
}

/** Whether a driver who was told nothing might take this road in place of the route. */
export function tempts({ graph }: Drive, { from, taken }: Choice, rival: Arm): boolean {
  const ours = Math.abs(taken.angleDeg);
  const theirs = Math.abs(rival.angleDeg);
  const lesserBy = rival.rank - taken.rank;
  const leavesBiggerRoad = lesserBy < 0 && taken.rank > rankOf(graph, from);
  if (leavesBiggerRoad && !onLink(graph, from)) return true;

  // Where a carriageway divides, the lane matters however straight the route runs.
  const divides = onOneWay(graph, from) && ours < FORK_DEG && theirs < ours + 25;
  const bothLinks = onLink(graph, taken.arc) && onLink(graph, rival.arc);
  if (divides && (bothLinks || (lesserBy === 0 && taken.rank === MOTORWAY))) return true;

  if (lesserBy > 0 && taken.kinship >= rival.kinship && taken.rank === rankOf(graph, from)) {
    // The white lines follow the bigger road round a bend.
    if (lesserBy > 1) return ours >= 80 || (ours >= CORNER_DEG && theirs < 30);
    return ours >= CORNER_DEG || (ours > 30 && theirs < ours - 15);
  }
  if (onLink(graph, rival.arc) && !onLink(graph, taken.arc)) return ours > 30;
  if (ours >= CORNER_DEG) return true;
  return theirs < ours + (taken.kinship > rival.kinship && lesserBy >= 0 ? 15 : 35);
}
