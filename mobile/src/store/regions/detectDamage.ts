import { appRestored } from '../slices/lifecycle';
import type { StartListening } from '../types';
import { closeArchive, readCopy, verifyCopy } from './archives';
import { selectRegion, selectRegionCopies } from './selectors';
import { downloadCancelled } from './slice';

/** Checks the regions' files at the moments when damage could otherwise go unreported. */
export function detectRegionDamage(startListening: StartListening): void {
  // Opening an archive checks its index and length, which is quick enough for every launch.
  startListening({
    actionCreator: appRestored,
    async effect(_action, { dispatch, getState }) {
      for (const { fileName } of selectRegionCopies(getState())) {
        await dispatch(readCopy(fileName, async () => closeArchive(fileName)));
      }
    },
  });

  // The map reports every failed tile, but one verification of each file per launch is enough.
  startListening({
    actionCreator: appRestored,
    effect(_action, { dispatch, extra: { map }, unsubscribe }) {
      unsubscribe();
      const verifiedFileNames = new Set<string>();
      map.watchArchiveErrors((fileName) => {
        if (verifiedFileNames.has(fileName)) return;
        verifiedFileNames.add(fileName);
        void dispatch(verifyCopy(fileName));
      });
    },
  });

  // Cancelling restores the previous copy as ready, though damage may be why it was being replaced.
  startListening({
    actionCreator: downloadCancelled,
    async effect({ payload: regionId }, { dispatch, getState }) {
      const fileName = selectRegion(getState(), regionId)?.fileName;
      if (fileName) await dispatch(verifyCopy(fileName));
    },
  });
}
