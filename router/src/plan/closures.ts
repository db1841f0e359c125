import type { PlanNotice, RoutePlan } from '@wide-berth/core';

import { arcsAlong, wayOf, waysWithId } from '../graph/read';
import { isClosed } from '../traffic/snapshot';
import { joinEnds } from './ends';
import { includeRoads } from './includes';
import type { Course } from './path';
import { Trip } from './Trip';

type RoadClosed = Extract<PlanNotice, { code: 'road_closed' }>;

function findClosedWayIds({ graph, traffic }: Trip, arcs: readonly number[]): string[] {
  return arcs
    .filter((arc) => traffic !== null && isClosed(traffic, arc))
    .map((arc) => String(graph.wayOsmId[wayOf(graph, arc)]));
}

/** Included roads that are closed where, and in the direction that, the trip would drive them. */
function findClosedIncludes(trip: Trip, plan: RoutePlan): string[] {
  const { graph, search, prices, excludedWays } = trip;
  const includedArcs = plan.includeWayIds
    .flatMap((osmWayId) => waysWithId(graph, Number(osmWayId)))
    .flatMap((way) => arcsAlong(graph, way))
    .flatMap((arc) => [arc, arc ^ 1]);
  if (findClosedWayIds(trip, includedArcs).length === 0) return [];

  const freeFlowTrip = new Trip(graph, search, prices, null, excludedWays);
  const { fastest } = includeRoads(freeFlowTrip, joinEnds(freeFlowTrip, plan), plan.includeWayIds);
  return findClosedWayIds(trip, fastest.arcs).filter((id) => plan.includeWayIds.includes(id));
}

/**
 * Closures that the routes cannot avoid, and those on included roads. During a trip the app includes
 * the roads of its own route, so that it hears of a closure even when there is a way round.
 */
export function getClosureNotices(
  trip: Trip,
  plan: RoutePlan,
  routes: readonly Course[],
): RoadClosed[] {
  if (!trip.traffic) return [];
  const osmWayIds = new Set([
    ...routes.flatMap(({ arcs }) => findClosedWayIds(trip, arcs)),
    ...findClosedIncludes(trip, plan),
  ]);
  return [...osmWayIds].map((osmWayId) => ({ code: 'road_closed', osmWayId }));
}
