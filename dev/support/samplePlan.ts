import type { LonLat, RoutePlan } from '@wide-berth/core';

/** Noon on a Wednesday, when no night ban is in force. */
export const MIDWEEK_NOON_MS = Date.UTC(2027, 0, 6, 12);

export const planBetween = (
  [originLon, originLat]: LonLat,
  [destLon, destLat]: LonLat,
  overrides: Partial<RoutePlan> = {},
): RoutePlan => ({
  id: 'plan',
  originLat,
  originLon,
  destLat,
  destLon,
  includeWayIds: [],
  excludeWayIds: [],
  avoidNarrow: true,
  vehicleId: 'vehicle',
  createdAt: '2027-01-06T12:00:00.000Z',
  mode: 'pretrip',
  ...overrides,
});
