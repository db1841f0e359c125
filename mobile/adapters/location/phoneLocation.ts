import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Linking } from 'react-native';

import type { FixListener, LocationService } from '../../src/services/location';
import { toFix, toPermission } from './readings';

const TRIP_TASK = 'wide-berth-trip';

let tripListener: FixListener | null = null;

// Stopping throws if the system has already ended the task.
const stopTripTask = (): Promise<void> =>
  Location.stopLocationUpdatesAsync(TRIP_TASK).catch(() => undefined);

defineTask<{ locations?: Location.LocationObject[] } | null>(TRIP_TASK, async ({ data }) => {
  // The system restores the task after the app is killed, when no trip is listening any more.
  if (!tripListener) return stopTripTask();
  data?.locations?.forEach((location) => tripListener?.(toFix(location)));
});

/** Needs only "while using the app": a task begun on screen may carry on behind the lock screen. */
export const phoneLocation: LocationService = {
  getPermission: () => Location.getForegroundPermissionsAsync().then(toPermission),
  requestPermission: () => Location.requestForegroundPermissionsAsync().then(toPermission),
  openSettings: () => Linking.openSettings(),

  async watch(onFix) {
    const subscription = await Location.watchPositionAsync(
      { accuracy: Location.Accuracy.High, timeInterval: 3000, distanceInterval: 10 },
      (location) => onFix(toFix(location)),
    );
    return () => subscription.remove();
  },

  async track(onFix, { title, body }) {
    tripListener = onFix;
    await Location.startLocationUpdatesAsync(TRIP_TASK, {
      accuracy: Location.Accuracy.BestForNavigation,
      timeInterval: 1000,
      distanceInterval: 0,
      activityType: Location.ActivityType.AutomotiveNavigation,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: title,
        notificationBody: body,
        killServiceOnDestroy: true,
      },
    });
    return () => {
      if (tripListener !== onFix) return;
      tripListener = null;
      void stopTripTask();
    };
  },
};
