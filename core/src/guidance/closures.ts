import type { PlanNotice, RouteCandidate, Vehicle } from '../model';
import { type Guide, segmentIndexAt } from './guide';
import { isNewlyBlocked } from './replanning';

export const getClosedWayIds = (notices: readonly PlanNotice[]): Set<string> =>
  new Set(notices.flatMap((notice) => (notice.code === 'road_closed' ? notice.osmWayId : [])));

/** The offset of the first closed road beyond the current one, or null if there is none. */
export function findClosureM(
  guide: Guide,
  atM: number,
  closedWayIds: ReadonlySet<string>,
): number | null {
  const currentIndex = segmentIndexAt(guide, atM);
  const closedIndex = guide.route.segments.findIndex(
    ({ osmWayId }, index) => index > currentIndex && closedWayIds.has(osmWayId),
  );
  return closedIndex < 0 ? null : guide.segmentStartsM[closedIndex];
}

/** The first candidate that uses no closed road and adds no obstacle to `current`. */
export const findDiversion = (
  current: RouteCandidate,
  candidates: readonly RouteCandidate[],
  closedWayIds: ReadonlySet<string>,
  vehicle: Vehicle,
): RouteCandidate | undefined =>
  candidates.find(
    (candidate) =>
      !candidate.segments.some(({ osmWayId }) => closedWayIds.has(osmWayId)) &&
      !isNewlyBlocked(current, candidate, vehicle),
  );
