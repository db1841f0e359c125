import { type Bbox, type LonLat, rulerAt } from '@wide-berth/core';
import { type RawBuilder, sql } from 'kysely';

import { type Database, isWithinBox, type MapVersion } from '../database';
import {
  addressOf,
  FURTHEST_TOWN_M,
  FURTHEST_VILLAGE_M,
  localityOf,
  nationNameAt,
  type Settlement,
} from './gazetteer';
import type { PlaceIndex } from './placeIndex';

export async function largestSettlementIn(
  database: Database,
  map: MapVersion,
  box: Bbox,
): Promise<string | null> {
  const { rows } = await sql<{ name: string }>`
    SELECT name FROM ${sql.id(map.schema, 'settlement')} WHERE ${isWithinBox(box)}
    ORDER BY importance DESC, name LIMIT 1`.execute(database.db);
  return rows[0]?.name ?? null;
}

/** Gives a function that makes an address for any point close to this one. */
export async function addresserAround(
  index: PlaceIndex,
  centre: LonLat,
): Promise<(point: LonLat) => string> {
  const around = (radiusM: number): RawBuilder<boolean> =>
    isWithinBox(rulerAt(centre[1]).bufferPoint(centre, radiusM));
  const nearby = await index.rows(sql<Settlement>`
    SELECT name, rank, reach_m AS "reachM", county, lon, lat FROM ${index.table('settlement')}
    WHERE ${around(FURTHEST_TOWN_M)} AND (rank = 'town' OR ${around(FURTHEST_VILLAGE_M)})`);
  return (point) => {
    const { parts, claimants } = localityOf(point, nearby);
    // A settlement's county is trusted only for points inside that settlement.
    const county = parts[0] === claimants[0]?.name ? claimants[0]?.county : null;
    return addressOf([...parts, county ?? nationNameAt(point)]);
  };
}
