import {
  type LonLat,
  measureRoute,
  partOfLine,
  type PlannedRoute,
  pointOnLine,
  projectionsNear,
  rulerAt,
} from '@wide-berth/core';
import type { FixListener, StopWatching } from '@wide-berth/mobile/src/services/location';

import { driveLine, driveRoute, exactFix, type Pose } from '../../support/driving';

const OFF_ROUTE_MPS = 10;
const STRAY_M = 200;
/** A side road with a low bridge or the like is taken if it is no further ahead than this. */
const WRONG_TURN_WITHIN_M = 400;

/** A pretend vehicle that gives a fix for each simulated second. */
export class SimulatedVehicle {
  private readonly listeners = new Set<FixListener>();
  private timer: ReturnType<typeof setInterval> | undefined;
  private timeMs = Date.now();
  private pose: Pose;
  private ahead: Iterator<Pose> = [].values();
  private route: PlannedRoute | null = null;
  private routeM = 0;
  /** Simulated seconds in each real one. At 0 the vehicle is parked. */
  private rate = 0;

  constructor(at: LonLat) {
    this.pose = { at, headingDeg: 0, speedMps: 0, atM: 0 };
  }

  watch = async (listener: FixListener): Promise<StopWatching> => {
    this.listeners.add(listener);
    this.restartClock();
    listener(exactFix(this.pose, this.timeMs));
    return () => {
      this.listeners.delete(listener);
      this.restartClock();
    };
  };

  setRate(rate: number): void {
    this.rate = rate;
    this.restartClock();
  }

  /** Heads for a route from wherever the vehicle is, and then along it. */
  follow(route: PlannedRoute | null): void {
    const isNew = route !== this.route;
    this.route = route;
    this.ahead = [].values();
    if (!route) return;
    const line = measureRoute(route);
    if (isNew) this.routeM = projectionsNear(line, this.pose.at, 5)[0]?.atM ?? 0;
    this.ahead = this.join(route, pointOnLine(line, this.routeM));
  }

  /** Puts the vehicle where a resumed trip left off. */
  placeOn(route: PlannedRoute, atM: number): void {
    this.pose = { ...this.pose, at: pointOnLine(measureRoute(route), atM) };
    this.report();
  }

  stray(): void {
    if (!this.route) return;
    const { at, headingDeg } = this.pose;
    const line = measureRoute(this.route);
    const [wrongTurn] = this.route.nearbyLimits.flatMap(({ geometry }) =>
      projectionsNear(line, geometry[0], 5, this.routeM, this.routeM + WRONG_TURN_WITHIN_M)
        .filter(({ atM }) => atM > this.routeM)
        .map(({ atM }) => [...partOfLine(line, this.routeM, atM), ...geometry]),
    );
    const sideways = [at, rulerAt(at[1]).destination(at, STRAY_M, headingDeg - 80)];
    this.ahead = driveLine(wrongTurn ?? sideways, OFF_ROUTE_MPS);
  }

  private *join(route: PlannedRoute, at: LonLat): Generator<Pose> {
    yield* [...driveLine([this.pose.at, at], OFF_ROUTE_MPS)].slice(1);
    for (const pose of driveRoute(route, this.routeM)) {
      this.routeM = pose.atM;
      yield pose;
    }
  }

  private restartClock(): void {
    clearInterval(this.timer);
    if (this.listeners.size === 0) return;
    this.timer = setInterval(() => this.advance(), 1000 / Math.max(1, this.rate));
  }

  private advance(): void {
    const next = this.rate > 0 ? this.ahead.next() : undefined;
    this.pose = next && !next.done ? next.value : { ...this.pose, speedMps: 0 };
    this.timeMs += 1000;
    this.report();
  }

  private report(): void {
    const fix = exactFix(this.pose, this.timeMs);
    for (const listener of [...this.listeners]) listener(fix);
  }
}
