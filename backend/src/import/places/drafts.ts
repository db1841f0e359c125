import type { LonLat, PlaceKind } from '@wide-berth/core';

import type { Category } from '../../search/gazetteer';

/** A place as its own tags describe it, before its surroundings give it an address. */
export interface Draft {
  /** Given early to a street, so that its houses can refer to it. */
  id?: number;
  label: string;
  /** Everything that it answers to. Empty if it is found only by its kind. */
  names: string[];
  kind: PlaceKind;
  category?: Category;
  importance: number;
  point: LonLat;
  /** The edge of a site large enough to have a wrong side. */
  outline?: LonLat[];
  /** Points along a street that is long enough to pass other settlements. */
  alsoAt?: LonLat[];
  /** With any house number. */
  street?: string;
  postcode?: string;
  /** Settlements that its address tags name. */
  postalPlaces?: string[];
}

/** Points along a road that has a name or a number, to describe its neighbours by. */
export interface Frontage {
  name?: string;
  ref?: string;
  points: LonLat[];
}

export interface Gateway {
  point: LonLat;
  role: 'main' | 'entrance' | 'gate';
  isPrivate: boolean;
}

export interface Drive {
  line: LonLat[];
  isPrivate: boolean;
}
