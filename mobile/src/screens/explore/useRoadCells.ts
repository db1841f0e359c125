import {
  cellKey,
  cellRange,
  cellsCovering,
  ROAD_CELL_ZOOM,
  type Bbox,
  type Cell,
} from '@wide-berth/core';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { useStoreDispatch, useStoreValue } from '../../store/hooks';
import { roadCell, type RoadCell } from '../../store/roadCells';
import { selectOnline } from '../../store/slices/lifecycle';

/** A view that needs more cells than this takes the overview, or else goes uncoloured. */
const MAX_CELLS = [
  [ROAD_CELL_ZOOM.full, 20],
  [ROAD_CELL_ZOOM.overview, 30],
] as const;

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

const sameCells = (a: Cell[], b: Cell[]): boolean => shallowEqual(a.map(cellKey), b.map(cellKey));

/** Loads the grid cells under the map. The store caches them, so panning back costs nothing. */
export function useRoadCells(): RoadCells {
  const dispatch = useStoreDispatch();
  const online = useStoreValue(selectOnline);
  const [wanted, setWanted] = useState<Cell[]>([]);

  // Subscribing again, as on reconnecting, asks only for the cells that failed.
  useEffect(() => {
    const subscriptions = wanted.map((cell) => dispatch(roadCell.initiate(cell)));
    return () => subscriptions.forEach((subscription) => subscription.unsubscribe());
  }, [dispatch, wanted, online]);

  const selectors = useMemo(() => wanted.map((cell) => roadCell.select(cell)), [wanted]);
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
    return wanted[0].z === ROAD_CELL_ZOOM.full ? 'complete' : 'overview';
  });

  // The map is redrawn once, when every cell has answered, and keeps its colours meanwhile.
  const [cells, setCells] = useState(loaded);
  if (coverage !== 'loading' && !shallowEqual(cells, loaded)) setCells(loaded);

  const show = useCallback((bbox: Bbox) => {
    const next = cellsFor(bbox);
    setWanted((last) => (sameCells(last, next) ? last : next));
  }, []);
  const retry = useCallback(() => setWanted((last) => [...last]), []);

  return { cells, coverage, show, retry };
}
