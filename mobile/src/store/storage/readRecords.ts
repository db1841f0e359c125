import * as z from 'zod/mini';

import type { KeyValueStorage } from '../../services/storage';
import { kindPrefix } from './keys';
import type { StoredKind, UnreadableRecord } from './storedKind';

const envelope = z.object({ version: z.int(), data: z.unknown() });

export type ReadRecord = { key: string; kind: StoredKind } & (
  { item: unknown; cause?: undefined } | { item?: undefined; cause: UnreadableRecord['cause'] }
);

async function readRecord(
  storage: KeyValueStorage,
  kind: StoredKind,
  key: string,
): Promise<ReadRecord> {
  try {
    const { version, data } = envelope.parse(JSON.parse((await storage.getItem(key)) ?? ''));
    if (version > kind.version) return { key, kind, cause: 'newer' };
    return { key, kind, item: kind.schema.parse(data) };
  } catch {
    return { key, kind, cause: 'damaged' };
  }
}

/** Reads each record on its own, so that a bad one takes no other with it. */
export async function readRecords(
  storage: KeyValueStorage,
  kinds: StoredKind[],
): Promise<ReadRecord[]> {
  const keys = await storage.getAllKeys();
  return Promise.all(
    kinds.flatMap((kind) =>
      keys
        .filter((key) => key.startsWith(kindPrefix(kind)))
        .map((key) => readRecord(storage, kind, key)),
    ),
  );
}
