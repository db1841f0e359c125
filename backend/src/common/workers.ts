import { join } from 'node:path';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

const RECLAIM_AT_BYTES = 128 * 1024 * 1024;

/** Worker threads run built code, also when the server itself is run from source. */
export const workerFile = (name: string): string =>
  join(__dirname, '../../dist', `${name}.worker.js`);

export const sizeOfBuffers = (holder: object): number =>
  Object.values(holder).reduce((total: number, part) => total + (part?.byteLength ?? 0), 0);

let droppedBytes = 0;

/**
 * V8 leaves shared buffers out of its accounts, so a quiet thread would never collect the graphs
 * and traffic snapshots that it has let go of. Call this with their size.
 */
export function reclaimSharedMemory(bytes: number): void {
  droppedBytes += bytes;
  if (droppedBytes < RECLAIM_AT_BYTES) return;
  droppedBytes = 0;
  setFlagsFromString('--expose-gc');
  runInNewContext('gc()');
}
