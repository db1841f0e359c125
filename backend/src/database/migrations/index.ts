import type { Migration } from 'kysely';

import { mapVersions } from './mapVersions';
import { postcodes } from './postcodes';

/** Run in the order of their names. A released one is never edited. */
export const MIGRATIONS: Record<string, Migration> = {
  '001_map_versions': mapVersions,
  '002_postcodes': postcodes,
};
