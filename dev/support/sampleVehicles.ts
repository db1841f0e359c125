import type { Vehicle, VehicleProfile } from '@wide-berth/core';

const profile = (name: string, vehicle: Vehicle): VehicleProfile => ({
  ...vehicle,
  id: vehicle.kind,
  name,
  active: true,
  updatedAt: '2027-01-01T09:00:00.000Z',
});

export const CAR = profile('Hatchback', {
  kind: 'car',
  widthM: 1.8,
  heightM: 1.5,
  weightT: 1.7,
  towing: false,
});
export const CARAVAN = profile('Our caravan', {
  kind: 'car_caravan',
  widthM: 2.3,
  heightM: 2.7,
  weightT: 3.5,
  towing: true,
});
export const MOTORHOME = profile('Our motorhome', {
  kind: 'motorhome',
  widthM: 2.3,
  heightM: 3.1,
  weightT: 3.5,
  towing: false,
});
export const HGV = profile('Tipper', {
  kind: 'hgv',
  widthM: 2.55,
  heightM: 4.2,
  weightT: 32,
  towing: false,
});
