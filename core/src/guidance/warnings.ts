import type { PlannedRoute, Vehicle } from '../model';
import {
  type FlaggedStretch,
  flaggedStretches,
  type RouteHazard,
  routeHazards,
  type RouteSpan,
  spanEndM,
} from '../rules';

/** A road that widens for less than this is still, to a driver, the same narrow stretch. */
const SAME_STRETCH_M = 400;
/** Bends, hills and the like are told once for each run of them. */
const SAME_RUN_M = 1500;
export const SAME_JUNCTION_M = 30;
/** Too far ahead to keep in mind, or on the screen. */
export const REMOTE_M = 3000;

/** Hazards that a driver may want to turn away from, rather than just slow down for. */
const WORTH_AVOIDING = new Set<RouteHazard['kind']>([
  'tight_fit',
  'low_unknown',
  'unreadable_limit',
  'length_unchecked',
  'ford',
  'tidal',
  'advisory',
]);

/** A stretch or hazard that the driver is told of on the way. */
export type RouteWarning = {
  fromM: number;
  toM: number;
  /** The last junction that offers another road, or `fromM` where that does not matter. */
  choiceM: number;
  /** `stop`: the vehicle cannot physically pass. `breach`: it may not. */
  severity: 'stop' | 'breach' | 'caution';
  spoken: boolean;
  /** More of the same further on, with no junction between. */
  moreM?: number;
} & ({ stretch: FlaggedStretch } | { hazard: RouteHazard });

function isSpoken(hazard: RouteHazard, earlier: RouteHazard | undefined): boolean {
  if (hazard.kind === 'unmeasured_bridge' && hazard.under === 'road') return false;
  const standsAlone = hazard.kind === 'tight_fit' || hazard.kind === 'ford';
  return standsAlone || !earlier || hazard.atM - spanEndM(earlier) > SAME_RUN_M;
}

/**
 * Many things can lie beyond one remote junction. There, the first of each kind speaks for the rest,
 * which are told as they come. A hazard told of miles early is told again.
 */
function spreadOut(warnings: readonly RouteWarning[]): RouteWarning[] {
  const firsts = new Map<string, RouteWarning>();
  return warnings.flatMap((warning) => {
    const kind = 'hazard' in warning ? warning.hazard.kind : warning.severity;
    const first = firsts.get(kind);
    const onTheSpot = { ...warning, choiceM: warning.fromM };
    if (first && Math.abs(warning.choiceM - first.choiceM) <= SAME_JUNCTION_M) {
      first.moreM = (first.moreM ?? 0) + warning.toM - warning.fromM;
      return onTheSpot;
    }
    firsts.set(kind, warning);
    const forgettable = 'hazard' in warning && warning.fromM - warning.choiceM > REMOTE_M;
    return forgettable ? [warning, onTheSpot] : warning;
  });
}

/** A route's warnings, in the order in which they fall due. */
export function routeWarnings(
  route: PlannedRoute,
  vehicle: Vehicle,
  startMs: number,
  segmentStartsM: readonly number[],
): RouteWarning[] {
  const lastChoiceM = ({ firstSegment }: RouteSpan): number =>
    Math.max(0, segmentStartsM[firstSegment] - (route.segments[firstSegment].lastChoiceM ?? 0));
  const warnings: RouteWarning[] = [];

  let narrow: (RouteWarning & { stretch: FlaggedStretch }) | undefined;
  for (const stretch of flaggedStretches(route, vehicle, startMs)) {
    if (stretch.status === 'unknown' || stretch.mild) continue;
    const breach = stretch.status === 'restricted';
    const severity = stretch.impassable ? 'stop' : breach ? 'breach' : 'caution';
    const [fromM, toM] = [stretch.atM, spanEndM(stretch)];
    if (severity === 'caution' && narrow && fromM - narrow.toM < SAME_STRETCH_M) {
      narrow.toM = toM;
      if (stretch.singleTrackM > narrow.stretch.singleTrackM) narrow.stretch = stretch;
      continue;
    }
    const choiceM = lastChoiceM(stretch);
    const warning = { fromM, toM, choiceM, severity, spoken: true, stretch } as const;
    warnings.push(warning);
    if (severity === 'caution') narrow = warning;
  }

  const latest = new Map<string, RouteHazard>();
  for (const hazard of routeHazards(route, vehicle, startMs)) {
    const kind = `${hazard.kind} ${'under' in hazard && hazard.under} ${'limit' in hazard && hazard.limit?.dimension}`;
    warnings.push({
      fromM: hazard.atM,
      toM: spanEndM(hazard),
      choiceM: WORTH_AVOIDING.has(hazard.kind) ? lastChoiceM(hazard) : hazard.atM,
      severity: 'caution',
      spoken: isSpoken(hazard, latest.get(kind)),
      hazard,
    });
    latest.set(kind, hazard);
  }
  return spreadOut(warnings).sort((a, b) => a.choiceM - b.choiceM || a.fromM - b.fromM);
}
