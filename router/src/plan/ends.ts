import type { RoutePlan } from '@wide-berth/core';

import type { Itinerary } from './course';
import { PlanRefusal } from './refusal';
import type { Route } from './route';
import { bestSnap, fallbackSnaps, MAX_SNAP_M, type Pin, type Snap } from './snap';
import type { Trip } from './Trip';

/** An itinerary that can be driven, with the fastest way to drive it. */
export interface Outline {
  itinerary: Itinerary;
  fastest: Route;
}

function outlineBetween(trip: Trip, origin: Snap, destination: Snap): Outline | null {
  const itinerary = { origin: origin.spots, waypoints: [], destination: destination.spots };
  const fastest = trip.route('fastest', itinerary);
  return fastest && { itinerary, fastest };
}

/** Puts both ends on the nearest roads that connect. */
export function joinEnds(trip: Trip, plan: RoutePlan): Outline {
  const pins: Pin[] = [
    {
      role: 'origin',
      position: [plan.originLon, plan.originLat],
      headingDeg: plan.headingDeg ?? undefined,
    },
    { role: 'destination', position: [plan.destLon, plan.destLat] },
  ];
  const best = pins.map((pin) => {
    const snap = bestSnap(trip.graph, pin);
    if (snap) return snap;
    const end = pin.role === 'origin' ? 'start' : 'destination';
    throw new PlanRefusal(
      'no_road_nearby',
      `The map has no road within ${MAX_SNAP_M / 1000} km of the ${end}.`,
    );
  });
  const nearest = outlineBetween(trip, best[0], best[1]);
  if (nearest) return nearest;

  const [origins, destinations] = best.map((snap, end) => [
    snap,
    ...fallbackSnaps(trip.graph, pins[end], snap),
  ]);
  const pairs = origins
    .flatMap((origin) => destinations.map((destination) => [origin, destination]))
    .slice(1)
    .sort(([a, b], [c, d]) => a.misfitM + b.misfitM - c.misfitM - d.misfitM);
  for (const [origin, destination] of pairs) {
    const outline = outlineBetween(trip, origin, destination);
    if (outline) return outline;
  }
  throw new PlanRefusal('no_route', 'No road or car ferry on the map joins these two places.');
}
