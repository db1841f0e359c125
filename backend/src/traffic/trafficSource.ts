import type { TrafficRows } from '@wide-berth/router';

import type { StoredGraph } from '../database';

export interface TrafficReading {
  speeds: TrafficRows;
  /** When the speeds were true. They expire from this moment, not from when they were read. */
  measuredAt: Date;
}

/** Where live speeds come from. The server asks on a timer, and again for each new map. */
export interface TrafficSource {
  /** Resolves to null when nothing has changed since the last reading for this graph. */
  read(graph: StoredGraph, signal: AbortSignal): Promise<TrafficReading | null>;
}

/** Why there are no speeds. `/health` shows the message, so it never names a path or an address. */
export class FeedError extends Error {}
