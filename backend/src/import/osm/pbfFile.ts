// Field numbers are those of fileformat.proto: https://wiki.openstreetmap.org/wiki/PBF_Format
import { type FileHandle, open } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { promisify } from 'node:util';
import { inflate } from 'node:zlib';

import { BoundedReader } from './boundedReader';
import type { ElementType } from './elements';
import { checkLimit, CUT_SHORT, DAMAGED, FileFault, LIMITS } from './limits';
import { PbfBlock } from './pbfBlock';
import type { FormatReader, OsmVisitor } from './source';

interface BlobEntry {
  kind: string;
  start: number;
  size: number;
  /** Known after the first reading, which lets later ones skip the block. */
  types?: Set<ElementType>;
}

const BLOCKS_AHEAD = 3;
const INFLATE_OPTIONS = { maxOutputLength: LIMITS['bytes in a block'], chunkSize: 512 * 1024 };
const KNOWN_FEATURES = ['OsmSchema-V0.6', 'DenseNodes'];

async function readBytes(file: FileHandle, start: number, size: number): Promise<Buffer> {
  const { buffer, bytesRead } = await file.read(Buffer.allocUnsafe(size), 0, size, start);
  if (bytesRead < size) throw new FileFault(CUT_SHORT);
  return buffer;
}

/** Walks the block headers alone, so a file that is cut short is refused before any real work. */
async function listBlobs(file: FileHandle, fileSize: number): Promise<BlobEntry[]> {
  const blobs: BlobEntry[] = [];
  for (let at = 0; at < fileSize;) {
    const headerSize = (await readBytes(file, at, 4)).readUInt32BE();
    checkLimit('bytes in a block header', headerSize);
    const header = new BoundedReader(await readBytes(file, at + 4, headerSize));
    const blob: BlobEntry = { kind: '', start: at + 4 + headerSize, size: 0 };
    for (let field; (field = header.nextField());) {
      if (field === 1) blob.kind = header.readString();
      else if (field === 3) blob.size = header.readVarint();
    }
    // The format lets a reader skip other kinds, but a damaged name would then lose roads unseen.
    if (!['OSMHeader', 'OSMData'].includes(blob.kind)) throw new FileFault(DAMAGED);
    checkLimit('bytes in a block', blob.size);
    at = blob.start + blob.size;
    if (at > fileSize) throw new FileFault(CUT_SHORT);
    blobs.push(blob);
  }
  return blobs;
}

async function unpack(file: FileHandle, { start, size }: BlobEntry): Promise<Uint8Array> {
  const blob = new BoundedReader(await readBytes(file, start, size));
  for (let field; (field = blob.nextField());) {
    if (field === 1) return blob.readBytes();
    if (field === 3) {
      return promisify(inflate)(blob.readBytes(), INFLATE_OPTIONS).catch(() => {
        throw new FileFault(DAMAGED);
      });
    }
  }
  throw new FileFault('is compressed with something other than zlib.');
}

function readHeader(bytes: Uint8Array): Date | null {
  const header = new BoundedReader(bytes);
  let date: Date | null = null;
  for (let field; (field = header.nextField());) {
    if (field === 32) date = new Date(header.readVarint() * 1000);
    if (field === 4 && !KNOWN_FEATURES.includes(header.readString())) {
      throw new FileFault('holds edit history or another extension. Use a plain extract.');
    }
  }
  return date;
}

/** The last block holds the highest ids, and so edits from the days before the file was made. */
async function lastEdit(file: FileHandle, blob: BlobEntry | undefined): Promise<Date | null> {
  if (!blob) return null;
  const block = new PbfBlock(await unpack(file, blob));
  block.visit({ way() {}, relation() {} });
  return block.lastEditMs > 0 ? new Date(block.lastEditMs) : null;
}

async function withFile<Result>(
  path: string,
  work: (file: FileHandle) => Promise<Result>,
): Promise<Result> {
  const file = await open(path);
  return work(file).finally(() => file.close());
}

async function visitBlobs(
  file: FileHandle,
  blobs: BlobEntry[],
  visitor: OsmVisitor,
): Promise<void> {
  const isWanted = ({ types }: BlobEntry): boolean =>
    !types || [...types].some((type) => visitor[type]);
  const unpacked: AsyncIterable<[BlobEntry, Uint8Array | null]> = Readable.from(blobs).map(
    async (blob: BlobEntry) => [blob, isWanted(blob) ? await unpack(file, blob) : null],
    { concurrency: BLOCKS_AHEAD },
  );
  for await (const [blob, bytes] of unpacked) {
    if (bytes) {
      const block = new PbfBlock(bytes);
      blob.types = block.types;
      if (isWanted(blob)) block.visit(visitor);
    }
    await visitor.progress?.(blob.size);
  }
}

export function openPbf(path: string, sizeBytes: number): Promise<FormatReader> {
  return withFile(path, async (file) => {
    const blobs = await listBlobs(file, sizeBytes);
    const data = blobs.filter(({ kind }) => kind === 'OSMData');
    return {
      date: readHeader(await unpack(file, blobs[0])) ?? (await lastEdit(file, data.at(-1))),
      read: (visitor) => withFile(path, (again) => visitBlobs(again, data, visitor)),
    };
  });
}
