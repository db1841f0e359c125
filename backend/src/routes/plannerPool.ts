import { Piscina } from 'piscina';

import { overloaded, refused, unavailable } from '../common/errors';
import type { Log } from '../common/log';
import { workerFile } from '../common/workers';
import type { Settings } from '../config/settings';
import type { StoredGraph } from '../database';
import type { PlanResult, PlanTask, QueuedPlan } from './plan.worker';

const MAX_QUEUED_PER_WORKER = 64;
const MAX_EXPECTED_WAIT_MS = 2_000;
const NEWEST_PLAN_WEIGHT = 0.05;
/** A worker that ignores the cancel flag for this long after the deadline is terminated. */
const TERMINATION_GRACE_MS = 1_000;
const TIMEOUT_MESSAGE = 'Planning took too long. Try again.';

/** Worker threads that plan over one shared copy of one graph. A worker that dies is replaced. */
export class PlannerPool {
  private readonly workers: Piscina;
  private readonly pendingPlans = new Set<Promise<unknown>>();
  private averagePlanMs = 0;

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
      // `reclaimSharedMemory` needs the worker's event loop to run between plans.
      atomics: 'disabled',
    });
    this.workers.on('error', (error) => log.error('A planning worker failed', error));
  }

  get isFull(): boolean {
    const queuedPerWorker = this.pendingPlans.size / this.settings.PLAN_WORKERS - 1;
    return (
      queuedPerWorker >= MAX_QUEUED_PER_WORKER ||
      queuedPerWorker * this.averagePlanMs > MAX_EXPECTED_WAIT_MS
    );
  }

  /** Rejects if the workers cannot use the graph. */
  async ready(): Promise<void> {
    await Promise.all(this.workers.threads.map(() => this.workers.run(null, { name: 'ready' })));
  }

  /** Resolves to the response JSON. */
  async plan(task: PlanTask, disconnectSignal: AbortSignal): Promise<Uint8Array> {
    if (this.isFull) throw overloaded();
    // The flag cancels a plan and keeps its worker. Aborting the task would terminate the thread.
    const cancelFlag = new Uint8Array(new SharedArrayBuffer(1));
    disconnectSignal.addEventListener('abort', () => Atomics.store(cancelFlag, 0, 1));
    const pending = this.runWithinDeadline({ ...task, cancelFlag });
    this.pendingPlans.add(pending);
    const result = await pending.finally(() => this.pendingPlans.delete(pending));

    if (result.kind === 'cancelled') {
      throw unavailable(disconnectSignal.aborted ? 'The plan was cancelled.' : TIMEOUT_MESSAGE);
    }
    this.averagePlanMs += (result.durationMs - this.averagePlanMs) * NEWEST_PLAN_WEIGHT;
    if (result.kind === 'refused') throw refused(result.code, result.message);
    return result.json;
  }

  async close(): Promise<void> {
    while (this.pendingPlans.size > 0) await Promise.allSettled(this.pendingPlans);
    await this.workers.destroy();
  }

  private async runWithinDeadline(task: QueuedPlan): Promise<PlanResult> {
    const deadlineMs = this.settings.PLAN_DEADLINE_S * 1000;
    const termination = new AbortController();
    const timers = [
      setTimeout(() => Atomics.store(task.cancelFlag, 0, 1), deadlineMs),
      setTimeout(() => termination.abort(), deadlineMs + TERMINATION_GRACE_MS),
    ];
    try {
      return await this.workers.run(task, { signal: termination.signal });
    } catch (error) {
      if (termination.signal.aborted) throw unavailable(TIMEOUT_MESSAGE);
      this.log.error('A planning worker failed', error);
      throw unavailable('Planning failed. Try again.');
    } finally {
      for (const timer of timers) clearTimeout(timer);
    }
  }
}
