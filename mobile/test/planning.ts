import { screen } from '@testing-library/react-native';
import { toLatLon, type Place } from '@wide-berth/core';

import { spot } from '../../core/test/drawnRoute';
import { launchApp } from './launchApp';
import type { Method } from './memoryBackend';
import { memoryServices } from './memoryServices';

export const HERE = toLatLon(spot(0, 0));

export const HOME: Place = {
  ...toLatLon(spot(5000, 0)),
  id: 'home',
  kind: 'home',
  label: 'Home',
  address: '1 Church Street',
  createdAt: '2027-01-01T09:00:00.000Z',
};

type MemoryServices = ReturnType<typeof memoryServices>;

/** Opens Map Explore with a position and a Home. */
export async function launchHere(...[data, records]: Parameters<typeof memoryServices>) {
  const services = memoryServices({ places: [HOME], ...data }, records);
  services.location.moveTo(HERE);
  await launchApp(services);
  return services;
}

/** The first argument of each call to a backend method. */
export const asked = ({ backend }: MemoryServices, method: Method) =>
  backend.calls.filter((call) => call.method === method).map(({ args }) => args[0]);

export const routeCards = () => screen.findAllByRole('radio');
