import { buildTrafficSnapshot, openGraph, type TrafficSnapshot } from '@wide-berth/router';

import type { StoredGraph } from '../database';
import { type Edition, fetchFeed } from './fetchFeed';
import { parseFeed } from './parseFeed';
import { FeedError, type SegmentSpeeds } from './trafficSource';

export interface FeedTask {
  location: string;
  held?: Edition;
}

/** `speeds` is left out when the edition is the one already held. */
export type FeedOutcome = { edition: Edition; speeds?: SegmentSpeeds } | { problem: string };

export async function readFeed({ location, held }: FeedTask): Promise<FeedOutcome> {
  try {
    const { edition, bytes } = await fetchFeed(location, held);
    return { edition, speeds: bytes && parseFeed(new TextDecoder().decode(bytes)) };
  } catch (error) {
    if (error instanceof FeedError) return { problem: error.message };
    throw error;
  }
}

export const matchToGraph = (task: {
  graph: StoredGraph;
  speeds: SegmentSpeeds;
}): TrafficSnapshot => buildTrafficSnapshot(openGraph(task.graph), task.speeds);
