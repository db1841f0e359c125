import { type Bbox, boxesOverlap, rulerAt, toLonLat } from '../geo';
import type { Fix } from '../model';
import type { Guide } from './guide';
import { headingErrorDeg } from './matching';
import { projectionsNear } from './measuredLine';
import { accuracyOf, isMoving, type Motion } from './motion';
import { ON_ROUTE_M } from './offRouteTimer';
import type { Progress } from './progress';

const MIN_STRAY_M = 15;
/** One fix may be noise. */
export const FIXES_TO_WARN = 2;

/** The vehicle is off its route, on a road that leads to a limit it breaks. */
export interface WrongTurn {
  /** Index into the route's nearby limits. */
  approach: number;
  aheadM: number;
  fixes: number;
}

export function wrongTurnAtFix(
  guide: Guide,
  last: WrongTurn | null,
  progress: Progress,
  motion: Motion,
  fix: Fix,
): WrongTurn | null {
  const fromRouteM = progress.phase === 'following' ? progress.awayM : Infinity;
  if (fromRouteM <= Math.min(ON_ROUTE_M, Math.max(MIN_STRAY_M, 2.5 * accuracyOf(fix)))) return null;
  // The warning stays up for a driver who has heeded it and stopped.
  if (!isMoving(motion)) return last;

  const searchBox = rulerAt(fix.lat).bufferPoint(toLonLat(fix), ON_ROUTE_M) as Bbox;
  let nearest: WrongTurn | null = null;
  for (let approach = 0; approach < guide.approaches.length; approach++) {
    const { line, bounds } = guide.approaches[approach];
    if (!boxesOverlap(bounds, searchBox)) continue;
    for (const { atM, awayM, bearingDeg } of projectionsNear(line, toLonLat(fix), ON_ROUTE_M)) {
      const aheadM = line.lengthM - atM;
      const fits = awayM < fromRouteM / 2 && headingErrorDeg(motion, bearingDeg) < 50;
      if (fits && aheadM < (nearest?.aheadM ?? Infinity)) {
        nearest = { approach, aheadM, fixes: (last?.fixes ?? 0) + 1 };
      }
    }
  }
  return nearest;
}
