const MAX_SHARE = 0.5;
const LONG_TRIP_MAX_SHARE = 0.25;
const SHORT_DETOUR_S = 900;

/**
 * How much longer than the best route, of `bestS` seconds, an alternative may take. Half as long
 * again is a fair choice across a town, and a pointless detour across a county.
 */
export const getMaxDetourS = (bestS: number): number =>
  Math.min(MAX_SHARE * bestS, Math.max(SHORT_DETOUR_S, LONG_TRIP_MAX_SHARE * bestS));
