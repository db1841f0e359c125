import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from 'expo-location';

import type { FixListener, LocationService, StopWatching } from '../../src/services/location';
import { toFix, toPermission } from './readings';

// expo-location's web watcher loses fixes whenever its own watch ids and the browser's differ.
async function watch(onFix: FixListener): Promise<StopWatching> {
  const id = navigator.geolocation.watchPosition((position) => onFix(toFix(position)), null, {
    enableHighAccuracy: true,
  });
  return () => navigator.geolocation.clearWatch(id);
}

export const browserLocation: LocationService = {
  getPermission: () => getForegroundPermissionsAsync().then(toPermission),
  requestPermission: () => requestForegroundPermissionsAsync().then(toPermission),
  watch,
  track: watch,
};
