import type { Bbox } from '@wide-berth/core';
import { Piscina } from 'piscina';

import { workerFile } from '../../common/workers';
import type { ElementType, Tags } from '../osm/elements';
import type { OnProgress } from '../progress';
import type { FeatureIntake, FeatureSink, OsmFeature, SinkContext } from '../sink';
import { FeaturePacker } from './featureBatch';
import { type SinkName, SINKS, type SinkThreadData } from './sinks';

const HEAP_LIMITS = { maxOldGenerationSizeMb: 4096, maxYoungGenerationSizeMb: 96 };
const BATCHES_AHEAD = 64;
const PROGRESS_INTERVAL_MS = 200;

type Counts = Record<string, number>;

/** Marks a promise's failure as one that a later `await` will meet. */
function awaitedLater<Result>(promise: Promise<Result>): Promise<Result> {
  promise.catch(() => undefined);
  return promise;
}

/** Runs each sink in a thread of its own, while this one reads the roads and builds the graph. */
export class SinkThreads implements FeatureIntake {
  /** Local twins, which only say what they want. */
  private readonly filters: FeatureSink[];
  private readonly threads: (SinkThreadData & { pool: Piscina })[];
  private packer = new FeaturePacker();
  private readonly sent: Promise<unknown>[] = [];

  constructor(databaseUrl: string, context: SinkContext) {
    const { schema, scratchDir } = context;
    this.filters = Object.values(SINKS).map((create) => create(context));
    this.threads = (Object.keys(SINKS) as SinkName[]).map((name) => {
      const progress = new Float32Array(new SharedArrayBuffer(4));
      const workerData = { name, databaseUrl, schema, scratchDir, progress };
      const pool = new Piscina({
        filename: workerFile('import/threads/sink'),
        name: 'add',
        workerData,
        minThreads: 1,
        maxThreads: 1,
        // Work queues inside the thread, so it carries on while this one is busy.
        concurrentTasksPerWorker: Infinity,
        atomics: 'disabled',
        resourceLimits: HEAP_LIMITS,
      });
      // The pool would replace a dead thread with one that had missed the earlier features.
      pool.on('error', (error) => this.sent.push(awaitedLater(Promise.reject(error))));
      return { ...workerData, pool };
    });
  }

  wants(tags: Tags, element: ElementType): boolean {
    return this.filters.some((filter) => filter.wants(tags, element));
  }

  add(feature: OsmFeature): void {
    this.packer.add(feature);
    if (this.packer.isFull) this.send();
  }

  async catchUp(batchesAhead = BATCHES_AHEAD): Promise<void> {
    while (this.sent.length > batchesAhead) await this.sent.shift();
  }

  /** Sets the sinks writing their tables, and gives a function that waits for them. */
  async startFinishing(bbox: Bbox): Promise<(onProgress: OnProgress) => Promise<Counts>> {
    this.send();
    await this.catchUp(0);
    const results = this.threads.map(({ pool }) =>
      awaitedLater(pool.run(bbox, { name: 'finish' })),
    );
    return async (onProgress) => {
      const counts: Counts = {};
      for (const [i, { name, progress }] of this.threads.entries()) {
        const report = (): void => onProgress(name, progress[0]);
        report();
        const timer = setInterval(report, PROGRESS_INTERVAL_MS);
        Object.assign(counts, await results[i].finally(() => clearInterval(timer)));
      }
      return counts;
    };
  }

  async stop(): Promise<void> {
    await Promise.all(this.threads.map(({ pool }) => pool.destroy()));
  }

  private send(): void {
    const batch = this.packer.pack();
    this.packer = new FeaturePacker();
    this.sent.push(awaitedLater(Promise.all(this.threads.map(({ pool }) => pool.run(batch)))));
  }
}
