import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Linking } from 'react-native';

import type { FixListener, LocationService } from '../../src/services/location';
import { toFix, toPermission } from './readings';

const TRIP_TASK = 'wide-berth-trip';
const TRIP_OPTIONS = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
};
/** A timestamp further back than this is a change of clock, not a late delivery. */
const MAX_DELIVERY_DELAY_MS = 30_000;

let tripListener: Location.LocationCallback | null = null;

// Stopping throws if the system has already ended the task.
const stopTripTask = (): Promise<void> =>
  Location.stopLocationUpdatesAsync(TRIP_TASK).catch(() => undefined);

defineTask<{ locations?: Location.LocationObject[] } | null>(TRIP_TASK, async ({ data }) => {
  // The system restores the task after the app is killed, when no trip is listening any more.
  if (!tripListener) return stopTripTask();
  data?.locations?.forEach((location) => tripListener?.(location));
});

/** Calls `onFix` once for each timestamp, and drops locations that arrive out of order. */
function createOrderedListener(onFix: FixListener): Location.LocationCallback {
  let latestTimestampMs = -Infinity;
  return (location) => {
    const delayMs = latestTimestampMs - location.timestamp;
    if (delayMs >= 0 && delayMs <= MAX_DELIVERY_DELAY_MS) return;
    latestTimestampMs = location.timestamp;
    onFix(toFix(location));
  };
}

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
    // With location services off, Android registers the task without error and never runs it.
    if (!(await Location.hasServicesEnabledAsync())) await Location.enableNetworkProviderAsync();

    const listener = createOrderedListener(onFix);
    // Android delivers a task's locations through JobScheduler, which may delay them. The watcher
    // has no such delay, but runs only in the foreground.
    const watcher = await Location.watchPositionAsync(
      { ...TRIP_OPTIONS, mayShowUserSettingsDialog: false },
      listener,
    );
    const stopTracking = (): void => {
      watcher.remove();
      if (tripListener !== listener) return;
      tripListener = null;
      void stopTripTask();
    };

    tripListener = listener;
    try {
      await Location.startLocationUpdatesAsync(TRIP_TASK, {
        ...TRIP_OPTIONS,
        activityType: Location.ActivityType.AutomotiveNavigation,
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        foregroundService: {
          notificationTitle: title,
          notificationBody: body,
          killServiceOnDestroy: true,
        },
      });
    } catch (error) {
      stopTracking();
      throw error;
    }
    return stopTracking;
  },
};
