import { bearingDeg, distanceM, type LonLat, toLonLat } from '../geo';
import type { NearbyLimit, RouteSegment, Step } from '../model';
import { isSingleTrack, speedLimitFor } from '../rules';
import { type CameraSite, isInAlertRange } from './cameras';
import type { GuidanceState } from './guidance';
import { type Guide, nextStepIndex, plannedTimeLeftS, segmentAt } from './guide';
import { leadsAt } from './leads';
import { countUpTo, headingOnLine, pointOnLine } from './measuredLine';
import { ON_ROUTE_M } from './offRouteTimer';
import type { GuidancePhase } from './progress';
import { CLOSE_TURN_M, gapToNextM } from './turnPrompts';
import { REMOTE_M, type RouteWarning } from './warnings';
import { FIXES_TO_WARN } from './wrongTurn';

/** A point stays on the banner until the vehicle's tail is past it. */
const PASSED_M = 15;

/** Null where none is mapped in that direction on this stretch. */
export interface PassingPlaceGaps {
  aheadM: number | null;
  behindM: number | null;
}

/** All that a screen shows of a drive at one moment. */
export interface GuidanceView {
  phase: GuidancePhase;
  signalLost: boolean;
  at: LonLat;
  /** `at` has been drawn onto the route line, which the vehicle is following. */
  onLine: boolean;
  atM: number;
  headingDeg: number;
  speedMps: number | null;
  /** As the crow flies to the start of the route, while joining it. */
  toStartM: number;
  step: Step;
  /** The road that the step leads onto. */
  stepRoad: RouteSegment;
  toStepM: number;
  /** The junction is near enough for its lanes and what follows it to matter. */
  approaching: boolean;
  thenStep: Step | null;
  road: RouteSegment | null;
  speedLimitMph: number | null;
  leftM: number;
  leftS: number;
  camera: CameraSite | null;
  warning: RouteWarning | null;
  wrongTurn: { obstacle: NearbyLimit; aheadM: number } | null;
  /** Present only on single track. */
  passingPlaces: PassingPlaceGaps | null;
}

/** Lower is more pressing: the gravest first, then what is coming before what has begun. */
function pressure({ severity, spoken, fromM, toM }: RouteWarning, atM: number): number {
  const gravity = ['stop', 'breach', 'caution'].indexOf(severity);
  const begun = fromM < atM - PASSED_M && toM > fromM;
  return gravity * 1e7 + (spoken ? 0 : 500) + (begun ? 1000 : fromM - atM);
}

function passingPlaceGaps(guide: Guide, atM: number, stretch: RouteWarning): PassingPlaceGaps {
  const places = guide.route.passingPlaces;
  const passed = countUpTo(places, atM, (place) => place.atM);
  const [behind, ahead] = [places[passed - 1], places[passed]];
  return {
    aheadM: ahead && ahead.atM <= stretch.toM ? ahead.atM - atM : null,
    behindM: behind && behind.atM >= stretch.fromM ? atM - behind.atM : null,
  };
}

export function guidanceView(guide: Guide, state: GuidanceState): GuidanceView {
  const { line, route, vehicle } = guide;
  const { motion, progress, signalLost, wrongTurn, said } = state;
  const { phase, atM } = progress;
  const following = phase === 'following';
  const onLine = !motion.fix || (following && progress.awayM <= ON_ROUTE_M && !wrongTurn);
  const at = motion.fix && !onLine ? toLonLat(motion.fix) : pointOnLine(line, atM);
  // Until the vehicle has a heading of its own, the map faces the way that it should go.
  const routeHeadingDeg =
    phase === 'joining' && !onLine ? bearingDeg(at, line.points[0]) : headingOnLine(line, atM);
  const road = following && progress.astrayS === null ? segmentAt(guide, atM) : null;

  const index = nextStepIndex(guide, atM);
  const [step, next] = route.steps.slice(index, index + 2);
  const toStepM = Math.max(0, step.atM - atM);
  const approaching = toStepM <= Math.max(500, leadsAt(guide, atM, motion.speedMps).nearM);

  const current = following
    ? guide.warnings.filter(
        ({ choiceM, fromM, toM }, i) =>
          i < said.warnings.next &&
          atM <= toM + PASSED_M &&
          (atM <= choiceM || fromM - atM <= REMOTE_M),
      )
    : [];
  const narrow = current.find(
    (warning) => 'stretch' in warning && warning.severity === 'caution' && warning.fromM <= atM,
  );

  return {
    phase,
    signalLost,
    at,
    onLine,
    atM,
    headingDeg: (onLine ? null : motion.headingDeg) ?? routeHeadingDeg,
    speedMps: motion.fix && !signalLost ? motion.speedMps : null,
    toStartM: distanceM(at, line.points[0]),
    step,
    stepRoad: segmentAt(guide, guide.stepEndsM[index] ?? step.atM),
    toStepM,
    approaching,
    thenStep: next && gapToNextM(step, next) <= 2 * CLOSE_TURN_M ? next : null,
    road,
    speedLimitMph: road && speedLimitFor(road, vehicle, road.direction),
    leftM: line.lengthM - atM,
    leftS: plannedTimeLeftS(guide, atM),
    camera: (following && guide.cameraSites.find((site) => isInAlertRange(site, atM))) || null,
    warning: current.sort((a, b) => pressure(a, atM) - pressure(b, atM))[0] ?? null,
    wrongTurn:
      wrongTurn && wrongTurn.fixes >= FIXES_TO_WARN
        ? { obstacle: guide.approaches[wrongTurn.approach].obstacle, aheadM: wrongTurn.aheadM }
        : null,
    passingPlaces:
      narrow && road && isSingleTrack(road) ? passingPlaceGaps(guide, atM, narrow) : null,
  };
}
