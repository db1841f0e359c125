import type { CandidateVerdict, PlannedRoute, RouteCandidate, Vehicle } from '../model';
import { judgeRoad } from './roadVerdict';
import { type TripWindow, tripWindow } from './ukTime';

type Timed = Pick<PlannedRoute, 'durationS' | 'trafficDurationS'>;
type Counted = Pick<RouteCandidate, 'restrictedCount' | 'narrowCount' | 'unknownCount'>;
export type Rankable = Timed & Counted;

/** With traffic where it is known, and free-flow where it is not. */
export const travelTimeS = (route: Timed): number => route.trafficDurationS ?? route.durationS;

export const windowOf = (route: Timed, startMs: number): TripWindow =>
  tripWindow(startMs, travelTimeS(route));

function candidateVerdict(counts: Counted): CandidateVerdict {
  if (counts.restrictedCount > 0) return 'blocked';
  return counts.narrowCount > 0 || counts.unknownCount > 0 ? 'caution' : 'ok';
}

/** Judges one route for a trip that starts at `startMs`. Alone, it ranks first. */
export function judgeRoute(route: PlannedRoute, vehicle: Vehicle, startMs: number): RouteCandidate {
  const when = windowOf(route, startMs);
  const tally = { clear: 0, narrow: 0, restricted: 0, unknown: 0 };
  const statuses = route.segments.map((segment) => {
    const verdict = judgeRoad(segment, vehicle, segment, when);
    if (!verdict) return null;
    tally[verdict.status] += 1;
    return verdict.status;
  });
  const counts = {
    narrowCount: tally.narrow,
    unknownCount: tally.unknown,
    restrictedCount: tally.restricted,
  };
  return { ...route, ...counts, verdict: candidateVerdict(counts), rank: 1, statuses };
}

/** Negative when `a` ranks ahead of `b`. */
export function compareCandidates(a: Rankable, b: Rankable, avoidNarrow: boolean): number {
  const byWidth = a.narrowCount - b.narrowCount || a.unknownCount - b.unknownCount;
  const byTime = travelTimeS(a) - travelTimeS(b);
  return (
    a.restrictedCount - b.restrictedCount || (avoidNarrow ? byWidth || byTime : byTime || byWidth)
  );
}

export const rankCandidates = <Candidate extends Rankable & { rank: number }>(
  candidates: readonly Candidate[],
  avoidNarrow: boolean,
): Candidate[] =>
  [...candidates]
    .sort((a, b) => compareCandidates(a, b, avoidNarrow))
    .map((candidate, index) => ({ ...candidate, rank: index + 1 }));

/** Judges and ranks the routes that the backend sent. */
export const judgeRoutes = (
  routes: readonly PlannedRoute[],
  vehicle: Vehicle,
  startMs: number,
  avoidNarrow: boolean,
): RouteCandidate[] =>
  rankCandidates(
    routes.map((route) => judgeRoute(route, vehicle, startMs)),
    avoidNarrow,
  );
