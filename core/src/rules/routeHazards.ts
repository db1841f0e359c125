import type { PlannedRoute, Vehicle } from '../model';
import { windowOf } from './candidates';
import { type Hazard, roadHazards } from './hazards';
import { extendSpan, type RouteSpan, spanEndM, spanOf } from './routeSpans';

export type RouteHazard = Hazard & RouteSpan;

/** One ford or bridge is often mapped twice: on a way and on its node, or once for each track. */
const SAME_PLACE_M = 30;

function likeness(hazard: Hazard): string {
  if (hazard.kind === 'unmeasured_bridge') return `${hazard.kind} ${hazard.under}`;
  if (hazard.kind === 'tight_fit') return `${hazard.kind} ${hazard.dimension} ${hazard.spareM}`;
  return 'limit' in hazard
    ? `${hazard.kind} ${hazard.limit?.dimension} ${hazard.limit?.value}`
    : hazard.kind;
}

/** A route's hazards in driving order, each unbroken stretch once. */
export function routeHazards(
  route: PlannedRoute,
  vehicle: Vehicle,
  startMs: number,
): RouteHazard[] {
  const when = windowOf(route, startMs);
  const found: RouteHazard[] = [];
  let startM = 0;
  route.segments.forEach((segment, index) => {
    for (const hazard of roadHazards(segment, vehicle, segment, when)) {
      found.push({ ...hazard, ...spanOf(route, index, startM, hazard.at) });
    }
    startM += segment.lengthM;
  });

  const latest = new Map<string, RouteHazard>();
  const merged: RouteHazard[] = [];
  for (const hazard of found.sort((a, b) => a.atM - b.atM)) {
    const earlier = latest.get(likeness(hazard));
    if (!earlier || hazard.atM - spanEndM(earlier) > SAME_PLACE_M) {
      latest.set(likeness(hazard), hazard);
      merged.push(hazard);
      continue;
    }
    extendSpan(earlier, hazard);
    if (earlier.kind === 'steep' && hazard.kind === 'steep' && hazard.percent) {
      earlier.percent = Math.max(earlier.percent ?? 0, hazard.percent);
    }
  }
  return merged;
}
