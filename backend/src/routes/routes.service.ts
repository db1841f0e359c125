import { Injectable } from '@nestjs/common';
import type { LonLat, RoutesRequest } from '@wide-berth/core';
import { type GeometryForm, openGraph } from '@wide-berth/router';

import { refused, unavailable } from '../common/errors';
import { Log } from '../common/log';
import { Settings } from '../config/settings';
import { LiveMapService, type LoadedMap, type MapDependant } from '../map/liveMap.service';
import { TrafficService } from '../traffic/traffic.service';
import { isInUk } from '../uk';
import { PlannerPool } from './plannerPool';

function refuseOutsideUk(end: string, point: LonLat): void {
  if (!isInUk(point)) throw refused('outside_uk', `The ${end} is outside the United Kingdom.`);
}

@Injectable()
export class RoutesService implements MapDependant {
  private readonly pools = new Map<LoadedMap, PlannerPool>();

  constructor(
    maps: LiveMapService,
    private readonly traffic: TrafficService,
    private readonly settings: Settings,
    private readonly log: Log,
  ) {
    maps.register(this);
  }

  async prepare(map: LoadedMap): Promise<void> {
    // A graph in another format is refused here, in plain words, before any thread is started.
    openGraph(map.graph);
    const pool = new PlannerPool(map.graph, this.settings, this.log);
    this.pools.set(map, pool);
    await pool.ready();
  }

  async release(map: LoadedMap): Promise<void> {
    await this.pools.get(map)?.close();
    this.pools.delete(map);
  }

  isFull(map: LoadedMap): boolean {
    return this.pools.get(map)?.isFull ?? false;
  }

  plan(
    map: LoadedMap,
    request: RoutesRequest,
    geometry: GeometryForm,
    clientGone: AbortSignal,
  ): Promise<Uint8Array> {
    refuseOutsideUk('start', [request.plan.originLon, request.plan.originLat]);
    refuseOutsideUk('destination', [request.plan.destLon, request.plan.destLat]);
    const pool = this.pools.get(map);
    if (!pool) throw unavailable('The map has just changed. Try again.');
    const traffic = this.traffic.current(map);
    return pool.plan({ request, geometry, traffic, startMs: Date.now() }, clientGone);
  }
}
