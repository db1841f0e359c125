import { LAST_RESORT } from '../cost/lastResorts';
import { zoneEntryCost } from '../cost/Tariff';
import type { Outline } from './ends';
import type { Route } from './route';
import type { Trip } from './Trip';

/** Below this many backward steps, each search can afford to choose its own way in. */
const MIN_WALL_STEPS = 2000;

function entersObstacle({ prices }: Route, index: number): boolean {
  const [previous, price] = [prices[index - 1], prices[index]];
  const entersBreach =
    price.penalty >= LAST_RESORT.squeeze && previous.penalty < LAST_RESORT.squeeze;
  return entersBreach || zoneEntryCost(previous, price) > 0;
}

/**
 * Proving that an obstacle cannot be avoided means searching the whole district behind it. Once the
 * fastest route has done so, its obstacles become waypoints for the other candidates.
 */
export function pinObstacles(trip: Trip, outline: Outline): Outline {
  const { itinerary, fastest } = outline;
  if (itinerary.waypoints.length > 0 || trip.search.wallSteps < MIN_WALL_STEPS) return outline;
  const waypoints = fastest.arcs
    .slice(1, -1)
    .filter((_, index) => entersObstacle(fastest, index + 1))
    .map((arc) => [[arc]]);
  if (waypoints.length > 0) trip.search.forgetWall();
  return { itinerary: { ...itinerary, waypoints }, fastest };
}
