import {
  cellRange,
  RegionArchive,
  RegionArchiveError,
  type Cell,
  type RoadSegment,
} from '@wide-berth/core';

import type { FileService } from '../../services/files';
import { yieldIfDue } from '../../utils/yieldIfDue';
import type { AppState, AppThunk } from '../types';
import { selectRegionCopies } from './selectors';
import { copyFoundFaulty } from './slice';

// A file's name is never used again for other contents.
const opened = new Map<string, Promise<RegionArchive>>();

export const closeArchive = (fileName: string): void => void opened.delete(fileName);

/** Reads the file's index, and checks that the file is as long as the index says. */
export async function openArchive(files: FileService, fileName: string): Promise<RegionArchive> {
  const size = await files.size(fileName);
  const archive = size
    ? await RegionArchive.open((offset, length) => files.readRange(fileName, offset, length))
    : null;
  if (!archive || archive.sizeBytes !== size) throw new RegionArchiveError('damaged');
  return archive;
}

/** Reads from a region's copy. Any fault in the copy marks the region, and gives null. */
export const readCopy =
  <Result>(
    fileName: string,
    read: (archive: RegionArchive) => Promise<Result>,
  ): AppThunk<Promise<Result | null>> =>
  async (dispatch, _getState, { files }) => {
    const archive = opened.get(fileName) ?? openArchive(files, fileName);
    opened.set(fileName, archive);
    try {
      return await read(await archive);
    } catch (error) {
      closeArchive(fileName);
      const cause = error instanceof RegionArchiveError ? error.fault : 'damaged';
      dispatch(copyFoundFaulty({ fileName, fault: { cause } }));
      return null;
    }
  };

/** Checks every byte of a copy. Resolves to false, and marks the region, if it is damaged. */
export const verifyCopy =
  (fileName: string): AppThunk<Promise<boolean>> =>
  async (dispatch) => {
    // Discards the cached index, so that the file's head is checked too.
    closeArchive(fileName);
    const result = await dispatch(readCopy(fileName, (archive) => archive.verify(yieldIfDue)));
    return result !== null;
  };

export const selectCopiesHolding = (state: AppState, { z, x, y }: Cell): string[] =>
  selectRegionCopies(state)
    .filter(({ bbox }) => {
      const { minX, minY, maxX, maxY } = cellRange(bbox, z);
      return x >= minX && x <= maxX && y >= minY && y <= maxY;
    })
    .map(({ fileName }) => fileName);

/** A cell's roads from the newest sound copy that holds it, or null if none does. */
export const readKeptRoads =
  (cell: Cell): AppThunk<Promise<RoadSegment[] | null>> =>
  async (dispatch, getState) => {
    for (const fileName of selectCopiesHolding(getState(), cell)) {
      const roads = await dispatch(
        readCopy(fileName, (archive) => archive.roads(cell, yieldIfDue)),
      );
      if (roads) return roads;
    }
    return null;
  };
