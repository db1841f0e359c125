import type { PickedRoad, Place, Settings, VehicleProfile } from '@wide-berth/core';

import { CARAVAN } from '../../dev/support/sampleVehicles';

export interface DeviceData {
  /** Nothing is stored, as on first run. Otherwise the driver is onboarded, by default in a caravan. */
  fresh?: boolean;
  vehicles?: VehicleProfile[];
  places?: Place[];
  avoidedRoads?: PickedRoad[];
  settings?: Partial<Settings>;
  /** Any other keys and their text. */
  records?: Record<string, string>;
}

const SETTINGS: Settings = {
  units: 'imperial',
  voiceOn: true,
  camerasOn: true,
  avoidNarrowDefault: true,
  disclaimerAcceptedAt: '2027-01-01T09:00:00.000Z',
};

const record = (key: string, data: unknown) => [
  `wideBerth/${key}`,
  JSON.stringify({ version: 1, data }),
];

/** What the device's key-value storage would hold. */
export function storedRecords(data: DeviceData): Record<string, string> {
  const { fresh, vehicles = [CARAVAN], places = [], avoidedRoads = [], settings, records } = data;
  if (fresh) return { ...records };
  return {
    ...Object.fromEntries([
      record('settings/current', { ...SETTINGS, ...settings }),
      ...vehicles.map((vehicle) => record(`vehicle/${vehicle.id}`, vehicle)),
      ...places.map((place) => record(`place/${place.id}`, place)),
      ...avoidedRoads.map((road) => record(`avoidedRoad/${road.osmWayId}`, road)),
    ]),
    ...records,
  };
}
