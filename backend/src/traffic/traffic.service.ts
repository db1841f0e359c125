import { setTimeout as sleep } from 'node:timers/promises';

import { Inject, Injectable } from '@nestjs/common';

import { Log } from '../common/log';
import { Settings } from '../config/settings';
import { LiveMapService, type LoadedMap, type MapDependant } from '../map/liveMap.service';
import type { TrafficHealthDto } from './dto/trafficHealth.dto';
import type { TrafficSource } from './trafficSource';
import { type LiveTraffic, TrafficWatch } from './trafficWatch';

export const TRAFFIC_SOURCE = Symbol('TrafficSource');

// A new map waits for its traffic, so that times do not flicker, but not for a feed that hangs.
const FIRST_READING_WAIT_MS = 5_000;

@Injectable()
export class TrafficService implements MapDependant {
  private readonly watches = new Map<LoadedMap | null, TrafficWatch>();

  constructor(
    maps: LiveMapService,
    @Inject(TRAFFIC_SOURCE) private readonly source: TrafficSource | null,
    private readonly settings: Settings,
    private readonly log: Log,
  ) {
    maps.register(this);
  }

  async prepare(map: LoadedMap): Promise<void> {
    if (!this.source) return;
    const watch = new TrafficWatch(this.source, map.graph, this.settings, this.log);
    this.watches.set(map, watch);
    await Promise.race([watch.firstReading, sleep(FIRST_READING_WAIT_MS, null, { ref: false })]);
  }

  async release(map: LoadedMap): Promise<void> {
    await this.watches.get(map)?.stop();
    this.watches.delete(map);
  }

  current(map: LoadedMap): LiveTraffic | null {
    return this.watches.get(map)?.current ?? null;
  }

  health(map: LoadedMap | null): TrafficHealthDto {
    return this.watches.get(map)?.health ?? { status: this.source ? 'loading' : 'off', ageS: null };
  }
}
