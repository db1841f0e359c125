import type { VehicleKind, VehicleMeasure } from '@wide-berth/core';

/** Shown as hints only. A filled-in guess would pass for a measurement. */
export const TYPICAL_SIZES: Record<
  VehicleKind,
  Record<VehicleMeasure, [low: number, high: number]>
> = {
  car: { widthM: [1.7, 2], heightM: [1.4, 1.9], weightT: [1.5, 3], lengthM: [3.8, 5] },
  car_caravan: { widthM: [2.2, 2.5], heightM: [2.6, 2.9], weightT: [3, 5], lengthM: [10.5, 13] },
  motorhome: { widthM: [2.05, 2.35], heightM: [2.6, 3.3], weightT: [3.5, 5], lengthM: [5.5, 8.5] },
  van: { widthM: [1.8, 2.1], heightM: [1.9, 2.8], weightT: [2.2, 3.5], lengthM: [4.5, 7] },
  hgv: { widthM: [2.4, 2.55], heightM: [3.5, 4.9], weightT: [7.5, 44], lengthM: [8, 16.5] },
};
