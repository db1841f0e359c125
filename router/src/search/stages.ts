/** How hard to look around the goal, and how far to trust the bound, for so many forward steps. */
export interface Stage {
  steps: number;
  approachSteps: number;
  inflation: number;
  /** Ends the stage early once the search has been stalled for this many steps in a row. */
  maxStalledSteps?: number;
}

/**
 * Nearly every search ends in the exact stages. One whose costs are far above the bounds, as when
 * avoiding motorways across the country, goes on to trade a little exactness for time.
 */
export const STAGES: readonly Stage[] = [
  { steps: 2500, approachSteps: 12, inflation: 1, maxStalledSteps: 300 },
  { steps: 6000, approachSteps: 400, inflation: 1 },
  { steps: 12000, approachSteps: 2500, inflation: 1 },
  { steps: 6000, approachSteps: 2500, inflation: 1.03 },
  { steps: 8000, approachSteps: 2500, inflation: 1.1 },
  { steps: 15000, approachSteps: 5000, inflation: 1.25 },
  { steps: 40000, approachSteps: 10000, inflation: 1.6 },
];

/**
 * While a search is stalled at an obstacle, the exact search grows by these steps to get past it. It
 * stops early once it has paid a share of the stall's cost, which may count several obstacles.
 */
export const WALLED_IN = { leastSteps: 250, growth: 2, mostSteps: 60_000, stallCostShare: 0.03 };

const QUICK_FALLBACK_STAGES: readonly Stage[] = [
  { steps: 1500, approachSteps: 300, inflation: 1.1, maxStalledSteps: 300 },
  { steps: 5000, approachSteps: 1000, inflation: 1.25 },
  { steps: 40000, approachSteps: 5000, inflation: 1.6 },
];

/** For the legs of a route with waypoints, which are too many for each to take long. */
export const WAYPOINT_STAGES: readonly Stage[] = [
  { steps: 1000, approachSteps: 40, inflation: 1, maxStalledSteps: 300 },
  ...QUICK_FALLBACK_STAGES,
];

/** For routes other than the widest and the fastest, which need only be close to the cheapest. */
export const APPROXIMATE_STAGES: readonly Stage[] = [
  { steps: 1500, approachSteps: 12, inflation: 1.02, maxStalledSteps: 300 },
  ...QUICK_FALLBACK_STAGES,
];
