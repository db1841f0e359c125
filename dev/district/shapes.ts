import { rulerAt, toLatLon, type LatLon, type LonLat } from '@wide-berth/core';

import { between, type Random } from '../support/seededRandom';

/** Metres east and north of the town's market cross. */
export type Spot = readonly [east: number, north: number];

// Open hill country, so that the district is not mistaken for a real town.
const MARKET_CROSS: LonLat = [-2.88, 52.53];
const CURVE_STEP_M = 35;
const BEND_LENGTH_M = 420;

export const onMap = ([east, north]: Spot): LatLon =>
  toLatLon(rulerAt(MARKET_CROSS[1]).offset(MARKET_CROSS, east, north));

export const gapM = (a: Spot, b: Spot): number => Math.hypot(b[0] - a[0], b[1] - a[1]);

/** The spot `alongM` from `a` towards `b`, and `leftM` to the left of that line. */
export function beside(a: Spot, b: Spot, alongM: number, leftM = 0): Spot {
  const east = (b[0] - a[0]) / gapM(a, b);
  const north = (b[1] - a[1]) / gapM(a, b);
  return [a[0] + east * alongM - north * leftM, a[1] + north * alongM + east * leftM];
}

/** A spot on a circle, by the hour hand of a clock. */
export function atHour([east, north]: Spot, radiusM: number, hour: number): Spot {
  const angle = ((hour % 12) / 6) * Math.PI;
  return [east + radiusM * Math.sin(angle), north + radiusM * Math.cos(angle)];
}

/** A smooth line through every given spot, which wanders up to `windM` to either side. */
export function curve(spots: Spot[], random: Random, windM = 0): Spot[] {
  const line = [spots[0]];
  for (let i = 1; i < spots.length; i++) {
    const [from, to] = [spots[i - 1], spots[i]];
    const lengthM = gapM(from, to);
    const slope = (a: Spot, b: Spot): number =>
      ((to[0] - from[0]) * (b[1] - a[1]) - (to[1] - from[1]) * (b[0] - a[0])) / gapM(a, b);
    const leaving = slope(spots[i - 2] ?? from, to);
    const arriving = slope(from, spots[i + 1] ?? to);
    const phase = between(random, 0, 2 * Math.PI);
    const steps = Math.ceil(lengthM / CURVE_STEP_M);
    for (let step = 1; step < steps; step++) {
      const t = step / steps;
      const sweep = t * (1 - t) * ((1 - t) * leaving - t * arriving);
      const wave = Math.sin(phase + (2 * Math.PI * t * lengthM) / BEND_LENGTH_M);
      const wander = Math.min(windM, lengthM / 20) * Math.sin(Math.PI * t) ** 2 * wave;
      line.push(beside(from, to, t * lengthM, sweep + wander));
    }
    line.push(to);
  }
  return line;
}

/** A closed, uneven ring. */
export function blob(centre: Spot, radiusM: number, random: Random): Spot[] {
  const [twist, ripple] = [between(random, 0, 6), between(random, 0, 6)];
  const ring = Array.from({ length: 36 }, (_, i) => {
    const angle = (i / 18) * Math.PI;
    const swell = 1 + 0.2 * Math.sin(2 * angle + twist) + 0.1 * Math.sin(5 * angle + ripple);
    return atHour(centre, radiusM * swell, i / 3);
  });
  return [...ring, ring[0]];
}
