import { Injectable } from '@nestjs/common';
import type { LonLat, SearchResult } from '@wide-berth/core';

import { DatabaseService } from '../common/database.service';
import type { MapVersion } from '../database';
import { PlaceIndex } from './placeIndex';
import { searchPlaces } from './searchPlaces';

@Injectable()
export class SearchService {
  constructor(private readonly database: DatabaseService) {}

  search(map: MapVersion, query: string, near?: LonLat): Promise<SearchResult[]> {
    return searchPlaces(new PlaceIndex(this.database, map), query, near);
  }
}
