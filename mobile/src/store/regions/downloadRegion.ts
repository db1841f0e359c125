import { RegionArchiveError } from '@wide-berth/core';

import { failureOf, isConnectionFailure } from '../../services/backend';
import { yieldIfDue } from '../../utils/yieldIfDue';
import { selectOnline } from '../slices/lifecycle';
import type { AppThunk } from '../types';
import { openArchive } from './archives';
import { selectRegion, selectRegionFiles } from './selectors';
import { regionChanged, type Region, type RegionFault } from './slice';
import { LowStorageError, transferRegion } from './transfer';

function faultOf(error: unknown): RegionFault {
  if (error instanceof LowStorageError) return { cause: 'storage', neededBytes: error.neededBytes };
  return { cause: error instanceof RegionArchiveError ? error.fault : failureOf(error) };
}

/** Downloads and verifies a new copy, and only then puts it in the old one's place. */
export const downloadRegion =
  (region: Region, signal: AbortSignal): AppThunk<Promise<void>> =>
  async (dispatch, getState, services) => {
    let latest = region;
    const cancelled = (): boolean =>
      signal.aborted || selectRegion(getState(), region.id)?.status !== 'downloading';
    const stopIfCancelled = (): void => {
      if (cancelled()) throw new Error('The download was cancelled.');
    };
    const change = (changes: Partial<Region>): void => {
      stopIfCancelled();
      latest = { ...latest, ...changes };
      dispatch(regionChanged({ id: region.id, ...changes }));
    };

    try {
      const fileName = await transferRegion(region, services, signal, change);
      const archive = await openArchive(services.files, fileName);
      await archive.verify(() => yieldIfDue().then(stopIfCancelled));
      const downloadedAt = new Date().toISOString();
      change({
        status: 'ready',
        progress: 1,
        fileName,
        sizeBytes: archive.sizeBytes,
        downloadedAt,
        partial: undefined,
      });
    } catch (error) {
      if (cancelled()) {
        // A write that was under way may have brought the file back after it was removed.
        const fileName = latest.partial?.fileName;
        if (fileName && !selectRegionFiles(getState()).includes(fileName))
          await services.files.remove(fileName);
        return;
      }
      const fault = faultOf(error);
      const carriesOn =
        isConnectionFailure(fault.cause) &&
        (latest.progress > region.progress || !selectOnline(getState()));
      const partial = error instanceof RegionArchiveError ? undefined : latest.partial;
      change(carriesOn ? { status: 'queued' } : { status: 'failed', fault, partial });
    }
  };
