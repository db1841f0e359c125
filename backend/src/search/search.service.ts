import { Injectable } from '@nestjs/common';
import type { LonLat, SearchResult } from '@wide-berth/core';

import { DatabaseService } from '../common/database.service';
import { LiveMapService, type LoadedMap, type MapDependant } from '../map/liveMap.service';
import { PlaceIndex } from './placeIndex';
import { searchPlaces } from './searchPlaces';

/** Loads each map's vocabulary before the map goes live, so that no request waits for it. */
@Injectable()
export class SearchService implements MapDependant {
  private readonly indexes = new Map<LoadedMap, PlaceIndex>();

  constructor(
    maps: LiveMapService,
    private readonly database: DatabaseService,
  ) {
    maps.register(this);
  }

  async prepare(map: LoadedMap): Promise<void> {
    this.indexes.set(map, await PlaceIndex.open(this.database, map));
  }

  async release(map: LoadedMap): Promise<void> {
    this.indexes.delete(map);
  }

  async search(map: LoadedMap, query: string, near?: LonLat): Promise<SearchResult[]> {
    // A request that arrives during a map switch may hold a map that has just been released.
    const index = this.indexes.get(map) ?? (await PlaceIndex.open(this.database, map));
    return searchPlaces(index, query, near);
  }
}
