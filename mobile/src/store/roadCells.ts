import {
  cellBbox,
  cellKey,
  ROAD_CELL_ZOOM,
  type Cell,
  type RoadSegment,
  type SpeedCamera,
} from '@wide-berth/core';

import { BackendError, failureOf, type Backend } from '../services/backend';
import { pause } from '../utils/pause';
import { backendApi } from './backendApi';
import { readKeptRoads, selectCopiesHolding } from './regions/archives';
import { selectOnline } from './slices/lifecycle';
import type { AppDispatch, AppThunk } from './types';

export interface RoadCell {
  roads: RoadSegment[];
  cameras: SpeedCamera[];
}

/** How long the backend has to answer before a downloaded region answers for it. */
const PATIENCE_MS = 2000;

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
    const prompt = await Promise.race([live.catch(() => undefined), pause(PATIENCE_MS)]);
    if (prompt) return prompt;
    const roads = await dispatch(readKeptRoads(cell));
    return roads ? { roads, cameras: [] } : live;
  };

export const { roadCell } = backendApi.injectEndpoints({
  endpoints: (build) => ({
    roadCell: build.query<RoadCell, Cell>({
      serializeQueryArgs: ({ queryArgs }) => `roadCell ${cellKey(queryArgs)}`,
      structuralSharing: false,
      queryFn: (cell, { dispatch, signal }) =>
        (dispatch as AppDispatch)(loadRoadCell(cell, signal)).then(
          // Frozen first, so that the store does not walk every road to freeze it.
          (data) => ({ data: Object.freeze(data) }),
          (error: unknown) => ({ error: failureOf(error) }),
        ),
    }),
  }),
}).endpoints;
