import type { Dimension, Vehicle, VehicleGroup } from '../model';

const LIGHT_GOODS_MAX_T = 3.5;
/** The lowest common height barrier. */
const TALL_ABOVE_M = 2;

export const isTowing = (vehicle: Vehicle): boolean =>
  vehicle.towing || vehicle.kind === 'car_caravan';

/** Whether a sign for this group addresses the vehicle. A van over 3.5 t is an HGV in law. */
export function inGroup(vehicle: Vehicle, group: VehicleGroup): boolean {
  const { kind, weightT } = vehicle;
  switch (group) {
    case 'goods':
      return kind === 'hgv' || kind === 'van';
    case 'hgv':
      return kind === 'hgv' || (kind === 'van' && weightT > LIGHT_GOODS_MAX_T);
    case 'caravan':
      return kind === 'car_caravan';
    case 'trailer':
      return isTowing(vehicle);
    case 'motorhome':
      return kind === 'motorhome';
  }
}

/** Hard to reverse or turn round: anything towing, a motorhome or an HGV. */
export const isLarge = (vehicle: Vehicle): boolean =>
  isTowing(vehicle) || inGroup(vehicle, 'motorhome') || inGroup(vehicle, 'hgv');

/** Tall enough for a structure of unknown height to matter. */
export const isTall = (vehicle: Vehicle): boolean => vehicle.heightM > TALL_ABOVE_M;

const MEASURE_OF = {
  height: 'heightM',
  width: 'widthM',
  weight: 'weightT',
  length: 'lengthM',
} as const;

/** Metres or tonnes. Undefined for a length that the driver has not given. */
export const sizeOf = (vehicle: Vehicle, dimension: Dimension): number | undefined =>
  vehicle[MEASURE_OF[dimension]];
