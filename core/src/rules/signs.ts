import type {
  Dimension,
  RoadBan,
  RoadFacts,
  RoadLimit,
  RoadPoint,
  SignScope,
  TravelDirection,
  Vehicle,
} from '../model';
import { thousandths } from '../units';
import { inForceDuring, type TripWindow } from './ukTime';
import { inGroup, sizeOf } from './vehicleGroups';

/** How a road is driven. A RouteSegment is one. Whatever is left out takes the stricter reading. */
export interface Run {
  direction?: TravelDirection;
  entryOffsetM?: number;
  lengthM?: number;
  forAccess?: boolean;
}

export type MeasuredLimit = RoadLimit & { value: number };

export interface BindingSigns {
  /** Limits that the vehicle exceeds, the gravest first. */
  breached: readonly MeasuredLimit[];
  bans: readonly RoadBan[];
  /** Limits in force that the vehicle is within. */
  met: readonly MeasuredLimit[];
  /** Limits in force that cannot be compared: no usable number, or no vehicle length. */
  unchecked: readonly RoadLimit[];
  /** Limits and bans that would bar the vehicle but for "except for access". */
  waived: readonly (MeasuredLimit | RoadBan)[];
}

const NO_SIGNS: BindingSigns = { breached: [], bans: [], met: [], unchecked: [], waived: [] };
const GRAVITY: Record<Dimension, number> = { height: 0, width: 1, weight: 2, length: 3 };
const PLAIN_LIMITS = [
  ['height', 'maxHeightM'],
  ['width', 'maxWidthM'],
  ['weight', 'maxWeightT'],
] as const;
/** Offsets are rounded on the wire, and a sign on a run's very end must not slip through. */
const OFFSET_SLACK_M = 1;

export const isMeasured = (limit: RoadLimit): limit is MeasuredLimit => limit.value !== null;

const hasSigns = (road: RoadFacts): boolean =>
  (road.limits ?? road.bans ?? road.maxHeightM ?? road.maxWidthM ?? road.maxWeightT) != null;

/** Every limit on a road, whoever it binds. */
export const limitsOf = (road: RoadFacts): readonly RoadLimit[] =>
  road.limits ??
  PLAIN_LIMITS.flatMap(([dimension, field]) => {
    const value = road[field];
    return value == null ? [] : { dimension, value, signed: String(value) };
  });

/** Metres from the start of a run to a point on its way; negative if the point is behind it. */
export const metresInto = (
  { direction, entryOffsetM }: { direction: TravelDirection; entryOffsetM: number },
  { offsetM }: RoadPoint,
): number => (direction === 'forward' ? offsetM - entryOffsetM : entryOffsetM - offsetM);

export function runPasses(point: RoadPoint | undefined, run: Run = {}): boolean {
  const { direction, entryOffsetM, lengthM } = run;
  if (!point || !direction || entryOffsetM === undefined || lengthM === undefined) return true;
  const into = metresInto({ direction, entryOffsetM }, point);
  return into >= -OFFSET_SLACK_M && into <= lengthM + OFFSET_SLACK_M;
}

const reaches = (sign: SignScope, vehicle: Vehicle, run?: Run, when?: TripWindow): boolean =>
  (!sign.appliesTo || inGroup(vehicle, sign.appliesTo)) &&
  (!sign.direction || !run?.direction || sign.direction === run.direction) &&
  (!sign.hours || !when || inForceDuring(sign.hours, when)) &&
  runPasses(sign.at, run);

/**
 * Which of a road's limits and bans bind this vehicle on this run at this time.
 * With no run or time, as when browsing, every sign that addresses the vehicle binds.
 */
export function bindingSigns(
  road: RoadFacts,
  vehicle: Vehicle,
  run?: Run,
  when?: TripWindow,
): BindingSigns {
  if (!hasSigns(road)) return NO_SIGNS;
  const breached: MeasuredLimit[] = [];
  const bans: RoadBan[] = [];
  const met: MeasuredLimit[] = [];
  const unchecked: RoadLimit[] = [];
  const waived: (MeasuredLimit | RoadBan)[] = [];

  for (const limit of limitsOf(road)) {
    if (!reaches(limit, vehicle, run, when)) continue;
    const size = sizeOf(vehicle, limit.dimension);
    if (!isMeasured(limit) || size === undefined) unchecked.push(limit);
    else if (thousandths(size) <= thousandths(limit.value)) met.push(limit);
    else if (limit.exceptAccess && run?.forAccess && !limit.physical) waived.push(limit);
    else breached.push(limit);
  }
  for (const ban of road.bans ?? []) {
    if (!reaches(ban, vehicle, run, when)) continue;
    if (ban.exempts?.some((group) => inGroup(vehicle, group))) continue;
    if (thousandths(vehicle.weightT) <= thousandths(ban.overWeightT ?? 0)) continue;
    (ban.exceptAccess && run?.forAccess ? waived : bans).push(ban);
  }
  breached.sort((a, b) => GRAVITY[a.dimension] - GRAVITY[b.dimension] || a.value - b.value);
  return { breached, bans, met, unchecked, waived };
}

/** Metres or tonnes between a vehicle and a limit; negative when it is over. */
export const spareUnder = (
  { dimension, value }: Pick<MeasuredLimit, 'dimension' | 'value'>,
  vehicle: Vehicle,
): number => (thousandths(value) - thousandths(sizeOf(vehicle, dimension) ?? 0)) / 1000;
