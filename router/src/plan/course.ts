import type { Progress, Weighting } from '../cost/Weighting';
import type { LegSearch, SearchLimits } from '../search/LegSearch';
import { WAYPOINT_STAGES } from '../search/stages';
import { type Course, joinsAtM, leavesAtM } from './path';
import type { Spot } from './snap';

/** Something to pass on the way: any one of these sequences of arcs must be driven. */
export type Waypoint = readonly (readonly number[])[];

export interface Itinerary {
  origin: readonly Spot[];
  waypoints: readonly Waypoint[];
  destination: readonly Spot[];
}

export interface CostedCourse extends Course {
  cost: number;
}

interface Underway extends Progress {
  arcs: number[];
  startM: number;
}

export function costOf(weighting: Weighting, course: Course): number {
  let progress = { state: course.arcs[0], cost: 0 };
  course.arcs.forEach((arc, at) => {
    if (at > 0) progress = weighting.turnOnto(progress, arc);
    const toM = leavesAtM(weighting.graph, course, at);
    progress.cost += weighting.partCost(arc, joinsAtM(course, at), toM);
  });
  return progress.cost;
}

/** The trips that never leave one arc, or never leave one junction. */
function directCourses(weighting: Weighting, { origin, destination }: Itinerary): CostedCourse[] {
  const { arcHead, edgeLengthM } = weighting.graph;
  return origin.flatMap(({ arc, atM: startM }) =>
    destination.flatMap((end) => {
      const atJunctions = startM === 0 && end.atM === edgeLengthM[end.arc >> 1];
      const stays = atJunctions && arcHead[end.arc] === arcHead[arc ^ 1];
      if (!stays && (end.arc !== arc || end.atM < startM)) return [];
      const endM = stays ? 0 : end.atM;
      return { arcs: [arc], startM, endM, cost: weighting.partCost(arc, startM, endM) };
    }),
  );
}

/** The cheapest course through the waypoints in order, choosing the best direction for each. */
export function findCourse(
  search: LegSearch,
  weighting: Weighting,
  itinerary: Itinerary,
  limits: SearchLimits = {},
): CostedCourse | null {
  const { origin, waypoints, destination } = itinerary;
  const stages = limits.stages ?? (waypoints.length > 0 ? WAYPOINT_STAGES : undefined);
  const restOf = (arc: number, fromM: number): number =>
    weighting.partCost(arc, fromM, weighting.graph.edgeLengthM[arc >> 1]);

  let underway: Underway[] = origin.map(({ arc, atM }) => ({
    state: arc,
    cost: restOf(arc, atM),
    arcs: [arc],
    startM: atM,
  }));
  for (const waypoint of waypoints) {
    const starts = underway;
    const goals = waypoint.map((arcs) => ({
      arcs,
      cost: arcs.reduce((sum, arc) => sum + restOf(arc, 0), 0),
    }));
    underway = search.findEach(weighting, starts, goals, { stages }).flatMap((leg) => {
      if (!leg) return [];
      const { arcs: before, startM } = starts[leg.start];
      return { state: leg.state, cost: leg.cost, arcs: before.concat(leg.arcs), startM };
    });
    if (underway.length === 0) return null;
  }

  const direct = waypoints.length === 0 ? directCourses(weighting, itinerary) : [];
  const best = direct.sort((a, b) => a.cost - b.cost).at(0) ?? null;
  const goals = destination.map(({ arc, atM }) => ({
    arcs: [arc],
    cost: weighting.partCost(arc, 0, atM),
  }));
  const maxCost = Math.min(best?.cost ?? Infinity, limits.maxCost ?? Infinity);
  const leg = search.find(weighting, underway, goals, { stages, maxCost });
  if (!leg) return best;
  const { arcs, startM } = underway[leg.start];
  return { arcs: arcs.concat(leg.arcs), startM, endM: destination[leg.goal].atM, cost: leg.cost };
}
