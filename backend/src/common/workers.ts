import { Session } from 'node:inspector';
import { join } from 'node:path';

const RECLAIM_AT_BYTES = 128 * 1024 * 1024;

/** Worker threads run built code, also when the server itself is run from source. */
export const workerFile = (name: string): string =>
  join(__dirname, '../../dist', `${name}.worker.js`);

export const sizeOfBuffers = (holder: object): number =>
  Object.values(holder).reduce((total: number, part) => total + (part?.byteLength ?? 0), 0);

let releasedBytes = 0;
let inspector: Session | undefined;

/**
 * Reports `bytes` of SharedArrayBuffer that this thread no longer references. V8 excludes shared
 * buffers from its heap accounting, so an idle thread would never garbage-collect an old graph.
 */
export function reclaimSharedMemory(bytes: number): void {
  releasedBytes += bytes;
  if (releasedBytes < RECLAIM_AT_BYTES) return;
  releasedBytes = 0;
  if (!inspector) {
    // An in-process session: it opens no port.
    inspector = new Session();
    inspector.connect();
  }
  inspector.post('HeapProfiler.collectGarbage');
}
