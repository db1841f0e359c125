import { setTimeout as sleep } from 'node:timers/promises';

import type { TrafficSnapshot } from '@wide-berth/router';

import type { Log } from '../common/log';
import { reclaimSharedMemory, sizeOfBuffers } from '../common/workers';
import type { Settings } from '../config/settings';
import type { StoredGraph } from '../database';
import type { TrafficHealthDto } from './dto/trafficHealth.dto';
import { inWorker } from './inWorker';
import { FeedError, type TrafficReading, type TrafficSource } from './trafficSource';

const READ_TIMEOUT_S = 60;

export interface LiveTraffic {
  /** Differs from one snapshot to the next. */
  id: number;
  snapshot: TrafficSnapshot;
  measuredAtMs: number;
  rows: number;
}

/** Keeps one graph's traffic snapshot up to date until it is stopped. */
export class TrafficWatch {
  readonly firstReading: Promise<void>;
  private readonly stopped = new AbortController();
  private readonly loop: Promise<void>;
  private attempt?: AbortController;
  private latest: LiveTraffic | null = null;
  /** The source delivers each reading once, so it is kept until matching it has succeeded. */
  private unmatchedReading: TrafficReading | null = null;
  private problem: string | null = null;
  private snapshotCount = 0;

  constructor(
    private readonly source: TrafficSource,
    private readonly graph: StoredGraph,
    private readonly settings: Settings,
    private readonly log: Log,
  ) {
    this.firstReading = this.refresh();
    this.loop = this.firstReading.then(() => this.keepRefreshing());
  }

  /** Null unless the speeds are both sound and recent. */
  get current(): LiveTraffic | null {
    return this.health.status === 'live' ? this.latest : null;
  }

  get health(): TrafficHealthDto {
    const { latest, problem } = this;
    if (problem) return { status: 'failing', ageS: null, problem };
    if (!latest) return { status: 'loading', ageS: null };
    const ageS = (Date.now() - latest.measuredAtMs) / 1000;
    return {
      status: ageS > this.settings.TRAFFIC_MAX_AGE_S ? 'stale' : 'live',
      ageS: Math.round(ageS),
      rows: latest.rows,
      matchedRows: latest.snapshot.matchedRows,
    };
  }

  async stop(): Promise<void> {
    this.stopped.abort();
    this.attempt?.abort();
    await this.loop;
  }

  private async keepRefreshing(): Promise<void> {
    const { signal } = this.stopped;
    const gapMs = this.settings.TRAFFIC_REFRESH_S * 1000;
    while (await sleep(gapMs, true, { signal }).catch(() => false)) await this.refresh();
  }

  private async refresh(): Promise<void> {
    const attempt = (this.attempt = new AbortController());
    const timer = setTimeout(() => attempt.abort(), READ_TIMEOUT_S * 1000);
    try {
      const reading = await this.source.read(this.graph, attempt.signal);
      this.unmatchedReading = reading ?? this.unmatchedReading;
      if (this.unmatchedReading) await this.adopt(this.unmatchedReading, attempt.signal);
      this.unmatchedReading = null;
    } catch (error) {
      if (this.stopped.signal.aborted) return;
      if (error instanceof FeedError) this.fail(error.message);
      else if (attempt.signal.aborted) this.fail(`The feed took over ${READ_TIMEOUT_S} s to read.`);
      else {
        this.log.error('Reading traffic failed', error);
        this.fail('The feed cannot be read.');
      }
    } finally {
      clearTimeout(timer);
    }
  }

  private async adopt({ speeds, measuredAt }: TrafficReading, signal: AbortSignal): Promise<void> {
    const rows = speeds.kmh.length;
    const snapshot = await inWorker('matchToGraph', { graph: this.graph, speeds }, signal);
    if (!this.latest)
      this.log.info('Traffic is loaded', { rows, matchedRows: snapshot.matchedRows });
    this.latest = { id: ++this.snapshotCount, snapshot, rows, measuredAtMs: measuredAt.getTime() };
    this.problem = null;
    reclaimSharedMemory(sizeOfBuffers(snapshot));
  }

  private fail(problem: string): void {
    if (problem !== this.problem) this.log.warn(`There is no traffic data. ${problem}`);
    this.latest = null;
    this.problem = problem;
  }
}
