import type { Fix } from '../model';
import { accuracyOf } from './motion';

export const OFF_ROUTE_M = 50;
export const OFF_ROUTE_S = 8;
/** Near enough to count as on the road itself. */
export const ON_ROUTE_M = 30;
/** A longer gap between fixes counts in full only if the timer was already running. */
export const MAX_COUNTED_GAP_S = 4;
const MAX_BRIDGED_GAP_S = 20;
/** A less accurate fix that lies just inside `OFF_ROUTE_M` may really be outside it. */
const PRECISE_FIX_M = 5;
const NOISY_LIMIT_M = 40;
const NOISY_CROSSING_CREDIT_S = 1;

interface TimerState {
  /** The previous fix's distance from the route. */
  awayM: number;
  astrayS: number | null;
}

/** Seconds spent beyond `OFF_ROUTE_M` after a fix at `awayM`, or null if the vehicle is within it. */
export function advanceOffRouteTimer(
  previous: TimerState,
  awayM: number,
  fix: Fix,
  gapS: number,
): number | null {
  const isPrecise = accuracyOf(fix) <= PRECISE_FIX_M;
  const countedS = Math.max(0, Math.min(gapS, MAX_COUNTED_GAP_S));

  if (previous.astrayS !== null) {
    const hasReturned = isPrecise
      ? awayM <= OFF_ROUTE_M - PRECISE_FIX_M
      : awayM <= ON_ROUTE_M / 2 || Math.max(awayM, previous.awayM) <= NOISY_LIMIT_M;
    const isBridged = previous.astrayS >= 1 && gapS > 0 && gapS <= MAX_BRIDGED_GAP_S;
    return hasReturned ? null : previous.astrayS + (isBridged ? gapS : countedS);
  }

  if (awayM <= OFF_ROUTE_M) return null;
  if (previous.awayM <= ON_ROUTE_M / 2 || previous.awayM > OFF_ROUTE_M) return 0;
  // The limit was crossed between the two fixes, or earlier if noise hid the crossing.
  const sinceCrossingS = (countedS * (awayM - OFF_ROUTE_M)) / (awayM - previous.awayM);
  const mayBeLate = !isPrecise && previous.awayM > NOISY_LIMIT_M;
  return sinceCrossingS + (mayBeLate ? NOISY_CROSSING_CREDIT_S : 0);
}
