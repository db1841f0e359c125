import { DecodeUTF8, Gunzip, gunzipSync } from 'fflate';

import type { Cell } from '../geo';
import type { RoadSegment } from '../model';
import { type CellKind, crc32, indexKey, type RegionInfo } from './format';
import { type ArchiveHead, assertIntact, type ByteSource, readExactly, readHead } from './head';

// Small enough for a phone to process between two frames.
const VERIFY_CHUNK_BYTES = 64 * 1024;
const GUNZIP_CHUNK_BYTES = 2 * 1024;

/**
 * Reads a downloaded region, holding only its index in memory. Whatever is read is checked, and
 * damage is thrown as a `RegionArchiveError`.
 */
export class RegionArchive {
  private constructor(
    private readonly read: ByteSource,
    private readonly head: ArchiveHead,
  ) {}

  static async open(read: ByteSource): Promise<RegionArchive> {
    return new RegionArchive(read, await readHead(read));
  }

  get info(): RegionInfo {
    return this.head.info;
  }

  /** The length of the whole file, known as soon as its head has arrived. */
  get sizeBytes(): number {
    return this.head.offsets[this.head.keys.length];
  }

  /** An uncompressed vector tile, or null where the map has none. */
  async tile(cell: Cell): Promise<Uint8Array | null> {
    const gzipped = await this.readGzipped('tile', cell);
    return gzipped && gunzipSync(gzipped);
  }

  /**
   * The roads of a cell at either zoom of `ROAD_CELL_ZOOM`, as `/roads` gives them. `onChunk` is
   * awaited after each chunk is decompressed, so it can yield to the event loop.
   */
  async roads(cell: Cell, onChunk?: () => Promise<void>): Promise<RoadSegment[]> {
    const gzipped = await this.readGzipped('roads', cell);
    if (!gzipped) return [];

    let json = '';
    const decoder = new DecodeUTF8((text) => (json += text));
    const gunzip = new Gunzip((bytes, isFinal) => decoder.push(bytes, isFinal));
    for (let start = 0; start < gzipped.length; start += GUNZIP_CHUNK_BYTES) {
      const end = start + GUNZIP_CHUNK_BYTES;
      gunzip.push(gzipped.subarray(start, end), end >= gzipped.length);
      await onChunk?.();
    }
    return JSON.parse(json) as RoadSegment[];
  }

  /** Checks every byte. `onProgress` is awaited after each chunk, so it can yield or throw to stop. */
  async verify(onProgress?: (share: number) => void | Promise<void>): Promise<void> {
    const { offsets, checksums } = this.head;
    let cell = 0;
    let checksum = 0;
    for (let start = offsets[0]; start < this.sizeBytes; start += VERIFY_CHUNK_BYTES) {
      const end = Math.min(start + VERIFY_CHUNK_BYTES, this.sizeBytes);
      const chunk = await readExactly(this.read, start, end - start);
      for (let from = start; from < end; from = offsets[cell]) {
        checksum = crc32(chunk.subarray(from - start, offsets[cell + 1] - start), checksum);
        if (offsets[cell + 1] > end) break;
        assertIntact(checksum === checksums[cell++]);
        checksum = 0;
      }
      await onProgress?.(end / this.sizeBytes);
    }
  }

  private async readGzipped(kind: CellKind, cell: Cell): Promise<Uint8Array | null> {
    const { keys, offsets, checksums } = this.head;
    const i = keys.indexOf(indexKey(kind, cell));
    if (i < 0) return null;
    const gzipped = await readExactly(this.read, offsets[i], offsets[i + 1] - offsets[i]);
    assertIntact(crc32(gzipped) === checksums[i]);
    return gzipped;
  }
}
