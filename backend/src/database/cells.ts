import { crc32 } from 'node:zlib';

import type { Cell } from '@wide-berth/core';

import type { Database } from './connection';
import { copyRows, type CopyValue } from './copy';

export interface StoredCell extends Cell {
  gzipped: Buffer;
}

const COLUMNS = ['z', 'x', 'y', 'size', 'crc32', 'data'];

/** Stores road records or tiles with the size and checksum that a region archive needs. */
export function copyCells(
  database: Database,
  target: { schema: string; table: 'road_cell' | 'tile' },
  cells: Iterable<StoredCell> | AsyncIterable<StoredCell>,
): Promise<number> {
  async function* rows(): AsyncGenerator<CopyValue[]> {
    for await (const { z, x, y, gzipped } of cells) {
      yield [z, x, y, gzipped.length, crc32(gzipped), gzipped];
    }
  }
  return copyRows(database, { ...target, columns: COLUMNS }, rows());
}
