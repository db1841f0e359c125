import {
  type Avoidable,
  bindingSigns,
  type BindingSigns,
  type Hazard,
  isFerry,
  isNarrowerThan,
  judgeWidth,
  roadClassOf,
  type RoadFacts,
  roadHazards,
  type RoadStatus,
  type SignScope,
  spareUnder,
  type TravelDirection,
  type TripWindow,
  type Vehicle,
} from '@wide-berth/core';

import { LEAST_VEHICLES, MODEL_VEHICLES, type Pace } from './bounds';
import { exposurePerM } from './exposure';
import { HAZARD_SPACING_M, hazardCostS, isAtOnePlace } from './hazardCosts';
import { LAST_RESORT } from './lastResorts';
import { hasSigns, type RoadProfile } from './profile';
import { cruisingSpeedMps } from './speeds';

/** Why a road is open to this vehicle for access only. */
export const Zone = { private: 1, signed: 2 } as const;

/** What one vehicle pays for one profile of road in one direction. Costs are in seconds. */
export interface Price {
  secondsPerM: number;
  /** Counted by the searches that avoid narrow roads. */
  exposurePerM: number;
  /** These two are counted by every search, and never reach the travel time. */
  penaltyPerM: number;
  penalty: number;
  /** `Zone` bits. */
  zones: number;
  /** The vehicle breaks a limit or ban, even if it is there for access. */
  breaks: boolean;
  /** Whatever the signs say. Null for a ferry. */
  widthStatus: RoadStatus | null;
  hazardous: boolean;
  /** Most roads have nothing that tells one vehicle of a pace from another. */
  dependsOnVehicle: boolean;
}

export interface Terms {
  vehicle: Vehicle;
  window: TripWindow;
  avoid: readonly Avoidable[];
}

export const IS_AVOIDABLE: Record<Avoidable, (road: RoadFacts) => boolean> = {
  ferries: isFerry,
  tolls: (road) => road.toll === true,
  motorways: (road) => roadClassOf(road) === 'motorway',
};

/** Keeps a route inside an access zone no longer than it needs to be. */
const ZONE_PENALTY_PER_M = 0.3;

function breachCost({ breached, bans }: BindingSigns, vehicle: Vehicle): number {
  const [gravest] = breached;
  if (!gravest) return bans.length > 0 ? LAST_RESORT.rule : 0;
  const { tooTall, tooWide, rule } = LAST_RESORT;
  const base = { height: tooTall, width: tooWide, weight: rule, length: rule }[gravest.dimension];
  const percentOver = Math.ceil((-100 * spareUnder(gravest, vehicle)) / gravest.value);
  return base + (base / 100) * Math.min(percentOver, 100);
}

const widthStatusOf = (road: RoadFacts, vehicle: Vehicle): RoadStatus | null =>
  isFerry(road) ? null : judgeWidth(road, vehicle).status;

const hasWidth = (road: RoadFacts): boolean => road.widthM !== null || road.estWidthM !== undefined;

/** A price that so far holds only the road's zones and hazards. */
function priceObstacles(
  road: RoadProfile,
  vehicle: Vehicle,
  { breached, bans, waived }: BindingSigns,
  hazards: readonly Hazard[],
): Price {
  const zones =
    (road.access || road.gated ? Zone.private : 0) | (waived.length > 0 ? Zone.signed : 0);
  let penalty = 0;
  let penaltyPerM = zones ? ZONE_PENALTY_PER_M : 0;
  for (const hazard of hazards) {
    if (isAtOnePlace(hazard)) penalty += hazardCostS(hazard, vehicle);
    else penaltyPerM += hazardCostS(hazard, vehicle) / HAZARD_SPACING_M;
  }
  return {
    secondsPerM: NaN,
    exposurePerM: NaN,
    penaltyPerM,
    penalty,
    zones,
    breaks: breached.length + bans.length > 0,
    widthStatus: null,
    hazardous: hazards.length > 0,
    dependsOnVehicle:
      hasWidth(road) || hasSigns(road) || !!road.hgvSpeedLimitMph || !!road.features,
  };
}

/** What a road costs a vehicle, and never less than the floor for its pace. */
export function priceRoad(
  road: RoadProfile,
  direction: TravelDirection,
  { vehicle, window, avoid }: Terms,
  floor: Price,
): Price {
  const unwanted = avoid.some((kind) => IS_AVOIDABLE[kind](road));
  if (!unwanted && !floor.dependsOnVehicle) return floor;

  const measured = hasWidth(road);
  const run = { direction, forAccess: true };
  const signs = bindingSigns(road, vehicle, run, window);
  const price = priceObstacles(road, vehicle, signs, roadHazards(road, vehicle, run, window));
  if (isNarrowerThan(road, vehicle)) price.penalty += LAST_RESORT.squeeze;
  if (unwanted) {
    price.penalty += LAST_RESORT.unwanted;
    price.penaltyPerM += LAST_RESORT.unwantedPerM;
  }
  const ownSecondsPerM = road.hgvSpeedLimitMph ? 1 / cruisingSpeedMps(road, vehicle, direction) : 0;
  price.secondsPerM = Math.max(floor.secondsPerM, ownSecondsPerM);
  price.exposurePerM = Math.max(floor.exposurePerM, measured ? exposurePerM(road, vehicle) : 0);
  price.penaltyPerM = Math.max(floor.penaltyPerM, price.penaltyPerM);
  price.penalty = Math.max(floor.penalty, price.penalty + breachCost(signs, vehicle));
  price.widthStatus = measured ? widthStatusOf(road, vehicle) : floor.widthStatus;
  return price;
}

const always = <Sign extends SignScope>(signs: readonly Sign[] = []): Sign[] =>
  signs.filter(({ hours }) => !hours);

/** The least that any vehicle of a pace pays: its model's price, with only the signs that bind all. */
export function floorPrice(road: RoadProfile, direction: TravelDirection, pace: Pace): Price {
  const model = MODEL_VEHICLES[pace];
  const least = LEAST_VEHICLES[pace];
  const unsigned = { ...road, widthM: null, limits: [], bans: [] };
  const untimed = { ...road, limits: always(road.limits), bans: always(road.bans), features: [] };
  const run = { direction, forAccess: true };
  const signs = least ? bindingSigns(untimed, least, run) : bindingSigns(unsigned, model);
  const signHazards = least ? roadHazards(untimed, least, run) : [];
  const price = priceObstacles(road, model, signs, [
    ...roadHazards(unsigned, model),
    ...signHazards,
  ]);
  if (price.breaks) price.penalty += LAST_RESORT.rule;
  if (least && isNarrowerThan(road, least)) price.penalty += LAST_RESORT.squeeze;
  price.secondsPerM = 1 / cruisingSpeedMps(road, model, direction);
  price.exposurePerM = exposurePerM(road, model);
  price.widthStatus = widthStatusOf(road, model);
  return price;
}
