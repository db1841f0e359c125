import type { StoredGraph } from '../database';
import { type Edition, fetchFeed } from './fetchFeed';
import { inWorker } from './inWorker';
import { FeedError, type TrafficReading, type TrafficSource } from './trafficSource';

/** The operator's `TRAFFIC_FEED`: a file or a URL, parsed off the request thread. */
export class FeedSource implements TrafficSource {
  private readonly delivered = new WeakMap<StoredGraph, Edition>();
  private latest?: Edition;

  constructor(private readonly location: string) {}

  async read(graph: StoredGraph, signal: AbortSignal): Promise<TrafficReading | null> {
    const held = this.delivered.get(graph);
    // A failure clears the server's speeds, so the same edition must then be delivered again.
    this.delivered.delete(graph);
    const { edition, bytes } = await fetchFeed(this.location, signal, held);
    const speeds = bytes && (await inWorker('parse', bytes, signal));
    if (speeds && 'problem' in speeds) throw new FeedError(speeds.problem);

    // An edition keeps the date that it was first seen with.
    if (this.latest?.id !== edition.id) this.latest = edition;
    this.delivered.set(graph, this.latest);
    return speeds ? { speeds, measuredAt: new Date(this.latest.measuredAtMs) } : null;
  }
}
