import { Piscina } from 'piscina';

import { overloaded, refused, unavailable } from '../common/errors';
import type { Log } from '../common/log';
import { workerFile } from '../common/workers';
import type { Settings } from '../config/settings';
import type { StoredGraph } from '../database';
import type { PlanOutcome, PlanTask, QueuedPlan } from './plan.worker';

const MAX_QUEUED_PER_WORKER = 64;
const MAX_EXPECTED_WAIT_MS = 2_000;
const NEWEST_PLAN_WEIGHT = 0.05;

/** Worker threads that plan over one shared copy of one graph. A worker that dies is replaced. */
export class PlannerPool {
  private readonly workers: Piscina;
  private readonly underWay = new Set<Promise<unknown>>();
  private typicalPlanMs = 0;

  constructor(
    graph: StoredGraph,
    private readonly settings: Settings,
    private readonly log: Log,
  ) {
    this.workers = new Piscina({
      filename: workerFile('routes/plan'),
      name: 'plan',
      workerData: graph,
      minThreads: settings.PLAN_WORKERS,
      maxThreads: settings.PLAN_WORKERS,
      stricterFIFO: true,
      recordTiming: false,
    });
    this.workers.on('error', (error) => log.error('A planning worker failed', error));
  }

  get isFull(): boolean {
    const queuedEach = this.underWay.size / this.settings.PLAN_WORKERS - 1;
    return (
      queuedEach >= MAX_QUEUED_PER_WORKER || queuedEach * this.typicalPlanMs > MAX_EXPECTED_WAIT_MS
    );
  }

  /** Rejects if the workers cannot use the graph. */
  async ready(): Promise<void> {
    await Promise.all(this.workers.threads.map(() => this.workers.run(null, { name: 'ready' })));
  }

  /** Resolves to the finished JSON. */
  async plan(task: PlanTask, clientGone: AbortSignal): Promise<Uint8Array> {
    if (this.isFull) throw overloaded();
    // A flag lets the worker give up and carry on. Aborting the task would end its thread.
    const abandoned = new Uint8Array(new SharedArrayBuffer(1));
    clientGone.addEventListener('abort', () => Atomics.store(abandoned, 0, 1));

    const running = this.runWithinDeadline({ ...task, abandoned });
    this.underWay.add(running);
    const outcome = await running.finally(() => this.underWay.delete(running));

    if (outcome.kind === 'refused') throw refused(outcome.code, outcome.message);
    if (outcome.kind === 'abandoned') throw unavailable('The plan was abandoned.');
    this.typicalPlanMs += (outcome.tookMs - this.typicalPlanMs) * NEWEST_PLAN_WEIGHT;
    return outcome.json;
  }

  async close(): Promise<void> {
    while (this.underWay.size > 0) await Promise.allSettled(this.underWay);
    await this.workers.destroy();
  }

  private async runWithinDeadline(task: QueuedPlan): Promise<PlanOutcome> {
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(), this.settings.PLAN_DEADLINE_S * 1000);
    try {
      return await this.workers.run(task, { signal: deadline.signal });
    } catch (error) {
      if (deadline.signal.aborted) throw unavailable('Planning took too long. Try again.');
      this.log.error('A planning worker failed', error);
      throw unavailable('Planning failed. Try again.');
    } finally {
      clearTimeout(timer);
    }
  }
}
