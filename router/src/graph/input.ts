import type {
  LonLat,
  RoadFacts,
  SpeedCamera,
  TravelDirection,
  TurnDirection,
  VehicleGroup,
  WeeklyInterval,
} from '@wide-berth/core';

/** What stands on one of a way's points. */
export interface NodeMark {
  /** Into the way's `nodeIds`. */
  index: number;
  /** Nothing passes a `closed` barrier. A `private` one is passed only to arrive or leave. */
  barrier?: 'closed' | 'private';
  miniRoundabout?: true;
  signals?: true;
  passingPlace?: true;
  turningCircle?: true;
  junctionRef?: string;
}

/** What a driver reads on a way, in one direction. */
export interface WaySigns {
  destinations?: string[];
  destinationRefs?: string[];
  junctionRef?: string;
  /** The arrows in each lane at the way's end, left to right. */
  turnLanes?: TurnDirection[][];
}

export type SignsByDirection = Partial<Record<TravelDirection, WaySigns>>;

/** One road. The pieces of a way that an extract has cut up may share an `osmWayId`. */
export interface GraphWay {
  road: RoadFacts;
  nodeIds: readonly number[];
  geometry: readonly LonLat[];
  marks?: NodeMark[];
  signs?: SignsByDirection;
  /** The whole crossing, without the wait. */
  ferryDurationS?: number;
  /** A mapped practical or advisory speed. */
  practicalSpeedMph?: number;
}

/** Whom a turn restriction binds. With none of these it binds everyone, always. */
export interface TurnScope {
  appliesTo?: VehicleGroup;
  except?: VehicleGroup[];
  overWeightT?: number;
  hours?: WeeklyInterval[];
}

export interface TurnRestriction extends TurnScope {
  kind: 'no' | 'only';
  fromWayId: number;
  via: { nodeId: number } | { wayIds: number[] };
  toWayId: number;
}

export interface GraphCamera {
  camera: SpeedCamera;
  /** From enforcement relations: it checks only traffic that runs from one point to the other. */
  checks?: { from: LonLat; to: LonLat }[];
}
