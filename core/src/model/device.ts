import type { Bbox, LatLon, LonLat } from '../geo';

/** A road that the driver picked, kept with what is needed to list and draw it. */
export interface PickedRoad {
  osmWayId: string;
  label: string;
  geometry: LonLat[];
}

export interface Place extends LatLon {
  id: string;
  label: string;
  kind: 'home' | 'work' | 'saved';
  address: string;
  createdAt: string;
  /** Roads to include whenever this place is the destination. */
  wayIn?: PickedRoad[];
}

export type Units = 'metric' | 'imperial';

export interface Settings {
  units: Units;
  voiceOn: boolean;
  camerasOn: boolean;
  avoidNarrowDefault: boolean;
  disclaimerAcceptedAt: string | null;
}

export interface OfflineRegion {
  id: string;
  name: string;
  bbox: Bbox;
  sizeBytes: number;
  status: 'queued' | 'downloading' | 'ready' | 'failed' | 'stale';
  progress: number;
  downloadedAt: string | null;
}

export type TripState = 'idle' | 'navigating' | 'rerouting' | 'offRoute' | 'ended';

export interface TripSession {
  id: string;
  candidateId: string;
  state: TripState;
  lastLat: number;
  lastLon: number;
  startedAt: string;
}

/** One reading of the phone's position. */
export interface Fix extends LatLon {
  timeMs: number;
  accuracyM: number | null;
  headingDeg: number | null;
  speedMps: number | null;
}
