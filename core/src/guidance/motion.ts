import { bearingDeg, distanceM, toLonLat } from '../geo';
import type { Fix } from '../model';

/** A fix vaguer than the off-route distance cannot say whether the vehicle is on the route. */
const MAX_ACCURACY_M = 50;
const ASSUMED_ACCURACY_M = 10;
const TOP_SPEED_MPS = 50;
const SCATTER_M = 50;
/** After this many impossible jumps in a row, it is the old position that is in doubt. */
const MAX_JUMPS = 3;
/** Below walking pace a phone's heading is noise. */
const MOVING_MPS = 1.5;
/** Below this a vehicle is still setting off. */
const UNDER_WAY_MPS = 4;
/** How far apart two fixes must be for their bearing and speed to mean something. */
const BASELINE_M = 25;
const BASELINE_S = 10;

/** What is believed of the vehicle, whatever its route. */
export interface Motion {
  /** The latest credible fix. */
  fix: Fix | null;
  speedMps: number;
  /** The way the vehicle last moved. */
  headingDeg: number | null;
  /** The latest fix of any quality. */
  heard: Fix | null;
  jumps: number;
  /** An earlier fix, for phones that report no speed or heading. */
  baseline: Fix | null;
}

export const NO_MOTION: Motion = {
  fix: null,
  speedMps: 0,
  headingDeg: null,
  heard: null,
  jumps: 0,
  baseline: null,
};

export const accuracyOf = (fix: Fix): number => fix.accuracyM ?? ASSUMED_ACCURACY_M;

export const isMoving = ({ speedMps }: Pick<Motion, 'speedMps'>): boolean => speedMps >= MOVING_MPS;

export const isUnderWay = ({ speedMps }: Motion): boolean => speedMps >= UNDER_WAY_MPS;

/** The furthest that a vehicle can appear to move in a time. */
export const reachM = (seconds: number): number => SCATTER_M + TOP_SPEED_MPS * Math.max(0, seconds);

const apartM = (a: Fix, b: Fix): number => distanceM(toLonLat(a), toLonLat(b));

export const canFollow = (earlier: Fix | null, fix: Fix): boolean =>
  !earlier || apartM(earlier, fix) <= reachM((fix.timeMs - earlier.timeMs) / 1000);

/** Takes in a fix. It was credible if it comes back as `fix`. */
export function observe(motion: Motion, fix: Fix): Motion {
  if (!Number.isFinite(fix.lat + fix.lon + fix.timeMs)) return motion;
  if (accuracyOf(fix) > MAX_ACCURACY_M) return { ...motion, heard: fix };

  // A jump is believed only once a second fix bears it out.
  const jumps = canFollow(motion.fix, fix) || canFollow(motion.heard, fix) ? 0 : motion.jumps + 1;
  if (jumps > 0 && jumps <= MAX_JUMPS) return { ...motion, heard: fix, jumps };

  const baseline = motion.baseline ?? fix;
  const movedM = apartM(baseline, fix);
  const seconds = (fix.timeMs - baseline.timeMs) / 1000;
  const measured = movedM >= BASELINE_M || seconds >= BASELINE_S;
  const speedMps =
    fix.speedMps ??
    (measured && seconds > 0 ? Math.min(TOP_SPEED_MPS, movedM / seconds) : motion.speedMps);
  const course = movedM >= BASELINE_M ? bearingDeg(toLonLat(baseline), toLonLat(fix)) : null;
  const heading = isMoving({ speedMps }) ? (fix.headingDeg ?? course) : null;

  return {
    fix,
    speedMps,
    headingDeg: heading ?? motion.headingDeg,
    heard: fix,
    jumps,
    baseline: measured ? fix : baseline,
  };
}
