import { availableParallelism } from 'node:os';
import { Readable } from 'node:stream';

import type { Cell } from '@wide-berth/core';
import { Piscina } from 'piscina';

import { workerFile } from '../../../common/workers';
import type { StoredCell } from '../../../database';
import type { GridBox } from '../grid';
import type { ShapeStore } from '../shapeStore';
import type { CellJob } from './cellFeatures';
import { cutCell, type CutTile } from './cutCell.worker';

/** Each worker holds one cell, so this bounds the memory. */
const MAX_WORKERS = 4;
/** Three times what a cell of 400,000 shapes needs. With no limit, V8 lets garbage pile up. */
const WORKER_HEAP = { maxOldGenerationSizeMb: 1500, maxYoungGenerationSizeMb: 96 };
/** A map of fewer cells is cut in less time than workers take to warm up. */
const MIN_CELLS_FOR_WORKERS = 40;

interface Cutting {
  cells: Cell[];
  store: ShapeStore;
  mapped: GridBox[];
  onProgress(share: number): void;
}

export async function* cutTiles({
  cells,
  store,
  mapped,
  onProgress,
}: Cutting): AsyncGenerator<StoredCell> {
  const maxThreads = Math.min(MAX_WORKERS, availableParallelism());
  const filename = workerFile('import/basemap/cut/cutCell');
  const workers =
    cells.length < MIN_CELLS_FOR_WORKERS
      ? null
      : new Piscina<CellJob, CutTile[]>({
          filename,
          name: 'cutCell',
          minThreads: maxThreads,
          maxThreads,
          resourceLimits: WORKER_HEAP,
        });

  const cut = async (cell: Cell): Promise<CutTile[]> => {
    const job = { cell, shapes: store.read(cell), mapped };
    return workers ? workers.run(job) : cutCell(job);
  };

  try {
    let done = 0;
    // Reading ahead keeps the other workers busy while one is held up by a city.
    const results: AsyncIterable<CutTile[]> = Readable.from(cells).map(cut, {
      concurrency: maxThreads * 4,
    });
    for await (const tiles of results) {
      for (const tile of tiles) yield { ...tile, gzipped: Buffer.from(tile.gzipped) };
      onProgress(++done / cells.length);
    }
  } finally {
    await workers?.destroy();
  }
}
