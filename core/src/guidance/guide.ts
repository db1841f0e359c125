import { type Bbox, boundsOf } from '../geo';
import type { NearbyLimit, PlannedRoute, RouteSegment, Step, Vehicle } from '../model';
import { travelTimeS } from '../rules';
import { type CameraSite, cameraSites } from './cameras';
import { countUpTo, type MeasuredLine, measureLine, measureRoute } from './measuredLine';
import { type RouteWarning, routeWarnings } from './warnings';

/** A turn stays on screen until the vehicle is clearly through it. */
const STEP_HOLD_M = 12;

/** A route prepared once for driving, so that a fix costs the same however long the route is. */
export interface Guide {
  route: PlannedRoute;
  vehicle: Vehicle;
  line: MeasuredLine;
  /** Where and when each segment begins, with a last entry for the route's end. */
  segmentStartsM: readonly number[];
  segmentStartsS: readonly number[];
  freeFlowStartsS: readonly number[];
  /** Where each step but the last gives way to the next. */
  stepEndsM: readonly number[];
  warnings: readonly RouteWarning[];
  cameraSites: readonly CameraSite[];
  approaches: readonly { obstacle: NearbyLimit; line: MeasuredLine; bounds: Bbox }[];
}

function runningTotals(values: readonly number[]): number[] {
  let total = 0;
  return [0, ...values.map((value) => (total += value))];
}

const stepEndM = (step: Step, next: Step): number =>
  step.maneuverType === 'depart'
    ? 0
    : Math.min(step.atM + (step.exitM ?? 0) + STEP_HOLD_M, next.atM);

export function prepareGuide(route: PlannedRoute, vehicle: Vehicle, startMs: number): Guide {
  const { segments, steps } = route;
  const segmentStartsM = runningTotals(segments.map(({ lengthM }) => lengthM));
  return {
    route,
    vehicle,
    line: measureRoute(route),
    segmentStartsM,
    segmentStartsS: runningTotals(segments.map(({ durationS, delayS = 0 }) => durationS + delayS)),
    freeFlowStartsS: runningTotals(segments.map(({ durationS }) => durationS)),
    stepEndsM: steps.slice(0, -1).map((step, index) => stepEndM(step, steps[index + 1])),
    warnings: routeWarnings(route, vehicle, startMs, segmentStartsM),
    cameraSites: cameraSites(route, vehicle, segmentStartsM),
    approaches: route.nearbyLimits.map((obstacle) => ({
      obstacle,
      line: measureLine(obstacle.geometry),
      bounds: boundsOf(obstacle.geometry),
    })),
  };
}

export const segmentIndexAt = ({ route, segmentStartsM }: Guide, atM: number): number =>
  Math.max(0, Math.min(route.segments.length, countUpTo(segmentStartsM, atM, Number)) - 1);

export const segmentAt = (guide: Guide, atM: number): RouteSegment =>
  guide.route.segments[segmentIndexAt(guide, atM)];

export const nextStepIndex = ({ stepEndsM }: Guide, atM: number): number =>
  countUpTo(stepEndsM, atM, Number);

/** The share of a route's time that lies beyond `atM`, given when each segment begins. */
function getTimeShareLeft(guide: Guide, startsS: readonly number[], atM: number): number {
  const { route, segmentStartsM: startsM } = guide;
  const index = segmentIndexAt(guide, atM);
  const share = Math.min(1, (atM - startsM[index]) / (route.segments[index].lengthM || 1));
  const doneS = startsS[index] + (startsS[index + 1] - startsS[index]) * share;
  return 1 - doneS / (startsS[startsS.length - 1] || 1);
}

/** The planned time from a point to the destination, with any traffic that the plan knew of. */
export const plannedTimeLeftS = (guide: Guide, atM: number): number =>
  travelTimeS(guide.route) * getTimeShareLeft(guide, guide.segmentStartsS, atM);

export const getFreeFlowTimeLeftS = (guide: Guide, atM: number): number =>
  guide.route.durationS * getTimeShareLeft(guide, guide.freeFlowStartsS, atM);
