import { Injectable } from '@nestjs/common';
import {
  type ArchiveCell,
  type Bbox,
  layOutRegion,
  MAX_TILE_ZOOM,
  type RegionEstimate,
  type RegionLayout,
  ROAD_CELL_ZOOM,
} from '@wide-berth/core';

import { DatabaseService } from '../common/database.service';
import type { MapVersion } from '../database';
import { CellsService } from '../map/cells.service';
import { largestSettlementIn } from '../search/settlements';

const BATCH_BYTES = 512 * 1024;
const TILE_ZOOMS = Array.from({ length: MAX_TILE_ZOOM + 1 }, (_, zoom) => zoom);

/** Both ends are inclusive, as in HTTP. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Neighbouring cells of one kind, read with one query. */
interface Batch {
  offset: number;
  size: number;
  cells: ArchiveCell[];
}

function batchesOf({ head, cells }: RegionLayout): Batch[] {
  const batches: Batch[] = [];
  let offset = head.length;
  for (const cell of cells) {
    const last = batches.at(-1);
    if (last && last.size < BATCH_BYTES && last.cells[0].kind === cell.kind) {
      last.cells.push(cell);
      last.size += cell.size;
    } else {
      batches.push({ offset, size: cell.size, cells: [cell] });
    }
    offset += cell.size;
  }
  return batches;
}

@Injectable()
export class RegionsService {
  constructor(
    private readonly cells: CellsService,
    private readonly database: DatabaseService,
  ) {}

  async estimate(map: MapVersion, bbox: Bbox): Promise<RegionEstimate> {
    const { sizeBytes } = await this.layOut(map, bbox);
    return { sizeBytes, placeName: await largestSettlementIn(this.database, map, bbox) };
  }

  async layOut(map: MapVersion, bbox: Bbox): Promise<RegionLayout> {
    const cells = [
      ...(await this.cells.list(map, 'tile', bbox, TILE_ZOOMS)),
      ...(await this.cells.list(map, 'roads', bbox, Object.values(ROAD_CELL_ZOOM))),
    ];
    return layOutRegion({ bbox, mapVersion: map.version, fetchedAt: map.fetchedAt }, cells);
  }

  /** Reads a batch only when the last was taken, and holds no connection in between. */
  async *read(
    map: MapVersion,
    layout: RegionLayout,
    { start, end }: ByteRange,
  ): AsyncGenerator<Uint8Array> {
    if (start < layout.head.length) yield layout.head.subarray(start, end + 1);
    for (const { offset, size, cells } of batchesOf(layout)) {
      if (offset + size <= start || offset > end) continue;
      const bytes = Buffer.concat(await this.cells.readMany(map, cells[0].kind, cells));
      yield bytes.subarray(Math.max(0, start - offset), end + 1 - offset);
    }
  }
}
