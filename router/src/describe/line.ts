import type { RoadGraph } from '../graph/layout';
import type { Course, GeometryForm } from '../plan/path';
import { pointOffsetsM, positionAlong, toMillionths } from './arcShape';
import type { JsonWriter } from './jsonWriter';

/** The first of the characters that end a polyline value, and of those that do not. */
const FINAL = 63;
const CONTINUED = 95;
const BACKSLASH = 92;
/** A 32-bit value takes seven characters, any of which may need escaping. */
const MAX_BYTES_PER_VALUE = 14;
/** A map point this close to either end of the trip would only repeat it. */
const SAME_POINT_M = 0.2;
/** Simplification tolerances, in millionths of a degree. Ten is about a metre. */
export const OVERVIEW_TOLERANCE = 100;
const LONG_LINE_TOLERANCE = 10;
/** About 100 miles. A line with more points is simplified, to keep the reply small. */
const LONG_LINE_POINTS = 4000;
const MAX_DROPPED_IN_A_ROW = 7;

export interface Line {
  /** Longitude and latitude in turn, in millionths of a degree. Valid until the next trace. */
  coordinates: Int32Array;
  /** The index of the point at each position, and then of the last point. */
  indexAt: number[];
}

let scratch = new Int32Array(1 << 12);

export function traceLine(
  graph: RoadGraph,
  { arcs, startM, endM }: Course,
  minTolerance = 0,
): Line {
  const { edgeFirstPoint, edgeLastPoint } = graph;
  const last = arcs.length - 1;
  let points = 2;
  for (const arc of arcs) points += edgeLastPoint[arc >> 1] - edgeFirstPoint[arc >> 1];
  if (scratch.length < 2 * points) scratch = new Int32Array(4 * points);

  const tolerance = Math.max(minTolerance, points > LONG_LINE_POINTS ? LONG_LINE_TOLERANCE : 0);
  const coordinates = scratch;
  const indexAt = [0];
  coordinates.set(positionAlong(graph, arcs[0], startM).map(toMillionths));
  let length = 2;
  for (let at = 0; at <= last; at++) {
    const arc = arcs[at];
    const firstPoint = edgeFirstPoint[arc >> 1];
    const lastPoint = edgeLastPoint[arc >> 1];
    let from = 1;
    let to = lastPoint - firstPoint;
    if (at === 0 || at === last) {
      const offsetsM = pointOffsetsM(graph, arc);
      if (at === 0) while (from < to && offsetsM[from] < startM + SAME_POINT_M) from++;
      if (at === last) for (to--; to >= from && offsetsM[to] > endM - SAME_POINT_M;) to--;
    }
    const step = arc & 1 ? -1 : 1;
    const point = arc & 1 ? lastPoint - from : firstPoint + from;
    if (to >= from) length = appendPoints(graph, length, point, step, to - from + 1, tolerance);
    if (at < last) indexAt.push((length >> 1) - 1);
  }
  coordinates.set(positionAlong(graph, arcs[last], endM).map(toMillionths), length);
  indexAt.push(length >> 1);
  return { coordinates: coordinates.subarray(0, length + 2), indexAt };
}

/**
 * Appends `count` of the graph's points to `scratch`, from `first` in steps of 1 or -1, and returns
 * its new length. All but the last are dropped if they bend the line by less than `tolerance`.
 */
function appendPoints(
  { pointCoordinates }: RoadGraph,
  startLength: number,
  first: number,
  step: number,
  count: number,
  tolerance: number,
): number {
  const coordinates = scratch;
  let length = startLength;
  let keptX = coordinates[length - 2];
  let keptY = coordinates[length - 1];
  let x = pointCoordinates[2 * first];
  let y = pointCoordinates[2 * first + 1];
  for (let next = first + step, left = count - 1, dropped = 0; left > 0; left--, next += step) {
    const nextX = pointCoordinates[2 * next];
    const nextY = pointCoordinates[2 * next + 1];
    const chordX = nextX - keptX;
    const chordY = nextY - keptY;
    const cross = (x - keptX) * chordY - (y - keptY) * chordX;
    const isNearChord = cross * cross < tolerance * tolerance * (chordX * chordX + chordY * chordY);
    if (!isNearChord || dropped++ === MAX_DROPPED_IN_A_ROW) {
      coordinates[length++] = keptX = x;
      coordinates[length++] = keptY = y;
      dropped = 0;
    }
    x = nextX;
    y = nextY;
  }
  coordinates[length++] = x;
  coordinates[length++] = y;
  return length;
}

function writeDelta(bytes: Uint8Array, start: number, delta: number): number {
  let at = start;
  let rest = (delta << 1) ^ (delta >> 31);
  for (; rest >= 1 << 15; rest >>= 5) bytes[at++] = CONTINUED + (rest & 31);
  // The last three characters are counted without branching, as their number is unpredictable.
  const continued = ((31 - rest) >>> 31) + ((1023 - rest) >>> 31);
  bytes[at] = CONTINUED + (rest & 31);
  bytes[at + 1] = CONTINUED + ((rest >> 5) & 31);
  at += continued;
  const last = FINAL + (rest >> (5 * continued));
  bytes[at] = bytes[at + 1] = last;
  return at + (last === BACKSLASH ? 2 : 1);
}

/** The polyline library needs an array for each point, which alone would outlast the search. */
function writePolyline(out: JsonWriter, coordinates: Int32Array): void {
  const bytes = out.syntax('"').reserve(MAX_BYTES_PER_VALUE * coordinates.length);
  let at = out.length;
  for (let i = 0, lon = 0, lat = 0; i < coordinates.length; i += 2) {
    at = writeDelta(bytes, at, coordinates[i + 1] - lat);
    at = writeDelta(bytes, at, coordinates[i] - lon);
    lon = coordinates[i];
    lat = coordinates[i + 1];
  }
  out.length = at;
  out.syntax('"');
}

export function writeLine(out: JsonWriter, coordinates: Int32Array, form: GeometryForm): void {
  if (form === 'polyline6') return writePolyline(out, coordinates);
  out.syntax('[');
  for (let i = 0; i < coordinates.length; i += 2) {
    const [lon, lat] = [coordinates[i], coordinates[i + 1]];
    out.syntax('[').decimal(lon, 6).syntax(',').decimal(lat, 6).syntax('],');
  }
  out.endList();
}
