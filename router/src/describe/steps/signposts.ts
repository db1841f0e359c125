import type { Maneuver } from '@wide-berth/core';

import { junctionRefOf, tailOf, wayOf } from '../../graph/read';
import type { Drive } from '../drive';
import { cachedText, signsOn } from '../graphTexts';
import type { Move } from './move';
import { labelOf, onFerry, onLink, onRoundabout } from './roads';
import { endOfLink } from './slipRoads';

/** The unnamed scraps of road inside a junction are no longer than this. */
const JUNCTION_SCRAP_M = 60;

type Signpost = Pick<Maneuver, 'roadName' | 'roadRef' | 'staysOnRoad' | 'towards' | 'junctionRef'>;

/** The position of the road that a move is for, looking past slip roads and scraps. */
function namingPosition(drive: Drive, { type, onto }: Move, next: Move): number {
  const { graph, arcs, atM } = drive;
  if (type !== 'depart' && onLink(graph, arcs[onto])) {
    let end = endOfLink(drive, onto);
    while (type === 'slip_off' && end < arcs.length && onRoundabout(graph, arcs[end])) {
      end = endOfLink(drive, end + 1);
    }
    return end < arcs.length && !onRoundabout(graph, arcs[end]) ? end : onto;
  }
  for (let on = onto; on < next.at && atM[on] - atM[onto] < JUNCTION_SCRAP_M; on++) {
    if (labelOf(graph, arcs[on]) !== 0) return on;
  }
  return onto;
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
  if (label !== 0 && label === labelOf(graph, arcs[at - 1]) && !onLink(graph, arcs[at - 1])) {
    signpost.staysOnRoad = true;
  }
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
