import { storedRegions } from '../regions/stored';
import { storedCourse, storedSession } from '../trip/stored';
import {
  storedAvoidedRoads,
  storedPlaces,
  storedRecents,
  storedSettings,
  storedVehicles,
} from './kinds';
import type { StoredKind } from './storedKind';

/** Restored in this order. */
export const STORED_KINDS: StoredKind[] = [
  storedSettings,
  storedVehicles,
  storedPlaces,
  storedRecents,
  storedAvoidedRoads,
  storedRegions,
  storedCourse,
  storedSession,
];
