import type { StoredGraph } from '../database';
import type { Edition } from './fetchFeed';
import { inWorker } from './inWorker';
import { FeedError, type TrafficReading, type TrafficSource } from './trafficSource';

/** The operator's `TRAFFIC_FEED`: a file or a URL, fetched and parsed off the request thread. */
export class FeedSource implements TrafficSource {
  private readonly delivered = new WeakMap<StoredGraph, Edition>();
  private latest?: Edition;

  constructor(private readonly location: string) {}

  async read(graph: StoredGraph, signal: AbortSignal): Promise<TrafficReading | null> {
    const held = this.delivered.get(graph);
    // A failure clears the server's speeds, so the same edition must then be delivered again.
    this.delivered.delete(graph);
    const outcome = await inWorker('readFeed', { location: this.location, held }, signal);
    if ('problem' in outcome) throw new FeedError(outcome.problem);

    // An edition keeps the date that it was first seen with.
    if (this.latest?.id !== outcome.edition.id) this.latest = outcome.edition;
    this.delivered.set(graph, this.latest);
    const measuredAt = new Date(this.latest.measuredAtMs);
    return outcome.speeds ? { speeds: outcome.speeds, measuredAt } : null;
  }
}
