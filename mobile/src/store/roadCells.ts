import { cellBbox, cellKey, ROAD_CELL_ZOOM, type Cell } from '@wide-berth/core';

import { BackendError, failureOf, type Backend } from '../services/backend';
import { pause } from '../utils/pause';
import { backendApi } from './backendApi';
import { readKeptRoads, selectCopiesHolding } from './regions/archives';
import type { RoadCell } from './roadCellTypes';
import { selectOnline } from './slices/lifecycle';
import type { AppDispatch, AppThunk, StartListening } from './types';

/** How long the backend has to answer before a downloaded region answers for it. */
const REGION_FALLBACK_DELAY_MS = 2000;

async function fetchRoadCell(backend: Backend, cell: Cell, signal: AbortSignal): Promise<RoadCell> {
  const bbox = cellBbox(cell);
  const full = cell.z === ROAD_CELL_ZOOM.full;
  const [roads, cameras] = await Promise.all([
    backend.roads(bbox, full ? 'full' : 'overview', signal),
    full ? backend.cameras(bbox, signal) : [],
  ]);
  return { roads, cameras };
}

const loadRoadCell =
  (cell: Cell, signal: AbortSignal): AppThunk<Promise<RoadCell>> =>
  async (dispatch, getState, { backend }) => {
    const live = selectOnline(getState())
      ? fetchRoadCell(backend, cell, signal)
      : Promise.reject(new BackendError('offline'));
    if (selectCopiesHolding(getState(), cell).length === 0) return live;
    const liveCell = await Promise.race([
      live.catch(() => undefined),
      pause(REGION_FALLBACK_DELAY_MS),
    ]);
    if (liveCell) return liveCell;
    const roads = await dispatch(readKeptRoads(cell));
    return roads ? { roads, cameras: [], isFromRegion: true } : live;
  };

export const { roadCell } = backendApi.injectEndpoints({
  endpoints: (build) => ({
    roadCell: build.query<RoadCell, Cell>({
      serializeQueryArgs: ({ queryArgs }) => `roadCell ${cellKey(queryArgs)}`,
      structuralSharing: false,
      providesTags: (cell) => (cell?.isFromRegion ? ['regionRoads'] : []),
      queryFn: (cell, { dispatch, signal }) =>
        (dispatch as AppDispatch)(loadRoadCell(cell, signal)).then(
          // Frozen first, so that the store does not walk every road to freeze it.
          (data) => ({ data: Object.freeze(data) }),
          (error: unknown) => ({ error: failureOf(error) }),
        ),
    }),
  }),
}).endpoints;

/** Replaces cells that were read from a region with the backend's, once it can be reached. */
export function refetchRegionRoads(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectOnline(state) && !selectOnline(previousState),
    effect: (_action, { dispatch }) =>
      void dispatch(backendApi.util.invalidateTags(['regionRoads'])),
  });
}
