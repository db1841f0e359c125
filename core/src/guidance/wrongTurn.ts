import { toLonLat } from '../geo';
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

  let nearest: WrongTurn | null = null;
  for (const [approach, { line }] of guide.approaches.entries()) {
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
