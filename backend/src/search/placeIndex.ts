import type { SearchResult } from '@wide-berth/core';
import { type RawBuilder, sql } from 'kysely';

import type { Database, MapVersion } from '../database';
import { PLACE_COLUMNS, type PlaceRow } from './gazetteer';
import { Vocabulary } from './names/vocabulary';

export const MAX_RESULTS = 10;

export const placeColumns = sql.join(PLACE_COLUMNS.map((column) => sql.id(column)));

export const toResult = ({ label, address, kind, lat, lon }: PlaceRow): SearchResult => ({
  label,
  address,
  kind,
  lat,
  lon,
});

/** The search tables of one map, and its words, which are held in memory to correct spelling. */
export class PlaceIndex {
  private constructor(
    private readonly database: Database,
    private readonly map: MapVersion,
    readonly vocabulary: Vocabulary,
  ) {}

  static async open(database: Database, map: MapVersion): Promise<PlaceIndex> {
    const { rows } = await sql<{ words: string; uses: number[] }>`
      SELECT words, uses FROM ${sql.id(map.schema, 'vocabulary')}`.execute(database.db);
    const [{ words, uses }] = rows;
    return new PlaceIndex(
      database,
      map,
      new Vocabulary(words ? words.split(' ') : [], Uint32Array.from(uses)),
    );
  }

  table(name: string): RawBuilder<unknown> {
    return sql.id(this.map.schema, name);
  }

  async rows<Row>(query: RawBuilder<Row>): Promise<Row[]> {
    return (await query.execute(this.database.db)).rows;
  }
}
