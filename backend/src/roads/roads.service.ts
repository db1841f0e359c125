import { Injectable } from '@nestjs/common';
import {
  type Bbox,
  boundsOf,
  boxesOverlap,
  type Cell,
  cellBbox,
  cellsCovering,
  centreOf,
  ROAD_CELL_ZOOM,
  type RoadDetail,
  type RoadSegment,
} from '@wide-berth/core';

import { refused } from '../common/errors';
import { gunzip } from '../common/responses';
import { Slots } from '../common/slots';
import type { MapVersion } from '../database';
import { CellsService } from '../map/cells.service';

// A client may round a cell's edges to six decimals.
const EDGE_TOLERANCE_DEG = 1e-6;
// Stored bytes, which unpack to about six times as many.
const MAX_MERGED_BYTES = 4_000_000;
const MAX_MERGING_BYTES = 4 * MAX_MERGED_BYTES;

/** The grid cell that a box is, if it is exactly one. */
export function cellMatching(box: Bbox, detail: RoadDetail): Cell | undefined {
  const centre = centreOf(box);
  return cellsCovering([...centre, ...centre], ROAD_CELL_ZOOM[detail]).find((cell) =>
    cellBbox(cell).every((edge, i) => Math.abs(edge - box[i]) <= EDGE_TOLERANCE_DEG),
  );
}

@Injectable()
export class RoadsService {
  private readonly mergingBytes = new Slots(MAX_MERGING_BYTES);

  constructor(private readonly cells: CellsService) {}

  /** The roads that reach into any box, each once. */
  async within(map: MapVersion, box: Bbox, detail: RoadDetail): Promise<RoadSegment[]> {
    const cells = await this.cells.list(map, 'roads', box, [ROAD_CELL_ZOOM[detail]]);
    const bytes = cells.reduce((total, { size }) => total + size, 0);
    if (bytes > MAX_MERGED_BYTES) {
      throw refused('area_too_large', 'That area holds too many roads. Ask for a smaller one.');
    }
    return this.mergingBytes.run({ needed: bytes }, async () => {
      const roads = new Map<string, RoadSegment>();
      for (const gzipped of await this.cells.readMany(map, 'roads', cells)) {
        for (const road of JSON.parse(String(await gunzip(gzipped))) as RoadSegment[]) {
          if (!boxesOverlap(box, boundsOf(road.geometry))) continue;
          // A way with a gap in the extract is stored as pieces that share its id.
          const [lon, lat] = road.geometry[0];
          roads.set(`${road.osmWayId} ${lon} ${lat}`, road);
        }
      }
      return [...roads.values()];
    });
  }
}
