import type { SearchResult } from '@wide-berth/core';
import { type RawBuilder, sql } from 'kysely';

import type { Database, MapVersion } from '../database';
import { PLACE_COLUMNS, type PlaceRow } from './gazetteer';

export const MAX_RESULTS = 10;

export const placeColumns = sql.join(PLACE_COLUMNS.map((column) => sql.id(column)));

export const toResult = ({ label, address, kind, lat, lon }: PlaceRow): SearchResult => ({
  label,
  address,
  kind,
  lat,
  lon,
});

/** The search tables of one map. */
export class PlaceIndex {
  constructor(
    private readonly database: Database,
    private readonly map: Pick<MapVersion, 'schema'>,
  ) {}

  table(name: string): RawBuilder<unknown> {
    return sql.id(this.map.schema, name);
  }

  async rows<Row>(query: RawBuilder<Row>): Promise<Row[]> {
    return (await query.execute(this.database.db)).rows;
  }
}
