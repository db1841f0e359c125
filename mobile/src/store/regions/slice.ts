import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isRegionStale, MAX_REGIONS, type OfflineRegion } from '@wide-berth/core';

import { BACKEND_FAILURES, isConnectionFailure } from '../../services/backend';
import { alphabetical } from '../../utils/alphabetical';
import { newId } from '../../utils/newId';
import { connectionChanged } from '../slices/lifecycle';

export const REGION_FAULTS = [...BACKEND_FAILURES, 'damaged', 'newer_format', 'storage'] as const;

export interface RegionFault {
  cause: (typeof REGION_FAULTS)[number];
  /** For `storage`: how much more must be freed. */
  neededBytes?: number;
}

export interface Region extends OfflineRegion {
  /** The verified copy. It stays in use until another has been verified. */
  fileName?: string;
  /** The copy being downloaded, and which version of the map it is. */
  partial?: { fileName: string; etag: string; totalBytes: number };
  fault?: RegionFault;
}

export type RegionOrder = Pick<Region, 'name' | 'bbox' | 'sizeBytes'>;

export const isUnderWay = ({ status }: Region): boolean =>
  status === 'queued' || status === 'downloading';

const queued = (region: Region): Region => ({ ...region, status: 'queued', fault: undefined });

const inOrder = (regions: Region[]): Region[] => alphabetical(regions, ({ name }) => name);

const changed = (regions: Region[], id: string, change: (region: Region) => Region): Region[] =>
  regions.map((region) => (region.id === id ? change(region) : region));

export const regionsSlice = createSlice({
  name: 'regions',
  initialState: [] as Region[],
  reducers: {
    regionsRestored: (_, { payload }: PayloadAction<Region[]>) =>
      inOrder(payload).map((region) =>
        isUnderWay(region) || isConnectionFailure(region.fault?.cause) ? queued(region) : region,
      ),
    regionOrdered: {
      prepare: (order: RegionOrder) => ({ payload: { ...order, id: newId() } }),
      reducer: (state, { payload }: PayloadAction<RegionOrder & { id: string }>) =>
        state.length < MAX_REGIONS
          ? inOrder([...state, { ...payload, status: 'queued', progress: 0, downloadedAt: null }])
          : state,
    },
    /** To update a region, or to try again. */
    regionRequeued: (state, { payload }: PayloadAction<string>) =>
      changed(state, payload, (region) =>
        isUnderWay(region)
          ? region
          : queued({ ...region, progress: region.partial ? region.progress : 0 }),
      ),
    regionChanged: (state, { payload }: PayloadAction<Pick<Region, 'id'> & Partial<Region>>) =>
      changed(state, payload.id, (region) => ({ ...region, ...payload })),
    /** An update goes back to the copy in hand. A first download leaves nothing. */
    downloadCancelled: (state, { payload }: PayloadAction<string>) =>
      changed(state, payload, (region) => ({
        ...region,
        status: 'ready',
        progress: 1,
        partial: undefined,
        fault: undefined,
      })).filter(({ id, fileName }) => id !== payload || fileName),
    copyFoundFaulty: (
      state,
      { payload }: PayloadAction<{ fileName: string; fault: RegionFault }>,
    ) =>
      state.map((region) =>
        region.fileName === payload.fileName &&
        !isUnderWay(region) &&
        region.fault?.cause !== payload.fault.cause
          ? { ...region, status: 'failed', fault: payload.fault }
          : region,
      ),
    regionsAged(state, { payload: nowMs }: PayloadAction<number>) {
      for (const region of state) {
        if (
          region.status === 'ready' &&
          region.downloadedAt &&
          isRegionStale(region.downloadedAt, nowMs)
        )
          region.status = 'stale';
      }
    },
    regionDeleted: (state, { payload }: PayloadAction<string>) =>
      state.filter(({ id }) => id !== payload),
  },
  extraReducers: (builder) =>
    builder.addCase(connectionChanged, (state, { payload: online }) =>
      // With no connection they wait in the queue, and carry on when it returns.
      online
        ? state
        : state.map((region) =>
            isConnectionFailure(region.fault?.cause) ? queued(region) : region,
          ),
    ),
});

export const {
  copyFoundFaulty,
  downloadCancelled,
  regionChanged,
  regionDeleted,
  regionOrdered,
  regionRequeued,
  regionsAged,
  regionsRestored,
} = regionsSlice.actions;
