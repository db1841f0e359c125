import CheapRuler from 'cheap-ruler';

import type { LonLat } from './coordinates';

const BANDS_PER_DEGREE = 20;
const rulers = new Map<number, CheapRuler>();

/** A flat-earth ruler in metres. Rulers are shared by latitude band, which costs under 0.1%. */
export function rulerAt(lat: number): CheapRuler {
  const band = Math.round(lat * BANDS_PER_DEGREE);
  let ruler = rulers.get(band);
  if (!ruler) {
    ruler = new CheapRuler(band / BANDS_PER_DEGREE, 'meters');
    rulers.set(band, ruler);
  }
  return ruler;
}

export const distanceM = (a: LonLat, b: LonLat): number =>
  rulerAt((a[1] + b[1]) / 2).distance(a, b);

/** Clockwise from north, 0–360. */
export const bearingDeg = (from: LonLat, to: LonLat): number =>
  (rulerAt(from[1]).bearing(from, to) + 360) % 360;

/** The turn from one bearing to another, -180–180, positive to the right. */
export const turnAngleDeg = (fromDeg: number, toDeg: number): number =>
  ((toDeg - fromDeg + 540) % 360) - 180;

/** Metres from the start of a line to each of its points. */
export function offsetsAlong(line: readonly LonLat[]): number[] {
  let total = 0;
  return line.map((point, i) => (i === 0 ? 0 : (total += distanceM(line[i - 1], point))));
}
