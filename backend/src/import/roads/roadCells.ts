import { join } from 'node:path';
import { Readable } from 'node:stream';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import {
  isFerry,
  isMainRoad,
  type LonLat,
  ROAD_CELL_ZOOM,
  type RoadDetail,
  type RoadFacts,
} from '@wide-berth/core';
import simplify from 'simplify-js';

import type { StoredCell } from '../../database';
import { ImportError } from '../importError';
import { Spool } from '../spool';
import { cellNumbered, cellsAlong } from './cellsAlong';

const UNITS_PER_DEGREE = { full: 1e6, overview: 1e5 };
/** About 25 m, which is under a pixel at the zooms that use the overview. */
const OVERVIEW_TOLERANCE_DEG = 0.0003;
/** Some 4,000 km. A record is repeated in each of its cells, so this bounds what one way costs. */
const MAX_CELLS_PER_ROAD = 2_000;
const PARALLEL_GZIPS = 3;

const isInOverview = (road: RoadFacts): boolean =>
  isMainRoad(road) ||
  (road.widthM ?? road.maxWidthM ?? road.maxHeightM ?? road.maxWeightT) !== null ||
  (road.limits ?? road.bans ?? road.singleTrack ?? road.estWidthM) !== undefined;

function simplified(line: readonly LonLat[]): LonLat[] {
  const points = line.map(([x, y]) => ({ x, y }));
  return simplify(points, OVERVIEW_TOLERANCE_DEG, true).map(({ x, y }) => [x, y]);
}

/** Files whole RoadSegment records under each grid cell that they cross. */
export class RoadCells {
  private readonly spools: Record<RoadDetail, Spool<never>>;

  constructor(scratchDir: string) {
    this.spools = {
      full: new Spool(join(scratchDir, 'roads-full')),
      overview: new Spool(join(scratchDir, 'roads-overview')),
    };
  }

  add(road: RoadFacts, geometry: readonly LonLat[]): void {
    this.file('full', road, geometry);
    if (isInOverview(road) && !isFerry(road)) this.file('overview', road, simplified(geometry));
  }

  async *cells(onProgress: (share: number) => void): AsyncGenerator<StoredCell> {
    const jobs = (['full', 'overview'] as const).flatMap((detail) =>
      this.spools[detail].buckets().map((bucket) => async (): Promise<StoredCell> => ({
        ...cellNumbered(bucket, ROAD_CELL_ZOOM[detail]),
        gzipped: await promisify(gzip)(this.spools[detail].readJson(bucket)),
      })),
    );
    let done = 0;
    for await (const cell of Readable.from(jobs).map((job) => job(), {
      concurrency: PARALLEL_GZIPS,
    })) {
      yield cell;
      onProgress(++done / jobs.length);
    }
  }

  private file(detail: RoadDetail, road: RoadFacts, line: readonly LonLat[]): void {
    const cells = cellsAlong(line, ROAD_CELL_ZOOM[detail]);
    if (cells.size > MAX_CELLS_PER_ROAD) {
      throw new ImportError(`Way ${road.osmWayId} is thousands of kilometres long. Correct it.`);
    }
    const units = UNITS_PER_DEGREE[detail];
    const geometry = line.map((point) => [
      Math.round(point[0] * units) / units,
      Math.round(point[1] * units) / units,
    ]);
    const json = JSON.stringify({ ...road, geometry });
    for (const cell of cells) this.spools[detail].addJson(cell, json);
  }
}
