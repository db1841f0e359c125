import type { LatLon, LonLat } from '../geo';
import type { RoadBan, RoadFacts, RoadLimit, SpeedCamera, TravelDirection } from './road';

export const AVOIDABLES = ['ferries', 'tolls', 'motorways'] as const;
export type Avoidable = (typeof AVOIDABLES)[number];

export const MAX_INCLUDED_ROADS = 20;
export const MAX_EXCLUDED_ROADS = 500;

export interface RoutePlan {
  id: string;
  originLat: number;
  originLon: number;
  destLat: number;
  destLon: number;
  includeWayIds: string[];
  excludeWayIds: string[];
  avoidNarrow: boolean;
  vehicleId: string;
  createdAt: string;
  mode: 'pretrip' | 'enroute';
  headingDeg?: number;
  avoid?: Avoidable[];
}

/** One unbroken run along one way. */
export interface RouteSegment extends RoadFacts {
  lengthM: number;
  /** Free-flow time for this vehicle. */
  durationS: number;
  /** What traffic adds. Absent when it adds nothing. */
  delayS?: number;
  direction: TravelDirection;
  /** Where the run joins the way, in metres from the way's first point. */
  entryOffsetM: number;
  /** First and last index in the candidate's geometry, both inclusive. */
  range: [first: number, last: number];
  /** The trip starts or ends in this run's zone, so "except for access" covers it. */
  forAccess?: true;
  /** The driver asked to keep off this road, and there was no way round. */
  excluded?: true;
  /**
   * Metres back from the run's start to the last junction that offers this vehicle another road.
   * Absent when the run starts at such a junction, or holds nothing to warn of.
   */
  lastChoiceM?: number;
}

export type TurnDirection =
  | 'straight'
  | 'slight_left'
  | 'left'
  | 'sharp_left'
  | 'slight_right'
  | 'right'
  | 'sharp_right'
  | 'uturn';

export type ManeuverType =
  | 'depart'
  | 'turn'
  | 'end_of_road'
  | 'fork'
  | 'slip_on'
  | 'slip_off'
  | 'merge'
  | 'roundabout'
  | 'mini_roundabout'
  | 'uturn'
  | 'ferry_board'
  | 'ferry_leave'
  | 'arrive';

export interface Lane {
  turns: TurnDirection[];
  /** This lane leads where the route goes. */
  use: boolean;
}

/** A manoeuvre at a point, and the road that follows it. */
export interface Step extends LatLon {
  instruction: string;
  maneuverType: ManeuverType;
  /** From this manoeuvre to the next. */
  distanceM: number;
  roadName: string | null;
  /** From the start of the route to this manoeuvre. */
  atM: number;
  /** Which way the manoeuvre leads; on arrival, the destination's side. */
  turn?: TurnDirection;
  /** The road's number, where signs show one. */
  roadRef?: string;
  /** The road after the manoeuvre is the one before it. */
  staysOnRoad?: true;
  /** Departure: the compass bearing to set off on. */
  headingDeg?: number;
  /** U-turns: back along the same carriageway, with no junction laid out for it. */
  turnRound?: true;
  /** Roundabouts: the exit's number, counted clockwise. */
  exit?: number;
  /** Roundabouts: the route takes a road across the island, so its exit has no number. */
  throughMiddle?: true;
  /** Roundabouts: the exit's bearing from the approach. -90 is left, 0 ahead and 90 right. */
  exitAngleDeg?: number;
  /** Roundabouts and U-turns across a dual carriageway: metres from entering to leaving. */
  exitM?: number;
  junctionRef?: string;
  /** Signed destinations. */
  towards?: string[];
  /** Left to right. */
  lanes?: Lane[];
}

export interface RoutePoint extends LatLon {
  /** Metres from the start of the route. */
  atM: number;
}

/** A camera that checks traffic on this route, in this direction. */
export type RouteCamera = SpeedCamera & RoutePoint;

/** A limit or ban at a place, which the planned vehicle breaks. */
export interface Obstacle extends LatLon {
  osmWayId: string;
  name: string | null;
  limit?: RoadLimit;
  ban?: RoadBan;
}

/** An obstacle off the route that a wrong turn would lead to. */
export interface NearbyLimit<Line = LonLat[]> extends Obstacle {
  limit: RoadLimit;
  /** The roads from where the driver would leave the route up to the obstacle. */
  geometry: Line;
}

/** A route as the backend sends it. `Line` is a string under `?geometry=polyline6`. */
export interface PlannedRoute<Line = LonLat[]> {
  id: string;
  planId: string;
  distanceM: number;
  durationS: number;
  trafficDurationS: number | null;
  geometry: Line;
  steps: Step[];
  segments: RouteSegment[];
  cameras: RouteCamera[];
  passingPlaces: RoutePoint[];
  nearbyLimits: NearbyLimit<Line>[];
}

export type PlanNotice<Line = LonLat[]> =
  | { code: 'include_dropped'; osmWayId: string; cause: 'not_on_map' | 'barred' | 'unreachable' }
  /** Nothing legal exists, so the candidates break these. */
  | { code: 'no_legal_route'; obstacles: Obstacle[] }
  /** The route that a small car would take, and what bars this vehicle from it. */
  | { code: 'direct_route_barred'; osmWayId: string; obstacle: Obstacle; geometry: Line }
  | { code: 'avoid_impossible'; avoid: Avoidable }
  | { code: 'uturn_needed' }
  /** Live traffic marks a road closed, and it is included or there is no way round. */
  | { code: 'road_closed'; osmWayId: string };
