import { Injectable } from '@nestjs/common';
import type { LonLat, SearchResult } from '@wide-berth/core';

import { DatabaseService } from '../common/database.service';
import type { MapVersion } from '../database';
import { PlaceIndex } from './placeIndex';
import { searchPlaces } from './searchPlaces';

@Injectable()
export class SearchService {
  private readonly indexes = new WeakMap<MapVersion, Promise<PlaceIndex>>();

  constructor(private readonly database: DatabaseService) {}

  async search(map: MapVersion, query: string, near?: LonLat): Promise<SearchResult[]> {
    return searchPlaces(await this.indexOf(map), query, near);
  }

  private indexOf(map: MapVersion): Promise<PlaceIndex> {
    let opening = this.indexes.get(map);
    if (!opening) {
      opening = PlaceIndex.open(this.database, map);
      this.indexes.set(map, opening);
      opening.catch(() => this.indexes.delete(map));
    }
    return opening;
  }
}
