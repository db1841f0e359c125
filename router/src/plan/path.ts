import type { TripWindow, Vehicle } from '@wide-berth/core';

import type { RoadGraph } from '../graph/layout';

/** Arcs in driving order. A U-turn is an arc followed by its reverse. */
export interface Course {
  arcs: readonly number[];
  /** Metres along the first arc, as it is driven, at which the trip starts. */
  startM: number;
  /** Metres along the last arc, as it is driven, at which the trip ends. */
  endM: number;
}

/** Where the course joins and leaves the arc at a position. */
export const joinsAtM = (course: Course, at: number): number => (at === 0 ? course.startM : 0);

export const leavesAtM = (graph: RoadGraph, { arcs, endM }: Course, at: number): number =>
  at === arcs.length - 1 ? endM : graph.edgeLengthM[arcs[at] >> 1];

export const PathFlag = {
  forAccess: 1,
  excluded: 2,
  /** Narrow, Restricted or hazardous for this vehicle. */
  warning: 4,
} as const;

/** A course with its timing for one vehicle. The arrays run beside `arcs`. */
export interface Path extends Course {
  /** Free-flow seconds for the part driven, with the turn onto it. */
  seconds: Float64Array;
  /** What traffic adds. Null if there is no feed, or it does not cover this path. */
  delays: Float64Array | null;
  /** `PathFlag` bits. */
  flags: Uint8Array;
}

/** How the roads around a path treat the planned vehicle. */
export interface VehicleView {
  readonly vehicle: Vehicle;
  readonly window: TripWindow;
  /** Driving the whole arc as through traffic would break a limit or a ban. */
  isBarred(arc: number): boolean;
  /** The second arc is open, and no restriction bans turning onto it from the first. */
  mayTurn(fromArc: number, toArc: number): boolean;
}

export type GeometryForm = 'coordinates' | 'polyline6';
