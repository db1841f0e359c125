import { type Migration, sql } from 'kysely';

/** Outside any map's schema, so that published postcodes outlive a new map. */
export const postcodes: Migration = {
  async up(db) {
    await sql`
      CREATE TABLE postcode (
        lon float8 NOT NULL, lat float8 NOT NULL,
        code text COLLATE "C" PRIMARY KEY
      )`.execute(db);
  },
};
