import type { KeyValueStorage } from '../../services/storage';
import type { AppState } from '../types';
import { kindPrefix, setAsideKey } from './keys';
import type { StoredKind } from './storedKind';

/** What a key should hold, encoded only when it is written. Null removes it. */
type Change = (() => string) | null;

/** Follows the store and writes the records that changed. What fails stays queued. */
export class RecordWriter {
  private readonly seen: Map<StoredKind, readonly unknown[]>;
  private readonly queued = new Map<string, Change>();
  private writing: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly storage: KeyValueStorage,
    kinds: StoredKind[],
    restored: AppState,
    private readonly unreadableKeys: Set<string>,
  ) {
    this.seen = new Map(kinds.map((kind) => [kind, kind.select(restored)]));
  }

  /** Queues what differs from the last state, and says whether anything did. */
  notice(state: AppState): boolean {
    let changed = false;
    for (const [kind, before] of this.seen) {
      const after = kind.select(state);
      if (after === before) continue;
      this.seen.set(kind, after);
      const queue = (item: unknown, change: Change): void => {
        this.queued.set(kindPrefix(kind) + kind.idOf(item), change);
        changed = true;
      };
      const gone = new Set(before);
      const added = after.filter((item) => !gone.delete(item));
      for (const item of gone) queue(item, null);
      for (const item of added) {
        queue(item, () =>
          JSON.stringify({ version: kind.version, data: kind.encode?.(item) ?? item }),
        );
      }
    }
    return changed;
  }

  /** Writes run one after another, so an older value never lands on a newer one. */
  flush(): Promise<void> {
    const written = this.writing.then(() => this.writeQueued());
    this.writing = written.catch(() => undefined);
    return written;
  }

  private async writeQueued(): Promise<void> {
    const changes = [...this.queued];
    const pairs: [string, string][] = [];
    const removals: string[] = [];
    for (const [key, change] of changes) {
      await this.setAsideIfUnreadable(key);
      if (change) pairs.push([key, change()]);
      else removals.push(key);
    }
    // A replacement is written before what it replaces is removed.
    if (pairs.length > 0) await this.storage.multiSet(pairs);
    if (removals.length > 0) await this.storage.multiRemove(removals);
    for (const [key, change] of changes) {
      if (this.queued.get(key) === change) this.queued.delete(key);
    }
  }

  private async setAsideIfUnreadable(key: string): Promise<void> {
    if (!this.unreadableKeys.has(key)) return;
    const text = await this.storage.getItem(key).catch(() => null);
    if (text !== null) await this.storage.multiSet([[setAsideKey(key, new Date()), text]]);
    this.unreadableKeys.delete(key);
  }
}
