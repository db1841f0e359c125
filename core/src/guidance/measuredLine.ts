import {
  type Bbox,
  bearingDeg,
  boundsOf,
  boxesOverlap,
  type LonLat,
  offsetsAlong,
  rulerAt,
} from '../geo';
import type { PlannedRoute } from '../model';

const LEGS_PER_BOX = 32;

/** A line that can be searched by distance along it or by position, whatever its length. */
export interface MeasuredLine {
  points: readonly LonLat[];
  offsetsM: readonly number[];
  lengthM: number;
  boxes: readonly Bbox[];
}

/** The nearest point of one leg of a line. */
export interface Projection {
  atM: number;
  awayM: number;
  bearingDeg: number;
}

/** How many items of a list, sorted by `key`, lie at or before a value. */
export function countUpTo<T>(items: readonly T[], value: number, key: (item: T) => number): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (key(items[middle]) <= value) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function measureLine(
  points: readonly LonLat[],
  offsetsM: readonly number[] = offsetsAlong(points),
): MeasuredLine {
  const boxes: Bbox[] = [];
  for (let first = 0; first < points.length - 1; first += LEGS_PER_BOX) {
    boxes.push(boundsOf(points.slice(first, first + LEGS_PER_BOX + 1)));
  }
  return { points, offsetsM, lengthM: offsetsM[offsetsM.length - 1], boxes };
}

/** Measures in the router's own metres, so that rounding never shifts a turn on a long trip. */
export function measureRoute({
  geometry,
  segments,
}: Pick<PlannedRoute, 'geometry' | 'segments'>): MeasuredLine {
  const drawn = offsetsAlong(geometry);
  const offsetsM = [...drawn];
  let startM = 0;
  for (const { range, lengthM } of segments) {
    const [first, last] = range;
    const scale = lengthM / (drawn[last] - drawn[first] || 1);
    for (let i = first; i <= last; i++) offsetsM[i] = startM + (drawn[i] - drawn[first]) * scale;
    startM += lengthM;
  }
  return measureLine(geometry, offsetsM);
}

const legAt = ({ offsetsM }: MeasuredLine, atM: number): number =>
  Math.max(0, Math.min(offsetsM.length - 2, countUpTo(offsetsM, atM, Number) - 1));

export function pointOnLine(line: MeasuredLine, atM: number): LonLat {
  const leg = legAt(line, atM);
  const [from, to] = line.points.slice(leg, leg + 2);
  const legM = line.offsetsM[leg + 1] - line.offsetsM[leg];
  const share = legM > 0 ? Math.max(0, Math.min(1, (atM - line.offsetsM[leg]) / legM)) : 0;
  return [from[0] + (to[0] - from[0]) * share, from[1] + (to[1] - from[1]) * share];
}

/** The line's direction over a vehicle's length or two, which irons out kinks in the map. */
export const headingOnLine = (line: MeasuredLine, atM: number): number =>
  bearingDeg(pointOnLine(line, atM - 8), pointOnLine(line, atM + 8));

export const partOfLine = (line: MeasuredLine, fromM: number, toM: number): LonLat[] => [
  pointOnLine(line, fromM),
  ...line.points.slice(legAt(line, fromM) + 1, legAt(line, toM) + 1),
  pointOnLine(line, toM),
];

/** Projects a point onto each leg between two offsets that passes within a radius of it. */
export function projectionsNear(
  line: MeasuredLine,
  point: LonLat,
  radiusM: number,
  fromM = 0,
  toM = line.lengthM,
): Projection[] {
  const { points, offsetsM, boxes } = line;
  const [lon, lat] = point;
  const reach = rulerAt(lat).bufferPoint(point, radiusM) as Bbox;
  const metresPerLon = radiusM / (reach[2] - lon);
  const metresPerLat = radiusM / (reach[3] - lat);
  const firstLeg = legAt(line, fromM);
  const lastLeg = legAt(line, toM);
  const found: Projection[] = [];

  for (let box = Math.floor(firstLeg / LEGS_PER_BOX); box * LEGS_PER_BOX <= lastLeg; box++) {
    if (!boxesOverlap(boxes[box], reach)) continue;
    const endLeg = Math.min(lastLeg, (box + 1) * LEGS_PER_BOX - 1);
    for (let leg = Math.max(firstLeg, box * LEGS_PER_BOX); leg <= endLeg; leg++) {
      const x = (points[leg][0] - lon) * metresPerLon;
      const y = (points[leg][1] - lat) * metresPerLat;
      const dx = (points[leg + 1][0] - lon) * metresPerLon - x;
      const dy = (points[leg + 1][1] - lat) * metresPerLat - y;
      if (dx === 0 && dy === 0) continue;
      const share = Math.max(0, Math.min(1, -(x * dx + y * dy) / (dx * dx + dy * dy)));
      const awayM = Math.hypot(x + dx * share, y + dy * share);
      if (awayM > radiusM) continue;
      found.push({
        atM: offsetsM[leg] + (offsetsM[leg + 1] - offsetsM[leg]) * share,
        awayM,
        bearingDeg: ((Math.atan2(dx, dy) * 180) / Math.PI + 360) % 360,
      });
    }
  }
  return found;
}
