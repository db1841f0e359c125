import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';

import { ImportError } from '../importError';
import { FileFault } from './limits';
import { openPbf } from './pbfFile';
import type { OsmSource } from './source';
import { openXml } from './xmlFile';

const OPENING_BYTES = 4096;
const PBF_SIGNATURE = { text: 'OSMHeader', at: 6 };

const SYSTEM_FAULTS: Record<string, string | undefined> = {
  ENOENT: 'does not exist.',
  ENOTDIR: 'does not exist.',
  EISDIR: 'is a folder. Name the files in it.',
  EACCES: 'may not be read by this user.',
};

async function open(path: string): Promise<OsmSource> {
  const { size, mtime } = await stat(path);
  if (size === 0) throw new FileFault('is empty.');
  if (/\.(bz2|gz|zip|xz|7z)$/i.test(path)) throw new FileFault('is an archive. Unpack it first.');

  const opening = await buffer(createReadStream(path, { end: OPENING_BYTES }));
  const isPbf = opening.indexOf(PBF_SIGNATURE.text) === PBF_SIGNATURE.at;
  const { date, read } = isPbf ? await openPbf(path, size) : openXml(path, opening);
  const isCredible = date && date.getTime() > 0 && date.getTime() <= Date.now();
  return { sizeBytes: size, date: isCredible ? date : mtime, read };
}

/** Opens an `.osm.pbf` or `.osm` file. Any fault in it, now or on reading, is an ImportError. */
export async function openOsmFile(path: string): Promise<OsmSource> {
  const explain = (error: NodeJS.ErrnoException): never => {
    const systemFault = error.path === path || error.code === 'EISDIR' ? error.code : undefined;
    const fault = error instanceof FileFault ? error.message : SYSTEM_FAULTS[systemFault ?? ''];
    throw fault ? new ImportError(`${path} ${fault}`) : error;
  };
  const source = await open(path).catch(explain);
  return { ...source, read: (visitor) => source.read(visitor).catch(explain) };
}
