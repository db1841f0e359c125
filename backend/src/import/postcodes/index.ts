import { readdir } from 'node:fs/promises';
import { basename, join } from 'node:path';

import { sql } from 'kysely';

import { copyRows, type Database, migrate } from '../../database';
import { fromNationalGrid } from '../../search/gazetteer';
import { runExclusiveImport } from '../exclusiveImport';
import { ImportError } from '../importError';
import { areasOfPostcode, Centres, type PostcodeRow, postcodeRow } from './centres';
import { readCodePointFile } from './codePointFile';

export interface PostcodeSummary {
  imported: number;
  /** Left out, because no position is published for them. */
  withoutPosition: number;
}

async function csvFilesIn(folder: string): Promise<string[]> {
  const names = await readdir(folder, { recursive: true }).catch(({ code }) => {
    const fault = code === 'ENOTDIR' ? 'is a file' : `cannot be read (${code})`;
    throw new ImportError(`${folder} ${fault}. Give the unpacked Code-Point Open folder.`);
  });
  // macOS leaves binary "._" twins beside the files that it unpacks.
  return names
    .filter((name) => /\.csv$/i.test(name) && !basename(name).startsWith('.'))
    .sort()
    .map((name) => join(folder, name));
}

async function* rowsOf(files: string[], summary: PostcodeSummary): AsyncGenerator<PostcodeRow> {
  const centres = new Centres();
  for (const file of files) {
    for await (const { code, position } of readCodePointFile(file)) {
      if (!position) {
        summary.withoutPosition++;
        continue;
      }
      const point = fromNationalGrid(...position);
      centres.add(areasOfPostcode(code), point);
      summary.imported++;
      yield postcodeRow(code, point);
    }
  }
  yield* centres.rows();
}

/** Fills a new table and swaps it in, so that searches see the old postcodes or the new. */
async function replacePostcodes(database: Database, folder: string): Promise<PostcodeSummary> {
  const files = await csvFilesIn(folder);
  const summary = { imported: 0, withoutPosition: 0 };
  await migrate(database);
  await sql`
    DROP TABLE IF EXISTS postcode_read;
    CREATE UNLOGGED TABLE postcode_read (LIKE postcode)`.execute(database.db);
  await copyRows(
    database,
    { table: 'postcode_read', columns: ['code', 'lon', 'lat'] },
    rowsOf(files, summary),
  );
  if (summary.imported === 0) {
    throw new ImportError(
      `No CSV file in ${folder} has rows of postcode, quality, easting and northing, as Code-Point Open does.`,
    );
  }
  await sql`
    CREATE TABLE postcode_next (LIKE postcode);
    INSERT INTO postcode_next SELECT DISTINCT ON (code) * FROM postcode_read ORDER BY code;
    ALTER TABLE postcode_next ADD PRIMARY KEY (code);
    ANALYZE postcode_next;
    DROP TABLE postcode, postcode_read;
    ALTER TABLE postcode_next RENAME TO postcode;
    ALTER INDEX postcode_next_pkey RENAME TO postcode_pkey`.execute(database.db);
  // Overlapping files repeat postcodes, and districts are rows too.
  const { rows } = await sql<{ imported: number }>`
    SELECT count(*)::integer AS imported FROM postcode WHERE code LIKE '% ___'`.execute(
    database.db,
  );
  return { ...summary, ...rows[0] };
}

/** Replaces the published postcodes with those in an unpacked Code-Point Open folder. */
export function importPostcodes(databaseUrl: string, folder: string): Promise<PostcodeSummary> {
  return runExclusiveImport(databaseUrl, (database) => replacePostcodes(database, folder));
}
