import {
  bearingDeg,
  type LonLat,
  offsetsAlong,
  ROAD_CLASSES,
  turnAngleDeg,
} from '@wide-berth/core';
import Flatbush from 'flatbush';

import { sharedArray } from '../graph/arrays';
import type { RoadGraph } from '../graph/layout';
import { positionOf } from '../graph/read';
import { STEPS_PER_DEGREE } from '../graph/turns';
import type { Edges } from './edges';
import type { SortedWays } from './WayStore';

type Shapes = Pick<RoadGraph, 'edgeLengthM' | 'edgeOffsetM' | 'edgeSpeedMps' | 'arcBearing'>;

/** Far enough to see past a kink in the junction's mouth. */
const BEARING_REACH_M = 15;
/** Averaged over bends and straights: 400° of bends a kilometre gives 30 mph. */
const SIDEWAYS_ACCELERATION = 1.3;
/** Keeps one kink in a short edge from reading as a winding road. */
const BEND_RUN_OUT_M = 40;
const SLOWEST_BEND_MPS = 5;
const FERRY = ROAD_CLASSES.indexOf('ferry');

function bendSpeedMps(line: LonLat[], first: number, last: number, lengthM: number): number {
  let turnedDeg = 0;
  let heading = bearingDeg(line[first], line[first + 1]);
  for (let at = first + 1; at < last; at++) {
    const next = bearingDeg(line[at], line[at + 1]);
    turnedDeg += Math.abs(turnAngleDeg(heading, next));
    heading = next;
  }
  const radiusM = (lengthM + BEND_RUN_OUT_M) / ((turnedDeg * Math.PI) / 180);
  return Math.max(SLOWEST_BEND_MPS, Math.sqrt(SIDEWAYS_ACCELERATION * radiusM));
}

function bearingSteps(line: LonLat[], offsets: number[], from: number, end: number): number {
  const step = Math.sign(end - from);
  let to = from + step;
  while (to !== end && Math.abs(offsets[to] - offsets[from]) < BEARING_REACH_M) to += step;
  return Math.round(bearingDeg(line[from], line[to]) * STEPS_PER_DEGREE);
}

export function measureEdges(ways: SortedWays, edges: Edges): Shapes {
  const { wayFirstEdge, edgeFirstPoint, edgeLastPoint } = edges;
  const count = edgeFirstPoint.length;
  const edgeLengthM = sharedArray(Float32Array, count);
  const edgeOffsetM = sharedArray(Float32Array, count);
  const edgeSpeedMps = sharedArray(Float32Array, count);
  const arcBearing = sharedArray(Uint8Array, 2 * count);

  ways.firstPoint.forEach((start, way) => {
    const line: LonLat[] = [];
    for (let at = start; at <= ways.lastPoint[way]; at++) line.push(positionOf(ways.arrays, at));
    const offsets = offsetsAlong(line);
    const afloat = ways.arrays.wayClass[way] === FERRY;
    for (let edge = wayFirstEdge[way]; edge < wayFirstEdge[way + 1]; edge++) {
      const first = edgeFirstPoint[edge] - start;
      const last = edgeLastPoint[edge] - start;
      const lengthM = offsets[last] - offsets[first];
      edgeOffsetM[edge] = offsets[first];
      edgeLengthM[edge] = lengthM;
      edgeSpeedMps[edge] = Math.min(
        ways.topSpeedMps[way],
        afloat ? Infinity : bendSpeedMps(line, first, last, lengthM),
      );
      arcBearing[2 * edge] = bearingSteps(line, offsets, first, last);
      arcBearing[2 * edge + 1] = bearingSteps(line, offsets, last, first);
    }
  });
  return { edgeLengthM, edgeOffsetM, edgeSpeedMps, arcBearing };
}

export function indexEdges(coordinates: Int32Array, edges: Edges): Uint8Array {
  const { edgeFirstPoint, edgeLastPoint } = edges;
  const index = new Flatbush(edgeFirstPoint.length, undefined, Int32Array, SharedArrayBuffer);
  edgeFirstPoint.forEach((first, edge) => {
    let west = coordinates[2 * first];
    let south = coordinates[2 * first + 1];
    let east = west;
    let north = south;
    for (let point = first + 1; point <= edgeLastPoint[edge]; point++) {
      west = Math.min(west, coordinates[2 * point]);
      east = Math.max(east, coordinates[2 * point]);
      south = Math.min(south, coordinates[2 * point + 1]);
      north = Math.max(north, coordinates[2 * point + 1]);
    }
    index.add(west, south, east, north);
  });
  index.finish();
  return new Uint8Array(index.data);
}
