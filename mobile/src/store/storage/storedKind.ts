import type { UnknownAction } from '@reduxjs/toolkit';
import type { ZodMiniType } from 'zod/mini';

import type { common } from '../../i18n/en-GB/common';
import type { AppState } from '../types';

type KindLabel = keyof typeof common.storage.kinds;

export interface UnreadableRecord {
  label: KindLabel;
  cause: 'damaged' | 'newer';
}

/** One kind of record that outlives the app. Each record has a key of its own. */
export interface StoredKind<Item = unknown> {
  /** Part of each record's key, so it can never change. */
  name: string;
  /** What the driver is told that the record was, should it not open. */
  label: KindLabel;
  version: number;
  /** Checks what was stored, and may transform it. */
  schema: ZodMiniType<Item>;
  /** Runs after every action. An item is written again only when it is a new object. */
  select(state: AppState): readonly Item[];
  idOf(item: Item): string;
  /** What to store, where that is not the item itself. */
  encode?(item: Item): unknown;
  /** Called at start-up, unless there are none. */
  restored(items: Item[]): UnknownAction;
}
