export const VEHICLE_KINDS = ['car', 'car_caravan', 'motorhome', 'van', 'hgv'] as const;
export type VehicleKind = (typeof VEHICLE_KINDS)[number];

/** What the rules and the router need to know of a vehicle. */
export interface Vehicle {
  kind: VehicleKind;
  /** Body width without mirrors. */
  widthM: number;
  heightM: number;
  /** Plated weight, with any trailer. */
  weightT: number;
  towing: boolean;
  lengthM?: number;
}

export interface VehicleProfile extends Vehicle {
  id: string;
  name: string;
  active: boolean;
  updatedAt: string;
}

/** Whom a sign addresses. `goods` is vans and HGVs; `trailer` is anything towing. */
export type VehicleGroup = 'goods' | 'hgv' | 'caravan' | 'trailer' | 'motorhome';

export type Dimension = 'height' | 'width' | 'weight' | 'length';
