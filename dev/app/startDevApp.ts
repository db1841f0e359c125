import { createApp } from '@wide-berth/mobile/src/createApp';
import type { Services } from '@wide-berth/mobile/src/services';
import { registerRootComponent } from 'expo';

import { createSimulatedDrive } from './drive';
import { listMap } from './listMap';

interface Choices {
  listOfRoads?: boolean;
  realLocation?: boolean;
}

/** Starts the app on a platform's real adapters, with stand-ins handed in over them. */
export function startDevApp(
  realServices: (backendUrl: string) => Services,
  { listOfRoads, realLocation }: Choices = {},
): void {
  const backendUrl = process.env.EXPO_PUBLIC_BACKEND_URL;
  const start = process.env.EXPO_PUBLIC_START;
  if (!backendUrl || !start) throw new Error('Start the dev app with `npm run dev`.');

  const real = realServices(backendUrl);
  const drive = realLocation ? undefined : createSimulatedDrive(JSON.parse(start));
  const services = {
    ...real,
    location: drive?.location ?? real.location,
    map: listOfRoads ? listMap : real.map,
  };
  registerRootComponent(createApp(services, drive?.Panel));
}
