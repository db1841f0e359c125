import {
  bearingDeg,
  type LonLat,
  measureLine,
  offsetsAlong,
  type PlannedRoute,
  pointOnLine,
  type RouteSegment,
  rulerAt,
  type Step,
  toLatLon,
  turnAngleDeg,
  writtenInstruction,
} from '../src';

const ORIGIN: LonLat = [-0.73, 52.67];

/** A point so many metres east and north of where test routes start. */
export const spot = (eastM: number, northM: number) =>
  rulerAt(ORIGIN[1]).offset(ORIGIN, eastM, northM) as LonLat;

export interface DrawnRoad extends Partial<RouteSegment> {
  /** Where the road ends, in metres east and north. */
  to: [number, number];
  speedMps?: number;
  /** Overrides the step onto this road. By default a bend of over 30° is a turn. */
  step?: Partial<Step>;
}

/** A route of straight roads, whose way ids count from 1. */
export function drawnRoute(roads: DrawnRoad[], from: [number, number] = [0, 0]): PlannedRoute {
  const geometry = [from, ...roads.map(({ to }) => to)].map((point) => spot(...point));
  const offsets = offsetsAlong(geometry);
  const bearings = roads.map((_, i) => bearingDeg(geometry[i], geometry[i + 1]));
  const steps: Step[] = [];
  const addStep = (i: number, facts: Partial<Step>) => {
    const step = { maneuverType: 'turn' as const, roadName: null, ...facts };
    const last = steps[steps.length - 1];
    if (last) last.distanceM = offsets[i] - last.atM;
    const instruction = writtenInstruction(step);
    steps.push({ ...step, ...toLatLon(geometry[i]), atM: offsets[i], distanceM: 0, instruction });
  };

  const segments = roads.map(({ to, speedMps = 13, step, ...facts }, i): RouteSegment => {
    const road = { roadName: facts.name ?? null, roadRef: facts.ref };
    const angle = i === 0 ? 0 : turnAngleDeg(bearings[i - 1], bearings[i]);
    if (i === 0) addStep(0, { ...road, maneuverType: 'depart', headingDeg: bearings[0] });
    else if (step || Math.abs(angle) > 30) {
      addStep(i, { ...road, turn: angle < 0 ? 'left' : 'right', ...step });
    }
    const lengthM = offsets[i + 1] - offsets[i];
    return {
      osmWayId: String(i + 1),
      name: null,
      highwayClass: 'primary',
      widthM: null,
      maxWidthM: null,
      maxHeightM: null,
      maxWeightT: null,
      speedLimitMph: null,
      fetchedAt: '2027-01-01T00:00:00.000Z',
      lengthM,
      durationS: lengthM / speedMps,
      direction: 'forward',
      entryOffsetM: 0,
      range: [i, i + 1],
      ...facts,
    };
  });
  addStep(roads.length, { maneuverType: 'arrive' });

  return {
    id: `route from ${from}`,
    planId: 'plan',
    distanceM: offsets[roads.length],
    durationS: segments.reduce((total, { durationS }) => total + durationS, 0),
    trafficDurationS: null,
    geometry,
    steps,
    segments,
    cameras: [],
    passingPlaces: [],
    nearbyLimits: [],
  };
}

export const pointOn = ({ geometry }: PlannedRoute, atM: number) => ({
  ...toLatLon(pointOnLine(measureLine(geometry), atM)),
  atM,
});

export const withCameras = (route: PlannedRoute, places: Record<string, number>): PlannedRoute => ({
  ...route,
  cameras: Object.entries(places).map(([id, atM]) => ({
    ...pointOn(route, atM),
    id,
    limitMph: 30,
    direction: null,
  })),
});
