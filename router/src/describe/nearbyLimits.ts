import { bindingSigns, type MeasuredLimit, metresInto, type NearbyLimit } from '@wide-berth/core';
import FlatQueue from 'flatqueue';

import { type RoadGraph, WayFlag } from '../graph/layout';
import { directionOf, isOpen, reverseOf, wayOf } from '../graph/read';
import { type Course, type Path, PathFlag, type VehicleView } from '../plan/path';
import { placeAlong } from './arcShape';
import { cachedText, factsOf, perGraph } from './graphTexts';
import { REACH_M, REACH_UNIT_M, reachFor } from './limitReach';
import type { DescribedGraph } from './roadside';

/** Bounds the reply for a lorry among town weight limits. Height and width are never dropped. */
const MAX_LESSER_LIMITS = 150;

/** One arc of a wrong turn. */
interface Stray {
  arc: number;
  before: Stray | null;
  /** Metres along the arc at which the route is left, when the trip starts or ends on it. */
  startM: number;
  /** Metres driven off the route before this arc. */
  strayedM: number;
  forAccess: boolean;
  /** A weight or length limit has been passed, so only something to hit is still news. */
  warned: boolean;
}

interface Encounter {
  stray: Stray;
  limit: MeasuredLimit;
  /** Along the stray's arc. */
  alongM: number;
}

export interface LimitApproach {
  obstacle: Omit<NearbyLimit, 'geometry'>;
  course: Course;
}

const canBeHit = ({ dimension }: MeasuredLimit): boolean =>
  dimension === 'height' || dimension === 'width';

/** Two bits for each edge, one for each of its arcs. All clear between plans. */
const seenEdgesOf = perGraph((graph: RoadGraph) => new Uint8Array(graph.edgeWay.length));
const BOTH_ARCS = 3;

function encounterOn(graph: RoadGraph, stray: Stray, view: VehicleView): Encounter | null {
  const { arc, startM, forAccess } = stray;
  const way = wayOf(graph, arc);
  if (!(graph.wayFlags[way] & WayFlag.hasLimits) || !view.isBarred(arc)) return null;
  const lengthM = graph.edgeLengthM[arc >> 1] - startM;
  const entryOffsetM = graph.edgeOffsetM[arc >> 1] + (arc & 1 ? lengthM : startM);
  const run = { direction: directionOf(arc), entryOffsetM, lengthM, forAccess };
  const { breached } = bindingSigns(factsOf(graph, way), view.vehicle, run, view.window);
  // A limit along the whole of a road that the route is on belongs to the route.
  const limit = breached.find(({ at }) => at || startM === 0);
  if (!limit) return null;
  const intoM = limit.at ? Math.min(Math.max(metresInto(run, limit.at), 0), lengthM) : 0;
  return { stray, limit, alongM: startM + intoM };
}

function approachTo(graph: RoadGraph, { stray, limit, alongM }: Encounter): LimitApproach {
  const arcs = [stray.arc];
  let first = stray;
  for (; first.before; first = first.before) arcs.push(first.before.arc);
  // A limit that starts at the turning has no road before it, so the line runs along its own.
  const endM = stray === first && alongM < 1 ? graph.edgeLengthM[stray.arc >> 1] : alongM;
  const way = wayOf(graph, stray.arc);
  const { lat, lon } = placeAlong(graph, stray.arc, alongM);
  const name = cachedText<string | null>(graph, graph.wayName[way]);
  return {
    obstacle: { osmWayId: String(graph.wayOsmId[way]), name, lat, lon, limit },
    course: { arcs: arcs.reverse(), startM: first.startM, endM },
  };
}

/** The positions, short of the last, of the arcs that end near enough to some limit. */
function endingWithinReach(
  arcs: readonly number[],
  arcHead: Uint32Array,
  reach: Uint8Array,
): number[] {
  const positions: number[] = [];
  for (let at = 0; at < arcs.length - 1; at++) if (reach[arcHead[arcs[at]]] > 0) positions.push(at);
  return positions;
}

/** Limits that the vehicle would break after a wrong turn, each with the shortest way to it. */
export function limitsNear(
  graph: DescribedGraph,
  { arcs, flags, startM, endM }: Path,
  view: VehicleView,
): LimitApproach[] {
  const { junctionFirstArm, armArc, arcHead, edgeLengthM } = graph;
  const reach = reachFor(graph.limitReach, view.vehicle);
  const seen = seenEdgesOf(graph);
  const markedArcs: number[] = [];
  const queue = new FlatQueue<Stray>();
  const encounters: Encounter[] = [];

  const strayedToEndM = (stray: Stray): number =>
    stray.strayedM + edgeLengthM[stray.arc >> 1] - stray.startM;

  const follow = (stray: Stray): void => {
    const met = encounterOn(graph, stray, view);
    if (met) {
      const isNews = canBeHit(met.limit) || !stray.warned;
      if (isNews && stray.strayedM <= REACH_M[met.limit.dimension]) encounters.push(met);
      if (canBeHit(met.limit)) return;
      stray.warned = true;
    }
    const strayedM = strayedToEndM(stray);
    if (strayedM < reach[arcHead[stray.arc]] * REACH_UNIT_M) queue.push(stray, strayedM);
  };

  const branchFrom = (from: number, before: Stray | null, forAccess: boolean): void => {
    const strayedM = before ? strayedToEndM(before) : 0;
    const warned = before?.warned ?? false;
    for (let i = junctionFirstArm[arcHead[from]]; i < junctionFirstArm[arcHead[from] + 1]; i++) {
      const arc = armArc[i];
      const bit = 1 << (arc & 1);
      if (seen[arc >> 1] & bit || arc === reverseOf(from) || !isOpen(graph, arc)) continue;
      seen[arc >> 1] |= bit;
      markedArcs.push(arc);
      follow({ arc, before, startM: 0, strayedM, forAccess, warned });
    }
  };

  const hasAccess = (at: number): boolean => (flags[at] & PathFlag.forAccess) !== 0;
  const carryOn = (arc: number, fromM: number, forAccess: boolean): void =>
    follow({ arc, before: null, startM: fromM, strayedM: 0, forAccess, warned: false });

  const last = arcs.length - 1;
  const turnings = endingWithinReach(arcs, arcHead, reach);
  markedArcs.push(arcs[0], arcs[last]);
  for (const at of turnings) markedArcs.push(arcs[at], arcs[at + 1]);
  for (const arc of markedArcs) seen[arc >> 1] = BOTH_ARCS;
  for (const at of turnings) branchFrom(arcs[at], null, hasAccess(at) || hasAccess(at + 1));
  // Setting off the wrong way, and overshooting the destination.
  carryOn(arcs[last], endM, hasAccess(last));
  if (isOpen(graph, reverseOf(arcs[0]))) {
    carryOn(reverseOf(arcs[0]), edgeLengthM[arcs[0] >> 1] - startM, hasAccess(0));
  }
  for (let stray = queue.pop(); stray; stray = queue.pop()) {
    branchFrom(stray.arc, stray, stray.forAccess);
  }
  for (const arc of markedArcs) seen[arc >> 1] = 0;

  let lesser = 0;
  return encounters
    .filter(({ limit }) => canBeHit(limit) || ++lesser <= MAX_LESSER_LIMITS)
    .map((encounter) => approachTo(graph, encounter));
}
