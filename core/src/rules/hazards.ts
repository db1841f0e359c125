import type { RoadBan, RoadFacts, RoadFeature, RoadLimit, RoadPoint, Vehicle } from '../model';
import { roadClassOf } from './roadClasses';
import {
  bindingSigns,
  isMeasured,
  type MeasuredLimit,
  type Run,
  runPasses,
  spareUnder,
} from './signs';
import type { TripWindow } from './ukTime';
import { inGroup, isLarge, isTall } from './vehicleGroups';

export const TIGHT_FIT_M = 0.15;

/** Something that matters to this vehicle but is no status, so it never reaches the counts. */
export type Hazard =
  | RoadFeature
  | ({ at?: RoadPoint } & (
      | {
          kind: 'tight_fit';
          dimension: 'height' | 'width';
          spareM: number;
          /** Absent when it is the road's own width that is tight. */
          limit?: MeasuredLimit;
        }
      | { kind: 'low_unknown' | 'unreadable_limit'; limit: RoadLimit }
      /** A length limit, for a large vehicle whose length has not been given. */
      | { kind: 'length_unchecked'; limit: MeasuredLimit }
      /** A limit or ban that the vehicle passes only under "except for access". */
      | { kind: 'access_only'; limit?: MeasuredLimit; ban?: RoadBan }
    ));

export type HazardKind = Hazard['kind'];

function concerns(feature: RoadFeature, road: RoadFacts, vehicle: Vehicle): boolean {
  if (feature.kind === 'advisory') {
    // A lane signed as unsuitable for lorries is no place for a caravan either.
    return !feature.appliesTo || inGroup(vehicle, feature.appliesTo) || isLarge(vehicle);
  }
  if (feature.kind === 'unmeasured_bridge') {
    const roadClass = roadClassOf(road);
    return isTall(vehicle) && roadClass !== 'motorway' && roadClass !== 'trunk';
  }
  return true;
}

/** The hazards on one road, or on one run along it. */
export function roadHazards(
  road: RoadFacts,
  vehicle: Vehicle,
  run?: Run,
  when?: TripWindow,
): Hazard[] {
  const { met, unchecked, waived } = bindingSigns(road, vehicle, run, when);
  const hazards: Hazard[] = [];

  for (const limit of met) {
    const { dimension, at } = limit;
    const spareM = spareUnder(limit, vehicle);
    if ((dimension === 'height' || dimension === 'width') && spareM <= TIGHT_FIT_M) {
      hazards.push({ kind: 'tight_fit', dimension, spareM, limit, at });
    }
  }
  if (road.widthM != null) {
    const spareM = spareUnder({ dimension: 'width', value: road.widthM }, vehicle);
    if (spareM >= 0 && spareM <= TIGHT_FIT_M) {
      hazards.push({ kind: 'tight_fit', dimension: 'width', spareM });
    }
  }
  for (const limit of unchecked) {
    const { at, doubt } = limit;
    if (!isMeasured(limit)) {
      hazards.push({ kind: doubt === 'low' ? 'low_unknown' : 'unreadable_limit', limit, at });
    } else if (isLarge(vehicle)) {
      hazards.push({ kind: 'length_unchecked', limit, at });
    }
  }
  for (const sign of waived) {
    const cause = 'dimension' in sign ? { limit: sign } : { ban: sign };
    hazards.push({ kind: 'access_only', ...cause, at: sign.at });
  }
  for (const feature of road.features ?? []) {
    if (runPasses(feature.at, run) && concerns(feature, road, vehicle)) hazards.push(feature);
  }
  return hazards;
}
