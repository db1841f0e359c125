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
  motorhome: { kind: 'motorhome', widthM: 2.1, heightM: 2.5, weightT: 3.5, towing: false },
  towing: { kind: 'car_caravan', widthM: 2.1, heightM: 2, weightT: 3, towing: true },
  caravan: { kind: 'car_caravan', widthM: 2.1, heightM: 2.5, weightT: 3, towing: true },
  lorry: { kind: 'hgv', widthM: 2.5, heightM: 3.5, weightT: 18, towing: false },
  artic: { kind: 'hgv', widthM: 2.5, heightM: 4, weightT: 26, towing: false },
  tallArtic: { kind: 'hgv', widthM: 2.5, heightM: 4.2, weightT: 26, towing: false },
} as const satisfies Record<string, Vehicle>;
export type Pace = keyof typeof MODEL_VEHICLES;

/** The smallest vehicle of a pace. A sign that bars it bars the whole pace, so the bounds count it. */
export const LEAST_VEHICLES: Partial<Record<Pace, Vehicle>> = {
  motorhome: { ...MODEL_VEHICLES.motorhome, widthM: 2.05, weightT: 3.051, lengthM: 0 },
  caravan: { ...MODEL_VEHICLES.caravan, widthM: 2.05, weightT: 0, lengthM: 0 },
  lorry: { ...MODEL_VEHICLES.lorry, widthM: 0, heightM: 0, weightT: 7.501, lengthM: 0 },
  artic: { ...MODEL_VEHICLES.artic, widthM: 2.45, lengthM: 0 },
  tallArtic: { ...MODEL_VEHICLES.tallArtic, widthM: 2.45, lengthM: 0 },
};

export const PACES = Object.keys(MODEL_VEHICLES) as Pace[];
/** Largest first. */
const HGV_PACES: readonly Pace[] = ['tallArtic', 'artic', 'lorry'];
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

function qualifiesForPace(vehicle: Vehicle, pace: Pace): boolean {
  const least = LEAST_VEHICLES[pace]!;
  return (
    vehicle.widthM >= least.widthM &&
    vehicle.heightM >= least.heightM &&
    vehicle.weightT >= least.weightT
  );
}

export function paceOf(vehicle: Vehicle): Pace {
  const speedClass = speedClassOf(vehicle);
  if (speedClass === 'car') return 'car';
  if (speedClass === 'towing') {
    const isCaravan = vehicle.kind === 'car_caravan' && qualifiesForPace(vehicle, 'caravan');
    return isCaravan ? 'caravan' : 'towing';
  }
  if (vehicle.kind === 'motorhome' && qualifiesForPace(vehicle, 'motorhome')) return 'motorhome';
  if (!inGroup(vehicle, 'hgv')) return 'van';
  // A light lorry's limiter holds it to the speeds of a caravan.
  return HGV_PACES.find((pace) => qualifiesForPace(vehicle, pace)) ?? 'towing';
}
