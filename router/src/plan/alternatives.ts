import type { Graph } from '../graph/graph';
import { ArcFlag } from '../graph/layout';
import { armsOf, isOpen, lengthOf } from '../graph/read';
import { chainFrom } from '../graph/turns';
import type { Itinerary } from './course';
import type { Outline } from './ends';
import type { Plateaus } from './Plateaus';
import type { Route } from './route';
import type { Trip } from './Trip';

const MAX_LEGS_SEARCHED = 2;
/** On a route with more hubs than this, no single side road is a large part of the way. */
const SIDE_ROAD_MAX_HUBS = 24;
const SIDE_ROAD_MIN_SHARE = 0.2;

/** The longest run of a route between its waypoints, and how many waypoints come before it. */
function longestLeg({ arcs }: Route, { waypoints }: Itinerary): { leg: number; arcs: number[] } {
  let from = 0;
  const legs = [...waypoints, []].map((waypoint, leg) => {
    let to = from;
    while (to < arcs.length - 1 && !waypoint.some(([first]) => first === arcs[to])) to++;
    const found = { leg, arcs: arcs.slice(from, to) };
    from = to + (waypoint[0]?.length ?? 0) - 1;
    return found;
  });
  return legs.reduce((a, b) => (b.arcs.length > a.arcs.length ? b : a));
}

/** Long roads that leave a route and meet no other on the way, which no plateau can show. */
function longSideRoads(graph: Graph, arcs: number[], hubs: number[]): number[] {
  if (hubs.length > SIDE_ROAD_MAX_HUBS) return [];
  const leastM = SIDE_ROAD_MIN_SHARE * lengthOf(graph, arcs);
  const sideRoads = hubs.flatMap((hub, index) =>
    armsOf(graph, graph.hubJunction[hub]).flatMap((arc) => {
      if (!isOpen(graph, arc) || graph.arcFlags[arc] & ArcFlag.inward) return [];
      const chain = chainFrom(graph, arc);
      const rejoins = hubs.indexOf(graph.junctionHub[graph.arcHead[chain[chain.length - 1]]]);
      const leadsBack = arcs.includes(arc ^ 1) || (rejoins >= 0 && rejoins <= index);
      return leadsBack ? [] : { arc, lengthM: lengthOf(graph, chain), open: rejoins < 0 ? 1 : 0 };
    }),
  );
  return sideRoads
    .filter(({ lengthM }) => lengthM >= leastM)
    .sort((a, b) => a.open - b.open || a.lengthM - b.lengthM)
    .map(({ arc }) => arc);
}

/** Routes by way of each promising road that no chosen route takes, the most promising first. */
export function* alternatives(
  trip: Trip,
  plateaus: Plateaus,
  { itinerary, fastest }: Outline,
  chosen: readonly Route[],
): Generator<Route | null> {
  const { graph } = trip;
  const { leg, arcs } = longestLeg(fastest, itinerary);
  const hubs = arcs.map((arc) => graph.junctionHub[graph.arcHead[arc]]).filter((hub) => hub >= 0);
  function* viaArcs(): Generator<number | undefined> {
    const { bound } = trip.weighting('balanced');
    for (const plateau of plateaus.beside(hubs, bound)) yield plateaus.firstArcOf(plateau);
    yield* longSideRoads(graph, arcs, hubs);
  }

  let legsSearched = 0;
  for (const arc of viaArcs()) {
    if (arc === undefined || chosen.some((route) => route.arcs.includes(arc))) continue;
    if (trip.prices.isBarred(arc) || trip.prices.tariff.priceOf(arc).zones) continue;
    const waypoints = itinerary.waypoints.toSpliced(leg, 0, [[arc]]);
    yield trip.findBalancedRoute({ ...itinerary, waypoints });
    legsSearched += itinerary.waypoints.length + 1;
    if (legsSearched >= MAX_LEGS_SEARCHED) return;
  }
}
