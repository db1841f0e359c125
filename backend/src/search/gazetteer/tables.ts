import type { LatLon, PlaceKind } from '@wide-berth/core';

import type { Category } from './categories';

/** A row of a map's `place` table, less its index terms. */
export interface PlaceRow extends LatLon {
  id: number;
  label: string;
  address: string;
  kind: PlaceKind;
  category: Category | null;
  /** From 0 to 100. */
  importance: number;
  /** The words of each of its names, with `|` between names. */
  names: string;
  /** The words for its kind and where it is, then `|` and those for what it is near. */
  context: string;
}

export const PLACE_COLUMNS = [
  'id',
  'label',
  'address',
  'kind',
  'category',
  'importance',
  'lon',
  'lat',
  'names',
  'context',
] as const satisfies (keyof PlaceRow)[];

/** To about ten centimetres. */
export const roundDegrees = (degrees: number): number => Math.round(degrees * 1e6) / 1e6;
