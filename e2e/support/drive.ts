import { expect } from '@playwright/test';
import type { RunningServer } from '@wide-berth/backend';
import {
  decodeRoutes,
  type Fix,
  type LatLon,
  type PlannedRoute,
  type RoutesResponse,
  toLonLat,
} from '@wide-berth/core';
import { landmark } from '@wide-berth/dev/district/landmarks';
import { driveRoute, exactFix, type Pose, standStill } from '@wide-berth/dev/support/driving';
import { planBetween } from '@wide-berth/dev/support/samplePlan';
import { CAR } from '@wide-berth/dev/support/sampleVehicles';

import type { App, OpenOptions } from './App';
import { plannedBy } from './planning';

declare function sendFixes(fixes: Fix[]): Promise<void>;

/** Lets a test give the real location adapter fixes with its own clock, so an hour takes seconds. */
function tapGeolocation() {
  const { geolocation } = navigator;
  const [watch, clear] = [
    geolocation.watchPosition.bind(geolocation),
    geolocation.clearWatch.bind(geolocation),
  ];
  const watchers = new Map<number, (position: unknown) => void>();
  geolocation.watchPosition = (onPosition, ...rest) => {
    // Once a test has driven, the browser's own position is out of date.
    const id = watch((position) => sessionStorage.driven ?? onPosition(position), ...rest);
    watchers.set(id, onPosition as (position: unknown) => void);
    return id;
  };
  geolocation.clearWatch = (id) => {
    watchers.delete(id);
    clear(id);
  };
  const emitFix = ({ lat, lon, accuracyM, headingDeg, speedMps, timeMs }: Fix) => {
    const coords = {
      latitude: lat,
      longitude: lon,
      accuracy: accuracyM,
      heading: headingDeg,
      speed: speedMps,
    };
    watchers.forEach((onPosition) => onPosition({ coords, timestamp: timeMs }));
  };
  let parkedTimer: ReturnType<typeof setInterval> | undefined;
  Object.assign(window, {
    async sendFixes(fixes: Fix[]) {
      sessionStorage.driven = 'yes';
      clearInterval(parkedTimer);
      for (const fix of fixes) {
        emitFix(fix);
        await Promise.resolve();
        while (speechSynthesis.speaking) await new Promise((resolve) => setTimeout(resolve, 5));
      }
      // A parked phone keeps reporting, so the app does not treat a slow test as a lost signal.
      const lastFix = fixes.at(-1);
      if (lastFix?.speedMps === 0) parkedTimer = setInterval(() => emitFix(lastFix), 5000);
    },
  });
}

export const nextTurn = (app: App) => app.page.getByRole('region', { name: 'Next turn' });

export const warningStrip = (app: App) => app.page.getByRole('region', { name: 'Route warnings' });

export const banner = (app: App, name: string) => app.page.getByRole('group', { name });

/** The quickest way for a car, as real roads for a test to stray along. */
export async function roadsBetween({ url }: RunningServer, from: LatLon, to: LatLon) {
  const reply = await fetch(`${url}/routes`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ plan: planBetween(toLonLat(from), toLonLat(to)), vehicle: CAR }),
  });
  const { candidates }: RoutesResponse = await reply.json();
  return candidates.sort((a, b) => a.durationS - b.durationS)[0];
}

/** Someone at the wheel. Make one before opening the app. */
export class Driver {
  private readonly replies: Promise<PlannedRoute[]>[] = [];
  private timeMs = 0;

  private constructor(private readonly app: App) {}

  static async of(app: App) {
    const driver = new Driver(app);
    await app.page.addInitScript(tapGeolocation);
    app.page.on('response', (reply) => {
      if (!reply.url().includes('/routes') || reply.request().method() !== 'POST') return;
      driver.replies.push(
        reply
          .json()
          .then((body) => decodeRoutes(body).candidates)
          .catch(() => []),
      );
    });
    return driver;
  }

  /** The route that the app is guiding along. */
  async route() {
    const stored = await this.app.page.evaluate(
      () => localStorage['wideBerth/tripSession/current'],
    );
    const routes = (await Promise.all(this.replies)).flat();
    return routes.findLast(({ id }) => id === JSON.parse(stored).data.candidateId)!;
  }

  /** From Route Options. */
  async start() {
    await this.app.button('Start').click();
    await expect(warningStrip(this.app)).toBeVisible();
    return this.route();
  }

  async drive(poses: Iterable<Pose>) {
    this.timeMs = Math.max(this.timeMs, Date.now());
    const fixes = Array.from(poses, (pose) => exactFix(pose, (this.timeMs += 1000)));
    // A fix every three seconds is enough to cover the miles. The end of a leg is what tests look at.
    const sent = fixes.filter((_, i) => i % 3 === 0 || i > fixes.length - 15);
    await this.app.page.evaluate((all) => sendFixes(all), sent);
  }

  along(route: PlannedRoute, fromM?: number, toM?: number) {
    return this.drive(driveRoute(route, fromM, toM));
  }

  /** Like `along`, but then stops, so that dead reckoning cannot move the vehicle during assertions. */
  driveAndPark(route: PlannedRoute, fromM: number, toM: number) {
    const poses = [...driveRoute(route, fromM, toM)];
    return this.drive([...poses, ...standStill(poses.at(-1)!, 1)]);
  }
}

/** Opens the app in the sample district, with Home at the named landmark. */
export async function openWithHome(
  app: App,
  home: Parameters<typeof landmark>[0],
  options: OpenOptions = {},
) {
  const driver = await Driver.of(app);
  const place = {
    id: 'home',
    kind: 'home',
    label: 'Home',
    address: '',
    createdAt: '2027-01-01T09:00:00.000Z',
  } as const;
  await app.open({ ...options, places: [{ ...place, ...landmark(home) }] });
  return driver;
}

/** From Map Explore, starts the first-ranked route to Home and returns it. */
export async function startTripHome(app: App, driver: Driver) {
  await app.button('Home').waitFor();
  await plannedBy(app, () => app.button('Home').click());
  return driver.start();
}
