/** How hard to look around the goal, and how far to trust the bound, for so many forward steps. */
export interface Stage {
  steps: number;
  approachSteps: number;
  inflation: number;
}

/**
 * Nearly every search ends in the exact stages. One whose costs are far above the bounds, as when
 * avoiding motorways across the country, goes on to trade a little exactness for time.
 */
export const STAGES: readonly Stage[] = [
  { steps: 2000, approachSteps: 30, inflation: 1 },
  { steps: 6000, approachSteps: 400, inflation: 1 },
  { steps: 12000, approachSteps: 2500, inflation: 1 },
  { steps: 6000, approachSteps: 2500, inflation: 1.03 },
  { steps: 8000, approachSteps: 2500, inflation: 1.1 },
  { steps: 15000, approachSteps: 5000, inflation: 1.25 },
  { steps: 40000, approachSteps: 10000, inflation: 1.6 },
];

/** While a search is stalled at an obstacle, the exact search grows by these steps to get past it. */
export const WALLED_IN = { leastSteps: 2000, growth: 3, mostSteps: 60_000 };
