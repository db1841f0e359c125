import { distanceM, type LonLat, toLonLat } from '../geo';
import type { Fix } from '../model';
import { isFerry } from '../rules';
import { type Guide, nextStepIndex, segmentAt, segmentIndexAt } from './guide';
import { bestFit, headingErrorDeg } from './matching';
import { headingOnLine, projectionsNear } from './measuredLine';
import { accuracyOf, isMoving, isUnderWay, type Motion, reachM } from './motion';
import {
  advanceOffRouteTimer,
  MAX_COUNTED_GAP_S,
  OFF_ROUTE_M,
  OFF_ROUTE_S,
  ON_ROUTE_M,
} from './offRouteTimer';

const SEARCH_M = 150;
const FIXES_TO_REJOIN = 3;
/** Faster than anyone reverses to a passing place. */
const WRONG_WAY_MPS = 5;
/** How much further from the road a driver may go while finding the way out of a site. */
const JOINING_SLACK_M = 250;
const ARRIVAL_M = 25;
/** Stopping or turning off this near the end is arriving too. */
const PARKING_M = 70;
/** Outside a tunnel, a guess at the position is worthless after this long. */
const MAX_RECKONING_S = 20;
/** Ships do not keep to the mapped line. */
const FERRY_LEEWAY = { minM: 500, share: 0.25 };

export type GuidancePhase = 'joining' | 'following' | 'offRoute' | 'arrived';

/** Where the vehicle is in relation to its route. */
export interface Progress {
  phase: GuidancePhase;
  /** Metres along the route, steadied against noise and carried on through gaps in the signal. */
  atM: number;
  /** Where and when a fix last lay on the route. */
  matchedM: number;
  matchedMs: number | null;
  furthestM: number;
  /** From the route at the last credible fix, up to the search radius. */
  awayM: number;
  /** How long the vehicle has been astray, or null if it is not. */
  astrayS: number | null;
  /** Fixes in a row that fit some other part of the route. */
  fitsElsewhere: number;
  /** From where the trip was planned to the start of the route. */
  joinGapM: number;
}

export const progressFrom = (atM: number, joinGapM: number): Progress => ({
  phase: joinGapM > ON_ROUTE_M ? 'joining' : 'following',
  atM,
  matchedM: atM,
  matchedMs: null,
  furthestM: atM,
  awayM: 0,
  astrayS: null,
  fitsElsewhere: 0,
  joinGapM,
});

/** How far to move from the expected position towards a fix. Speed is measured far better than place. */
function trustIn(
  fix: Fix,
  motion: Motion,
  sinceS: number,
  isAtStart: boolean,
  surpriseM: number,
): number {
  if (fix.speedMps === null) return 1;
  // One stray fix must not carry a vehicle that has yet to set off past its first turn.
  if (isAtStart && !isUnderWay(motion)) return 0;
  if (sinceS > MAX_COUNTED_GAP_S || Math.abs(surpriseM) > SEARCH_M) return 1;
  const driftM = isMoving(motion) ? 4 + 3 * sinceS : 2;
  return driftM ** 2 / (driftM ** 2 + accuracyOf(fix) ** 2);
}

/** Matches a fix only as far along as the vehicle could have gone, so a crossing is never a leap. */
function follow(guide: Guide, last: Progress, motion: Motion, fix: Fix, gapS: number): Progress {
  const { line, route, segmentStartsM } = guide;
  const sinceS = last.matchedMs === null ? Infinity : (fix.timeMs - last.matchedMs) / 1000;
  const index = segmentIndexAt(guide, last.matchedM + ON_ROUTE_M);
  const afloat = isFerry(route.segments[index]);
  const leewayM = afloat
    ? Math.max(FERRY_LEEWAY.minM, route.segments[index].lengthM * FERRY_LEEWAY.share)
    : OFF_ROUTE_M;
  const near = projectionsNear(
    line,
    toLonLat(fix),
    Math.max(SEARCH_M, leewayM),
    last.matchedM - reachM(sinceS),
    afloat ? segmentStartsM[index + 1] : last.matchedM + reachM(sinceS),
  );
  const within = near.filter(({ awayM }) => awayM <= leewayM);

  const opposed = headingErrorDeg(motion, headingOnLine(line, last.matchedM)) > 135;
  const recent = sinceS <= MAX_COUNTED_GAP_S;
  const travelM = sinceS <= MAX_RECKONING_S ? motion.speedMps * Math.max(0, sinceS) : 0;
  const expectedM = last.matchedM + (opposed && recent ? -travelM : travelM);
  const fit = bestFit(within, motion, expectedM, recent ? 40 : 200);

  const nearestM = near.reduce((least, { awayM }) => Math.min(least, awayM), SEARCH_M);
  const awayM = afloat && fit ? 0 : nearestM;
  const next = { ...last, awayM, astrayS: advanceOffRouteTimer(last, awayM, fix, gapS) };
  let isAstray = awayM > OFF_ROUTE_M;

  if (fit) {
    const isAtStart =
      last.matchedMs === null &&
      last.matchedM === 0 &&
      distanceM(toLonLat(fix), line.points[0]) <= reachM(1);
    const trust = trustIn(fix, motion, sinceS, isAtStart, fit.atM - expectedM);
    const matchedM = Math.max(0, Math.min(line.lengthM, expectedM + (fit.atM - expectedM) * trust));
    next.matchedM = matchedM;
    next.matchedMs = fix.timeMs;
    next.atM = matchedM < last.atM - ON_ROUTE_M ? matchedM : Math.max(last.atM, matchedM);
    next.furthestM = Math.max(last.furthestM, matchedM);
    if (opposed && motion.speedMps > WRONG_WAY_MPS && matchedM < last.furthestM - OFF_ROUTE_M) {
      isAstray = true;
      next.astrayS = last.astrayS === null ? 0 : last.astrayS + Math.min(gapS, MAX_COUNTED_GAP_S);
    }
  }
  if (isAstray && (next.astrayS ?? 0) > OFF_ROUTE_S) next.phase = 'offRoute';
  return next;
}

