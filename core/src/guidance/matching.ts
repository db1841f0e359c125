import { turnAngleDeg } from '../geo';
import type { Projection } from './measuredLine';
import { isMoving, type Motion } from './motion';

/** Degrees between the vehicle's heading and a road's. A stationary vehicle agrees with any. */
export const headingErrorDeg = (motion: Motion, roadDeg: number): number =>
  motion.headingDeg === null || !isMoving(motion)
    ? 0
    : Math.abs(turnAngleDeg(motion.headingDeg, roadDeg));

/** Prefers what is near, points the right way, and lies where the vehicle was expected. */
export function bestFit(
  projections: readonly Projection[],
  motion: Motion,
  expectedM: number,
  spreadM: number,
): Projection | undefined {
  let best: Projection | undefined;
  let least = Infinity;
  for (const projection of projections) {
    const misfit =
      projection.awayM +
      60 * (headingErrorDeg(motion, projection.bearingDeg) / 180) ** 2 +
      10 * Math.log1p(((projection.atM - expectedM) / spreadM) ** 2);
    if (misfit < least) [best, least] = [projection, misfit];
  }
  return best;
}
