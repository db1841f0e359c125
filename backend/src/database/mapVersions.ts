import { randomBytes } from 'node:crypto';

import type { Bbox } from '@wide-berth/core';
import { sql } from 'kysely';
import { DatabaseError } from 'pg';

import type { Database } from './connection';

export interface MapVersion {
  /** Letters, digits and underscores, so it is safe in a header or a file name. */
  version: string;
  /** The PostgreSQL schema that holds this map's tables. */
  schema: string;
  /** The date of the map data. */
  fetchedAt: string;
  /** The bounds of its roads. */
  bbox: Bbox;
}

/** How long a replaced map stays readable, for backends still loading and downloads under way. */
const RETIRED_MAP_MINUTES = 60;

const SCHEMA_PATTERN = '^map_[0-9]{14}_[0-9a-f]{6}$';
const UNDEFINED_TABLE = '42P01';

export function nameNewMap(): Pick<MapVersion, 'version' | 'schema'> {
  const time = new Date().toISOString().replace(/\D/g, '').slice(0, 14);
  const version = `${time}_${randomBytes(3).toString('hex')}`;
  return { version, schema: `map_${version}` };
}

/** The live map, or null before the first import. It only reads, so it works on a replica. */
export async function currentMap({ db }: Database): Promise<MapVersion | null> {
  try {
    const row = await db
      .selectFrom('map_version')
      .selectAll()
      .where('retired_at', 'is', null)
      .executeTakeFirst();
    if (!row) return null;
    const { version, schema_name: schema, bbox } = row;
    return { version, schema, fetchedAt: row.fetched_at.toISOString(), bbox };
  } catch (error) {
    if (error instanceof DatabaseError && error.code === UNDEFINED_TABLE) return null;
    throw error;
  }
}

/** Makes a finished map the live one, in one transaction. */
export async function publishMap({ db }: Pick<Database, 'db'>, map: MapVersion): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    await transaction
      .updateTable('map_version')
      .set({ retired_at: sql`now()` })
      .where('retired_at', 'is', null)
      .execute();
    await transaction
      .insertInto('map_version')
      .values({
        version: map.version,
        schema_name: map.schema,
        fetched_at: new Date(map.fetchedAt),
        bbox: map.bbox,
      })
      .execute();
  });
}

/** Drops long-replaced maps and what unfinished imports left. Call it under the import lock. */
export async function dropUnusedMaps({ db }: Pick<Database, 'db'>): Promise<void> {
  await db
    .deleteFrom('map_version')
    .where('retired_at', '<', sql<Date>`now() - make_interval(mins => ${RETIRED_MAP_MINUTES})`)
    .execute();
  const unused = await sql<{ nspname: string }>`
    SELECT nspname FROM pg_namespace
    WHERE nspname ~ ${SCHEMA_PATTERN} AND nspname NOT IN (SELECT schema_name FROM map_version)
  `.execute(db);
  for (const { nspname } of unused.rows) await db.schema.dropSchema(nspname).cascade().execute();
}
