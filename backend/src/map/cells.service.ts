import { Injectable } from '@nestjs/common';
import { type ArchiveCell, type Bbox, type Cell, type CellKind, cellRange } from '@wide-berth/core';
import { sql } from 'kysely';

import { DatabaseService } from '../common/database.service';
import type { MapVersion } from '../database';

const TABLES = { tile: 'tile', roads: 'road_cell' } as const;

/** Reads the gzipped tiles and road cells that the import stored. */
@Injectable()
export class CellsService {
  constructor(private readonly database: DatabaseService) {}

  async readOne(map: MapVersion, kind: CellKind, { z, x, y }: Cell): Promise<Buffer | undefined> {
    const row = await this.database.db
      .withSchema(map.schema)
      .selectFrom(TABLES[kind])
      .select('data')
      .where((where) => where.and({ z, x, y }))
      .executeTakeFirst();
    return row?.data;
  }

  /** The bytes of stored cells, in the order given. */
  async readMany(map: MapVersion, kind: CellKind, cells: Cell[]): Promise<Buffer[]> {
    const [z, x, y] = (['z', 'x', 'y'] as const).map((axis) => cells.map((cell) => cell[axis]));
    const { rows } = await sql<{ data: Buffer }>`
      SELECT (
        SELECT data FROM ${sql.id(map.schema, TABLES[kind])}
        WHERE z = wanted.z AND x = wanted.x AND y = wanted.y
      ) AS data
      FROM unnest(${z}::int[], ${x}::int[], ${y}::int[]) WITH ORDINALITY AS wanted (z, x, y, place)
      ORDER BY place
    `.execute(this.database.db);
    return rows.map(({ data }) => data);
  }

  /** The stored cells at any of `zooms` that touch `box`, without their data. */
  async list(map: MapVersion, kind: CellKind, box: Bbox, zooms: number[]): Promise<ArchiveCell[]> {
    const rows = await this.database.db
      .withSchema(map.schema)
      .selectFrom(TABLES[kind])
      .select(['z', 'x', 'y', 'size', 'crc32'])
      .where(({ eb, and, or, between }) =>
        or(
          zooms.map((zoom) => {
            const { minX, minY, maxX, maxY } = cellRange(box, zoom);
            return and([eb('z', '=', zoom), between('x', minX, maxX), between('y', minY, maxY)]);
          }),
        ),
      )
      .orderBy('z')
      .orderBy('x')
      .orderBy('y')
      .execute();
    return rows.map((row) => ({ kind, ...row }));
  }
}
