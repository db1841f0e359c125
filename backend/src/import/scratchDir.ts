import { createHash } from 'node:crypto';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const removeScratchDir = (path: string): Promise<void> =>
  rm(path, { recursive: true, force: true });

/** Makes a folder for spools, and clears any that a killed import into this database left. */
export async function createScratchDir(databaseUrl: string): Promise<string> {
  // The folder's name is public, so the password stays out of the hash.
  const owner = `${process.getuid?.()} ${databaseUrl.replace(/:[^:/]*@|password=[^&]*/g, '')}`;
  const prefix = `wide-berth-import-${createHash('sha256').update(owner).digest('hex').slice(0, 12)}-`;
  for (const name of await readdir(tmpdir())) {
    if (name.startsWith(prefix)) await removeScratchDir(join(tmpdir(), name));
  }
  return mkdtemp(join(tmpdir(), prefix));
}
