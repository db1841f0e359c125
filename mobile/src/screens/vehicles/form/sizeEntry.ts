import {
  isAllowed,
  parseLengthM,
  parseWeightT,
  toFeetInches,
  type Units,
  type VehicleKind,
  type VehicleMeasure,
} from '@wide-berth/core';

/** What the driver sees in one size's boxes. */
export interface SizeEntry {
  text: string;
  inches: string;
  /** The size that the boxes were filled from. It stands until they are edited, so nothing drifts. */
  exact?: number;
}

export type SizeFault = 'missing' | 'unreadable' | 'partFeet' | 'inches' | 'range';

export interface SizeReading {
  value?: number;
  fault?: SizeFault;
}

export const entersFeet = (measure: VehicleMeasure, units: Units): boolean =>
  units === 'imperial' && measure !== 'weightT';

export function entryOf(
  measure: VehicleMeasure,
  value: number | undefined,
  units: Units,
): SizeEntry {
  if (value === undefined) return { text: '', inches: '' };
  if (!entersFeet(measure, units)) return { text: String(value), inches: '', exact: value };
  const { feet, inches } = toFeetInches(value, 'up');
  return { text: String(feet), inches: String(inches), exact: value };
}

function parseFeet(feet: string, inches: string): number | SizeFault {
  // 9.10 may mean 9'10", which is nine inches more than 9.1 feet.
  if (/^\d*[.,]\d*$/.test(feet)) return 'partFeet';
  if (/^\d+$/.test(feet)) return parseLengthM(`${feet}'${inches}`) ?? (inches ? 'inches' : 'range');
  return parseLengthM(`${feet} ${inches}`) ?? 'unreadable';
}

function parseEntry(measure: VehicleMeasure, entry: SizeEntry, units: Units): number | SizeFault {
  const [text, inches] = [entry.text.trim(), entry.inches.trim()];
  if (text === '') return 'missing';
  if (entersFeet(measure, units)) return parseFeet(text, inches);
  const parsed = (measure === 'weightT' ? parseWeightT : parseLengthM)(text);
  return parsed ?? (Number(text) <= 0 ? 'range' : 'unreadable');
}

export function readEntry(
  measure: VehicleMeasure,
  entry: SizeEntry,
  units: Units,
  kind?: VehicleKind,
): SizeReading {
  if (measure === 'lengthM' && `${entry.text}${entry.inches}`.trim() === '') return {};
  const value = entry.exact ?? parseEntry(measure, entry, units);
  if (typeof value !== 'number') return { fault: value };
  return isAllowed(measure, value, kind) ? { value } : { value, fault: 'range' };
}

/** The same size in other units. What cannot be read is left as typed. */
export function convertEntry(
  measure: VehicleMeasure,
  entry: SizeEntry,
  from: Units,
  to: Units,
): SizeEntry {
  const { value } = readEntry(measure, entry, from);
  return value === undefined ? { text: entry.text, inches: '' } : entryOf(measure, value, to);
}
