import { createBasemapSink } from '../basemap';
import { createPlacesSink } from '../places';

/** Every sink, by the stage that it shows as while it finishes. */
export const SINKS = {
  'Cutting tiles': createBasemapSink,
  'Indexing places': createPlacesSink,
};

export type SinkName = keyof typeof SINKS;

export interface SinkThreadData {
  name: SinkName;
  databaseUrl: string;
  schema: string;
  scratchDir: string;
  /** One number in shared memory, from 0 to 1. */
  progress: Float32Array;
}
