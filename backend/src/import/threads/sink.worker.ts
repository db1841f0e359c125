import type { Bbox } from '@wide-berth/core';
import { workerData } from 'piscina';

import { openDatabase } from '../../database';
import { type FeatureBatch, unpackFeatures } from './featureBatch';
import { SINKS, type SinkThreadData } from './sinks';

const { name, databaseUrl, schema, scratchDir, progress }: SinkThreadData = workerData;
const database = openDatabase(databaseUrl);
const sink = SINKS[name]({ database, schema, scratchDir });

export function add(batch: FeatureBatch): void {
  for (const feature of unpackFeatures(batch)) {
    if (sink.wants(feature.tags, feature.element)) sink.add(feature);
  }
}

export const finish = (bbox: Bbox): Promise<Record<string, number>> =>
  sink.finish({ bbox, onProgress: (share) => (progress[0] = share) }).finally(database.close);
