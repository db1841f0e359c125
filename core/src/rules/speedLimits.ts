import type { Nation, RoadFacts, TravelDirection, Vehicle } from '../model';
import { roadClassOf } from './roadClasses';
import { inGroup, isTowing } from './vehicleGroups';

export type Carriageway = 'single' | 'dual' | 'motorway';

/** The national limits in mph, by class of vehicle. */
export const CLASS_SPEED_LIMITS = {
  car: { single: 60, dual: 70, motorway: 70 },
  towing: { single: 50, dual: 60, motorway: 60 },
  lightGoods: { single: 50, dual: 60, motorway: 70 },
  heavyGoodsEnglandWales: { single: 50, dual: 60, motorway: 60 },
  heavyGoodsElsewhere: { single: 40, dual: 50, motorway: 60 },
} as const satisfies Record<string, Record<Carriageway, number>>;

export type SpeedClass = keyof typeof CLASS_SPEED_LIMITS;

const LORRY_LIMITER_MPH = 56;
const HEAVY_GOODS_ABOVE_T = 7.5;
/** The law goes by unladen weight. Only the plated weight is known, which errs to the lower limit. */
const LIGHT_MOTORHOME_MAX_T = 3.05;

const isHeavyGoods = (vehicle: Vehicle): boolean =>
  inGroup(vehicle, 'goods') && vehicle.weightT > HEAVY_GOODS_ABOVE_T;

export function speedClassOf(vehicle: Vehicle, nation?: Nation): SpeedClass {
  if (isHeavyGoods(vehicle)) {
    return nation === 'england' || nation === 'wales'
      ? 'heavyGoodsEnglandWales'
      : 'heavyGoodsElsewhere';
  }
  if (isTowing(vehicle)) return 'towing';
  const heavyMotorhome = vehicle.kind === 'motorhome' && vehicle.weightT > LIGHT_MOTORHOME_MAX_T;
  return heavyMotorhome || inGroup(vehicle, 'goods') ? 'lightGoods' : 'car';
}

function carriagewayOf(road: RoadFacts): Carriageway {
  if (roadClassOf(road) === 'motorway') return 'motorway';
  return road.dualCarriageway ? 'dual' : 'single';
}

/** The most that this vehicle's class may do on such a road, whatever is posted. */
export function classSpeedLimitMph(road: RoadFacts, vehicle: Vehicle): number {
  const national = CLASS_SPEED_LIMITS[speedClassOf(vehicle, road.nation)][carriagewayOf(road)];
  const forLorries = road.hgvSpeedLimitMph;
  if (forLorries === undefined || !inGroup(vehicle, 'hgv')) return national;
  return isHeavyGoods(vehicle) ? forLorries : Math.min(forLorries, national);
}

/** The limit to show: the lower of the posted and class limits, or null if none is mapped. */
export function speedLimitFor(
  road: RoadFacts,
  vehicle: Vehicle,
  direction: TravelDirection = 'forward',
): number | null {
  const posted =
    (direction === 'backward' ? road.backwardSpeedLimitMph : undefined) ??
    road.speedLimitMph ??
    (inGroup(vehicle, 'hgv') ? road.hgvSpeedLimitMph : undefined);
  return posted === undefined ? null : Math.min(posted, classSpeedLimitMph(road, vehicle));
}

/** The fastest that the vehicle travels anywhere. */
export const topSpeedMph = (vehicle: Vehicle): number =>
  inGroup(vehicle, 'hgv') ? LORRY_LIMITER_MPH : CLASS_SPEED_LIMITS[speedClassOf(vehicle)].motorway;
