import type { AppStore } from '..';
import type { KeyValueStorage } from '../../services/storage';
import { appRestored, saveEnded } from '../slices/lifecycle';
import { readRecords } from './readRecords';
import { RecordWriter } from './RecordWriter';
import { STORED_KINDS } from './registry';

function keepSaving(store: AppStore, writer: RecordWriter): void {
  let failureShown = false;
  store.subscribe(() => {
    const state = store.getState();
    const retried = failureShown && !state.lifecycle.saveFailed;
    failureShown = state.lifecycle.saveFailed;
    if (!writer.notice(state) && !retried) return;
    writer.flush().then(
      () => failureShown && store.dispatch(saveEnded({ failed: false })),
      () => store.dispatch(saveEnded({ failed: true })),
    );
  });
}

/** Loads what the device holds into the store, then saves every change to it. */
export async function restoreAndKeep(store: AppStore, storage: KeyValueStorage): Promise<void> {
  const records = await readRecords(storage, STORED_KINDS);
  for (const kind of STORED_KINDS) {
    const items = records
      .filter((record) => record.kind === kind && !record.cause)
      .map(({ item }) => item);
    if (items.length > 0) store.dispatch(kind.restored(items));
  }

  const state = store.getState();
  const unreadableKeys = new Set(records.filter(({ cause }) => cause).map(({ key }) => key));
  keepSaving(store, new RecordWriter(storage, STORED_KINDS, state, unreadableKeys));
  store.dispatch(
    appRestored({
      onboarded: state.settings.disclaimerAcceptedAt !== null && state.vehicles.length > 0,
      unreadable: records.flatMap(({ kind, cause }) =>
        cause ? [{ label: kind.label, cause }] : [],
      ),
    }),
  );
}