/** Looks for the vehicle anywhere on the route, as after a short cut or a diversion. */
function seek(guide: Guide, last: Progress, motion: Motion, fix: Fix): Progress {
  const fitting = projectionsNear(guide.line, toLonLat(fix), ON_ROUTE_M).filter(
    ({ bearingDeg }) => headingErrorDeg(motion, bearingDeg) < 60,
  );
  const fit = bestFit(fitting, motion, last.atM, 200);
  if (!fit) return { ...last, fitsElsewhere: 0 };
  const fitsElsewhere = last.fitsElsewhere + 1;
  if (fitsElsewhere < FIXES_TO_REJOIN) return { ...last, fitsElsewhere };
  return { ...progressFrom(fit.atM, 0), matchedMs: fix.timeMs, awayM: fit.awayM };
}

function hasArrived(guide: Guide, progress: Progress, motion: Motion, point: LonLat): boolean {
  const { line, route } = guide;
  const fromEndM = distanceM(point, line.points[line.points.length - 1]);
  if (progress.phase !== 'following') return fromEndM <= ARRIVAL_M;
  const leftM = line.lengthM - progress.matchedM;
  if (leftM <= ARRIVAL_M && fromEndM <= OFF_ROUTE_M) return true;
  const onLastRoad = nextStepIndex(guide, progress.atM) === route.steps.length - 1;
  return (
    onLastRoad &&
    line.lengthM - progress.atM <= PARKING_M &&
    fromEndM <= 2 * PARKING_M &&
    (progress.astrayS !== null || (!isMoving(motion) && progress.atM > ON_ROUTE_M))
  );
}

/** The progress after a credible fix, which came `gapS` after the credible one before it. */
export function progressAtFix(
  guide: Guide,
  last: Progress,
  motion: Motion,
  fix: Fix,
  gapS: number,
): Progress {
  const point = toLonLat(fix);
  let next = last;
  if (last.phase === 'joining') {
    const fromStartM = distanceM(point, guide.line.points[0]);
    if (fromStartM <= ON_ROUTE_M) next = { ...last, phase: 'following' };
    if (fromStartM > last.joinGapM + JOINING_SLACK_M) next = { ...last, phase: 'offRoute' };
  }
  if (next.phase === 'following') next = follow(guide, next, motion, fix, gapS);
  if (next.phase !== 'following' || next.astrayS !== null) next = seek(guide, next, motion, fix);
  // `last` counts too: after a dropout, a parked vehicle may match an earlier pass of the same spot.
  const arrived = [next, last].some((progress) => hasArrived(guide, progress, motion, point));
  return arrived ? { ...next, phase: 'arrived' } : next;
}

/** Carries on at the last speed without fixes, but never through a turn that may not be taken. */
export function progressByReckoning(
  guide: Guide,
  last: Progress,
  motion: Motion,
  nowMs: number,
): Progress {
  const { phase, astrayS, matchedM, matchedMs } = last;
  if (phase !== 'following' || astrayS !== null || matchedMs === null) return last;
  const sinceS = (nowMs - matchedMs) / 1000;
  if (!isMoving(motion) || (sinceS > MAX_RECKONING_S && !segmentAt(guide, last.atM).tunnel)) {
    return last;
  }
  const { steps } = guide.route;
  const index = nextStepIndex(guide, matchedM);
  const turn = steps[index].atM > matchedM ? steps[index] : (steps[index + 1] ?? steps[index]);
  const atM = Math.min(turn.atM, matchedM + motion.speedMps * sinceS);
  return atM > last.atM ? { ...last, atM } : last;
}
