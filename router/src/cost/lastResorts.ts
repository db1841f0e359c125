/**
 * Costs, in seconds, of what a route does only when it must. Each outweighs any real sum of those
 * above it, so one search finds the legal route or, failing that, the least harmful one.
 */
export const LAST_RESORT = {
  /** For each edge of lane by which the widest route would get round a jam or a closure. */
  newLane: 4e4,
  /** For each edge, and each metre, that the driver asked to keep off. */
  unwanted: 2e5,
  unwantedPerM: 200,
  /** For a vehicle that is hard to turn round. */
  uturn: 1e8,
  closedRoad: 4e8,
  /** For entering roads that are open for access only. */
  accessZone: 4e9,
  /** For each edge narrower than the vehicle, which is legal, and may be possible with the verges. */
  squeeze: 3e10,
  /** For each edge on which a weight limit, a length limit or a ban is broken. */
  rule: 5e11,
  tooWide: 5e12,
  tooTall: 5e13,
} as const;

/** A step up in cost of at least this much is a last resort rather than a long road. */
export const LEAST_LAST_RESORT = LAST_RESORT.newLane / 2;

/** Rises with each U-turn, closure, zone or breach in a cost, and with nothing less. */
export const gravityOf = (cost: number): number => Math.floor(cost / LAST_RESORT.uturn);
