import { once } from 'node:events';

import { ImportError, openDatabase, startServer } from '@wide-berth/backend';
import type { LatLon } from '@wide-berth/core';

import { landmark } from '../district/landmarks';
import { runExpo } from '../support/expo';
import { SimulatedTraffic } from '../traffic/simulatedTraffic';
import { prepareDevDatabase } from './devDatabase';
import { loadDevMap } from './devMap';
import { LaunchError } from './LaunchError';
import { freePort } from './ports';
import { busiestPoint } from './startingPoint';

/** Loads the map, and gives the place on it where the simulated vehicle starts. */
async function prepareMap(databaseUrl: string): Promise<LatLon> {
  const extract = process.env.MAP_EXTRACT || undefined;
  const database = openDatabase(databaseUrl);
  try {
    await loadDevMap(database, databaseUrl, extract);
    return extract ? await busiestPoint(database) : landmark('highStreet');
  } finally {
    await database.close();
  }
}

async function main(): Promise<void> {
  const backendPort = await freePort('PORT', 3000);
  const appPort = await freePort('APP_PORT', 8081);
  const databaseUrl = await prepareDevDatabase();
  const start = await prepareMap(databaseUrl);

  const backend = await startServer({
    trafficSource: process.env.TRAFFIC_FEED ? undefined : new SimulatedTraffic(),
    settings: {
      LOG_LEVEL: 'warn',
      PLAN_WORKERS: 1,
      ...process.env,
      DATABASE_URL: databaseUrl,
      PORT: backendPort,
    },
  });
  const bundler = runExpo('dev', ['start', '--port', String(appPort)], {
    EXPO_PUBLIC_BACKEND_URL: process.env.EXPO_PUBLIC_BACKEND_URL ?? backend.url,
    EXPO_PUBLIC_START: JSON.stringify(start),
  });
  console.log(
    `\nWide Berth is at http://localhost:${appPort} and its backend at ${backend.url}. Ctrl-C stops both.\n`,
  );

  for (const signal of ['SIGINT', 'SIGTERM'] as const)
    process.on(signal, () => bundler.kill(signal));
  const [code] = await once(bundler, 'exit');
  await backend.close();
  process.exitCode = bundler.killed ? 0 : code;
}

main().catch((error: unknown) => {
  console.error(
    error instanceof LaunchError || error instanceof ImportError ? error.message : error,
  );
  process.exit(1);
});
