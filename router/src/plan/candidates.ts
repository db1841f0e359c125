import { compareCandidates, travelTimeS } from '@wide-berth/core';

import { CAUTION } from '../cost/bounds';
import { LEAST_LAST_RESORT } from '../cost/lastResorts';
import { alternatives } from './alternatives';
import { getMaxDetourS } from './detourLimit';
import type { Outline } from './ends';
import { countRevisits, getSharedShare } from './overlap';
import type { Plateaus } from './Plateaus';
import type { Route } from './route';
import type { Trip } from './Trip';

const MAX_CANDIDATES = 3;
/** A fastest route this like the widest, and no more than this much quicker, is the same route. */
const SAME_ROUTE = { share: 0.97, seconds: 30 };
/** Any other candidate may share no more than this with one already chosen. */
const MAX_SHARED = 0.85;
/** With more, only an alternative is tried, since that balances every leg too. */
const MAX_BALANCED_WAYPOINTS = 1;

const isBlocked = ({ restrictedCount }: Route): boolean => restrictedCount > 0;

/** The widest and the fastest route, and then whichever others are distinct and sensible. */
export function chooseCandidates(trip: Trip, plateaus: Plateaus, outline: Outline): Route[] {
  const { graph } = trip;
  const { itinerary, fastest } = outline;
  const widest = trip.widestRoute(itinerary) ?? fastest;
  // Possible only when one search gave up looking for a way round access zones.
  if (isBlocked(widest) !== isBlocked(fastest)) return [isBlocked(widest) ? fastest : widest];
  const likeness = getSharedShare(graph, fastest, widest);
  const savedS = travelTimeS(widest) - travelTimeS(fastest);
  const isOneRoute = likeness >= SAME_ROUTE.share && savedS < SAME_ROUTE.seconds;
  const chosen = isOneRoute ? [widest] : [widest, fastest];

  const fastestS = travelTimeS(fastest);
  const longestS = Math.max(travelTimeS(widest), fastestS + getMaxDetourS(fastestS));
  const offer = (route: Route | null): void => {
    const isSensible =
      route &&
      isBlocked(route) === isBlocked(fastest) &&
      travelTimeS(route) <= longestS &&
      compareCandidates(route, widest, true) >= 0 &&
      chosen.every((other) => getSharedShare(graph, route, other) <= MAX_SHARED) &&
      route.cost - CAUTION.balanced * route.exposureS - fastest.cost < LEAST_LAST_RESORT &&
      countRevisits(graph, route) <= countRevisits(graph, fastest);
    if (isSensible) chosen.push(route);
  };

  // A route that is both the widest and the fastest is the best balance of the two as well.
  if (!isOneRoute && itinerary.waypoints.length <= MAX_BALANCED_WAYPOINTS) {
    const bestBalancedCost = Math.min(
      fastest.cost + CAUTION.balanced * fastest.exposureS,
      widest.cost - (CAUTION.widest - CAUTION.balanced) * widest.exposureS,
    );
    offer(trip.findBalancedRoute(itinerary, bestBalancedCost));
  }
  if (chosen.length === MAX_CANDIDATES) return chosen;
  for (const route of alternatives(trip, plateaus, outline, chosen)) {
    offer(route);
    if (chosen.length === MAX_CANDIDATES) break;
  }
  return chosen;
}
