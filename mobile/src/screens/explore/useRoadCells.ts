import {
  boundsOf,
  cellBbox,
  cellKey,
  cellRange,
  cellsCovering,
  centreOf,
  ROAD_CELL_ZOOM,
  type Bbox,
  type Cell,
} from '@wide-berth/core';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { useStoreDispatch, useStoreValue } from '../../store/hooks';
import { roadCell } from '../../store/roadCells';
import type { RoadCell } from '../../store/roadCellTypes';
import { selectOnline } from '../../store/slices/lifecycle';

/** A view that needs more cells than this takes the overview, or else goes uncoloured. */
const MAX_CELLS = [
  [ROAD_CELL_ZOOM.full, 20],
  [ROAD_CELL_ZOOM.overview, 30],
] as const;

/** Above this, a view takes the overview, because iOS parses all its roads on the UI thread. */
export const MAX_ROADS_IN_VIEW = 8000;
/** Even the closest view can touch this many cells, so zooming in would not help. */
const CELLS_AT_A_CORNER = 4;

/** How far the road colours on show can be trusted. */
export type Coverage = 'complete' | 'overview' | 'tooFar' | 'loading' | 'offline' | 'failed';

interface RoadCells {
  cells: RoadCell[];
  coverage: Coverage;
  show(bbox: Bbox): void;
  retry(): void;
}

function cellsFor(bbox: Bbox): Cell[] {
  for (const [zoom, most] of MAX_CELLS) {
    const { minX, minY, maxX, maxY } = cellRange(bbox, zoom);
    if ((maxX - minX + 1) * (maxY - minY + 1) <= most) return cellsCovering(bbox, zoom);
  }
  return [];
}

const isTooDense = (cells: Cell[], loaded: RoadCell[]): boolean =>
  cells.length > CELLS_AT_A_CORNER &&
  cells[0].z === ROAD_CELL_ZOOM.full &&
  loaded.reduce((count, { roads }) => count + roads.length, 0) > MAX_ROADS_IN_VIEW;

function getOverviewCells(fullCells: Cell[]): Cell[] {
  const centres = fullCells.map((cell) => centreOf(cellBbox(cell)));
  return cellsCovering(boundsOf(centres), ROAD_CELL_ZOOM.overview);
}

const sameCells = (a: Cell[], b: Cell[]): boolean => shallowEqual(a.map(cellKey), b.map(cellKey));

/** Loads the grid cells under the map. The store caches them, so panning back costs nothing. */
export function useRoadCells(): RoadCells {
  const dispatch = useStoreDispatch();
  const online = useStoreValue(selectOnline);
  const [requestedCells, setRequestedCells] = useState<Cell[]>([]);

  // Subscribing again, as on reconnecting, asks only for the cells that failed.
  useEffect(() => {
    const subscriptions = requestedCells.map((cell) => dispatch(roadCell.initiate(cell)));
    return () => subscriptions.forEach((subscription) => subscription.unsubscribe());
  }, [dispatch, requestedCells, online]);

  const selectors = useMemo(
    () => requestedCells.map((cell) => roadCell.select(cell)),
    [requestedCells],
  );
  const loaded = useStoreValue(
    (state) => selectors.flatMap((select) => select(state).data ?? []),
    shallowEqual,
  );
  const coverage = useStoreValue((state): Coverage => {
    const results = selectors.map((select) => select(state));
    if (results.length === 0) return 'tooFar';
    if (results.some(({ isSuccess, isError }) => !isSuccess && !isError)) return 'loading';
    if (results.some(({ isError, error }) => isError && error !== 'outside_uk')) {
      return online ? 'failed' : 'offline';
    }
    return requestedCells[0].z === ROAD_CELL_ZOOM.full ? 'complete' : 'overview';
  });

  // The map is redrawn once, when every cell has answered, and keeps its colours meanwhile.
  const [cells, setCells] = useState(loaded);
  if (isTooDense(requestedCells, loaded)) setRequestedCells(getOverviewCells(requestedCells));
  else if (coverage !== 'loading' && !shallowEqual(cells, loaded)) setCells(loaded);

  const show = useCallback((bbox: Bbox) => {
    const next = cellsFor(bbox);
    setRequestedCells((last) => (sameCells(last, next) ? last : next));
  }, []);
  const retry = useCallback(() => setRequestedCells((last) => [...last]), []);

  return { cells, coverage, show, retry };
}
