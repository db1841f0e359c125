import {
  type Avoidable,
  bindingSigns,
  isLarge,
  type LonLat,
  type Obstacle,
  type PlanNotice,
} from '@wide-berth/core';

import { LEAST_VEHICLES, MODEL_VEHICLES } from '../cost/bounds';
import { LAST_RESORT } from '../cost/lastResorts';
import { IS_AVOIDABLE } from '../cost/price';
import { runOn } from '../cost/TripPrices';
import { Weighting } from '../cost/Weighting';
import { pathLine, placeAlong } from '../describe';
import type { RoadNetwork } from '../graph/layout';
import { parseText, roadOf, wayOf } from '../graph/read';
import { findMove, isUturn, type SequenceRule } from '../graph/turns';
import { APPROXIMATE_STAGES } from '../search/stages';
import { findCourse, type Itinerary } from './course';
import { type GeometryForm, joinsAtM, leavesAtM, PathFlag } from './path';
import { breaksSign, type Route } from './route';
import type { Trip } from './Trip';

export type Notice = PlanNotice<LonLat[] | string>;

function describeObstacle({ graph, prices }: Trip, route: Route, index: number): Obstacle {
  const arc = route.arcs[index];
  const road = roadOf(graph, wayOf(graph, arc));
  const [startM, endM] = [joinsAtM(route, index), leavesAtM(graph, route, index)];
  const forAccess = (route.flags[index] & PathFlag.forAccess) !== 0;
  const run = { ...runOn(graph, arc, startM, endM), forAccess };
  const { breached, bans } = bindingSigns(road, prices.vehicle, run, prices.window);
  const { lat, lon } = (breached[0] ?? bans[0])?.at ?? placeAlong(graph, arc, startM);
  const sign = breached.length > 0 ? { limit: breached[0] } : { ban: bans[0] };
  return { osmWayId: road.osmWayId, name: road.name, lat, lon, ...sign };
}

/** The signs that some routes break, once for each way, in driving order. */
function* findObstacles(trip: Trip, routes: readonly Route[]): Generator<Obstacle> {
  const seenWays = new Set<number>();
  for (const route of routes) {
    for (let index = 0; index < route.arcs.length; index++) {
      const way = wayOf(trip.graph, route.arcs[index]);
      if (!breaksSign(route, index) || seenWays.has(way)) continue;
      seenWays.add(way);
      yield describeObstacle(trip, route, index);
    }
  }
}

function turnsRound(graph: RoadNetwork, { arcs, cost }: Route): boolean {
  if (cost < LAST_RESORT.uturn) return false;
  let state = arcs[0];
  return arcs.slice(1).some((arc, before) => {
    const move = findMove(graph, state, arc);
    state = move < 0 ? arc : graph.moveTo[move];
    const rules = move < 0 ? null : parseText<SequenceRule[] | null>(graph, graph.moveRules[move]);
    return isUturn(graph, arcs[before], arc) || rules?.includes('uturn');
  });
}

/** Explains a detour by the first sign that keeps this vehicle off a small car's direct route. */
function directRouteBarred(
  trip: Trip,
  itinerary: Itinerary,
  unavoidable: readonly Obstacle[],
  form: GeometryForm,
): Notice[] {
  const { graph, prices, search, excludedWays } = trip;
  // A large vehicle's bounds steer its search clear of most signs, so it may not have met the obstacle.
  if (!prices.metBarredRoad && !(prices.tariff.pace in LEAST_VEHICLES)) return [];
  const carPrices = prices.with({ vehicle: MODEL_VEHICLES.car });
  const direct = findCourse(
    search,
    new Weighting(carPrices, 'fastest', { excludedWays }),
    { ...itinerary, waypoints: [] },
    { stages: APPROXIMATE_STAGES },
  );
  if (!direct?.arcs.some((arc) => prices.isBarred(arc))) return [];
  for (const obstacle of findObstacles(trip, [trip.time(direct)])) {
    if (unavoidable.some(({ osmWayId }) => osmWayId === obstacle.osmWayId)) continue;
    const geometry = pathLine(graph, direct, form);
    return [{ code: 'direct_route_barred', osmWayId: obstacle.osmWayId, obstacle, geometry }];
  }
  return [];
}

/** What the driver should know about the candidates as a whole. */
export function noticesFor(
  trip: Trip,
  itinerary: Itinerary,
  routes: readonly Route[],
  avoid: readonly Avoidable[],
  form: GeometryForm,
): Notice[] {
  const { graph, prices } = trip;
  const notices: Notice[] = [];
  const blockedRoutes = routes.filter(({ restrictedCount }) => restrictedCount > 0);
  const obstacles = [...findObstacles(trip, blockedRoutes)];
  if (obstacles.length > 0) notices.push({ code: 'no_legal_route', obstacles });
  notices.push(...directRouteBarred(trip, itinerary, obstacles, form));
  for (const kind of new Set(avoid)) {
    const isAvoided = (arc: number): boolean => IS_AVOIDABLE[kind](prices.profiles.profileOf(arc));
    if (routes.some(({ arcs }) => arcs.some(isAvoided))) {
      notices.push({ code: 'avoid_impossible', avoid: kind });
    }
  }
  if (isLarge(prices.vehicle) && routes.some((route) => turnsRound(graph, route))) {
    notices.push({ code: 'uturn_needed' });
  }
  return notices;
}
