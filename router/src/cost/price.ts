import {
  type Avoidable,
  bindingSigns,
  type BindingSigns,
  isFerry,
  isNarrowerThan,
  judgeWidth,
  roadClassOf,
  type RoadFacts,
  roadHazards,
  type RoadStatus,
  spareUnder,
  type TravelDirection,
  type TripWindow,
  type Vehicle,
} from '@wide-berth/core';

import { MODEL_VEHICLES, type Pace } from './bounds';
import { exposurePerM } from './exposure';
import { HAZARD_SPACING_M, hazardCostS, isAtOnePlace } from './hazardCosts';
import { LAST_RESORT } from './lastResorts';
import type { RoadProfile } from './profile';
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
const ZONE_PENALTY_PER_M = 0.1;

function breachCost({ breached, bans }: BindingSigns, vehicle: Vehicle): number {
  const [gravest] = breached;
  if (!gravest) return bans.length > 0 ? LAST_RESORT.rule : 0;
  const { tooTall, tooWide, rule } = LAST_RESORT;
  const base = { height: tooTall, width: tooWide, weight: rule, length: rule }[gravest.dimension];
  const percentOver = Math.ceil((-100 * spareUnder(gravest, vehicle)) / gravest.value);
  return base + (base / 100) * Math.min(percentOver, 100);
}

export function priceRoad(
  road: RoadProfile,
  direction: TravelDirection,
  { vehicle, window, avoid }: Omit<Terms, 'window'> & Partial<Terms>,
): Price {
  const run = { direction, forAccess: true };
  const signs = bindingSigns(road, vehicle, run, window);
  const hazards = roadHazards(road, vehicle, run, window);
  const zones =
    (road.access || road.gated ? Zone.private : 0) | (signs.waived.length > 0 ? Zone.signed : 0);

  const breach = breachCost(signs, vehicle);
  let penalty = breach + (isNarrowerThan(road, vehicle) ? LAST_RESORT.tooWide : 0);
  let penaltyPerM = zones ? ZONE_PENALTY_PER_M : 0;
  for (const hazard of hazards) {
    if (isAtOnePlace(hazard)) penalty += hazardCostS(hazard, vehicle);
    else penaltyPerM += hazardCostS(hazard, vehicle) / HAZARD_SPACING_M;
  }
  if (avoid.some((kind) => IS_AVOIDABLE[kind](road))) {
    penalty += LAST_RESORT.unwanted;
    penaltyPerM += LAST_RESORT.unwantedPerM;
  }
  return {
    secondsPerM: 1 / cruisingSpeedMps(road, vehicle, direction),
    exposurePerM: exposurePerM(road, vehicle),
    penaltyPerM,
    penalty,
    zones,
    breaks: breach > 0,
    widthStatus: isFerry(road) ? null : judgeWidth(road, vehicle).status,
    hazardous: hazards.length > 0,
  };
}

/** The least that any vehicle of this pace pays: its model's price, with no sign to obey. */
export function floorPrice(road: RoadProfile, direction: TravelDirection, pace: Pace): Price {
  const vehicle = MODEL_VEHICLES[pace];
  // A slimmer vehicle may fit where the model does not.
  const widthM = road.widthM === null ? null : Math.max(road.widthM, vehicle.widthM);
  const unsigned = { ...road, widthM, limits: [], bans: undefined };
  return priceRoad(unsigned, direction, { vehicle, avoid: [] });
}

export function raiseToFloor(price: Price, floor: Price): Price {
  price.secondsPerM = Math.max(price.secondsPerM, floor.secondsPerM);
  price.exposurePerM = Math.max(price.exposurePerM, floor.exposurePerM);
  price.penaltyPerM = Math.max(price.penaltyPerM, floor.penaltyPerM);
  price.penalty = Math.max(price.penalty, floor.penalty);
  return price;
}
