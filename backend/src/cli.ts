import { resolve } from 'node:path';

import { program } from 'commander';
import { DatabaseError } from 'pg';

import { loadEnvFile } from './config/envFile';
import { ImportError } from './import/importError';
import { importMap } from './import/importMap';
import { importPostcodes } from './import/postcodes';
import { withProgressBar } from './import/progressBar';
import { describeSummary } from './import/summary';

/** npm runs scripts from the project's root, and says in INIT_CWD where the user was. */
const asTyped = (path: string): string => resolve(process.env.INIT_CWD ?? '', path);

function databaseUrl(): string {
  const url = process.env.DATABASE_URL ?? '';
  if (/^postgres(ql)?:\/\//.test(url)) return url;
  throw new ImportError('Set DATABASE_URL, as in postgres://user:password@localhost/wide_berth.');
}

/** A sentence for a fault that the operator can put right. Anything else keeps its stack. */
function explain(error: NodeJS.ErrnoException): string | Error {
  if (error instanceof ImportError) return error.message;
  if (error instanceof DatabaseError) return `PostgreSQL refused: ${error.message}.`;
  if (error.message.startsWith('ENOSPC'))
    return 'The temporary folder is full. Point TMPDIR at a larger disk.';
  const isUnreachable =
    /^(ECONN|ENOTFOUND|EAI_|ETIMEDOUT|EHOST|ENET|EPIPE|ERR_INVALID_URL)/.test(error.code ?? '') ||
    /connection (terminated|error)|SASL/i.test(error.message);
  return isUnreachable
    ? `Cannot reach PostgreSQL (${error.code ?? error.message}). Check DATABASE_URL.`
    : error;
}

loadEnvFile();
program.name('wide-berth').showHelpAfterError();

program
  .command('import')
  .description('Replace the map with these OpenStreetMap extracts')
  .argument('<files...>', '.osm.pbf or .osm files, which may overlap')
  .action(async (files: string[]) => {
    const options = { databaseUrl: databaseUrl(), files: files.map(asTyped) };
    const summary = await withProgressBar((onProgress) => importMap({ ...options, onProgress }));
    console.log(describeSummary(summary));
  });

program
  .command('import-postcodes')
  .description('Replace the published postcodes with those of Code-Point Open')
  .argument('<folder>', 'the unpacked download, or any folder of its CSV files')
  .action(async (folder: string) => {
    const { imported, withoutPosition } = await importPostcodes(databaseUrl(), asTyped(folder));
    const [live, skipped] = [imported, withoutPosition].map((n) => n.toLocaleString('en-GB'));
    console.log(`${live} postcodes are live. ${skipped} with no position were skipped.`);
  });

program.parseAsync().catch((error: Error) => {
  console.error(explain(error));
  console.error('Nothing was imported, and what was there before is unchanged.');
  process.exitCode = 1;
});
