import { sql } from 'kysely';

import type { Database } from './connection';

/** Creates a map's schema and the tables that every map has. Search adds its own. */
export async function createMapSchema({ db }: Database, schema: string): Promise<void> {
  await db.schema.createSchema(schema).execute();

  for (const table of ['road_cell', 'tile']) {
    await sql`
      CREATE TABLE ${sql.id(schema, table)} (
        z smallint, x integer, y integer,
        size integer NOT NULL,
        crc32 float8 NOT NULL,
        data bytea NOT NULL,
        PRIMARY KEY (z, x, y) INCLUDE (size, crc32)
      )`.execute(db);
  }
  await sql`
    CREATE TABLE ${sql.id(schema, 'graph_chunk')} (
      section text, position integer,
      size integer NOT NULL,
      data bytea NOT NULL,
      PRIMARY KEY (section, position)
    )`.execute(db);

  // Cells are gzipped already, and the graph loads faster raw.
  for (const table of ['road_cell', 'tile', 'graph_chunk']) {
    await sql`ALTER TABLE ${sql.id(schema, table)} ALTER data SET STORAGE EXTERNAL`.execute(db);
  }

  await sql`
    CREATE TABLE ${sql.id(schema, 'camera')} (
      id text PRIMARY KEY,
      lon float8 NOT NULL, lat float8 NOT NULL,
      limit_mph float8,
      direction float8
    )`.execute(db);
  await sql`CREATE INDEX ON ${sql.id(schema, 'camera')} USING gist (point(lon, lat))`.execute(db);
}

/** Gives the query planner its statistics, and lets size queries read the index alone. */
export async function analyseMap({ db }: Database, schema: string): Promise<void> {
  const tables = ['road_cell', 'tile', 'camera'].map((table) => sql.id(schema, table));
  await sql`VACUUM (ANALYZE, PROCESS_TOAST false) ${sql.join(tables)}`.execute(db);
}
