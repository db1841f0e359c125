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
  /** One shared byte, set when nobody waits for the answer any more. */
  abandoned: Uint8Array;
}

export type PlanOutcome =
  | { kind: 'planned'; json: Uint8Array; tookMs: number }
  | { kind: 'refused'; code: RefusalCode; message: string }
  | { kind: 'abandoned' };

class Abandoned extends Error {}

const planner = new Planner(openGraph(workerData));
let lastTrafficId: number | undefined;

function forgetOldTraffic({ id, snapshot }: LiveTraffic): void {
  if (id !== lastTrafficId) reclaimSharedMemory(sizeOfBuffers(snapshot));
  lastTrafficId = id;
}

/** Answers once this worker has opened the graph. */
export const ready = (): true => true;

export function plan({ request, traffic, abandoned, ...options }: QueuedPlan): PlanOutcome {
  const checkpoint = (): void => {
    if (Atomics.load(abandoned, 0)) throw new Abandoned();
  };
  if (traffic) forgetOldTraffic(traffic);
  try {
    checkpoint();
    const startedAt = performance.now();
    const json = planner.plan(request, { ...options, traffic: traffic?.snapshot, checkpoint });
    return { kind: 'planned', json, tookMs: performance.now() - startedAt };
  } catch (error) {
    if (error instanceof Abandoned) return { kind: 'abandoned' };
    if (!(error instanceof PlanRefusal)) throw error;
    return { kind: 'refused', code: error.code, message: error.message };
  }
}
