import type { VehicleKind } from '../model';
import { thousandths } from '../units';

export interface AllowedRange {
  min: number;
  max: number;
}

export const VEHICLE_MEASURES = ['widthM', 'heightM', 'weightT', 'lengthM'] as const;
export type VehicleMeasure = (typeof VEHICLE_MEASURES)[number];

export const VEHICLE_LIMITS = {
  widthM: { min: 1.4, max: 2.6 },
  heightM: { min: 1.2, max: 5 },
  weightT: { min: 0.5, max: 44 },
  lengthM: { min: 2, max: 25 },
  hgvWeightT: { min: 3.5, max: 44 },
  nameLength: { min: 1, max: 30 },
} as const satisfies Record<string, AllowedRange>;

export const allowedRange = (measure: VehicleMeasure, kind?: VehicleKind): AllowedRange =>
  VEHICLE_LIMITS[measure === 'weightT' && kind === 'hgv' ? 'hgvWeightT' : measure];

/** `1.4–2.6 m` or `3.5–44 t` */
export function formatAllowedRange(measure: VehicleMeasure, kind?: VehicleKind): string {
  const { min, max } = allowedRange(measure, kind);
  return measure === 'weightT' ? `${min}–${max} t` : `${min.toFixed(1)}–${max.toFixed(1)} m`;
}

export function isAllowed(measure: VehicleMeasure, value: number, kind?: VehicleKind): boolean {
  const { min, max } = allowedRange(measure, kind);
  return thousandths(value) >= thousandths(min) && thousandths(value) <= thousandths(max);
}
