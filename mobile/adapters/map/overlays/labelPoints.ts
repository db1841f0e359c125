import { rulerAt, type LonLat } from '@wide-berth/core';

import { getMidpoint } from '../../../src/utils/getMidpoint';

const CANDIDATES = 24;
const SAMPLES_OF_OTHERS = 80;

const sample = (line: LonLat[], count: number): LonLat[] =>
  Array.from({ length: count }, (_, i) => line[Math.floor(((i + 0.5) / count) * line.length)]);

/** Where a line lies furthest from the others, so that a label there is plainly its own. */
export function mostDistinctPoint(line: LonLat[], others: LonLat[][]): LonLat {
  const rivals = others.flatMap((other) => (other.length ? sample(other, SAMPLES_OF_OTHERS) : []));
  if (rivals.length === 0) return getMidpoint(line);

  const ruler = rulerAt(line[0][1]);
  const points = sample(line, CANDIDATES);
  const room = points.map((own) => Math.min(...rivals.map((rival) => ruler.distance(own, rival))));
  return points[room.indexOf(Math.max(...room))];
}
