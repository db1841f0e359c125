import {
  buildTrafficSnapshot,
  openGraph,
  type TrafficRows,
  type TrafficSnapshot,
} from '@wide-berth/router';

import type { StoredGraph } from '../database';
import { parseFeed } from './parseFeed';
import { FeedError } from './trafficSource';

/** A fault is returned, because an error loses its class on the way out of a thread. */
export function parse(bytes: Uint8Array): TrafficRows | { problem: string } {
  try {
    return parseFeed(new TextDecoder().decode(bytes));
  } catch (error) {
    if (error instanceof FeedError) return { problem: error.message };
    throw error;
  }
}

export const matchToGraph = (task: { graph: StoredGraph; speeds: TrafficRows }): TrafficSnapshot =>
  buildTrafficSnapshot(openGraph(task.graph), task.speeds);
