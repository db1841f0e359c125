import type { Fix } from '@wide-berth/core';

/** `approximate` is permission for a rough position only, which is too coarse to guide by. */
export type LocationPermission = 'undetermined' | 'granted' | 'approximate' | 'denied';

export type FixListener = (fix: Fix) => void;
export type StopWatching = () => void;

/** What the system shows while a trip is tracked with the app out of sight. */
export interface TrackingNotice {
  title: string;
  body: string;
}

export interface LocationService {
  getPermission(): Promise<LocationPermission>;
  /** Shows the system's prompt, if the system still allows one. */
  requestPermission(): Promise<LocationPermission>;
  /** Absent where an app cannot open the system's settings. */
  openSettings?(): Promise<void>;
  /** Occasional fixes while the app is on screen. */
  watch(onFix: FixListener): Promise<StopWatching>;
  /** About a fix a second for a trip, carrying on with the screen locked. */
  track(onFix: FixListener, notice: TrackingNotice): Promise<StopWatching>;
}
