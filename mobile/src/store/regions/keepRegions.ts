import { isAnyOf } from '@reduxjs/toolkit';

import type { FileService } from '../../services/files';
import { appRestored } from '../slices/lifecycle';
import type { AppState, StartListening } from '../types';
import { closeArchive } from './archives';
import { downloadRegion } from './downloadRegion';
import { selectNextDownload, selectRegion, selectRegionFiles } from './selectors';
import { downloadCancelled, regionChanged, regionsAged } from './slice';

/** Whatever cannot be removed now is swept up at the next start. */
async function removeUnused(names: string[], state: AppState, files: FileService): Promise<void> {
  const used = selectRegionFiles(state);
  const unused = names.filter((name) => !used.includes(name));
  unused.forEach(closeArchive);
  await Promise.allSettled(unused.map((name) => files.remove(name)));
}

/** Runs the download queue, and keeps the files in step with the list of regions. */
export function keepRegions(startListening: StartListening): void {
  startListening({
    predicate: (_action, state) => selectNextDownload(state) !== undefined,
    async effect(_action, { dispatch, getState, condition, signal }) {
      const region = selectNextDownload(getState());
      if (!region) return;
      dispatch(regionChanged({ id: region.id, status: 'downloading' }));
      void dispatch(downloadRegion(region, signal));
      // The signal aborts when this effect ends, so cancelling or deleting stops the download.
      await condition((_, state) => selectRegion(state, region.id)?.status !== 'downloading');
    },
  });

  startListening({
    predicate: (_action, state, before) => state.regions !== before.regions,
    effect: (_action, { getState, getOriginalState, extra }) =>
      removeUnused(selectRegionFiles(getOriginalState()), getState(), extra.files),
  });

  startListening({
    matcher: isAnyOf(appRestored, downloadCancelled),
    effect: (_action, { dispatch }) => void dispatch(regionsAged(Date.now())),
  });

  startListening({
    actionCreator: appRestored,
    async effect({ payload }, { getState, extra: { files } }) {
      // The file of a record that would not open is not ours to remove.
      if (payload.unreadable.every(({ label }) => label !== 'region')) {
        await removeUnused(await files.list(), getState(), files);
      }
    },
  });
}
