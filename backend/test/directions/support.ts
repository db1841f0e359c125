import type { Sketch, TripOptions } from '../sketch';

/** The words of every step between setting off and arriving. */
export const turnsOf = (map: Sketch, from: string, to: string, options?: TripOptions): string[] =>
  map
    .route(from, to, options)
    .steps.slice(1, -1)
    .map((step) => step.instruction);

export const street = (name: string, tags = {}) => ({ highway: 'residential', name, ...tags });

export const aRoad = (ref: string, tags = {}) => ({ highway: 'primary', ref, ...tags });

export const ONE_WAY = { oneway: 'yes' };
