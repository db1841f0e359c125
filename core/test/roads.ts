import type { Dimension, RoadFacts, RoadLimit } from '../src';
import { type DrawnRoad, drawnRoute } from './drawnRoute';

/** Noon on a Thursday in January, when UK time is UTC. */
export const NOON = Date.UTC(2027, 0, 7, 12);

export const roadWith = (facts: Partial<RoadFacts> = {}): RoadFacts =>
  drawnRoute([{ to: [100, 0], ...facts }]).segments[0];

export const limitOf = (
  dimension: Dimension,
  value: number | null,
  scope: Partial<RoadLimit> = {},
): RoadLimit => ({
  dimension,
  value,
  signed: String(value),
  ...scope,
});

export const pointAt = (offsetM: number) => ({ lat: 52.67, lon: -0.72, offsetM });

/** A route due east along roads of these lengths, taking this many minutes. */
export function routeAlong(roads: [lengthM: number, facts?: Partial<DrawnRoad>][], minutes = 10) {
  let eastM = 0;
  const route = drawnRoute(
    roads.map(([lengthM, facts]) => ({ to: [(eastM += lengthM), 0], lengthM, ...facts })),
  );
  return { ...route, id: `${minutes} min`, distanceM: eastM, durationS: minutes * 60 };
}

export const LANE = { highwayClass: 'unclassified' };
export const SINGLE_TRACK = { ...LANE, singleTrack: 'one_lane' } as const;
