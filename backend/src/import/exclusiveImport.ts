import { type Database, type ImportLock, openDatabase, takeImportLock } from '../database';
import { ImportError } from './importError';

/** Runs `importData` under the database's import lock. Throws an ImportError if it is held. */
export async function runExclusiveImport<Result>(
  databaseUrl: string,
  importData: (database: Database, lock: ImportLock) => Promise<Result>,
): Promise<Result> {
  const database = openDatabase(databaseUrl);
  try {
    const lock = await takeImportLock(database);
    if (!lock) throw new ImportError('Another import into this database is already running.');
    return await importData(database, lock).finally(lock.release);
  } finally {
    await database.close();
  }
}
