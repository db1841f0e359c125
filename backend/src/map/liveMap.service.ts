import { Injectable, type OnApplicationShutdown } from '@nestjs/common';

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

const PROBE_TIMEOUT_MS = 3_000;

export interface LoadedMap extends MapVersion {
  graph: StoredGraph;
}

/** Holds something for each map, which must be ready before that map goes live. */
export interface MapDependant {
  prepare(map: LoadedMap): Promise<void>;
  release(map: LoadedMap): Promise<void>;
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
  private timer?: NodeJS.Timeout;

  constructor(
    private readonly settings: Settings,
    private readonly log: Log,
  ) {
    this.probe = openDatabase(settings.DATABASE_URL, {
      max: 1,
      connectionTimeoutMillis: PROBE_TIMEOUT_MS,
      query_timeout: PROBE_TIMEOUT_MS,
    });
  }

  get map(): LoadedMap | null {
    return this.live;
  }

  get isLoading(): boolean {
    return this.loading !== undefined;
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
      if (latest && latest.version !== this.live?.version && !this.isStopped) {
        this.loading ??= this.switchTo(latest)
          .then(reclaimSharedMemory)
          .finally(() => (this.loading = undefined));
      }
    } catch (error) {
      const { message, code } = error as NodeJS.ErrnoException;
      if (this.wasReachable) this.log.warn(`The database is not answering: ${message || code}`);
      this.wasReachable = false;
    }
    return this.wasReachable;
  }

  /** Resolves to the size of whichever graph is left over: the old one, or a new one that failed. */
  private async switchTo(version: MapVersion): Promise<number> {
    const database = openDatabase(this.settings.DATABASE_URL);
    let unused: LoadedMap | null = null;
    try {
      const map = { ...version, graph: await loadGraph(database, version) };
      unused = map;
      for (const dependant of this.dependants) await dependant.prepare(map);
      [unused, this.live] = [this.live, map];
      this.log.info('A map is live', { version: map.version });
    } catch (error) {
      this.log.warn(`The map could not be loaded: ${(error as Error).message}`);
    }
    await Promise.all([this.release(unused), database.close()]);
    return sizeOfBuffers(unused?.graph ?? {});
  }

  private async release(map: LoadedMap | null): Promise<void> {
    if (map) await Promise.allSettled(this.dependants.map((dependant) => dependant.release(map)));
  }
}
