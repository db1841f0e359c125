import {
  getClosedWayIds,
  type Guide,
  isRestOfRoute,
  MAX_INCLUDED_ROADS,
  type PlannedRoute,
  roadsPinningRoute,
  type RoutesRequest,
  type RoutesResponse,
} from '@wide-berth/core';

import type { Backend } from '../../services/backend';

/** One request may find the right corridor and still bypass the jam itself. A second pins that too. */
const MAX_PINNED_REQUESTS = 2;

export interface RouteTraffic {
  /** The rest of the active route with current times, or null if the planner will not return it. */
  rest: PlannedRoute | null;
  closedWayIds: Set<string>;
  /** The planner's own choice of routes from here. */
  alternatives: RoutesResponse;
}

/**
 * Finds the rest of the active route in a fresh plan. A jam or closure can push it out of the best
 * three, so it is then requested by including its roads.
 */
export async function fetchRouteTraffic(
  backend: Backend,
  { plan, vehicle }: RoutesRequest,
  guide: Guide,
  atM: number,
): Promise<RouteTraffic> {
  const alternatives = await backend.routes({ plan, vehicle });
  let response = alternatives;
  let pinnedWayIds: string[] = [];

  for (let pinnedRequests = 0; response.candidates.length > 0; pinnedRequests++) {
    const rest = response.candidates.find((route) => isRestOfRoute(guide, atM, route));
    if (rest) return { rest, closedWayIds: getClosedWayIds(response.notices), alternatives };

    const missedWayIds = roadsPinningRoute(guide, atM, response.candidates[0]);
    const hasNewPins = missedWayIds.some((wayId) => !pinnedWayIds.includes(wayId));
    if (!hasNewPins || pinnedRequests === MAX_PINNED_REQUESTS) break;
    pinnedWayIds = [...missedWayIds, ...pinnedWayIds];
    const wayIds = new Set([...plan.includeWayIds, ...pinnedWayIds]);
    const includeWayIds = [...wayIds].slice(0, MAX_INCLUDED_ROADS);
    response = await backend.routes({ plan: { ...plan, includeWayIds }, vehicle });
  }
  return { rest: null, closedWayIds: getClosedWayIds(response.notices), alternatives };
}
