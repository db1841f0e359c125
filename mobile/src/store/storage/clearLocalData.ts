import { localDataCleared } from '../slices/lifecycle';
import type { AppThunk } from '../types';
import { KEY_PREFIX } from './keys';

/** The action goes first, so that trips and downloads stop before their files are removed. */
export const clearLocalData =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { storage, files }) => {
    dispatch(localDataCleared());
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
    if (keys.length > 0) await storage.multiRemove(keys);
    await Promise.all((await files.list()).map((name) => files.remove(name)));
  };
