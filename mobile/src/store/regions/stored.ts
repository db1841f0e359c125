import * as z from 'zod/mini';

import type { StoredKind } from '../storage/storedKind';
import { REGION_FAULTS, regionsRestored, type Region } from './slice';

export const storedRegions: StoredKind<Region> = {
  name: 'region',
  label: 'region',
  version: 1,
  schema: z.object({
    id: z.string(),
    name: z.string(),
    bbox: z.tuple([z.number(), z.number(), z.number(), z.number()]),
    sizeBytes: z.number(),
    status: z.enum(['queued', 'downloading', 'ready', 'failed', 'stale']),
    progress: z.number(),
    downloadedAt: z.nullable(z.string()),
    fileName: z.optional(z.string()),
    partial: z.optional(
      z.object({ fileName: z.string(), etag: z.string(), totalBytes: z.number() }),
    ),
    fault: z.optional(
      z.object({ cause: z.enum(REGION_FAULTS), neededBytes: z.optional(z.number()) }),
    ),
  }),
  select: (state) => state.regions,
  idOf: ({ id }) => id,
  restored: regionsRestored,
};
