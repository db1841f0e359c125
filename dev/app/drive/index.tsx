import { type LatLon, toLonLat } from '@wide-berth/core';
import type { LocationService } from '@wide-berth/mobile/src/services/location';
import type { ComponentType } from 'react';

import DrivePanel from './DrivePanel';
import { SimulatedVehicle } from './SimulatedVehicle';

export interface SimulatedDrive {
  location: LocationService;
  Panel: ComponentType;
}

/** A stand-in position that is always allowed, and the panel that drives it. */
export function createSimulatedDrive(start: LatLon): SimulatedDrive {
  const vehicle = new SimulatedVehicle(toLonLat(start));
  return {
    location: {
      getPermission: async () => 'granted',
      requestPermission: async () => 'granted',
      watch: vehicle.watch,
      track: vehicle.watch,
    },
    Panel: () => <DrivePanel vehicle={vehicle} />,
  };
}
