import { Piscina } from 'piscina';

import { workerFile } from '../common/workers';
import type * as jobs from './traffic.worker';

type Jobs = typeof jobs;

/** Runs one job on a thread of its own, whose memory is all handed back when the job is over. */
export async function inWorker<Name extends keyof Jobs>(
  name: Name,
  task: Parameters<Jobs[Name]>[0],
  signal: AbortSignal,
): Promise<Awaited<ReturnType<Jobs[Name]>>> {
  const filename = workerFile('traffic/traffic');
  const worker = new Piscina({ filename, name, minThreads: 0, maxThreads: 1, recordTiming: false });
  try {
    return await worker.run(task, { signal });
  } finally {
    await worker.destroy();
  }
}
