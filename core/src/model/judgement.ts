import type { PlannedRoute } from './route';

export const ROAD_STATUSES = ['clear', 'narrow', 'restricted', 'unknown'] as const;
export type RoadStatus = (typeof ROAD_STATUSES)[number];

export type CandidateVerdict = 'ok' | 'caution' | 'blocked';

/** A planned route, judged on the device for the active vehicle. */
export interface RouteCandidate extends PlannedRoute {
  narrowCount: number;
  unknownCount: number;
  restrictedCount: number;
  verdict: CandidateVerdict;
  /** From 1. */
  rank: number;
  /** One for each of `segments`. Null for a ferry, which has no width status. */
  statuses: (RoadStatus | null)[];
}
