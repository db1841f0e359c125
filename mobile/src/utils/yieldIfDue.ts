import { pause } from './pause';

const TIME_SLICE_MS = 8;

let sliceStartMs = 0;
let pendingYield: Promise<void> | null = null;

/** Awaited between the steps of a long job. Concurrent jobs share one slice of `TIME_SLICE_MS`. */
export async function yieldIfDue(): Promise<void> {
  if (performance.now() - sliceStartMs < TIME_SLICE_MS) return;
  pendingYield ??= pause(0).then(() => {
    pendingYield = null;
    sliceStartMs = performance.now();
  });
  await pendingYield;
}
