import { Injectable, type OnApplicationShutdown } from '@nestjs/common';

import { openWithTimeLimit } from '../common/database.service';
import { Log } from '../common/log';
import { reclaimSharedMemory, sizeOfBuffers } from '../common/workers';
import { Settings } from '../config/settings';
import {
  currentMap,
  type Database,
  loadGraph,
  type MapVersion,
  openDatabase,
  type StoredGraph,
} from '../database';

const PROBE_LIMIT_MS = 2_000;
const FIRST_RETRY_MS = 1_000;
const LONGEST_RETRY_MS = 300_000;
// Loading has no time limit, so TCP is left to notice a server that has vanished.
const KEEP_ALIVE_AFTER_MS = 10_000;

export interface LoadedMap extends MapVersion {
  graph: StoredGraph;
}

/** Holds something for each map, which must be ready before that map goes live. */
export interface MapDependant {
  prepare(map: LoadedMap): Promise<void>;
  release(map: LoadedMap): Promise<void>;
}

/** A long download keeps its map, and must not keep that map's graph. Gives the bytes let go. */
function takeGraphFrom(map: LoadedMap): number {
  const bytes = sizeOfBuffers(map.graph);
  map.graph = {};
  return bytes;
}

/** Follows the database's live map. It polls, because a replica passes on no notifications. */
@Injectable()
export class LiveMapService implements OnApplicationShutdown {
  private readonly dependants: MapDependant[] = [];
  // A connection of its own, so that a queue of requests never looks like an outage.
  private readonly probe: Database;
  private live: LoadedMap | null = null;
  private wasReachable = true;
  private isStopped = false;
  private checking?: Promise<boolean>;
  private loading?: Promise<void>;
  private failed?: { version: string; gapMs: number; retryAt: number };
  private timer?: NodeJS.Timeout;

  constructor(
    private readonly settings: Settings,
    private readonly log: Log,
  ) {
    this.probe = openWithTimeLimit(settings.DATABASE_URL, 1, PROBE_LIMIT_MS);
  }

  get map(): LoadedMap | null {
    return this.live;
  }

  get whyNoMap(): string {
    if (this.failed) return "The map could not be loaded. The server's log says why.";
    return this.loading ? 'The map is loading.' : 'No map has been imported.';
  }

  register(dependant: MapDependant): void {
    this.dependants.push(dependant);
  }

  /** Resolves once the first attempt to load a map is over, whether or not there was one. */
  async start(): Promise<void> {
    this.timer = setInterval(() => void this.check(), this.settings.MAP_CHECK_S * 1000);
    await this.check();
    await this.loading;
  }

  /** Starts loading a newer map if there is one, and says whether the database answered. */
  check(): Promise<boolean> {
    this.checking ??= this.lookForMap().finally(() => (this.checking = undefined));
    return this.checking;
  }

  async onApplicationShutdown(): Promise<void> {
    this.isStopped = true;
    clearInterval(this.timer);
    await Promise.all([this.checking, this.loading]);
    await Promise.all([this.release(this.live), this.probe.close()]);
  }

  private async lookForMap(): Promise<boolean> {
    try {
      const latest = await currentMap(this.probe);
      if (!this.wasReachable) this.log.info('The database is answering again');
      this.wasReachable = true;
      if (latest && this.shouldLoad(latest)) {
        this.loading ??= this.switchTo(latest).finally(() => (this.loading = undefined));
      }
    } catch (error) {
      const { message, code } = error as NodeJS.ErrnoException;
      if (this.wasReachable) this.log.warn(`The database is not answering: ${message || code}`);
      this.wasReachable = false;
    }
    return this.wasReachable;
  }

  private shouldLoad({ version }: MapVersion): boolean {
    const isWaiting = version === this.failed?.version && performance.now() < this.failed.retryAt;
    return version !== this.live?.version && !isWaiting && !this.isStopped;
  }

  private noteFailure({ version }: MapVersion, { message }: Error): void {
    const lastGapMs = version === this.failed?.version ? this.failed.gapMs : 0;
    const gapMs = Math.min(2 * lastGapMs || FIRST_RETRY_MS, LONGEST_RETRY_MS);
    this.failed = { version, gapMs, retryAt: performance.now() + gapMs };
    this.log.warn(`The map could not be loaded: ${message}`, { version });
  }

  private async switchTo(version: MapVersion): Promise<void> {
    const database = openDatabase(this.settings.DATABASE_URL, {
      keepAliveInitialDelayMillis: KEEP_ALIVE_AFTER_MS,
    });
    let unused: LoadedMap | null = null;
    try {
      const map = { ...version, graph: await loadGraph(database, version) };
      unused = map;
      for (const dependant of this.dependants) await dependant.prepare(map);
      [unused, this.live] = [this.live, map];
      this.log.info('A map is live', { version: map.version });
    } catch (error) {
      this.noteFailure(version, error as Error);
    }
    await Promise.all([this.release(unused), database.close()]);
    if (unused) reclaimSharedMemory(takeGraphFrom(unused));
  }

  private async release(map: LoadedMap | null): Promise<void> {
    if (map) await Promise.allSettled(this.dependants.map((dependant) => dependant.release(map)));
  }
}
