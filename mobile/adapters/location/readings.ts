import type { Fix } from '@wide-berth/core';
import type { LocationObject, LocationPermissionResponse } from 'expo-location';

import type { LocationPermission } from '../../src/services/location';

// iOS reports a reading that it lacks as -1, and browsers as NaN or null.
const known = (value: number | null): number | null =>
  value !== null && value >= 0 ? value : null;

export const toFix = ({ coords, timestamp }: LocationObject): Fix => ({
  lat: coords.latitude,
  lon: coords.longitude,
  timeMs: timestamp,
  accuracyM: known(coords.accuracy),
  // Android reports a missing heading as exactly north.
  headingDeg: known(coords.heading) || null,
  speedMps: known(coords.speed),
});

export function toPermission(response: LocationPermissionResponse): LocationPermission {
  const { status, ios, android } = response;
  const rough = ios?.accuracy === 'reduced' || android?.accuracy === 'coarse';
  return status === 'granted' && rough ? 'approximate' : status;
}
