import {
  analyseMap,
  createMapSchema,
  type Database,
  dropUnusedMaps,
  type ImportLock,
  migrate,
  nameNewMap,
  publishMap,
} from '../database';
import { buildMap } from './buildMap';
import { runExclusiveImport } from './exclusiveImport';
import { openOsmFile, type OsmSource } from './osm';
import type { OnProgress } from './progress';
import { createScratchDir, removeScratchDir } from './scratchDir';
import type { ImportSummary } from './summary';
import { SinkThreads } from './threads/sinkThreads';

export interface ImportOptions {
  databaseUrl: string;
  /** `.osm.pbf` or `.osm` files, which may overlap. */
  files: readonly string[];
  onProgress?: OnProgress;
}

async function replaceMap(
  database: Database,
  lock: ImportLock,
  sources: OsmSource[],
  { databaseUrl, onProgress = () => undefined }: ImportOptions,
): Promise<ImportSummary> {
  await migrate(database);
  await dropUnusedMaps(database);
  const { version, schema } = nameNewMap();
  const scratchDir = await createScratchDir(databaseUrl);
  const context = { database, schema, scratchDir };
  const sinks = new SinkThreads(databaseUrl, context);
  try {
    await createMapSchema(database, schema);
    const { bbox, ...built } = await buildMap(sources, context, sinks, onProgress);
    await analyseMap(database, schema);

    const oldest = Math.min(...sources.map(({ date }) => date.getTime()));
    const map = { version, schema, bbox, fetchedAt: new Date(oldest).toISOString() };
    await lock.confirm();
    await publishMap(database, map);
    return { map, ...built };
  } catch (error) {
    // The sinks may still hold locks on what is about to be dropped.
    await sinks.stop();
    // If the database is what failed, the next import tidies up instead.
    await lock
      .confirm()
      .then(() => dropUnusedMaps(database))
      .catch(() => undefined);
    throw error;
  } finally {
    await sinks.stop();
    await removeScratchDir(scratchDir);
  }
}

/** Builds a map beside the live one and then swaps them. After any failure the live one stands. */
export async function importMap(options: ImportOptions): Promise<ImportSummary> {
  const sources: OsmSource[] = [];
  for (const file of options.files) sources.push(await openOsmFile(file));

  return runExclusiveImport(options.databaseUrl, (database, lock) =>
    replaceMap(database, lock, sources, options),
  );
}
