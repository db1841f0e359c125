import {
  type Fix,
  headingOnLine,
  type LonLat,
  type MeasuredLine,
  measureLine,
  measureRoute,
  type PlannedRoute,
  pointOnLine,
  rulerAt,
  type Step,
} from '@wide-berth/core';

import { between, type Random } from './seededRandom';

const ACCELERATION_MPS2 = 1.5;
const BRAKING_MPS2 = 1.5;
const CRAWL_MPS = 3;
const TURNING_MPS = 6;
const TAKEN_AT_SPEED = new Set<Step['maneuverType']>(['depart', 'fork', 'slip_off', 'merge']);

/** Where a simulated vehicle truly is. Drives give one for each second. */
export interface Pose {
  at: LonLat;
  headingDeg: number;
  speedMps: number;
  /** Along the line that is being driven. */
  atM: number;
}

const poseOn = (line: MeasuredLine, atM: number, speedMps: number): Pose => ({
  at: pointOnLine(line, atM),
  headingDeg: headingOnLine(line, atM),
  speedMps,
  atM,
});

/** Drives a route at its planned speeds, slowing for its turns. */
export function* driveRoute(route: PlannedRoute, fromM = 0, toM = Infinity): Generator<Pose> {
  const line = measureRoute(route);
  const slowPointsM = route.steps
    .filter(({ maneuverType }) => !TAKEN_AT_SPEED.has(maneuverType))
    .map(({ atM }) => atM);
  let [atM, speedMps, segmentEndM] = [fromM, 0, 0];

  for (const { lengthM, durationS } of route.segments) {
    segmentEndM += lengthM;
    while (atM < Math.min(segmentEndM, toM)) {
      yield poseOn(line, atM, speedMps);
      while (slowPointsM[0] < atM) slowPointsM.shift();
      const brakingM = (slowPointsM[0] ?? line.lengthM) - atM;
      const wantedMps = Math.min(
        Math.max(CRAWL_MPS, durationS > 0 ? lengthM / durationS : speedMps),
        Math.sqrt(TURNING_MPS ** 2 + 2 * BRAKING_MPS2 * brakingM),
      );
      speedMps = Math.min(
        speedMps + ACCELERATION_MPS2,
        Math.max(wantedMps, speedMps - 2 * BRAKING_MPS2),
      );
      atM += speedMps;
    }
  }
  if (toM >= line.lengthM) yield poseOn(line, line.lengthM, 0);
}

/** Drives along any line at a steady speed. */
export function* driveLine(points: readonly LonLat[], speedMps: number): Generator<Pose> {
  const line = measureLine(points);
  for (let atM = 0; atM <= line.lengthM; atM += speedMps) yield poseOn(line, atM, speedMps);
}

export const standStill = (pose: Pick<Pose, 'at'> & Partial<Pose>, seconds: number): Pose[] =>
  Array.from({ length: seconds }, () => ({ headingDeg: 0, atM: 0, ...pose, speedMps: 0 }));

export const exactFix = ({ at, headingDeg, speedMps }: Pose, timeMs: number): Fix => ({
  lon: at[0],
  lat: at[1],
  timeMs,
  accuracyM: 5,
  headingDeg: speedMps > 0 ? headingDeg : null,
  speedMps,
});

/** What a phone reports of a pose. Null is no fix at all. */
export type Receiver = (pose: Pose, timeMs: number) => Fix | null;

const POOR_SIGNAL = {
  /** Standard deviations: of position on each axis, of heading and of speed. */
  noiseM: 10,
  noiseDeg: 8,
  noiseMps: 0.5,
  /** Chances in each second. */
  dropoutChance: 1 / 120,
  wildChance: 1 / 100,
  dropoutS: [3, 15],
  wildM: [100, 2000],
} as const;

/** A receiver with noise, dropouts, and wild fixes that claim to be as accurate as the rest. */
export function poorReceiver(random: Random): Receiver {
  const { noiseM, noiseDeg, noiseMps, dropoutChance, wildChance, dropoutS, wildM } = POOR_SIGNAL;
  const normal = (): number =>
    Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());
  let silentUntilMs = 0;

  return (pose, timeMs) => {
    if (timeMs >= silentUntilMs && random() < dropoutChance) {
      silentUntilMs = timeMs + 1000 * between(random, ...dropoutS);
    }
    if (timeMs < silentUntilMs) return null;
    const ruler = rulerAt(pose.at[1]);
    const at =
      random() < wildChance
        ? ruler.destination(pose.at, between(random, ...wildM), between(random, 0, 360))
        : ruler.offset(pose.at, noiseM * normal(), noiseM * normal());
    const headingDeg = (pose.headingDeg + noiseDeg * normal() + 360) % 360;
    const speedMps = Math.max(0, pose.speedMps + noiseMps * normal());
    return { ...exactFix({ ...pose, at, headingDeg, speedMps }, timeMs), accuracyM: noiseM };
  };
}
