import { strFromU8 } from 'fflate';
import { bytesToHeader } from 'pmtiles';

import {
  type ArchiveMetadata,
  CHECKSUM_BYTES,
  crc32,
  HEADER_BYTES,
  INDEX_ENTRY_BYTES,
  PMTILES_SIGNATURE,
  REGION_FORMAT_VERSION,
  type RegionInfo,
} from './format';

// The largest region's head is about 300 kB. More means that the header is corrupt.
const MAX_HEAD_BYTES = 4 * 1024 * 1024;

/** Reads part of a file. It may give fewer bytes only where the file ends. */
export type ByteSource = (offset: number, length: number) => Promise<Uint8Array>;

/** The file is no use as it stands, and must be downloaded again. */
export class RegionArchiveError extends Error {
  constructor(readonly fault: 'damaged' | 'newer_format') {
    super(fault === 'damaged' ? 'The region file is damaged.' : 'The region needs a newer app.');
  }
}

export interface ArchiveHead {
  info: RegionInfo;
  /** Ascending. Cell `i` has `checksums[i]`, and runs from `offsets[i]` to `offsets[i + 1]`. */
  keys: Uint32Array;
  checksums: Uint32Array;
  offsets: Float64Array;
}

export function assertIntact(holds: boolean): void {
  if (!holds) throw new RegionArchiveError('damaged');
}

export async function readExactly(
  read: ByteSource,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  const bytes = await read(offset, length);
  assertIntact(bytes.length === length);
  return bytes;
}

export async function readHead(read: ByteSource): Promise<ArchiveHead> {
  const start = Uint8Array.from(await readExactly(read, 0, HEADER_BYTES));
  assertIntact(strFromU8(start, true).startsWith(PMTILES_SIGNATURE));
  const {
    tileDataOffset: headBytes,
    jsonMetadataOffset,
    jsonMetadataLength,
  } = bytesToHeader(start.buffer);
  assertIntact(headBytes > HEADER_BYTES && headBytes <= MAX_HEAD_BYTES);

  const head = await readExactly(read, 0, headBytes);
  const view = new DataView(head.buffer, head.byteOffset, headBytes);
  const checksumAt = headBytes - CHECKSUM_BYTES;
  assertIntact(crc32(head.subarray(0, checksumAt)) === view.getUint32(checksumAt, true));

  const json = strFromU8(
    head.subarray(jsonMetadataOffset, jsonMetadataOffset + jsonMetadataLength),
  );
  const { format, cellCount, ...info } = (JSON.parse(json) as ArchiveMetadata).wide_berth;
  if (format > REGION_FORMAT_VERSION) throw new RegionArchiveError('newer_format');

  const keys = new Uint32Array(cellCount);
  const checksums = new Uint32Array(cellCount);
  const offsets = new Float64Array(cellCount + 1).fill(headBytes);
  for (let i = 0; i < cellCount; i++) {
    const at = checksumAt - (cellCount - i) * INDEX_ENTRY_BYTES;
    keys[i] = view.getUint32(at, true);
    offsets[i + 1] = offsets[i] + view.getUint32(at + 4, true);
    checksums[i] = view.getUint32(at + 8, true);
  }
  return { info, keys, checksums, offsets };
}
