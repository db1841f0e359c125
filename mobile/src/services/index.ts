import { createContext, useContext } from 'react';

import type { Backend } from './backend';
import type { FileService } from './files';
import type { LocationService } from './location';
import type { MapService } from './map';
import type { NetworkService } from './network';
import type { SpeechService } from './speech';
import type { KeyValueStorage } from './storage';
import type { WakeService } from './wake';

/** Everything outside the app. An entry file hands these in. */
export interface Services {
  backend: Backend;
  files: FileService;
  location: LocationService;
  map: MapService;
  network: NetworkService;
  speech: SpeechService;
  storage: KeyValueStorage;
  wake: WakeService;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices needs the providers from createApp above it.');
  return services;
}
