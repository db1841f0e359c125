import type { PlannedRoute, RouteCandidate, RouteSegment, Vehicle } from '../model';
import { isNarrowerThan, travelTimeS } from '../rules';
import { type Guide, segmentIndexAt } from './guide';
import { OFF_ROUTE_M } from './offRouteTimer';

const FIRST_RETRY_MS = 5000;
const LONGEST_RETRY_MS = 60_000;
/** Snapping may put the first or last few metres of the same route on another way. */
const SAME_ROUTE_SLACK_M = 150;
const PINNING_ROADS = 8;
const WORTHWHILE_SAVING = { minS: 180, share: 0.05 };

/** How long to wait after the given number of failed re-plans in a row. */
export const retryGapMs = (failures: number): number =>
  Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** (failures - 1));

const wayIdsOf = (segments: readonly RouteSegment[]): Set<string> =>
  new Set(segments.map(({ osmWayId }) => osmWayId));

const segmentsAhead = (guide: Guide, atM: number): RouteSegment[] =>
  guide.route.segments.slice(segmentIndexAt(guide, atM));

/** The included roads that the driver has yet to reach. */
export function includesAhead(guide: Guide, atM: number, wayIds: readonly string[]): string[] {
  // A driver who misses a turn seems for a moment to have taken it.
  const surelyM = atM - OFF_ROUTE_M;
  return wayIds.filter((id) => {
    const first = guide.route.segments.findIndex(({ osmWayId }) => osmWayId === id);
    return first >= 0 && guide.segmentStartsM[first] > surelyM;
  });
}

/** Whether a new route holds an obstacle that the driver did not accept with the old one. */
export function isNewlyBlocked(
  old: RouteCandidate,
  next: RouteCandidate,
  vehicle: Vehicle,
): boolean {
  const obstaclesOn = ({ segments, statuses }: RouteCandidate): RouteSegment[] =>
    segments.filter((road, i) => statuses[i] === 'restricted' || isNarrowerThan(road, vehicle));
  const accepted = wayIdsOf(obstaclesOn(old));
  return obstaclesOn(next).some(({ osmWayId }) => !accepted.has(osmWayId));
}

const notIn = (roads: readonly RouteSegment[], others: readonly RouteSegment[]): RouteSegment[] => {
  const ids = wayIdsOf(others);
  return roads.filter(({ osmWayId }) => !ids.has(osmWayId));
};

/** Whether a freshly planned route is simply the rest of this one. */
export function isRestOfRoute(guide: Guide, atM: number, { segments }: PlannedRoute): boolean {
  const ahead = segmentsAhead(guide, atM);
  const differing = [...notIn(segments, ahead), ...notIn(ahead.slice(1), segments)];
  return differing.reduce((total, { lengthM }) => total + lengthM, 0) <= SAME_ROUTE_SLACK_M;
}

/** Roads to include so that a plan keeps to the rest of this route rather than a rival. */
export const roadsPinningRoute = (guide: Guide, atM: number, rival: PlannedRoute): string[] => [
  ...wayIdsOf(
    notIn(segmentsAhead(guide, atM).slice(1, -1), rival.segments)
      .sort((a, b) => b.lengthM - a.lengthM)
      .slice(0, PINNING_ROADS),
  ),
];

/** How far along this route a rival leaves it. */
export function partingPointM(guide: Guide, atM: number, rival: PlannedRoute): number {
  const shared = wayIdsOf(rival.segments);
  const current = segmentIndexAt(guide, atM);
  const index = guide.route.segments.findIndex(
    ({ osmWayId }, i) => i > current && !shared.has(osmWayId),
  );
  return guide.segmentStartsM[index] ?? guide.line.lengthM;
}

/** The first candidate that saves real time without being worse for the vehicle in any way. */
export function betterRoute(
  rest: RouteCandidate,
  candidates: readonly RouteCandidate[],
): RouteCandidate | undefined {
  const metresOf = ({ segments, statuses }: RouteCandidate, status: string): number =>
    segments.reduce((total, { lengthM }, i) => total + (statuses[i] === status ? lengthM : 0), 0);
  const enoughS = Math.max(WORTHWHILE_SAVING.minS, travelTimeS(rest) * WORTHWHILE_SAVING.share);
  return candidates.find(
    (candidate) =>
      travelTimeS(rest) - travelTimeS(candidate) >= enoughS &&
      candidate.restrictedCount === 0 &&
      metresOf(candidate, 'narrow') <= metresOf(rest, 'narrow') + 1 &&
      metresOf(candidate, 'unknown') <= metresOf(rest, 'unknown') + SAME_ROUTE_SLACK_M,
  );
}
