import { Injectable } from '@nestjs/common';
import { type Cell, cellKey } from '@wide-berth/core';
import { LRUCache } from 'lru-cache';

import type { MapVersion } from '../database';
import { CellsService } from '../map/cells.service';

/** Above this zoom, tiles are too numerous for clients to share. */
const MAX_CACHED_ZOOM = 12;
const MAX_CACHE_BYTES = 32_000_000;

@Injectable()
export class TilesService {
  private readonly cache = new LRUCache<string, Buffer>({
    maxSize: MAX_CACHE_BYTES,
    // A small Buffer retains the whole pool that it was sliced from.
    sizeCalculation: (tile) => tile.buffer.byteLength,
  });

  constructor(private readonly cells: CellsService) {}

  /** Returns the gzipped tile, or undefined if `map` has none at `cell`. */
  async getTile(map: MapVersion, cell: Cell): Promise<Buffer | undefined> {
    const cacheKey = `${map.version}/${cellKey(cell)}`;
    const cachedTile = this.cache.get(cacheKey);
    if (cachedTile) return cachedTile;

    const tile = await this.cells.readOne(map, 'tile', cell);
    if (tile && cell.z <= MAX_CACHED_ZOOM) this.cache.set(cacheKey, tile);
    return tile;
  }
}
