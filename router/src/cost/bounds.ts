import { inGroup, speedClassOf, type Vehicle } from '@wide-berth/core';

/** How much of a road's exposure each search counts. */
export const CAUTION = { fastest: 0, balanced: 0.1, widest: 1 } as const;
export type Preference = keyof typeof CAUTION;

/**
 * A modest vehicle of each pace. No vehicle is charged less for a road than the model of its pace,
 * so that model's costs are lower bounds for all of them, and close ones.
 */
export const MODEL_VEHICLES = {
  car: { kind: 'car', widthM: 1.7, heightM: 1.5, weightT: 1.2, towing: false },
  van: { kind: 'motorhome', widthM: 2.1, heightM: 2, weightT: 3.5, towing: false },
  towing: { kind: 'car_caravan', widthM: 2.1, heightM: 2, weightT: 3, towing: true },
  lorry: { kind: 'hgv', widthM: 2.5, heightM: 3.5, weightT: 18, towing: false },
  artic: { kind: 'hgv', widthM: 2.5, heightM: 4, weightT: 26, towing: false },
} as const satisfies Record<string, Vehicle>;
export type Pace = keyof typeof MODEL_VEHICLES;

/** The least of the lorries at each of their paces. What bars it bars them all, so bounds count it. */
export const LEAST_VEHICLES: Record<'lorry' | 'artic', Vehicle> = {
  lorry: { ...MODEL_VEHICLES.lorry, widthM: 0, heightM: 0, weightT: 7.501 },
  artic: { ...MODEL_VEHICLES.artic, widthM: 0 },
};

export const PACES = Object.keys(MODEL_VEHICLES) as Pace[];
export const PREFERENCES = Object.keys(CAUTION) as Preference[];

/** Names the graph's array of shortcut costs: upwards and downwards in turn, for each shortcut. */
export type BoundName = `bound_${Pace}_${Preference}`;

export const boundName = (pace: Pace, preference: Preference): BoundName =>
  `bound_${pace}_${preference}`;

export const BOUND_NAMES = PACES.flatMap((pace) =>
  PREFERENCES.map((preference) => boundName(pace, preference)),
);

/** Bounds are whole hundredths of a second. Two of the largest still add up within 32 bits. */
export const BOUND_UNITS_PER_S = 100;
export const UNREACHABLE = 2 ** 30 - 1;

export function paceOf(vehicle: Vehicle): Pace {
  const speedClass = speedClassOf(vehicle);
  if (speedClass === 'car' || speedClass === 'towing') return speedClass;
  if (!inGroup(vehicle, 'hgv')) return 'van';
  const isAtLeast = ({ heightM, weightT }: Vehicle): boolean =>
    vehicle.heightM >= heightM && vehicle.weightT >= weightT;
  if (isAtLeast(LEAST_VEHICLES.artic)) return 'artic';
  // A light lorry's limiter holds it to the speeds of a caravan.
  return isAtLeast(LEAST_VEHICLES.lorry) ? 'lorry' : 'towing';
}
