import type { Maneuver } from '@wide-berth/core';

import { junctionRefOf, tailOf, wayOf } from '../../graph/read';
import type { Drive } from '../drive';
import { cachedText, signsOn } from '../graphTexts';
import type { Move } from './move';
import { labelOf, onFerry, onLink, onOneWay, onRoundabout } from './roads';
import { endOfLink } from './slipRoads';

/** The unnamed scraps of road inside a junction are no longer than this. */
const JUNCTION_SCRAP_M = 60;

type Signpost = Pick<Maneuver, 'roadName' | 'roadRef' | 'staysOnRoad' | 'towards' | 'junctionRef'>;

/** The position of the road that a move is for, looking past slip roads and scraps. */
function namingPosition(drive: Drive, { type, onto }: Move, next: Move): number {
  const { graph, arcs, atM } = drive;
  // "For the A48" may name a road beyond a roundabout, where "onto the A48" may not.
  const pointsAhead = type === 'slip_off' || (type === 'fork' && onOneWay(graph, arcs[onto]));
  let first = type === 'depart' ? onto : endOfLink(drive, onto);
  while (pointsAhead && first < arcs.length && onRoundabout(graph, arcs[first])) {
    first = endOfLink(drive, first + 1);
  }
  if (first === arcs.length || onRoundabout(graph, arcs[first])) return onto;

  const end = pointsAhead || first >= next.at ? arcs.length : next.at;
  const reachM = (pointsAhead ? 4 : 1) * JUNCTION_SCRAP_M;
  for (let on = first; on < end && atM[on] - atM[first] < reachM; on++) {
    if (labelOf(graph, arcs[on]) !== 0 && !onRoundabout(graph, arcs[on])) return on;
  }
  return onto;
}

/** What the road before a position is called, looking back past scraps. 0 on a slip road. */
function labelBefore({ graph, arcs, atM }: Drive, at: number): number {
  let on = at - 1;
  const isScrap = (): boolean => onOneWay(graph, arcs[on]) && labelOf(graph, arcs[on]) === 0;
  while (on > 0 && isScrap() && atM[at] - atM[on] < JUNCTION_SCRAP_M) on--;
  return onLink(graph, arcs[on]) ? 0 : labelOf(graph, arcs[on]);
}

/** What the signs at a move say. */
export function signpostFor(drive: Drive, move: Move, next: Move): Signpost {
  const { graph, arcs, atM } = drive;
  const { type, at, onto } = move;
  const named = arcs[namingPosition(drive, move, next)];
  const way = wayOf(graph, named);
  const signpost: Signpost = {
    roadName: cachedText(graph, graph.wayName[way]),
    roadRef: cachedText<string | null>(graph, graph.wayRef[way]) ?? undefined,
  };
  if (type === 'depart' || type === 'merge' || onFerry(graph, named)) return signpost;

  const label = labelOf(graph, named);
  if (label !== 0 && label === labelBefore(drive, at)) signpost.staysOnRoad = true;
  for (let on = type === 'roundabout' ? onto : at; on < next.at; on++) {
    if (atM[on] - atM[onto] > JUNCTION_SCRAP_M && !onLink(graph, arcs[on])) break;
    const signs = signsOn(graph, arcs[on]);
    if (!signs?.destinations && !signs?.destinationRefs) continue;
    signpost.towards = signs.destinations;
    const [signedRef] = signs.destinationRefs ?? [];
    const agrees = signs.destinationRefs?.some((ref) => ref === signpost.roadRef);
    if (signedRef && !agrees && onLink(graph, arcs[on]) && type !== 'turn') {
      signpost.roadRef = signedRef;
      signpost.staysOnRoad = undefined;
    }
    break;
  }
  if (type === 'slip_off' || type === 'fork') {
    signpost.junctionRef =
      junctionRefOf(graph, tailOf(graph, arcs[at])) ?? signsOn(graph, arcs[at])?.junctionRef;
  }
  return signpost;
}
