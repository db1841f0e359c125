import { type Migration, sql } from 'kysely';

export const mapVersions: Migration = {
  async up(db) {
    await sql`
      CREATE TABLE map_version (
        version text PRIMARY KEY,
        schema_name text NOT NULL UNIQUE,
        fetched_at timestamptz NOT NULL,
        bbox float8[] NOT NULL,
        imported_at timestamptz NOT NULL DEFAULT now(),
        retired_at timestamptz
      )`.execute(db);
    await sql`
      CREATE UNIQUE INDEX one_live_map ON map_version ((true)) WHERE retired_at IS NULL
    `.execute(db);
  },
};
