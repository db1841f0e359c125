import { detectRegionDamage } from './regions/detectDamage';
import { keepRegions } from './regions/keepRegions';
import { refetchRegionRoads } from './roadCells';
import { runTrips } from './trip/runTrips';
import { speakPrompts } from './trip/speakPrompts';
import type { StartListening } from './types';

/** Each feature's side effects, started with the store. */
export const LISTENERS: ((startListening: StartListening) => void)[] = [
  keepRegions,
  detectRegionDamage,
  refetchRegionRoads,
  runTrips,
  speakPrompts,
];
