import type { PlannedRoute, RoadStatus, Vehicle } from '../model';
import { windowOf } from './candidates';
import { isMildNarrow, isNarrowerThan, isSingleTrack } from './narrowness';
import { isImpassable, judgeRoad, type RoadReason, type RoadVerdict } from './roadVerdict';
import { extendSpan, type RouteSpan, spanOf } from './routeSpans';

/** An unbroken run of segments that are all Narrow, all Unknown, or Restricted by the same sign. */
export interface FlaggedStretch extends RouteSpan {
  status: Exclude<RoadStatus, 'clear'>;
  /** The gravest verdict in the stretch, and the longest segment that has it. */
  verdict: RoadVerdict;
  worstSegment: number;
  singleTrackM: number;
  /** Narrow, but nowhere enough to announce. */
  mild: boolean;
  /** The vehicle physically cannot get through. */
  impassable: boolean;
}

const NARROW_GRAVITY: readonly RoadReason[] = [
  'narrow_one_way',
  'slow_to_pass',
  'estimated_narrow',
  'single_track',
  'cannot_pass',
  'narrower_than_vehicle',
];

const isGraver = (a: RoadVerdict, b: RoadVerdict): boolean =>
  a.reason === b.reason && 'widthM' in a && 'widthM' in b
    ? a.widthM < b.widthM
    : NARROW_GRAVITY.indexOf(a.reason) > NARROW_GRAVITY.indexOf(b.reason);

/** Neighbouring segments join into one stretch when this is the same for both. */
function causeOf(verdict: RoadVerdict): string {
  switch (verdict.reason) {
    case 'over_limit':
      return `${verdict.limit.dimension} ${verdict.limit.value}`;
    case 'banned':
    case 'narrower_than_vehicle':
      return verdict.reason;
    default:
      return verdict.status;
  }
}

/** Everything on a route that is not Clear, in driving order. */
export function flaggedStretches(
  route: PlannedRoute,
  vehicle: Vehicle,
  startMs: number,
): FlaggedStretch[] {
  const when = windowOf(route, startMs);
  const stretches: FlaggedStretch[] = [];
  let endM = 0;

  route.segments.forEach((segment, index) => {
    const startM = endM;
    endM += segment.lengthM;
    const verdict = judgeRoad(segment, vehicle, segment, when);
    if (!verdict || verdict.status === 'clear') return;

    const sign = 'limit' in verdict ? verdict.limit : 'ban' in verdict ? verdict.ban : undefined;
    const tooNarrow = isNarrowerThan(segment, vehicle);
    const span = spanOf(route, index, startM, tooNarrow ? undefined : sign?.at);
    const impassable = tooNarrow || isImpassable(verdict);
    const singleTrackM =
      verdict.status === 'narrow' && isSingleTrack(segment) ? segment.lengthM : 0;
    const last = stretches[stretches.length - 1];

    if (last?.lastSegment === index - 1 && causeOf(last.verdict) === causeOf(verdict)) {
      extendSpan(last, span);
      last.singleTrackM += singleTrackM;
      last.impassable ||= impassable;
      const longer = segment.lengthM > route.segments[last.worstSegment].lengthM;
      if (isGraver(verdict, last.verdict) || (longer && !isGraver(last.verdict, verdict))) {
        Object.assign(last, { verdict, worstSegment: index });
      }
    } else {
      const { status } = verdict;
      const worst = { verdict, worstSegment: index };
      stretches.push({ ...span, ...worst, status, singleTrackM, mild: false, impassable });
    }
  });

  for (const stretch of stretches) {
    stretch.mild =
      stretch.status === 'narrow' &&
      route.segments
        .slice(stretch.firstSegment, stretch.lastSegment + 1)
        .every((segment) => isMildNarrow(segment, vehicle, stretch.singleTrackM));
  }
  return stretches;
}
