import type { Services } from '../../services';
import { BackendError, type RegionDownload } from '../../services/backend';
import type { FileService } from '../../services/files';
import { newId } from '../../utils/newId';
import type { Region } from './slice';

/** Left free, so that a region never stops the phone or the app from saving anything else. */
export const SPARE_BYTES = 20e6;

const WRITES_PER_FILE = 40;
const WRITE_BYTES = { min: 16e3, max: 4e6 };

export class LowStorageError extends Error {
  constructor(readonly neededBytes: number) {
    super(`The download needs ${neededBytes} more bytes.`);
  }
}

type Report = (change: Pick<Region, 'partial' | 'progress'>) => void;

async function requireRoom(files: FileService, bytes: number): Promise<void> {
  const shortfall = bytes + SPARE_BYTES - (await files.freeBytes());
  if (shortfall > 0) throw new LowStorageError(shortfall);
}

/** Gathers the network's small chunks, since each write to a file has a fixed cost. */
async function readAtLeast(download: RegionDownload, wanted: number): Promise<Uint8Array> {
  const chunks: [bytes: Uint8Array, offset: number][] = [];
  let length = 0;
  while (length < wanted) {
    const chunk = await download.read();
    if (!chunk) throw new BackendError('offline');
    chunks.push([chunk, length]);
    length += chunk.length;
  }
  const joined = new Uint8Array(length);
  for (const [bytes, offset] of chunks) joined.set(bytes, offset);
  return joined;
}

/** Fetches whatever the region's partial file still lacks, and gives that file's name. */
export async function transferRegion(
  { bbox, partial: earlier }: Region,
  { backend, files }: Services,
  signal: AbortSignal,
  report: Report,
): Promise<string> {
  const held = (earlier && (await files.size(earlier.fileName))) ?? 0;
  if (earlier && held >= earlier.totalBytes) return earlier.fileName;

  const resume = earlier && held > 0 ? { offset: held, etag: earlier.etag } : undefined;
  const download = await backend.regions.download(bbox, resume, signal);
  const { etag, totalBytes, startOffset } = download;
  const partial =
    earlier && startOffset > 0 ? earlier : { fileName: `${newId()}.pmtiles`, etag, totalBytes };
  const writeBytes = Math.min(
    Math.max(totalBytes / WRITES_PER_FILE, WRITE_BYTES.min),
    WRITE_BYTES.max,
  );

  for (let written = startOffset; written < totalBytes;) {
    report({ partial, progress: written / totalBytes });
    const left = totalBytes - written;
    await requireRoom(files, left);
    const bytes = await readAtLeast(download, Math.min(writeBytes, left));
    await files.append(partial.fileName, bytes).catch(() => {
      throw new LowStorageError(left + SPARE_BYTES);
    });
    written += bytes.length;
  }
  report({ partial, progress: 1 });
  return partial.fileName;
}
