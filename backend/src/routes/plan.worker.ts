import type { RefusalCode, RoutesRequest } from '@wide-berth/core';
import { type GeometryForm, openGraph, Planner, PlanRefusal } from '@wide-berth/router';
import { workerData } from 'piscina';

import { reclaimSharedMemory, sizeOfBuffers } from '../common/workers';
import type { LiveTraffic } from '../traffic/trafficWatch';

export interface PlanTask {
  request: RoutesRequest;
  geometry: GeometryForm;
  startMs: number;
  traffic: LiveTraffic | null;
}

export interface QueuedPlan extends PlanTask {
  /** One shared byte, set to 1 when the client disconnects or the deadline passes. */
  cancelFlag: Uint8Array;
}

type PlanOutcome =
  | { kind: 'planned'; json: Uint8Array }
  | { kind: 'refused'; code: RefusalCode; message: string }
  | { kind: 'cancelled' };

export type PlanResult = PlanOutcome & { durationMs: number };

class PlanCancelledError extends Error {}

const planner = new Planner(openGraph(workerData));
let lastTrafficId: number | undefined;

function releasePreviousTraffic({ id, snapshot }: LiveTraffic): void {
  if (id !== lastTrafficId) reclaimSharedMemory(sizeOfBuffers(snapshot));
  lastTrafficId = id;
}

function runPlanner({ request, traffic, cancelFlag, ...options }: QueuedPlan): PlanOutcome {
  const checkpoint = (): void => {
    if (Atomics.load(cancelFlag, 0)) throw new PlanCancelledError();
  };
  try {
    checkpoint();
    const json = planner.plan(request, { ...options, traffic: traffic?.snapshot, checkpoint });
    return { kind: 'planned', json };
  } catch (error) {
    if (error instanceof PlanCancelledError) return { kind: 'cancelled' };
    if (!(error instanceof PlanRefusal)) throw error;
    return { kind: 'refused', code: error.code, message: error.message };
  }
}

/** Returns once this worker has opened the graph. */
export const ready = (): true => true;

export function plan(task: QueuedPlan): PlanResult {
  if (task.traffic) releasePreviousTraffic(task.traffic);
  const startedAt = performance.now();
  const outcome = runPlanner(task);
  return { ...outcome, durationMs: performance.now() - startedAt };
}
