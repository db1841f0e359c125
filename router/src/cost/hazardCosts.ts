import { type Hazard, isLarge, isTall, isTowing, type Vehicle } from '@wide-berth/core';

/** A hazard that runs along a whole road costs as much as one at a point, every so many metres. */
export const HAZARD_SPACING_M = 500;
const VERY_STEEP_PERCENT = 17;

/** The seconds that any route, even the fastest, would spend to miss a hazard. */
export function hazardCostS(hazard: Hazard, vehicle: Vehicle): number {
  const large = isLarge(vehicle);
  switch (hazard.kind) {
    case 'ford':
      return large ? 600 : 180;
    case 'tidal':
      return 900;
    case 'hairpin':
      return large ? 90 : 0;
    case 'unpaved':
      return large ? 240 : 90;
    case 'steep':
      if (!large) return 0;
      if (Math.abs(hazard.percent ?? VERY_STEEP_PERCENT) < VERY_STEEP_PERCENT) return 40;
      return isTowing(vehicle) ? 400 : 150;
    case 'advisory':
      return large ? 900 : 150;
    case 'unmeasured_bridge':
      // Road bridges are mostly built to the standard clearance; arches and gateways are not.
      return { road: 5, railway: 60, aqueduct: 60, building: 120 }[hazard.under];
    case 'low_unknown':
      return isTall(vehicle) ? 1800 : 0;
    case 'unreadable_limit':
      return (hazard.limit.dimension === 'height' ? isTall(vehicle) : large) ? 900 : 0;
    case 'tight_fit':
      return 90;
    case 'length_unchecked':
      return 60;
    case 'access_only':
      return 0;
  }
}

/** A low bridge is as low on a way of ten metres as on a long one. */
export const isAtOnePlace = (hazard: Hazard): boolean =>
  hazard.at !== undefined ||
  hazard.kind === 'ford' ||
  hazard.kind === 'unmeasured_bridge' ||
  ('limit' in hazard && hazard.limit?.dimension === 'height');
